import type { ListedTasks, Task } from '../../types/tasks';
import { selectNewer } from '../query-cache';

/** Replaces the entity that has `received`'s id, unless it is newer. */
export function replaceEntity<Entity extends { id: string; updatedSequence: number }>(
  cached: Entity,
  received: Entity,
): Entity {
  return cached.id === received.id ? selectNewer(cached, received) : cached;
}

/** A task that is absent although the list reflects its sequence was deleted, and a late response must not restore it. */
export function addMissingTask(listedTasks: ListedTasks, task: Task): ListedTasks {
  const { items, lastSequence } = listedTasks;
  if (task.updatedSequence <= lastSequence || items.some(({ id }) => id === task.id)) return listedTasks;
  return { ...listedTasks, items: [...items, task] };
}

/** Applies the part of a bulk change that concerns `task`, unless the task already reflects `sequence`. */
export function patchTask(task: Task, changes: Partial<Task> | undefined, sequence: number): Task {
  return changes && task.updatedSequence < sequence ? { ...task, ...changes, updatedSequence: sequence } : task;
}
