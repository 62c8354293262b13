import { eq } from 'drizzle-orm';

import { getSingleRow } from '../../db/rows.js';
import { agents } from '../../db/schema/agents.js';
import { deleteDefinition } from '../automations/delete-definition.js';
import { createDefinitionWriter } from '../automations/write-definition.js';
import { setAutomationAttached } from '../automations/write-room-automations.js';
import type { Actor, ServerContext } from '../context.js';
import { getAgent, requireAgent } from './read-agents.js';
import type { Agent, CreateAgentInput, UpdateAgentInput } from './schemas.js';

const writeAgent = createDefinitionWriter('agent');

export async function createAgent(context: ServerContext, actor: Actor, input: CreateAgentInput): Promise<Agent> {
  const fields = { ...input, createdAt: context.clock.getCurrentTime() };
  const { id: agentId } = await writeAgent(context, actor, 'agent.created', async (database) =>
    getSingleRow(await database.insert(agents).values(fields).returning()),
  );
  return getAgent(context, actor, agentId);
}

export async function updateAgent(
  context: ServerContext,
  actor: Actor,
  { agentId, ...changes }: UpdateAgentInput & { agentId: string },
): Promise<Agent> {
  await writeAgent(context, actor, 'agent.updated', async (database) => {
    const agent = { ...(await requireAgent(database, agentId)), ...changes };
    await database.update(agents).set(agent).where(eq(agents.id, agentId));
    return agent;
  });
  return getAgent(context, actor, agentId);
}

/** Its answers stay. */
export async function deleteAgent(context: ServerContext, actor: Actor, agentId: string): Promise<void> {
  const agent = await requireAgent(context.database, agentId);
  await deleteDefinition(context, actor, 'agent', agent);
}

export async function setAgentAttached(
  context: ServerContext,
  actor: Actor,
  { roomId, agentId, isAttached }: { roomId: string; agentId: string; isAttached: boolean },
): Promise<void> {
  await requireAgent(context.database, agentId);
  await setAutomationAttached(context, actor, { roomId, kind: 'agent', id: agentId, isAttached });
}
