import { and, asc, desc, eq, gt, isNull, lt, sql, type SQL } from 'drizzle-orm';

import type { Queryable } from '../../db/connection.js';
import { definePreparedStatement } from '../../db/prepared-statement.js';
import { messages } from '../../db/schema/messages.js';
import { NotFoundError } from '../../lib/errors.js';
import type { Actor, ServerContext } from '../context.js';
import { requireRoomAccess } from '../rooms/access.js';
import { messageColumns, serializeMessage } from './message-columns.js';
import { findMessage, getMessage, requireMessage } from './read-message.js';
import type { Message, MessagePage, MessagePageQuery } from './schemas.js';

export const MESSAGE_PAGE_SIZE = 50;

function defineFeedStatements(feedName: string, isInFeed: SQL | undefined) {
  const defineStatement = (direction: string, isInRange: SQL, order: SQL) =>
    definePreparedStatement((database) =>
      database
        .select(messageColumns)
        .from(messages)
        .where(and(isInFeed, isInRange))
        .orderBy(order)
        .limit(sql.placeholder('limit'))
        .prepare(`list_${direction}_${feedName}_messages`),
    );
  const sequence = sql.placeholder('sequence');
  return {
    getOlderStatement: defineStatement('older', lt(messages.sequence, sequence), desc(messages.sequence)),
    getNewerStatement: defineStatement('newer', gt(messages.sequence, sequence), asc(messages.sequence)),
  };
}

const feedId = sql.placeholder('feedId');
const roomStatements = defineFeedStatements('room', and(eq(messages.roomId, feedId), isNull(messages.threadParentId)));
const threadStatements = defineFeedStatements('thread', eq(messages.threadParentId, feedId));

/** A room's top-level messages or a thread's replies. */
type Feed = typeof roomStatements & { database: Queryable; id: string };

async function readOlderPage(feed: Feed, sequence: number, pageSize: number): Promise<MessagePage> {
  const rows = await feed.getOlderStatement(feed.database).execute({ feedId: feed.id, sequence, limit: pageSize + 1 });
  const nextRow = rows[pageSize];
  return {
    items: rows.slice(0, pageSize).map(serializeMessage),
    nextCursor: nextRow ? `before-${nextRow.sequence + 1}` : null,
    previousCursor: `after-${Math.max(sequence - 1, 0)}`,
  };
}

async function readNewerPage(feed: Feed, sequence: number, pageSize: number): Promise<MessagePage> {
  const rows = await feed.getNewerStatement(feed.database).execute({ feedId: feed.id, sequence, limit: pageSize + 1 });
  const nextRow = rows[pageSize];
  return {
    items: rows.slice(0, pageSize).map(serializeMessage).reverse(),
    nextCursor: `before-${sequence + 1}`,
    previousCursor: nextRow ? `after-${nextRow.sequence - 1}` : null,
  };
}

async function readPageAround(feed: Feed, sequence: number): Promise<MessagePage> {
  const [newerPage, olderPage] = await Promise.all([
    readNewerPage(feed, sequence, MESSAGE_PAGE_SIZE / 2),
    readOlderPage(feed, sequence + 1, MESSAGE_PAGE_SIZE / 2),
  ]);
  return {
    items: [...newerPage.items, ...olderPage.items],
    nextCursor: olderPage.nextCursor,
    previousCursor: newerPage.previousCursor,
  };
}

async function readPage(
  feed: Feed,
  cursor: string | undefined,
  aroundSequence: number | undefined,
): Promise<MessagePage> {
  if (cursor) {
    const [direction, sequence] = cursor.split('-');
    const readAdjacentPage = direction === 'before' ? readOlderPage : readNewerPage;
    return readAdjacentPage(feed, Number(sequence), MESSAGE_PAGE_SIZE);
  }
  if (aroundSequence !== undefined) return readPageAround(feed, aroundSequence);
  return { ...(await readOlderPage(feed, Number.MAX_SAFE_INTEGER, MESSAGE_PAGE_SIZE)), previousCursor: null };
}

async function requireMessageInRoom(database: Queryable, roomId: string, messageId: string): Promise<Message> {
  const message = await findMessage(database, messageId);
  if (message?.roomId !== roomId) throw new NotFoundError('Message', messageId);
  return message;
}

/** Lists top-level messages. If `aroundMessageId` names a reply, the page is centered on its parent. */
export async function listMessages(
  { database }: ServerContext,
  actor: Actor,
  { roomId, cursor, aroundMessageId, aroundSequence }: MessagePageQuery & { roomId: string },
): Promise<MessagePage> {
  await requireRoomAccess(database, actor, roomId, 'read');
  const target = aroundMessageId ? await requireMessageInRoom(database, roomId, aroundMessageId) : undefined;
  const topLevelTarget = target?.threadParentId ? await requireMessage(database, target.threadParentId) : target;
  return readPage({ ...roomStatements, database, id: roomId }, cursor, topLevelTarget?.sequence ?? aroundSequence);
}

export async function listReplies(
  context: ServerContext,
  actor: Actor,
  { threadParentId, cursor, aroundMessageId, aroundSequence }: MessagePageQuery & { threadParentId: string },
): Promise<MessagePage> {
  const { database } = context;
  const { roomId } = await getMessage(context, actor, threadParentId);
  const target = aroundMessageId ? await requireMessageInRoom(database, roomId, aroundMessageId) : undefined;
  return readPage({ ...threadStatements, database, id: threadParentId }, cursor, target?.sequence ?? aroundSequence);
}
