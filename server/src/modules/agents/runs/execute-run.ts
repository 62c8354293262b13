import { setTimeout } from 'node:timers/promises';

import { and, eq, gt, inArray, isNull, type SQL } from 'drizzle-orm';

import { agentRuns, isActiveAgentRun, type AgentRunRow } from '../../../db/schema/agents.js';
import { messages } from '../../../db/schema/messages.js';
import type { ServerContext } from '../../context.js';
import { changeRoom, type RoomTransaction } from '../../rooms/change-room.js';
import { convertToModelError, ModelError } from '../model/model-error.js';
import { finishRoomRuns, finishAgentRun } from './finish-runs.js';
import { generateAnswer, type GeneratedAnswer } from './generate-answer.js';
import { postAnswer } from './post-answer.js';
import { publishRunState } from './publish-run.js';

const STATUS_POLL_INTERVAL_MS = 250;

function matchUnexpiredRun({ clock }: ServerContext, runId: string): SQL | undefined {
  return and(eq(agentRuns.id, runId), isActiveAgentRun, gt(agentRuns.expiresAt, clock.getCurrentTime()));
}

/** Resolves once the run was finished or deleted by any process, or is past its deadline. Rejects on `signal`. */
async function waitUntilRunEnds(context: ServerContext, runId: string, signal: AbortSignal): Promise<void> {
  do {
    await setTimeout(STATUS_POLL_INTERVAL_MS, undefined, { signal });
  } while ((await context.database.$count(agentRuns, matchUnexpiredRun(context, runId))) > 0);
}

async function completeRun(transaction: RoomTransaction, run: AgentRunRow, answer: GeneratedAnswer): Promise<void> {
  const { context, database } = transaction;
  // The row lock orders this against a concurrent cancellation, so a cancelled run never has an answer.
  const lockedRuns = await database
    .select({ id: agentRuns.id })
    .from(agentRuns)
    .where(matchUnexpiredRun(context, run.id))
    .for('update');
  if (lockedRuns.length === 0) throw new ModelError('timeout');

  // The answer could quote a message that was deleted while the model was writing.
  const sourceCount = await database.$count(
    messages,
    and(inArray(messages.id, answer.sourceIds), isNull(messages.deletedAt)),
  );
  if (sourceCount < answer.sourceIds.length) throw new ModelError('sourceDeleted');

  const message = await postAnswer(transaction, run, answer);
  await finishRoomRuns(transaction, eq(agentRuns.id, run.id), { status: 'done', resultMessageId: message.id });
}

export async function executeAgentRun(
  context: ServerContext,
  runId: string,
  shutdownSignal: AbortSignal,
): Promise<void> {
  const [run] = await context.database
    .update(agentRuns)
    .set({ status: 'running' })
    .where(and(matchUnexpiredRun(context, runId), eq(agentRuns.status, 'queued')))
    .returning();
  if (!run) return;
  publishRunState(context, run);

  const controller = new AbortController();
  const abortRequest = () => controller.abort();
  const signal = AbortSignal.any([controller.signal, shutdownSignal]);
  const statusPolling = waitUntilRunEnds(context, runId, signal).then(abortRequest, abortRequest);
  try {
    const answer = await generateAnswer(context, run, signal);
    await changeRoom(context, run.roomId, (transaction) => completeRun(transaction, run, answer));
  } catch (error) {
    const failureReason = convertToModelError(error, signal).reason;
    // A cancelled run also ends here with `timeout`, and keeps its status.
    if (failureReason !== 'timeout') context.logger.warn({ err: error, runId }, 'Agent run failed');
    await finishAgentRun(context, runId, { status: 'failed', failureReason });
  } finally {
    abortRequest();
    await statusPolling;
  }
}
