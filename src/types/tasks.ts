import type { Schemas } from './api';

export type TaskList = Schemas['TaskList'];
export type Task = Schemas['Task'];
export type TaskPriority = Task['priority'];
export type ChangedTask = Schemas['ChangedTask'];
export type TaskField = ChangedTask['rejectedFields'][number];
/** What a user can edit. */
export type TaskFields = Pick<Task, TaskField>;
export type TaskReference = Pick<Task, 'id' | 'listId' | 'roomId'>;
export type ListedTasks = Schemas['ListedTasks'];
export type AssignedTasks = Schemas['AssignedTasks'];

/** Where a task goes: after `previousTaskId`, or else before `nextTaskId`, or else last in `stage`. */
export interface TaskDestination {
  stage: string;
  previousTaskId?: string;
  nextTaskId?: string;
}
