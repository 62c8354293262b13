import { getPriorityRank } from '../../../components/task-priorities';
import type { Task, TaskList } from '../../../types/tasks';

export type SortColumn = 'title' | 'priority' | 'due' | 'assignee' | 'stage';

export interface TaskSort {
  column: SortColumn;
  isDescending: boolean;
}

interface SortContext {
  list: TaskList;
  getUserName: (userId: string) => string;
}

/** Null for an empty cell. */
type SortKey = string | number | null;

const SORT_KEY_GETTERS: Record<SortColumn, (task: Task, context: SortContext) => SortKey> = {
  title: (task) => task.title,
  priority: (task) => getPriorityRank(task.priority),
  due: ({ dueAt }) => (dueAt === null ? null : Date.parse(dueAt)),
  assignee: ({ assigneeIds: [userId] }, { getUserName }) => (userId === undefined ? null : getUserName(userId)),
  stage: (task, { list }) => list.stages.indexOf(task.stage),
};

const collator = new Intl.Collator(undefined, { numeric: true, sensitivity: 'base' });

/** Empty cells come last in both directions. */
function compareSortKeys(first: SortKey, second: SortKey, isDescending: boolean): number {
  if (first === null || second === null) return Number(first === null) - Number(second === null);
  const order = typeof first === 'number' ? first - Number(second) : collator.compare(first, String(second));
  return isDescending ? -order : order;
}

/** Tasks with equal keys keep their order. */
export function sortTasks<Item extends Task>(tasks: Item[], sort: TaskSort, context: SortContext): Item[] {
  return tasks
    .map((task) => ({ task, key: SORT_KEY_GETTERS[sort.column](task, context) }))
    .sort((first, second) => compareSortKeys(first.key, second.key, sort.isDescending))
    .map(({ task }) => task);
}

/** Returns the sort after a press on `column`'s header. Priority starts with the most urgent. */
export function toggleSort(sort: TaskSort, column: SortColumn): TaskSort {
  return { column, isDescending: column === sort.column ? !sort.isDescending : column === 'priority' };
}
