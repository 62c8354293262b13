import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import ArrowUpToLine from 'lucide-react-native/icons/arrow-up-to-line';

import { runAction } from '../../../components/run-action';
import { moveTask } from '../../../sync/tasks/task-writes';
import type { TaskList } from '../../../types/tasks';
import { playImpactHaptic } from '../../../ui/haptics';
import { moveToStage, showTaskActions } from '../task-actions';
import { getDestination, locateTask, type BoardColumn } from './board-columns';
import type { DropTarget } from './drag-geometry';

// Both functions look the task up again, because a colleague may have moved or deleted it while it was lifted.

export interface BoardContent {
  list: TaskList;
  columns: BoardColumn[];
}

/** Offers everything that a drag can do, without one. */
export function showCardActions({ list, columns }: BoardContent, taskId: string): void {
  const location = locateTask(columns, taskId);
  if (!location) return;
  const { task, column, cardIndex } = location;

  const reorderActions = [
    { label: 'Move to top', icon: ArrowUpToLine, targetIndex: 0, isAvailable: cardIndex > 1 },
    { label: 'Move up', icon: ArrowUp, targetIndex: cardIndex - 1, isAvailable: cardIndex > 0 },
    { label: 'Move down', icon: ArrowDown, targetIndex: cardIndex + 2, isAvailable: task !== column.tasks.at(-1) },
  ]
    .filter(({ isAvailable }) => isAvailable)
    .map(({ label, icon, targetIndex }) => ({
      label,
      icon,
      onPress: () => runAction(() => moveTask(task, getDestination(column, targetIndex, taskId))),
    }));
  showTaskActions(task, list, reorderActions);
}

export function dropCard({ columns }: BoardContent, taskId: string, target: DropTarget): void {
  const location = locateTask(columns, taskId);
  const targetColumn = columns[target.columnIndex];
  if (!location || !targetColumn) return;

  const origin = getDestination(location.column, location.cardIndex, taskId);
  const destination = getDestination(targetColumn, target.cardIndex, taskId);
  playImpactHaptic();
  if (target.isChip) {
    void moveToStage(location.task, destination.stage, origin);
  } else if (destination.stage !== origin.stage || destination.previousTaskId !== origin.previousTaskId) {
    void runAction(() => moveTask(location.task, destination));
  }
}
