import { and, desc, eq, getTableColumns, lt, sql } from 'drizzle-orm';

import type { Queryable, Transaction } from '../../db/connection.js';
import { botRuns, bots } from '../../db/schema/bots.js';
import { createPage, type List } from '../../lib/schemas.js';
import type { Actor, ServerContext } from '../context.js';
import { matchVisibleRooms } from '../rooms/access.js';
import { requireBot } from './read-bots.js';
import type { BotAction, BotRun } from './schemas.js';

const PAGE_SIZE = 50;

export type StoredBotRun = Omit<typeof botRuns.$inferSelect, 'actions'> & { actions: BotAction[]; botName: string };

function selectRuns(database: Queryable) {
  return database
    .select({ ...getTableColumns(botRuns), actions: sql<BotAction[]>`${botRuns.actions}`, botName: bots.name })
    .from(botRuns)
    .innerJoin(bots, eq(bots.id, botRuns.botId));
}

export async function findBotRun(database: Queryable, runId: string): Promise<StoredBotRun | undefined> {
  const [run] = await selectRuns(database).where(eq(botRuns.id, runId));
  return run;
}

/** The lock of the run's room is not enough, because a routing action holds that of its destination instead. */
export async function lockBotRun(transaction: Transaction, runId: string): Promise<StoredBotRun | undefined> {
  const [run] = await selectRuns(transaction).where(eq(botRuns.id, runId)).for('update', { of: botRuns });
  return run;
}

/** Lists a bot's runs in the rooms that `actor` can see, newest first. */
export async function listBotRuns(
  { database }: ServerContext,
  actor: Actor,
  { botId, cursor }: { botId: string; cursor?: number },
): Promise<List<BotRun>> {
  await requireBot(database, botId);
  const isBeforeCursor = cursor === undefined ? undefined : lt(botRuns.ordinal, cursor);
  const rows = await selectRuns(database)
    .where(and(eq(botRuns.botId, botId), matchVisibleRooms(botRuns.roomId, actor), isBeforeCursor))
    .orderBy(desc(botRuns.ordinal))
    .limit(PAGE_SIZE + 1);
  const runs = rows.map((row) => ({
    ...row,
    createdAt: row.createdAt.toISOString(),
    finishedAt: row.finishedAt?.toISOString() ?? null,
  }));
  return createPage(runs, PAGE_SIZE, (run) => run.ordinal);
}
