import { z } from 'zod';

import { agentCapability } from '../../db/schema/agents.js';
import { createListSchema, idParamsSchema, idSchema } from '../../lib/schemas.js';
import { createNameSchema, createTextSchema, nameSchema } from '../../lib/text.js';

export const capabilitySchema = z.enum(agentCapability.enumValues);

export const agentSchema = z
  .object({
    id: z.uuid(),
    name: z.string(),
    description: z.string(),
    systemPrompt: z.string(),
    model: z.string(),
    capabilities: z.array(capabilitySchema),
    roomIds: z.array(z.uuid()).describe('Leaves out the private rooms that the caller is not in'),
  })
  .meta({ id: 'Agent' });

const roomAgentSchema = agentSchema
  .pick({ id: true, name: true, description: true, capabilities: true })
  .extend({ isAttached: z.boolean() })
  .meta({ id: 'RoomAgent' });

export const roomAgentsSchema = createListSchema(roomAgentSchema)
  .extend({ modelHost: z.string().nullable().describe('Where messages are sent; null until a model is connected') })
  .meta({ id: 'RoomAgents' });

export const createAgentSchema = z.object({
  name: nameSchema,
  description: createTextSchema({ min: 0, max: 120 }).optional(),
  systemPrompt: createTextSchema({ min: 0, max: 4000 }),
  model: createNameSchema(200),
  capabilities: z
    .array(capabilitySchema)
    .min(1)
    .overwrite((capabilities) => [...new Set(capabilities)]),
});

export const updateAgentSchema = createAgentSchema.partial();

export const roomAgentParamsSchema = idParamsSchema.extend({ agentId: idSchema });

export type Agent = z.infer<typeof agentSchema>;
export type RoomAgents = z.infer<typeof roomAgentsSchema>;
export type CreateAgentInput = z.infer<typeof createAgentSchema>;
export type UpdateAgentInput = z.infer<typeof updateAgentSchema>;
