import type { QueryClient } from '@tanstack/react-query';

import type { RequestBody } from '../../types/api';
import type { TaskList } from '../../types/tasks';
import { api } from '../client';
import { refreshQueries } from '../query-cache';
import { removeTaskList } from './task-cache';
import { getTaskListsQuery, getTasksQuery } from './task-queries';

export async function createTaskList(queryClient: QueryClient, roomId: string, name: string): Promise<TaskList> {
  const list = await api.post('/rooms/{id}/lists', { path: { id: roomId }, body: { name } });
  await refreshQueries(queryClient, getTaskListsQuery(roomId).queryKey);
  return list;
}

export async function updateTaskList(
  queryClient: QueryClient,
  { id, roomId }: TaskList,
  body: RequestBody<'patch', '/lists/{id}'>,
): Promise<void> {
  await api.patch('/lists/{id}', { path: { id }, body });
  // Renaming a stage also changes its tasks.
  await Promise.all([
    refreshQueries(queryClient, getTaskListsQuery(roomId).queryKey),
    refreshQueries(queryClient, getTasksQuery({ roomId, listId: id }).queryKey),
  ]);
}

export async function deleteTaskList(queryClient: QueryClient, list: TaskList): Promise<void> {
  await api.delete('/lists/{id}', { path: { id: list.id } });
  removeTaskList(queryClient, list);
}
