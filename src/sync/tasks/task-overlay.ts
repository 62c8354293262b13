import type { OutboxItem } from '../../types/outbox';
import type { Task, TaskDestination } from '../../types/tasks';
import { isItemOfKind } from '../outbox/outbox-handler';
import { isFailedItem } from '../outbox/outbox-rules';
import { createTaskHandler, deleteTaskHandler, moveTaskHandler, updateTaskHandler } from './task-outbox';

/** A cached task with the user's queued changes applied. Its order in an array is current; `position` may not be. */
export interface OverlaidTask extends Task {
  /** Set while a change to the task is in the outbox. */
  syncStatus?: 'pending' | 'failed';
}

const TASK_ITEM_KINDS = [createTaskHandler, updateTaskHandler, moveTaskHandler, deleteTaskHandler].map(
  (handler) => handler.kind,
);

export function isTaskItem(item: OutboxItem): boolean {
  return TASK_ITEM_KINDS.includes(item.kind);
}

function findInsertionIndex(tasks: Task[], { stage, previousTaskId, nextTaskId }: TaskDestination): number {
  const findIndex = (taskId?: string) => tasks.findIndex((task) => task.id === taskId && task.stage === stage);
  const previousIndex = findIndex(previousTaskId);
  if (previousIndex >= 0) return previousIndex + 1;
  const nextIndex = findIndex(nextTaskId);
  return nextIndex >= 0 ? nextIndex : tasks.length;
}

function applyMove(tasks: OverlaidTask[], task: OverlaidTask, destination: TaskDestination): OverlaidTask[] {
  const movedTasks = tasks.filter(({ id }) => id !== task.id);
  movedTasks.splice(findInsertionIndex(movedTasks, destination), 0, { ...task, stage: destination.stage });
  return movedTasks;
}

function applyItem(tasks: OverlaidTask[], item: OutboxItem, userId: string): OverlaidTask[] {
  const task = tasks.find(({ id }) => id === item.entityId);
  const syncStatus = isFailedItem(item) ? 'failed' : (task?.syncStatus ?? 'pending');

  if (!task) {
    if (!isItemOfKind(item, createTaskHandler)) return tasks;
    const { payload, roomId, createdAt } = item;
    const serverFields = { createdBy: userId, updatedBy: userId, position: 0, updatedSequence: 0 };
    return [...tasks, { ...payload, ...serverFields, roomId, createdAt, syncStatus }];
  }

  const replaceTask = (newTask: OverlaidTask) => tasks.map((other) => (other === task ? newTask : other));
  if (isItemOfKind(item, moveTaskHandler)) {
    return applyMove(tasks, { ...task, updatedAt: item.payload.updatedAt, syncStatus }, item.payload);
  }
  if (isItemOfKind(item, updateTaskHandler)) {
    const editedTask: OverlaidTask = { ...task, ...item.payload, syncStatus };
    return editedTask.stage === task.stage ? replaceTask(editedTask) : applyMove(tasks, editedTask, editedTask);
  }
  // A task whose deletion failed shows again, so that the user can retry.
  if (isItemOfKind(item, deleteTaskHandler) && syncStatus === 'pending') return tasks.filter((other) => other !== task);
  return replaceTask({ ...task, syncStatus });
}

/** Orders `tasks` by position and applies the queued changes. The result includes the queued new tasks of any list. */
export function overlayTasks(tasks: Task[], items: OutboxItem[], userId: string): OverlaidTask[] {
  const orderedTasks = [...tasks].sort((first, second) => first.position - second.position);
  return items.reduce<OverlaidTask[]>((result, item) => applyItem(result, item, userId), orderedTasks);
}
