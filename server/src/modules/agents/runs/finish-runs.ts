import { and, eq, lt, or, sql, type SQL } from 'drizzle-orm';

import type { Queryable } from '../../../db/connection.js';
import { agentRuns, isActiveAgentRun, type AgentFailureReason, type AgentRunRow } from '../../../db/schema/agents.js';
import { addMilliseconds, HOUR_MS } from '../../../lib/clock.js';
import type { Actor, ServerContext } from '../../context.js';
import type { RoomEvent } from '../../events.js';
import type { RoomEventListener, RoomTransaction } from '../../rooms/change-room.js';
import { publishRunState } from './publish-run.js';
import { getAgentRun } from './read-runs.js';
import type { AgentRun } from './schemas.js';

/** Well under the shortest retention, one day, so that no prompt outlives its room's messages. */
const RUN_LIFETIME_MS = 12 * HOUR_MS;

type RunOutcome =
  | { status: 'done'; resultMessageId: string }
  | { status: 'failed'; failureReason: AgentFailureReason }
  | { status: 'cancelled' };

/** Changes only active runs, so the first outcome is final. */
function writeOutcome(database: Queryable, condition: SQL | undefined, outcome: RunOutcome): Promise<AgentRunRow[]> {
  // A bot's prompt can quote a message, and nobody retries it.
  const prompt = sql`case when ${agentRuns.requesterKind} = 'bot' then '' else ${agentRuns.prompt} end`;
  return database
    .update(agentRuns)
    .set({ ...outcome, prompt })
    .where(and(condition, isActiveAgentRun))
    .returning();
}

export async function finishAgentRun(context: ServerContext, runId: string, outcome: RunOutcome): Promise<void> {
  const [run] = await writeOutcome(context.database, eq(agentRuns.id, runId), outcome);
  if (run) publishRunState(context, run);
}

/** Finishes the locked room's active runs that match `condition`. */
export async function finishRoomRuns(
  { context, database, room, runAfterCommit }: RoomTransaction,
  condition: SQL,
  outcome: RunOutcome,
): Promise<void> {
  const runs = await writeOutcome(database, and(eq(agentRuns.roomId, room.id), condition), outcome);
  for (const run of runs) runAfterCommit(() => publishRunState(context, run));
}

/** The process that executes the run, whichever it is, sees the new status and aborts its model request. */
export async function cancelAgentRun(context: ServerContext, actor: Actor, runId: string): Promise<AgentRun> {
  await getAgentRun(context, actor, runId);
  await finishAgentRun(context, runId, { status: 'cancelled' });
  return getAgentRun(context, actor, runId);
}

/** Fails a run that is still active at its deadline because it was never started or its process crashed. */
export function expireAgentRun(context: ServerContext, runId: string): Promise<void> {
  return finishAgentRun(context, runId, { status: 'failed', failureReason: 'timeout' });
}

function matchRunsRevokedBy(event: RoomEvent): SQL | undefined {
  if (event.type === 'room.automation.detached') {
    return or(eq(agentRuns.agentId, event.data.id), eq(agentRuns.requestedBy, event.data.id));
  }
  if (event.type === 'room.member.removed') return eq(agentRuns.requestedBy, event.data.userId);
  if (event.type === 'room.updated' && event.data.archived) return sql`true`;
  return undefined;
}

/** Cancels the runs whose agent or requester has left the room, or whose room was archived. */
export const cancelRevokedAgentRuns: RoomEventListener = async (transaction, event) => {
  const condition = matchRunsRevokedBy(event);
  if (condition) await finishRoomRuns(transaction, condition, { status: 'cancelled' });
};

export async function deleteOldAgentRuns({ database, clock }: ServerContext): Promise<void> {
  await database
    .delete(agentRuns)
    .where(lt(agentRuns.createdAt, addMilliseconds(clock.getCurrentTime(), -RUN_LIFETIME_MS)));
}
