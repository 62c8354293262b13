import { z } from 'zod';

import { approvalState } from '../../../db/schema/bots.js';
import { integerCursorSchema, timestampSchema } from '../../../lib/schemas.js';

const approvalStateSchema = z.enum(approvalState.enumValues);

export const approvalSchema = z
  .object({
    id: z.uuid(),
    botId: z.uuid(),
    roomId: z.uuid(),
    messageId: z.uuid().describe("The bot's message, which holds the request's text"),
    requestedBy: z.uuid().nullable().describe('The user who triggered the bot, and who therefore cannot decide'),
    approverIds: z.array(z.uuid()),
    state: approvalStateSchema,
    decidedBy: z.uuid().nullable(),
    decidedAt: timestampSchema.nullable(),
    escalatedAt: timestampSchema.nullable(),
    withdrawnAt: timestampSchema.nullable().describe('Set if it expired early, because its run was cancelled'),
    expiresAt: timestampSchema,
    createdAt: timestampSchema,
    updatedSequence: z.int().describe('The room event that last changed the approval; the higher copy is newer'),
  })
  .meta({ id: 'Approval' });

export const approvalQuerySchema = z.object({
  state: approvalStateSchema.optional(),
  cursor: integerCursorSchema.optional(),
});

export const decisionSchema = z.object({ state: z.enum(['approved', 'rejected']) });

export type Approval = z.infer<typeof approvalSchema>;
export type ApprovalQuery = z.infer<typeof approvalQuerySchema>;
export type Decision = z.infer<typeof decisionSchema>;
