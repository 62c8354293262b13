import { eq, getTableColumns, type SQL } from 'drizzle-orm';

import type { Queryable } from '../../db/connection.js';
import { agents, modelProviders, type AgentRow } from '../../db/schema/agents.js';
import { NotFoundError } from '../../lib/errors.js';
import type { List } from '../../lib/schemas.js';
import { matchAttachedAutomation, selectVisibleRoomIds } from '../automations/read-room-automations.js';
import type { Actor, ServerContext } from '../context.js';
import { requireRoomAccess } from '../rooms/access.js';
import type { Agent, RoomAgents } from './schemas.js';

function selectAgents(database: Queryable, actor: Actor, condition?: SQL): Promise<Agent[]> {
  return database
    .select({ ...getTableColumns(agents), roomIds: selectVisibleRoomIds(agents.id, actor) })
    .from(agents)
    .where(condition)
    .orderBy(agents.createdAt, agents.name);
}

export async function requireAgent(database: Queryable, agentId: string): Promise<AgentRow> {
  const [agent] = await database.select().from(agents).where(eq(agents.id, agentId));
  if (!agent) throw new NotFoundError('Agent', agentId);
  return agent;
}

export async function getAgent({ database }: ServerContext, actor: Actor, agentId: string): Promise<Agent> {
  const [agent] = await selectAgents(database, actor, eq(agents.id, agentId));
  if (!agent) throw new NotFoundError('Agent', agentId);
  return agent;
}

export async function listAgents({ database }: ServerContext, actor: Actor): Promise<List<Agent>> {
  return { items: await selectAgents(database, actor), nextCursor: null };
}

export async function listRoomAgents({ database }: ServerContext, actor: Actor, roomId: string): Promise<RoomAgents> {
  await requireRoomAccess(database, actor, roomId, 'read');
  const { id, name, description, capabilities } = agents;
  const items = await database
    .select({ id, name, description, capabilities, isAttached: matchAttachedAutomation(id, roomId) })
    .from(agents)
    .orderBy(agents.createdAt, agents.name);
  const [provider] = await database.select({ baseUrl: modelProviders.baseUrl }).from(modelProviders);
  return { items, nextCursor: null, modelHost: provider ? new URL(provider.baseUrl).hostname : null };
}
