import { createUuid } from '../../lib/uuid';
import { retryOutboxItem, useOutboxStore } from '../../store/outbox-store';
import { estimateServerTime } from '../../store/server-clock-store';
import type { Task, TaskDestination, TaskFields, TaskReference } from '../../types/tasks';
import { enqueueWrite } from '../outbox/enqueue-write';
import { isFailedItem } from '../outbox/outbox-rules';
import { createTaskHandler, deleteTaskHandler, moveTaskHandler, updateTaskHandler, type NewTask } from './task-outbox';

// Each write resolves when it is stored on the device, not when the server has it.

/** Never earlier than the version that the user saw, so that an inexact estimate cannot lose to it. */
function createChangeTime(task?: Task): string {
  return new Date(Math.max(estimateServerTime(), task ? Date.parse(task.updatedAt) : 0)).toISOString();
}

/** Resolves with the new task's id. */
export async function createTask(roomId: string, task: NewTask): Promise<string> {
  const id = createUuid();
  await enqueueWrite(createTaskHandler, roomId, { ...task, id, updatedAt: createChangeTime() });
  return id;
}

/** `changes` must hold only what the user changed, or it would overwrite colleagues' edits to the other fields. */
export function updateTask(task: Task, changes: Partial<TaskFields>): Promise<void> {
  return enqueueWrite(updateTaskHandler, task.roomId, { ...changes, id: task.id, updatedAt: createChangeTime(task) });
}

export function moveTask(task: Task, destination: TaskDestination): Promise<void> {
  return enqueueWrite(moveTaskHandler, task.roomId, { ...destination, id: task.id, updatedAt: createChangeTime(task) });
}

export function deleteTask({ id, listId, roomId }: TaskReference): Promise<void> {
  return enqueueWrite(deleteTaskHandler, roomId, { id, listId });
}

export function retryTaskChanges(taskId: string): void {
  for (const item of useOutboxStore.getState().items) {
    if (item.entityId === taskId && isFailedItem(item)) retryOutboxItem(item.clientTempId);
  }
}
