import { and, eq, gt, gte, lt, sql } from 'drizzle-orm';
import { z } from 'zod';

import type { Queryable } from '../../db/connection.js';
import { getSingleRow } from '../../db/rows.js';
import { botRuns, bots, isUnfinishedRun } from '../../db/schema/bots.js';
import { defineJob, enqueueJob } from '../../jobs/queue.js';
import { addMilliseconds, DAY_MS } from '../../lib/clock.js';
import { announceAutomationChange } from '../automations/write-room-automations.js';
import type { ServerContext } from '../context.js';
import type { RoomTransaction } from '../rooms/change-room.js';
import type { BotRun } from './schemas.js';
import { enqueueStatusNotifications, MAX_CONSECUTIVE_FAILURES } from './status-notifications.js';
import type { TemplateValues } from './templates.js';

const HISTORY_LIFETIME_MS = 90 * DAY_MS;

export const executeBotRunJob = defineJob({
  name: 'execute_bot_run',
  payloadSchema: z.object({ runId: z.uuid() }),
  maxAttempts: 6,
});

interface RunOutcome {
  status: Exclude<BotRun['status'], 'running' | 'waiting'>;
  errorCode?: string;
}

/** A bot has one queue, so it answers in the order in which it was triggered. */
function enqueueRun(database: Queryable, { id, botId }: { id: string; botId: string }): Promise<void> {
  return enqueueJob(database, executeBotRunJob, { runId: id }, { queueName: `bot:${botId}` });
}

export async function startBotRun(database: Queryable, run: typeof botRuns.$inferInsert): Promise<void> {
  const rows = await database.insert(botRuns).values(run).returning({ id: botRuns.id, botId: botRuns.botId });
  await enqueueRun(database, getSingleRow(rows));
}

/** Continues a run that waits for an approval. */
export async function resumeBotRun(database: Queryable, runId: string, addedValues: TemplateValues): Promise<void> {
  const [run] = await database
    .update(botRuns)
    .set({ status: 'running', templateValues: sql`${botRuns.templateValues} || ${JSON.stringify(addedValues)}::jsonb` })
    .where(and(eq(botRuns.id, runId), eq(botRuns.status, 'waiting')))
    .returning({ id: botRuns.id, botId: botRuns.botId });
  if (run) await enqueueRun(database, run);
}

async function countFailure({ context, database, runAfterCommit }: RoomTransaction, botId: string): Promise<void> {
  const isActiveBot = and(eq(bots.id, botId), eq(bots.status, 'active'));
  await database
    .update(bots)
    .set({ failureCount: sql`${bots.failureCount} + 1` })
    .where(isActiveBot);
  const { rowCount } = await database
    .update(bots)
    .set({ status: 'error', nextRunAt: null })
    .where(and(isActiveBot, gte(bots.failureCount, MAX_CONSECUTIVE_FAILURES)));
  if (!rowCount) return;
  await enqueueStatusNotifications(database, botId);
  runAfterCommit(() => announceAutomationChange(context, 'bot'));
}

/** Ends a run unless it has ended. Only `failed` and `succeeded` change the bot's count of consecutive failures. */
export async function finishBotRun(transaction: RoomTransaction, runId: string, outcome: RunOutcome): Promise<void> {
  const { database, currentTime } = transaction;
  const [run] = await database
    .update(botRuns)
    .set({ ...outcome, templateValues: {}, finishedAt: currentTime })
    .where(and(eq(botRuns.id, runId), isUnfinishedRun))
    .returning({ botId: botRuns.botId });
  if (!run) return;

  if (outcome.status === 'failed') await countFailure(transaction, run.botId);
  if (outcome.status === 'succeeded') {
    await database
      .update(bots)
      .set({ failureCount: 0 })
      .where(and(eq(bots.id, run.botId), gt(bots.failureCount, 0)));
  }
}

export async function deleteOldBotRuns({ database, clock }: ServerContext): Promise<void> {
  const cutoff = addMilliseconds(clock.getCurrentTime(), -HISTORY_LIFETIME_MS);
  await database.delete(botRuns).where(lt(botRuns.finishedAt, cutoff));
}
