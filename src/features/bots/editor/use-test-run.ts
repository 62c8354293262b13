import { hashKey, useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { Keyboard } from 'react-native';

import { simulateBotRun } from '../../../api/bots/bot-requests';
import { getErrorMessage } from '../../../api/error-messages';
import type { BotTestRun, BotTrigger } from '../../../types/bots';
import { parsePattern } from '../definition/patterns';
import type { BotFormApi } from './bot-form-schema';
import { reportFieldError } from './form-errors';

export interface TestRunController {
  sampleText: string;
  setSampleText: (text: string) => void;
  startTestRun: () => Promise<void>;
  isRunning: boolean;
  /** Undefined once the definition or the sample has changed, and so is `errorMessage`. */
  result?: BotTestRun;
  errorMessage?: string;
}

/** Returns a sample that triggers the bot, where the pattern is simple enough to derive one. */
function createSampleText(trigger: BotTrigger): string {
  if (trigger.kind === 'schedule') return '';
  if (trigger.kind === 'taskStageChanged') return 'Write the brief';
  const { mode, text } = parsePattern(trigger.pattern ?? '');
  const literal = mode === 'expression' ? '' : text;
  if (trigger.kind === 'fileUploaded') return literal || 'report.pdf';
  if (trigger.kind === 'webhookReceived') return [literal, 'Disk almost full'].filter(Boolean).join(': ');
  return mode === 'command' || mode === 'startsWith' ? `${literal} Monitor, €310` : literal;
}

export function useTestRun(form: BotFormApi): TestRunController {
  const [trigger, actions] = useWatch({ control: form.control, name: ['trigger', 'actions'] });
  const [typedSample, setTypedSample] = useState<{ kind: BotTrigger['kind']; text: string }>();
  const [errorMessage, setErrorMessage] = useState<string>();
  const mutation = useMutation({
    mutationFn: simulateBotRun,
    onError: (error) => setErrorMessage(reportFieldError(form, error) ? undefined : getErrorMessage(error)),
  });

  const sampleText = typedSample?.kind === trigger.kind ? typedSample.text : createSampleText(trigger);
  const input = { trigger, actions, sampleText };
  const isCurrent = hashKey([mutation.variables]) === hashKey([input]);

  async function startTestRun(): Promise<void> {
    Keyboard.dismiss();
    if (await form.trigger(['trigger', 'actions'])) mutation.mutate(input);
  }

  return {
    sampleText,
    setSampleText: (text) => setTypedSample({ kind: trigger.kind, text }),
    startTestRun,
    isRunning: mutation.isPending,
    result: isCurrent ? mutation.data : undefined,
    errorMessage: isCurrent && mutation.isError ? errorMessage : undefined,
  };
}
