import type { QueryClient } from '@tanstack/react-query';

import { useSessionStore } from '../../store/session-store';
import type { AssignedTasks, ListedTasks, Task, TaskList, TaskReference } from '../../types/tasks';
import { refreshQueries, updateQueries } from '../query-cache';
import { getCachedRooms } from '../rooms/room-cache';
import { addMissingTask, replaceEntity } from './task-cache-rules';
import { getAssignedTasksQuery, getTaskListsQuery, getTaskQuery, getTasksQuery, TASK_KEY_PREFIX } from './task-queries';

/** Applies `update` to every cached copy of the list's tasks. */
export function updateCachedTasks(
  queryClient: QueryClient,
  list: Pick<Task, 'roomId' | 'listId'>,
  update: (task: Task) => Task,
): void {
  const updateTask = (task: Task) => (task.listId === list.listId ? update(task) : task);
  for (const { queryKey } of [getTasksQuery(list), getAssignedTasksQuery()]) {
    updateQueries<{ items: Task[] }>(queryClient, queryKey, (data) => ({ ...data, items: data.items.map(updateTask) }));
  }
  updateQueries(queryClient, TASK_KEY_PREFIX, updateTask);
}

export function refreshAssignedTasks(queryClient: QueryClient): Promise<void> {
  return refreshQueries(queryClient, getAssignedTasksQuery().queryKey);
}

export function upsertTask(queryClient: QueryClient, task: Task): void {
  updateQueries<ListedTasks>(queryClient, getTasksQuery(task).queryKey, (data) => addMissingTask(data, task));
  updateCachedTasks(queryClient, task, (cached) => replaceEntity(cached, task));

  const isAssigned = task.assigneeIds.some((id) => id === useSessionStore.getState().session?.userId);
  const assignedTasks = queryClient.getQueryData(getAssignedTasksQuery().queryKey)?.items;
  if (isAssigned && !assignedTasks?.some(({ id }) => id === task.id)) void refreshAssignedTasks(queryClient);
}

/** `sequence` is that of the `task.deleted` event. A response has none. */
export function removeTask(queryClient: QueryClient, task: TaskReference, sequence = 0): void {
  const omitTask = (items: Task[]) => items.filter(({ id }) => id !== task.id);
  updateQueries<ListedTasks>(queryClient, getTasksQuery(task).queryKey, (data) => ({
    ...data,
    items: omitTask(data.items),
    lastSequence: Math.max(data.lastSequence, sequence),
  }));
  updateQueries<AssignedTasks>(queryClient, getAssignedTasksQuery().queryKey, (data) => ({
    ...data,
    items: omitTask(data.items),
  }));
  void queryClient.resetQueries({ queryKey: getTaskQuery(task.id).queryKey });
}

export function upsertTaskList(queryClient: QueryClient, list: TaskList): void {
  updateQueries<TaskList[]>(queryClient, getTaskListsQuery(list.roomId).queryKey, (lists) =>
    lists.some(({ id }) => id === list.id) ? lists.map((cached) => replaceEntity(cached, list)) : [...lists, list],
  );
}

export function removeTaskList(queryClient: QueryClient, list: TaskList): void {
  updateQueries<TaskList[]>(queryClient, getTaskListsQuery(list.roomId).queryKey, (lists) =>
    lists.filter(({ id }) => id !== list.id),
  );
}

export function getCachedTaskLists(queryClient: QueryClient): TaskList[] {
  const roomLists = getCachedRooms(queryClient).flatMap(
    (room) => queryClient.getQueryData(getTaskListsQuery(room.id).queryKey) ?? [],
  );
  return [...roomLists, ...(queryClient.getQueryData(getAssignedTasksQuery().queryKey)?.lists ?? [])];
}

/** Looks in the cached lists and in the user's assigned tasks. */
export function findCachedTask(queryClient: QueryClient, taskId: string): Task | undefined {
  const listedTasks = getCachedTaskLists(queryClient).map(({ id, roomId }) =>
    queryClient.getQueryData(getTasksQuery({ roomId, listId: id }).queryKey),
  );
  return [...listedTasks, queryClient.getQueryData(getAssignedTasksQuery().queryKey)]
    .flatMap((data) => data?.items ?? [])
    .find(({ id }) => id === taskId);
}
