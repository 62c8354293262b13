import { queryOptions } from '@tanstack/react-query';

import type { AssignedTasks, ListedTasks, Task, TaskList } from '../../types/tasks';
import { api } from '../client';
import { createCrossRoomKey, createRoomKey, PERSISTED } from '../query-keys';
import type { QueryDefinition } from '../query-options';

/** The start of every `getTaskQuery` key. */
export const TASK_KEY_PREFIX = createCrossRoomKey('task');

export function getTaskListsQuery(roomId: string): QueryDefinition<TaskList[]> {
  return queryOptions({
    queryKey: createRoomKey(roomId, 'taskLists'),
    queryFn: async () => (await api.get('/rooms/{id}/lists', { path: { id: roomId } })).items,
    meta: PERSISTED,
  });
}

/** Screens read it through `useTasks`, which orders the tasks and adds queued changes. */
export function getTasksQuery({ roomId, listId }: Pick<Task, 'roomId' | 'listId'>): QueryDefinition<ListedTasks> {
  return queryOptions({
    queryKey: createRoomKey(roomId, 'tasks', listId),
    queryFn: () => api.get('/lists/{id}/tasks', { path: { id: listId } }),
    meta: PERSISTED,
  });
}

export function getTaskQuery(taskId: string): QueryDefinition<Task> {
  return queryOptions({
    queryKey: createCrossRoomKey('task', taskId),
    queryFn: () => api.get('/tasks/{id}', { path: { id: taskId } }),
  });
}

export function getAssignedTasksQuery(): QueryDefinition<AssignedTasks> {
  return queryOptions({
    queryKey: createCrossRoomKey('assignedTasks'),
    queryFn: () => api.get('/me/tasks'),
    meta: PERSISTED,
  });
}
