import type { UseFormReturn } from 'react-hook-form';
import { z } from 'zod';

import { PRIORITY_ORDER } from '../../../components/task-priorities';
import { nameSchema } from '../../../lib/account-schemas';
import type { Bot } from '../../../types/bots';
import { parsePattern } from '../definition/patterns';

// These limits match the server's, which also checks the pattern, the schedule and the values.

export const MAX_ACTION_COUNT = 10;

export type BotFormValues = Pick<Bot, 'name' | 'trigger' | 'actions' | 'roomIds'>;
export type BotFormApi = UseFormReturn<BotFormValues>;

const createTextSchema = (emptyMessage: string, maxLength: number) =>
  z
    .string()
    .trim()
    .min(1, emptyMessage)
    .max(maxLength, `Use at most ${maxLength.toLocaleString('en')} characters`);

function hasValidCommandName(pattern: string): boolean {
  const { mode, text } = parsePattern(pattern);
  return mode !== 'command' || /^\/[\p{L}\p{N}_-]+$/u.test(text);
}

const patternSchema = z
  .string()
  .min(1, 'Enter what to look for')
  .max(300, 'Use a shorter text')
  .refine(hasValidCommandName, 'A command is one word of letters, digits, - or _');

export const triggerSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('messageMatched'), pattern: patternSchema }),
  z.object({ kind: z.literal('taskStageChanged'), stage: createTextSchema('Enter a stage', 40).optional() }),
  z.object({ kind: z.literal('fileUploaded'), pattern: patternSchema.optional() }),
  z.object({ kind: z.literal('webhookReceived'), pattern: patternSchema.optional() }),
  z.object({ kind: z.literal('schedule'), cron: createTextSchema('Enter a schedule', 100), timeZone: z.string() }),
]);

const actionSchema = z.discriminatedUnion('kind', [
  z.object({
    kind: z.literal('postMessage'),
    text: createTextSchema('Enter a message', 4000),
    inThread: z.boolean().optional(),
  }),
  z.object({ kind: z.literal('routeToRoom'), roomId: z.string().min(1, 'Choose where the copy goes') }),
  z.object({
    kind: z.literal('createTask'),
    title: createTextSchema('Enter a title', 200),
    priority: z.enum(PRIORITY_ORDER).optional(),
    assigneeIds: z.array(z.string()).optional(),
  }),
  z.object({
    kind: z.literal('requestApproval'),
    text: createTextSchema('Enter what is being asked', 4000),
    approverIds: z.array(z.string()).min(1, 'Choose at least one approver').max(50, 'Choose at most 50 people'),
    escalation: z
      .object({
        afterMinutes: z.number(),
        approverIds: z.array(z.string()).min(1, 'Choose who it escalates to').max(50, 'Choose at most 50 people'),
      })
      .optional(),
  }),
  z.object({
    kind: z.literal('runAgent'),
    agentId: z.string().min(1, 'Choose an agent'),
    prompt: createTextSchema('Enter what to ask', 4000),
  }),
]);

export const botFormSchema = z.object({
  name: nameSchema,
  trigger: triggerSchema,
  actions: z.array(actionSchema).min(1, 'Add at least one action'),
  roomIds: z.array(z.string()),
});
