import { zodResolver } from '@hookform/resolvers/zod';
import { useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { useForm } from 'react-hook-form';

import { createBot, setBotAttached, updateBot } from '../../../api/bots/bot-requests';
import { useFormSubmission, type FormSubmission } from '../../../components/use-form-submission';
import { showConfirmDialog } from '../../../ui/confirm-dialog';
import { showToast } from '../../../ui/toast';
import { useUnsavedChangesGuard } from '../../../ui/use-unsaved-changes-guard';
import { botFormSchema, type BotFormApi, type BotFormValues } from './bot-form-schema';
import { reportFieldError } from './form-errors';

interface BotFormController extends FormSubmission {
  form: BotFormApi;
  leaveScreen: () => void;
}

const NO_ROOM_CONFIRMATION = {
  title: 'Save without a room?',
  message: "A bot does nothing until it's in a room. Owners can also add it in Room settings.",
  confirmLabel: 'Save anyway',
  cancelLabel: 'Keep editing',
};

/** Edits the bot `botId`, or creates one when it is undefined. */
export function useBotForm(botId: string | undefined, defaultValues: BotFormValues): BotFormController {
  const queryClient = useQueryClient();
  const form = useForm<BotFormValues>({ resolver: zodResolver(botFormSchema), defaultValues });
  const { leaveScreen } = useUnsavedChangesGuard(form.formState.isDirty);
  // If the bot is created but adding it to a room fails, saving again must not create a second one.
  const [savedBotId, setSavedBotId] = useState(botId);
  // Only the user's own changes are applied, so a room that an owner adds or removes meanwhile stays so.
  const [initialRoomIds] = useState(defaultValues.roomIds);

  async function saveBot({ name, roomIds, ...definition }: BotFormValues): Promise<void> {
    if (!savedBotId && roomIds.length === 0 && !(await showConfirmDialog(NO_ROOM_CONFIRMATION))) return;
    const bot = await (savedBotId
      ? updateBot(queryClient, savedBotId, botId ? definition : { name, ...definition })
      : createBot(queryClient, { name, ...definition }));
    setSavedBotId(bot.id);

    for (const roomId of new Set([...initialRoomIds, ...roomIds])) {
      const isAttached = roomIds.includes(roomId);
      if (isAttached !== initialRoomIds.includes(roomId)) await setBotAttached(queryClient, bot.id, roomId, isAttached);
    }
    showToast(`${bot.name} is active`);
    leaveScreen();
  }

  const submission = useFormSubmission(form, {
    onSubmit: (values) =>
      saveBot(values).catch((error) => {
        if (!reportFieldError(form, error)) throw error;
      }),
  });
  return { form, leaveScreen, ...submission };
}
