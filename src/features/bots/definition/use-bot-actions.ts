import { useQueryClient } from '@tanstack/react-query';
import { router } from 'expo-router';
import History from 'lucide-react-native/icons/history';
import Pause from 'lucide-react-native/icons/pause';
import Pencil from 'lucide-react-native/icons/pencil';
import Play from 'lucide-react-native/icons/play';
import Trash from 'lucide-react-native/icons/trash';

import { deleteBot, updateBot } from '../../../api/bots/bot-requests';
import { getErrorMessage } from '../../../api/error-messages';
import { runAction } from '../../../components/run-action';
import { nameSchema } from '../../../lib/account-schemas';
import type { Bot } from '../../../types/bots';
import { showActionSheet } from '../../../ui/action-sheet';
import { showPromptDialog } from '../../../ui/prompt-dialog';

export function openRunHistory(bot: Bot): void {
  router.push(`/bots/${bot.id}/runs`);
}

/** Returns a function that opens a bot's menu. */
export function useBotActions(onDeleted?: () => void): (bot: Bot) => void {
  const queryClient = useQueryClient();

  function togglePaused({ id, name, status }: Bot): void {
    const isPausing = status === 'active';
    const setPaused = (isPaused: boolean) => updateBot(queryClient, id, { status: isPaused ? 'paused' : 'active' });
    void runAction(() => setPaused(isPausing), {
      successMessage: `${isPausing ? 'Paused' : 'Resumed'} ${name}`,
      undo: () => setPaused(!isPausing),
    });
  }

  function renameBot({ id, name: initialValue }: Bot): void {
    void showPromptDialog({
      title: 'Rename bot',
      confirmLabel: 'Rename',
      field: { label: 'Name' },
      initialValue,
      schema: nameSchema,
      submission: { submit: (name) => updateBot(queryClient, id, { name }), getErrorMessage },
    });
  }

  async function confirmAndDeleteBot({ id, name }: Bot): Promise<void> {
    const isDeleted = await runAction(() => deleteBot(queryClient, id), {
      confirmation: {
        title: `Delete “${name}”?`,
        message: 'Its open requests are withdrawn and its run history is deleted. Its messages and tasks stay.',
        confirmLabel: 'Delete',
      },
      successMessage: 'Bot deleted',
    });
    if (isDeleted) onDeleted?.();
  }

  return (bot) => {
    const isActive = bot.status === 'active';
    void showActionSheet({
      title: bot.name,
      groups: [
        [
          { label: isActive ? 'Pause' : 'Resume', icon: isActive ? Pause : Play, onPress: () => togglePaused(bot) },
          { label: 'Run history', icon: History, onPress: () => openRunHistory(bot) },
          { label: 'Rename', icon: Pencil, onPress: () => renameBot(bot) },
        ],
        [{ label: 'Delete bot', icon: Trash, destructive: true, onPress: () => confirmAndDeleteBot(bot) }],
      ],
    });
  };
}
