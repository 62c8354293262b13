import { and, desc, eq, type SQL } from 'drizzle-orm';

import { agentRuns, isActiveAgentRun, type AgentRunRow } from '../../../db/schema/agents.js';
import { ForbiddenError, NotFoundError } from '../../../lib/errors.js';
import type { Actor, ServerContext } from '../../context.js';
import { requireRoomAccess } from '../../rooms/access.js';
import type { AgentRun } from './schemas.js';

/** Leaves out the prompt, which could exceed a NOTIFY payload. */
export function serializeRunState(row: AgentRunRow): Omit<AgentRun, 'prompt'> {
  return {
    id: row.id,
    agentId: row.agentId,
    roomId: row.roomId,
    threadParentId: row.threadParentId,
    requestedBy: row.requestedBy,
    capability: row.capability,
    status: row.status,
    resultMessageId: row.resultMessageId,
    error: row.status === 'failed' ? "Agent didn't respond" : null,
    failureReason: row.failureReason,
    createdAt: row.createdAt.toISOString(),
  };
}

export function serializeAgentRun(row: AgentRunRow): AgentRun {
  return { ...serializeRunState(row), prompt: row.prompt };
}

export function matchRequesterRuns(roomId: string, requesterId: string): SQL | undefined {
  return and(eq(agentRuns.roomId, roomId), eq(agentRuns.requestedBy, requesterId));
}

/** A run is private to its requester. */
export async function getAgentRun({ database }: ServerContext, actor: Actor, runId: string): Promise<AgentRun> {
  const [row] = await database.select().from(agentRuns).where(eq(agentRuns.id, runId));
  if (!row) throw new NotFoundError('AgentRun', runId);
  if (row.requestedBy !== actor.id) throw new ForbiddenError();
  await requireRoomAccess(database, actor, row.roomId, 'read');
  return serializeAgentRun(row);
}

export async function getLatestAgentRun(
  { database }: ServerContext,
  actor: Actor,
  roomId: string,
): Promise<{ run: AgentRun | null }> {
  await requireRoomAccess(database, actor, roomId, 'read');
  const [row] = await database
    .select()
    .from(agentRuns)
    .where(matchRequesterRuns(roomId, actor.id))
    .orderBy(desc(isActiveAgentRun), desc(agentRuns.createdAt))
    .limit(1);
  return { run: row ? serializeAgentRun(row) : null };
}
