import { randomUUID } from 'node:crypto';

import { noop, QueryObserver } from '@tanstack/react-query';

import { getTaskListsQuery, getTasksQuery } from '../../src/api/tasks/task-queries';
import { createTaskFields } from '../../src/features/tasks/create-task-fields';
import * as writes from '../../src/sync/tasks/task-writes';
import type { Task, TaskDestination, TaskList } from '../../src/types/tasks';
import { createTask, getFirstTaskList, listTasks, updateTask } from '../fixtures/tasks';
import { ignoreConcurrentDeletion, type ConvergenceDomain, type Simulation } from './simulation';

// Halving a gap of 1 this many times takes it below the limit at which a stage is renumbered.
const RENUMBERING_MOVE_COUNT = 20;

function actOnList(action: (list: TaskList, simulation: Simulation) => unknown) {
  return async (simulation: Simulation) =>
    action(await getFirstTaskList(simulation.teammate, simulation.pickOne(simulation.rooms)), simulation);
}

/** Makes an action on a random task with a random destination. In a room without tasks, it creates one first. */
function actOnTask(action: (task: Task, destination: TaskDestination, simulation: Simulation) => unknown) {
  return actOnList(async (list, simulation) => {
    const { teammate, pickOne } = simulation;
    const tasks = await listTasks(teammate, list);
    if (tasks.length === 0) tasks.push(await createTask(teammate, list));
    const destination = { stage: pickOne(list.stages), previousTaskId: pickOne(tasks).id };
    await ignoreConcurrentDeletion(action(pickOne(tasks), destination, simulation));
  });
}

function sendMove(task: Task, destination: TaskDestination, { teammate }: Simulation): Promise<Task> {
  return teammate.api.post(`/tasks/${task.id}/move`, { ...destination, updatedAt: new Date().toISOString() });
}

async function causeRenumbering(list: TaskList, simulation: Simulation): Promise<void> {
  const { id: previousTaskId, stage } = await createTask(simulation.teammate, list);
  const nearTask = await createTask(simulation.teammate, list);
  const farTask = await createTask(simulation.teammate, list);
  for (let moveIndex = 0; moveIndex < RENUMBERING_MOVE_COUNT; moveIndex++) {
    await sendMove(moveIndex % 2 === 0 ? farTask : nearTask, { stage, previousTaskId }, simulation);
  }
}

function indexTasksById(tasks: Task[]) {
  return Object.fromEntries(tasks.map((task) => [task.id, task]));
}

export const tasksDomain: ConvergenceDomain = {
  actions: {
    openLists: actOnList(({ id: listId, roomId }, { app: { queryClient }, subscriptions }) => {
      subscriptions.push(new QueryObserver(queryClient, getTaskListsQuery(roomId)).subscribe(noop));
      subscriptions.push(new QueryObserver(queryClient, getTasksQuery({ roomId, listId })).subscribe(noop));
    }),

    createTask: actOnList((list) =>
      writes.createTask(list.roomId, {
        ...createTaskFields(list, randomUUID()),
        listId: list.id,
        sourceMessageId: null,
      }),
    ),
    editTask: actOnTask((task) => writes.updateTask(task, { title: randomUUID() })),
    moveTask: actOnTask(writes.moveTask),
    deleteTask: actOnTask(writes.deleteTask),

    receiveTask: actOnList((list, { teammate }) => createTask(teammate, list)),
    receiveTaskEdit: actOnTask((task, { stage }, { teammate }) =>
      updateTask(teammate, task, { title: randomUUID(), stage }),
    ),
    receiveTaskMove: actOnTask(sendMove),
    receiveTaskDelete: actOnTask((task, _destination, { teammate }) => teammate.api.delete(`/tasks/${task.id}`)),
    receiveRenumbering: actOnList(causeRenumbering),
    receiveStageRename: actOnList((list, { teammate, pickOne }) =>
      teammate.api.patch(`/lists/${list.id}`, { renamedStages: { [pickOne(list.stages)]: randomUUID() } }),
    ),
  },
  async assertConverged({ app: { queryClient }, user }, joinedRooms) {
    for (const { id: roomId } of joinedRooms) {
      const list = await getFirstTaskList(user, { id: roomId });
      // Each is cached only once it has been opened.
      const cachedLists = queryClient.getQueryData(getTaskListsQuery(roomId).queryKey);
      const cachedTasks = queryClient.getQueryData(getTasksQuery({ roomId, listId: list.id }).queryKey)?.items;
      if (cachedLists) expect(cachedLists).toEqual([list]);
      if (cachedTasks) expect(indexTasksById(cachedTasks)).toEqual(indexTasksById(await listTasks(user, list)));
    }
  },
};
