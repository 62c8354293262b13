import { expect, it } from 'vitest';

import type { TestClient } from '../support/client.js';
import { createTestRoom } from '../support/rooms.js';
import { useTestServer } from '../support/server.js';
import { createTaskFixture, createTestTask, fetchTaskLists, updateTestTask } from '../support/tasks.js';

const server = useTestServer();

async function searchTasks(client: TestClient, query: Record<string, string>) {
  const { items, nextCursor } = (await client.get('/search/tasks', query)).json();
  return { titles: items.map((task) => task.title), nextCursor };
}

it.each(['creme', 'rec', '预算'])('finds %s in a title or description', async (query) => {
  const { owner, list } = await createTaskFixture(server, ['Other']);
  await createTestTask(owner, list, { title: 'Crème brûlée recipe', description: '明天下午讨论预算问题' });

  expect((await searchTasks(owner, { query })).titles).toEqual(['Crème brûlée recipe']);
});

it('follows an edit', async () => {
  const { owner, tasks } = await createTaskFixture(server, ['Book the venue']);

  await updateTestTask(owner, tasks[0], { title: 'Book the caterer' });

  expect((await searchTasks(owner, { query: 'venue' })).titles).toEqual([]);
  expect((await searchTasks(owner, { query: 'caterer' })).titles).toEqual(['Book the caterer']);
});

it('filters by room', async () => {
  const { owner, room } = await createTaskFixture(server, ['Book the venue']);
  const [otherList] = await fetchTaskLists(owner, await createTestRoom(server, owner));
  await createTestTask(owner, otherList, { title: 'Book the caterer' });

  expect((await searchTasks(owner, { query: 'book', roomId: room.id })).titles).toEqual(['Book the venue']);
});

it('pages through every match, newest first', async () => {
  const titles = Array.from({ length: 35 }, (_, index) => `Task ${index}`);
  const { owner } = await createTaskFixture(server, titles);

  const firstPage = await searchTasks(owner, { query: 'task' });
  const secondPage = await searchTasks(owner, { query: 'task', cursor: firstPage.nextCursor });

  expect([...firstPage.titles, ...secondPage.titles]).toEqual(titles.toReversed());
});
