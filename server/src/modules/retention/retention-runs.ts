import { desc, eq, sql } from 'drizzle-orm';

import type { Queryable } from '../../db/connection.js';
import { getSingleRow } from '../../db/rows.js';
import { isRunningRetentionRun, retentionRuns, type RetentionRunRow } from '../../db/schema/retention.js';
import type { ServerContext } from '../context.js';
import type { RetentionRun, RetentionStatus } from './schemas.js';

export function serializeRetentionRun({ status, messageCount, roomCount, ...row }: RetentionRunRow): RetentionRun {
  const times = { startedAt: row.startedAt.toISOString(), finishedAt: row.finishedAt?.toISOString() ?? null };
  return { status, messageCount, roomCount, ...times };
}

export async function getRetentionStatus(database: Queryable): Promise<RetentionStatus> {
  const [row] = await database.select().from(retentionRuns).orderBy(desc(retentionRuns.id)).limit(1);
  return { lastRun: row ? serializeRetentionRun(row) : null };
}

/** Inserts a run, or returns the unfinished one, which a concurrent or interrupted process started. */
export function findOrInsertRetentionRun(database: Queryable, startedAt: Date): Promise<RetentionRunRow> {
  return database
    .insert(retentionRuns)
    .values({ startedAt })
    .onConflictDoUpdate({
      target: retentionRuns.status,
      targetWhere: isRunningRetentionRun,
      set: { status: 'running' },
    })
    .returning()
    .then(getSingleRow);
}

export async function addToRunCounts(
  database: Queryable,
  runId: number,
  { messageCount, roomCount }: Pick<RetentionRun, 'messageCount' | 'roomCount'>,
): Promise<void> {
  await database
    .update(retentionRuns)
    .set({
      messageCount: sql`${retentionRuns.messageCount} + ${messageCount}`,
      roomCount: sql`${retentionRuns.roomCount} + ${roomCount}`,
    })
    .where(eq(retentionRuns.id, runId));
}

export async function finishRetentionRun(
  { database, clock }: ServerContext,
  runId: number,
  status: 'succeeded' | 'failed',
): Promise<RetentionRun> {
  const rows = await database
    .update(retentionRuns)
    .set({ status, finishedAt: clock.getCurrentTime() })
    .where(eq(retentionRuns.id, runId))
    .returning();
  return serializeRetentionRun(getSingleRow(rows));
}
