import ArrowRight from 'lucide-react-native/icons/arrow-right';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Trash from 'lucide-react-native/icons/trash';

import { runAction } from '../../components/run-action';
import { getDoneStage } from '../../lib/task-stages';
import { truncateText } from '../../lib/truncate-text';
import type { OverlaidTask } from '../../sync/tasks/task-overlay';
import { createTask, deleteTask, moveTask, retryTaskChanges } from '../../sync/tasks/task-writes';
import type { Task, TaskDestination, TaskFields, TaskList } from '../../types/tasks';
import { showActionSheet, type SheetAction } from '../../ui/action-sheet';
import { showOptionSheet } from '../../ui/option-sheet';
import { showToast } from '../../ui/toast';
import { getStageOptions } from './task-options';
import { openTask } from './task-routes';

const MAX_QUOTED_TITLE_LENGTH = 60;

export async function addTask(
  list: TaskList,
  fields: TaskFields,
  sourceMessageId: string | null = null,
): Promise<void> {
  const taskId = await createTask(list.roomId, { ...fields, listId: list.id, sourceMessageId });
  showToast(`Task added to ${list.name}`, { label: 'Open', onPress: () => openTask(taskId) });
}

export function openOrRetryTask({ id, syncStatus }: OverlaidTask): void {
  if (syncStatus === 'failed') retryTaskChanges(id);
  else openTask(id);
}

/** Moves a task to the end of another stage. That is usually off screen, so a toast confirms it and offers `origin`. */
export async function moveToStage(
  task: Task,
  stage: string,
  origin: TaskDestination = { stage: task.stage },
): Promise<void> {
  if (stage === task.stage) return;
  await runAction(() => moveTask(task, { stage }), {
    successMessage: `Moved to ${stage}`,
    undo: () => moveTask(task, origin),
  });
}

async function pickStageAndMove(task: Task, list: TaskList): Promise<void> {
  const stage = await showOptionSheet({ title: 'Move to', options: getStageOptions(list), selectedValue: task.stage });
  if (stage !== undefined) await moveToStage(task, stage);
}

/** `onConfirm` runs just before the task disappears. */
export async function confirmAndDeleteTask(task: Task, onConfirm?: () => void): Promise<void> {
  const confirmation = {
    title: `Delete “${truncateText(task.title, MAX_QUOTED_TITLE_LENGTH)}”?`,
    message: "It's deleted for everyone in the room, and can't be restored.",
    confirmLabel: 'Delete',
  };
  await runAction(
    () => {
      onConfirm?.();
      return deleteTask(task);
    },
    { confirmation, successMessage: 'Task deleted' },
  );
}

/** `reorderActions` come from the board, the only view that shows a stage's order. */
export function showTaskActions(task: Task, list: TaskList, reorderActions: SheetAction[] = []): void {
  const doneStage = getDoneStage(list);
  void showActionSheet({
    title: task.title,
    groups: [
      [
        task.stage !== doneStage && {
          label: 'Mark as done',
          icon: CircleCheck,
          onPress: () => moveToStage(task, doneStage),
        },
        { label: 'Move to…', icon: ArrowRight, onPress: () => pickStageAndMove(task, list) },
        ...reorderActions,
      ],
      [{ label: 'Delete', icon: Trash, destructive: true, onPress: () => confirmAndDeleteTask(task) }],
    ],
  });
}
