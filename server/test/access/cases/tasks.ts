import { createTestTask, fetchTaskLists, FUTURE_TIME } from '../../support/tasks.js';
import { createRoomCase } from '../room-case.js';
import type { RouteCase, RouteCases, RouteFixture, RouteRequest } from '../route-cases.js';

async function createAssignedTask({ owner, room }: RouteFixture) {
  const [list] = await fetchTaskLists(owner, room);
  return createTestTask(owner, list, { assigneeIds: [owner.id] });
}

function createListCase(body?: object): RouteCase {
  return {
    access: 'room',
    async createRequest({ owner, room }) {
      const response = await owner.post(`/rooms/${room.id}/lists`, { name: 'Launch' });
      return { path: { id: response.json().id }, body };
    },
  };
}

function createTaskCase(body?: object): RouteCase {
  return {
    access: 'room',
    createRequest: async (fixture) => ({ path: { id: (await createAssignedTask(fixture)).id }, body }),
  };
}

function createFilteredCase(request: RouteRequest = {}): RouteCase {
  return {
    access: 'filtered',
    async createRequest(fixture) {
      await createAssignedTask(fixture);
      return request;
    },
  };
}

export const cases: RouteCases = {
  listTaskLists: createRoomCase(),
  createTaskList: createRoomCase({ name: 'Launch' }),

  updateTaskList: createListCase({ name: 'Release' }),
  deleteTaskList: createListCase(),
  listTasks: createListCase(),
  createTask: createListCase({ title: 'Write the brief' }),

  getTask: createTaskCase(),
  updateTask: createTaskCase({ updatedAt: FUTURE_TIME, title: 'Edited' }),
  moveTask: createTaskCase({ updatedAt: FUTURE_TIME, stage: 'Done' }),
  deleteTask: createTaskCase(),

  listAssignedTasks: createFilteredCase(),
  searchTasks: createFilteredCase({ query: { query: 'brief' } }),
};
