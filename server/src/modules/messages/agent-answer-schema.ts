import { z } from 'zod';

import { timestampSchema } from '../../lib/schemas.js';

const changeFields = {
  taskId: z.uuid().describe('For `createTask`, the id that the task gets'),
  title: z.string(),
};

const proposedChangeSchema = z
  .discriminatedUnion('kind', [
    z.object({
      kind: z.literal('createTask'),
      ...changeFields,
      assigneeId: z.uuid().nullable(),
      dueAt: z.iso.date().nullable(),
      sourceMessageId: z.uuid().nullable(),
    }),
    z.object({ kind: z.literal('assignTask'), ...changeFields, assigneeId: z.uuid() }),
    z.object({ kind: z.literal('moveTask'), ...changeFields, stage: z.string() }),
  ])
  .meta({ id: 'ProposedChange' });

const proposalSchema = z
  .object({
    listId: z.uuid().describe('The list that takes the new tasks'),
    listName: z.string(),
    changes: z.array(proposedChangeSchema),
    appliedIndexes: z.array(z.int()),
    appliedAt: timestampSchema.nullable(),
  })
  .meta({ id: 'Proposal' });

/** Stored in the message and not in the run, so that it is cached, delivered and erased with the message. */
export const agentAnswerSchema = z
  .object({
    runId: z.uuid(),
    requestedBy: z.uuid().describe('A user or a bot'),
    requesterName: z.string(),
    prompt: z.string().describe('Empty if a bot asked'),
    messageCount: z.int().describe('How many messages the model was given'),
    proposal: proposalSchema.nullable(),
  })
  .meta({ id: 'AgentAnswer' });

export type ProposedChange = z.infer<typeof proposedChangeSchema>;
export type Proposal = z.infer<typeof proposalSchema>;
export type AgentAnswer = z.infer<typeof agentAnswerSchema>;
