import type { OverlaidTask } from '../../../sync/tasks/task-overlay';
import type { TaskDestination } from '../../../types/tasks';

export interface BoardColumn {
  stage: string;
  tasks: OverlaidTask[];
}

/** Names the visible cards on each side of the insertion index `cardIndex`, leaving out the moved task itself. */
export function getDestination({ stage, tasks }: BoardColumn, cardIndex: number, taskId: string): TaskDestination {
  const isOtherTask = (task: OverlaidTask) => task.id !== taskId;
  return {
    stage,
    previousTaskId: tasks.slice(0, cardIndex).filter(isOtherTask).at(-1)?.id,
    nextTaskId: tasks.slice(cardIndex).find(isOtherTask)?.id,
  };
}

export function locateTask(
  columns: BoardColumn[],
  taskId: string,
): { task: OverlaidTask; column: BoardColumn; cardIndex: number } | undefined {
  for (const column of columns) {
    const task = column.tasks.find(({ id }) => id === taskId);
    if (task) return { task, column, cardIndex: column.tasks.indexOf(task) };
  }
  return undefined;
}
