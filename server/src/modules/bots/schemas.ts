import { z } from 'zod';

import { botRunStatus, botStatus } from '../../db/schema/bots.js';
import { idListSchema, idParamsSchema, idSchema, timestampSchema } from '../../lib/schemas.js';
import { createNameSchema, createTextSchema, nameSchema } from '../../lib/text.js';
import { timeZoneSchema } from '../../lib/time-zone.js';
import { MAX_MESSAGE_LENGTH, messageSchema } from '../messages/schemas.js';
import { taskFieldsSchema } from '../tasks/schemas.js';

const MAX_ACTION_COUNT = 10;
const MAX_APPROVER_COUNT = 50;
export const APPROVAL_LIFETIME_HOURS = 72;

const patternSchema = createTextSchema({ max: 300, trim: false }).describe('RE2 syntax; ignores case');
const templateSchema = createTextSchema({ max: 4000 }).describe('May hold values such as `{{message.text}}`');
const approverIdsSchema = idListSchema.min(1).max(MAX_APPROVER_COUNT);

const triggerSchema = z
  .discriminatedUnion('kind', [
    z.object({ kind: z.literal('messageMatched'), pattern: patternSchema }),
    z.object({
      kind: z.literal('taskStageChanged'),
      stage: taskFieldsSchema.shape.stage.describe('Only a move into this stage'),
    }),
    z.object({
      kind: z.literal('fileUploaded'),
      pattern: patternSchema.optional().describe("Only if the file's name matches"),
    }),
    z.object({
      kind: z.literal('webhookReceived'),
      pattern: patternSchema.optional().describe('Only if the text that the webhook posted matches'),
    }),
    z.object({
      kind: z.literal('schedule'),
      cron: createNameSchema(100).describe('Five fields'),
      timeZone: timeZoneSchema,
    }),
  ])
  .meta({ id: 'BotTrigger' });

const escalationSchema = z.object({
  afterMinutes: z
    .int()
    .min(1)
    .lt(APPROVAL_LIFETIME_HOURS * 60),
  approverIds: approverIdsSchema,
});

const actionSchema = z
  .discriminatedUnion('kind', [
    z.object({
      kind: z.literal('postMessage'),
      text: templateSchema,
      inThread: z.boolean().optional().describe("Reply in the triggering message's thread"),
    }),
    z.object({ kind: z.literal('routeToRoom'), roomId: idSchema }),
    z.object({
      kind: z.literal('createTask'),
      ...taskFieldsSchema.pick({ title: true, priority: true, assigneeIds: true }).shape,
    }),
    z.object({
      kind: z.literal('requestApproval'),
      text: templateSchema,
      approverIds: approverIdsSchema,
      escalation: escalationSchema.optional(),
    }),
    z.object({ kind: z.literal('runAgent'), agentId: idSchema, prompt: templateSchema }),
  ])
  .meta({ id: 'BotAction' });

const definitionSchema = z.object({
  trigger: triggerSchema,
  actions: z.array(actionSchema).min(1).max(MAX_ACTION_COUNT),
});

export const createBotSchema = definitionSchema.extend({ name: nameSchema });

export const updateBotSchema = createBotSchema.partial().extend({
  status: z.enum(['active', 'paused']).optional().describe('Defaults to `active` if `trigger` or `actions` is given'),
});

const botSummarySchema = z.object({
  id: z.uuid(),
  name: z.string(),
  ...definitionSchema.shape,
  status: z.enum(botStatus.enumValues).meta({ id: 'BotStatus' }),
});

export const botSchema = botSummarySchema
  .extend({
    roomIds: z.array(z.uuid()).describe('Only the rooms that the caller can see'),
    lastRunAt: timestampSchema.nullable().describe('The latest run in a room that the caller can see'),
    nextRunAt: timestampSchema.nullable(),
  })
  .meta({ id: 'Bot' });

export const roomBotSchema = botSummarySchema
  .extend({
    command: z.string().nullable().describe('The `name` of a message pattern that starts with `/name`'),
    isAttached: z.boolean(),
  })
  .meta({ id: 'RoomBot' });

export const roomBotParamsSchema = idParamsSchema.extend({ botId: idSchema });

export const botRunSchema = z
  .object({
    id: z.uuid(),
    botId: z.uuid(),
    roomId: z.uuid(),
    status: z.enum(botRunStatus.enumValues),
    actions: z.array(actionSchema).describe("The bot's actions when the run started"),
    completedActionCount: z.int(),
    sourceMessageId: z.uuid().nullable(),
    requestedBy: z.uuid().nullable(),
    errorCode: z.string().nullable().describe('Why the action after the completed ones failed'),
    createdAt: timestampSchema,
    finishedAt: timestampSchema.nullable(),
  })
  .meta({ id: 'BotRun' });

export const triggerPreviewInputSchema = definitionSchema.pick({ trigger: true });

export const triggerPreviewSchema = z
  .object({ nextRunTimes: z.array(timestampSchema).describe('Empty unless the trigger is a schedule') })
  .meta({ id: 'BotTriggerPreview' });

export const testRunInputSchema = definitionSchema.extend({
  sampleText: createTextSchema({ min: 0, max: MAX_MESSAGE_LENGTH })
    .default('')
    .describe("A message, a task's title, a file's name, or a webhook's JSON payload"),
});

export const testRunSchema = z
  .object({
    isTriggered: z.boolean().describe("Whether the sample meets the trigger's condition"),
    actionTexts: z.array(z.string()).describe("Each action's text, title or prompt with the values filled in"),
    recentMatches: z
      .object({
        matchCount: z.int(),
        scannedCount: z.int(),
        isComplete: z.boolean().describe('False if the scan stopped before it had covered 30 days'),
        messages: z.array(messageSchema).describe('The newest matches'),
      })
      .nullable()
      .describe('Null unless the trigger is `messageMatched`'),
  })
  .meta({ id: 'BotTestRun' });

export type BotTrigger = z.infer<typeof triggerSchema>;
export type TriggerOfKind<Kind> = Extract<BotTrigger, { kind: Kind }>;
export type BotAction = z.infer<typeof actionSchema>;
export type ActionOfKind<Kind> = Extract<BotAction, { kind: Kind }>;
export type BotDefinition = z.infer<typeof definitionSchema>;
export type CreateBotInput = z.infer<typeof createBotSchema>;
export type UpdateBotInput = z.infer<typeof updateBotSchema>;
export type BotSummary = z.infer<typeof botSummarySchema>;
export type Bot = z.infer<typeof botSchema>;
export type RoomBot = z.infer<typeof roomBotSchema>;
export type BotRun = z.infer<typeof botRunSchema>;
export type TriggerPreview = z.infer<typeof triggerPreviewSchema>;
export type TestRunInput = z.infer<typeof testRunInputSchema>;
export type TestRun = z.infer<typeof testRunSchema>;
