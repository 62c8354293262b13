import { z } from 'zod';

import { agentRunStatus } from '../../../db/schema/agents.js';
import { idSchema, timestampSchema } from '../../../lib/schemas.js';
import { createTextSchema } from '../../../lib/text.js';
import { timeZoneSchema } from '../../../lib/time-zone.js';
import { failureReasonSchema } from '../model/schemas.js';
import { capabilitySchema } from '../schemas.js';

export const MAX_PROMPT_LENGTH = 4000;

export const agentRunSchema = z
  .object({
    id: z.uuid(),
    agentId: z.uuid(),
    roomId: z.uuid(),
    threadParentId: z.uuid().nullable(),
    requestedBy: z.uuid(),
    prompt: z.string(),
    capability: capabilitySchema.nullable(),
    status: z.enum(agentRunStatus.enumValues),
    resultMessageId: z.uuid().nullable(),
    error: z.string().nullable(),
    failureReason: failureReasonSchema.nullable(),
    createdAt: timestampSchema,
  })
  .meta({ id: 'AgentRun' });

export const latestAgentRunSchema = z.object({ run: agentRunSchema.nullable() });

export const startAgentRunSchema = z
  .object({
    roomId: idSchema,
    prompt: createTextSchema({ min: 0, max: MAX_PROMPT_LENGTH }).describe(
      'May be empty if `capability` is `summarise`',
    ),
    capability: capabilitySchema.nullish().describe('Without it, the agent uses whichever of its own fits the prompt'),
    threadParentId: idSchema.nullish().describe('Limits the run to this thread, where the answer is also posted'),
    timeZone: timeZoneSchema.optional().describe('What "today" means in the prompt; UTC by default'),
  })
  .refine(({ prompt, capability }) => prompt || capability === 'summarise', {
    path: ['prompt'],
    error: 'Too small: expected a prompt unless capability is "summarise"',
  });

export type AgentRun = z.infer<typeof agentRunSchema>;
export type StartAgentRunInput = z.infer<typeof startAgentRunSchema>;
