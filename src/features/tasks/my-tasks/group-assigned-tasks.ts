import { getPriorityRank } from '../../../components/task-priorities';
import type { AssignedTask } from '../../../sync/tasks/use-tasks';
import { DUE_GROUPS, getDueGroup } from '../due-dates';

export type MyTasksRow =
  | { kind: 'header'; key: string; title: string }
  | ({ kind: 'task'; key: string; isFirst: boolean; isLast: boolean } & AssignedTask);

function compareTasks({ task: first }: AssignedTask, { task: second }: AssignedTask): number {
  const dueOrder = (first.dueAt ?? '').localeCompare(second.dueAt ?? '');
  return dueOrder || getPriorityRank(second.priority) - getPriorityRank(first.priority);
}

/** Returns a header for each due group that has tasks, followed by those tasks by date and then by priority. */
export function groupAssignedTasks(assignedTasks: AssignedTask[], now = new Date()): MyTasksRow[] {
  return DUE_GROUPS.flatMap(({ value, label }): MyTasksRow[] => {
    const entries = assignedTasks.filter(({ task }) => getDueGroup(task.dueAt, now) === value).sort(compareTasks);
    const rows = entries.map((entry, index): MyTasksRow => {
      return { kind: 'task', key: entry.task.id, isFirst: index === 0, isLast: index === entries.length - 1, ...entry };
    });
    return rows.length > 0 ? [{ kind: 'header', key: value, title: label }, ...rows] : [];
  });
}
