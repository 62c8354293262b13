import { and, desc, eq, sql, type SQL } from 'drizzle-orm';

import type { Queryable } from '../../db/connection.js';
import { botRuns, bots } from '../../db/schema/bots.js';
import { NotFoundError } from '../../lib/errors.js';
import type { List } from '../../lib/schemas.js';
import { matchAttachedAutomation, selectVisibleRoomIds } from '../automations/read-room-automations.js';
import type { Actor, ServerContext } from '../context.js';
import { matchVisibleRooms, requireRoomAccess } from '../rooms/access.js';
import { extractCommand } from './patterns.js';
import type { Bot, BotAction, BotSummary, BotTrigger, RoomBot } from './schemas.js';

export const botColumns = {
  id: bots.id,
  name: bots.name,
  trigger: sql<BotTrigger>`${bots.trigger}`,
  actions: sql<BotAction[]>`${bots.actions}`,
  status: bots.status,
};

const BOT_ORDER = [sql`lower(${bots.name})`, bots.id];

async function findBots(database: Queryable, actor: Actor, condition?: SQL): Promise<Bot[]> {
  // A run in another's private room would reveal that something there matched the trigger.
  const lastVisibleRun = database
    .select({ createdAt: botRuns.createdAt })
    .from(botRuns)
    .where(and(eq(botRuns.botId, bots.id), matchVisibleRooms(botRuns.roomId, actor)))
    .orderBy(desc(botRuns.ordinal))
    .limit(1);
  const rows = await database
    .select({
      ...botColumns,
      roomIds: selectVisibleRoomIds(bots.id, actor),
      lastRunAt: sql`${lastVisibleRun}`.mapWith((time: string): string | null => new Date(time).toISOString()),
      nextRunAt: bots.nextRunAt,
    })
    .from(bots)
    .where(condition)
    .orderBy(...BOT_ORDER);
  return rows.map((row) => ({ ...row, nextRunAt: row.nextRunAt?.toISOString() ?? null }));
}

export async function listBots({ database }: ServerContext, actor: Actor): Promise<List<Bot>> {
  return { items: await findBots(database, actor), nextCursor: null };
}

export async function getBot({ database }: ServerContext, actor: Actor, botId: string): Promise<Bot> {
  const [bot] = await findBots(database, actor, eq(bots.id, botId));
  if (!bot) throw new NotFoundError('Bot', botId);
  return bot;
}

export async function requireBot(database: Queryable, botId: string): Promise<BotSummary> {
  const [bot] = await database.select(botColumns).from(bots).where(eq(bots.id, botId));
  if (!bot) throw new NotFoundError('Bot', botId);
  return bot;
}

/** Includes the bots that are not attached, so that an owner can review one before adding it. */
export async function listRoomBots({ database }: ServerContext, actor: Actor, roomId: string): Promise<List<RoomBot>> {
  await requireRoomAccess(database, actor, roomId, 'read');
  const rows = await database
    .select({ ...botColumns, isAttached: matchAttachedAutomation(bots.id, roomId) })
    .from(bots)
    .orderBy(...BOT_ORDER);
  const items = rows.map((row) => ({
    ...row,
    command: row.trigger.kind === 'messageMatched' ? extractCommand(row.trigger.pattern) : null,
  }));
  return { items, nextCursor: null };
}
