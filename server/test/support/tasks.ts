import type { CreateTaskInput, MoveTaskInput, Task, TaskList } from '../../src/modules/tasks/schemas.js';
import { createEntity, type TestClient } from './client.js';
import { createRoomFixture } from './rooms.js';
import type { TestServer } from './server.js';

/** The server clamps this to its current time, so a change that carries it always wins. */
export const FUTURE_TIME = '2100-01-01T00:00:00.000Z';

export async function fetchTaskLists(client: TestClient, room: { id: string }): Promise<TaskList[]> {
  return (await client.get(`/rooms/${room.id}/lists`)).json().items;
}

export async function fetchTasks(client: TestClient, list: { id: string }): Promise<Task[]> {
  return (await client.get(`/lists/${list.id}/tasks`)).json().items;
}

export async function fetchTaskTitles(client: TestClient, list: { id: string }, stage = 'To do') {
  return (await fetchTasks(client, list)).filter((task) => task.stage === stage).map((task) => task.title);
}

export function createTestTask(
  client: TestClient,
  list: { id: string },
  fields: Partial<CreateTaskInput> = {},
): Promise<Task> {
  return createEntity(client, `/lists/${list.id}/tasks`, { title: 'Write the brief', ...fields });
}

export function updateTestTask(client: TestClient, task: { id: string }, fields: Partial<CreateTaskInput>) {
  return client.patch(`/tasks/${task.id}`, { updatedAt: FUTURE_TIME, ...fields });
}

export function moveTestTask(client: TestClient, task: { id: string }, fields: Partial<MoveTaskInput>) {
  return client.post(`/tasks/${task.id}/move`, { updatedAt: FUTURE_TIME, stage: 'To do', ...fields });
}

/** Creates a room whose first list has one task in "To do" for each of `titles`. */
export async function createTaskFixture(server: TestServer, titles: string[] = []) {
  const fixture = await createRoomFixture(server);
  const [list] = await fetchTaskLists(fixture.owner, fixture.room);
  const tasks: Task[] = [];
  for (const title of titles) tasks.push(await createTestTask(fixture.owner, list, { title }));
  return { ...fixture, list, tasks };
}
