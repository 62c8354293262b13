import { getPriorityRank } from '../../../components/task-priorities';
import type { AssignedTask } from '../../../sync/tasks/use-tasks';
import { DUE_GROUPS, getDueGroup } from '../due-dates';

function compareTasks({ task: first }: AssignedTask, { task: second }: AssignedTask): number {
  const dueOrder = (first.dueAt ?? '').localeCompare(second.dueAt ?? '');
  return dueOrder || getPriorityRank(second.priority) - getPriorityRank(first.priority);
}

/** Returns each due group with its tasks, by date and then by priority. */
export function groupAssignedTasks(assignedTasks: AssignedTask[]): { title: string; entries: AssignedTask[] }[] {
  const now = new Date();
  return DUE_GROUPS.map(({ value, label }) => ({
    title: label,
    entries: assignedTasks.filter(({ task }) => getDueGroup(task.dueAt, now) === value).sort(compareTasks),
  }));
}
