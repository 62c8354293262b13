import { getDoneStage } from '../../../lib/task-stages';
import type { Task, TaskList, TaskPriority } from '../../../types/tasks';
import { getDueGroup, type DueGroup } from '../due-dates';

/** The `assigneeId` filter that matches the tasks with no assignee. */
export const UNASSIGNED = 'unassigned';

export interface TaskFilters {
  stage?: string;
  assigneeId?: string;
  priority?: TaskPriority;
  due?: DueGroup;
}

export function hasFilters(filters: TaskFilters): boolean {
  return Object.values(filters).some((value) => value !== undefined);
}

function matchesAssignee({ assigneeIds }: Task, assigneeId: string): boolean {
  return assigneeId === UNASSIGNED ? assigneeIds.length === 0 : assigneeIds.includes(assigneeId);
}

function matchesDueGroup(task: Task, dueGroup: DueGroup, list: TaskList): boolean {
  return getDueGroup(task.dueAt) === dueGroup && !(dueGroup === 'overdue' && task.stage === getDoneStage(list));
}

export function matchesFilters(task: Task, { stage, assigneeId, priority, due }: TaskFilters, list: TaskList): boolean {
  return (
    (stage === undefined || task.stage === stage) &&
    (assigneeId === undefined || matchesAssignee(task, assigneeId)) &&
    (priority === undefined || task.priority === priority) &&
    (due === undefined || matchesDueGroup(task, due, list))
  );
}
