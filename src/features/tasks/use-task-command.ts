import CircleCheckBig from 'lucide-react-native/icons/circle-check-big';

import { ApiError } from '../../api/api-error';
import type { ComposerCommand } from '../../components/composer/commands';
import { createTaskFields } from './create-task-fields';
import { useSelectedList } from './selected-list';
import { addTask } from './task-actions';
import { openNewTask } from './task-routes';

/** `/task Book the venue` adds a task at once, and `/task` alone opens the form. */
export function useTaskCommand(roomId: string): ComposerCommand {
  const { data: list, error, isPaused } = useSelectedList(roomId);

  async function runCommand(text: string): Promise<void> {
    if (text === '') return openNewTask({ roomId });
    if (!list)
      throw error ?? new ApiError(isPaused ? 'offline' : 'timeout', `Room "${roomId}" has no cached task list`);
    await addTask(list, createTaskFields(list, text));
  }

  return { name: 'task', description: 'Add a task', icon: CircleCheckBig, runCommand };
}
