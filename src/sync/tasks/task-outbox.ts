import type { QueryClient } from '@tanstack/react-query';

import { getErrorStatus, isPermanentError } from '../../api/api-error';
import { api } from '../../api/client';
import { removeTask, upsertTask } from '../../api/tasks/task-cache';
import { getTaskQuery } from '../../api/tasks/task-queries';
import type { ChangedTask, Task, TaskDestination, TaskFields } from '../../types/tasks';
import type { OutboxHandler } from '../outbox/outbox-handler';
import { reportRejectedFields, sendValidFields } from './task-conflicts';

/** `updatedAt` is when the user made the change, by the server's clock. */
type TaskChange = Pick<Task, 'id' | 'updatedAt'>;

export type NewTask = TaskFields & Pick<Task, 'listId' | 'sourceMessageId'>;

const SHARED_OPTIONS = {
  getEntityId: ({ id }: { id: string }): string => id,
  // A refused change is rolled back. One that never reached the server stays for the user to retry.
  shouldKeepFailedItem: (error: unknown): boolean => !isPermanentError(error),
};

function applyResponse(queryClient: QueryClient, response: ChangedTask, sentFields: Partial<TaskFields>): void {
  const { rejectedFields, ...task } = response;
  upsertTask(queryClient, task);
  if (rejectedFields.length > 0) reportRejectedFields(response, sentFields);
}

export const createTaskHandler: OutboxHandler<TaskChange & NewTask> = {
  ...SHARED_OPTIONS,
  kind: 'task.create',
  async sendItem({ payload: { listId, ...fields } }, queryClient) {
    const task = await sendValidFields(fields, (body) => api.post('/lists/{id}/tasks', { path: { id: listId }, body }));
    upsertTask(queryClient, task);
    // Task Detail may be open on the queued task, and would otherwise lose its form while it fetches.
    queryClient.setQueryData(getTaskQuery(task.id).queryKey, (cached) => cached ?? task, { updatedAt: 0 });
  },
  rollbackMessage: "The task wasn't added",
};

export const updateTaskHandler: OutboxHandler<TaskChange & Partial<TaskFields>> = {
  ...SHARED_OPTIONS,
  kind: 'task.update',
  async sendItem({ payload: { id, ...fields } }, queryClient) {
    const response = await sendValidFields(fields, (body) => api.patch('/tasks/{id}', { path: { id }, body }));
    applyResponse(queryClient, response, fields);
  },
  rollbackMessage: "Your change to the task wasn't saved",
};

export const moveTaskHandler: OutboxHandler<TaskChange & TaskDestination> = {
  ...SHARED_OPTIONS,
  kind: 'task.move',
  async sendItem({ payload: { id, ...body } }, queryClient) {
    applyResponse(queryClient, await api.post('/tasks/{id}/move', { path: { id }, body }), body);
  },
  rollbackMessage: "The task wasn't moved",
};

export const deleteTaskHandler: OutboxHandler<Pick<Task, 'id' | 'listId'>> = {
  ...SHARED_OPTIONS,
  kind: 'task.delete',
  async sendItem({ roomId, payload }, queryClient) {
    try {
      await api.delete('/tasks/{id}', { path: { id: payload.id } });
    } catch (error) {
      if (getErrorStatus(error) !== 404) throw error;
    }
    removeTask(queryClient, { ...payload, roomId });
  },
  rollbackMessage: "The task wasn't deleted",
  supersedesEarlierItems: true,
};
