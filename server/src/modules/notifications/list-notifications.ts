import { and, eq, not, sql, type SQL } from 'drizzle-orm';

import type { Queryable } from '../../db/connection.js';
import { messages } from '../../db/schema/messages.js';
import { notifications } from '../../db/schema/notifications.js';
import { rooms } from '../../db/schema/rooms.js';
import { formatTimeCursor, matchRowsAfterCursor, orderNewestFirst } from '../../db/time-order.js';
import { createPage, type List } from '../../lib/schemas.js';
import type { Actor, ServerContext } from '../context.js';
import { describeMessage, messageSummaryColumns } from './describe-message.js';
import { MAX_UNREAD_COUNT, type Notification, type NotificationQuery } from './schemas.js';

const PAGE_SIZE = 50;
const MAX_PENDING_ACTION_COUNT = 200;

/** A thread is one entry, for its latest reply. Earlier rows are kept, so that deleting that reply loses nothing. */
const isLatestOfThread = sql`(${notifications.kind} <> 'threadReply' or not exists (
  select from ${notifications} as later
  where later.kind = 'threadReply' and later.user_id = ${notifications.userId}
    and later.thread_parent_id = ${notifications.threadParentId} and later.sequence > ${notifications.sequence}
))`;

/** Returns the newest `limit` notifications that match `condition`, each with the cursor that follows it. */
export async function findNotifications(
  database: Queryable,
  condition: SQL | undefined,
  limit: number,
): Promise<(Notification & { cursor: string })[]> {
  const rows = await database
    .select({ notification: notifications, ...messageSummaryColumns })
    .from(notifications)
    .innerJoin(rooms, eq(rooms.id, notifications.roomId))
    .leftJoin(messages, eq(messages.id, notifications.messageId))
    .where(and(condition, isLatestOfThread))
    .orderBy(...orderNewestFirst(notifications))
    .limit(limit);
  return rows.map(({ notification, ...summary }) => {
    const description = describeMessage(notification.kind, summary);
    return {
      ...notification,
      title: notification.title ?? description.title,
      body: notification.body ?? description.body,
      createdAt: notification.createdAt.toISOString(),
      cursor: formatTimeCursor(notification),
    };
  });
}

/** Lists newest first. The first page starts with the notifications that need action, however old they are. */
export async function listNotifications(
  { database }: ServerContext,
  actor: Actor,
  { kind, cursor }: NotificationQuery,
): Promise<List<Notification>> {
  const isListed = and(eq(notifications.userId, actor.id), kind && eq(notifications.kind, kind));
  const isOnPage = and(isListed, not(notifications.needsAction), matchRowsAfterCursor(notifications, cursor));
  const [pendingActions, rows] = await Promise.all([
    cursor ? [] : findNotifications(database, and(isListed, notifications.needsAction), MAX_PENDING_ACTION_COUNT),
    findNotifications(database, isOnPage, PAGE_SIZE + 1),
  ]);
  const { items, nextCursor } = createPage(rows, PAGE_SIZE, (row) => row.cursor);
  return { items: [...pendingActions, ...items], nextCursor };
}

export function matchUnreadNotifications(userId: string): SQL | undefined {
  return and(eq(notifications.userId, userId), not(notifications.isRead));
}

/** Stops at `MAX_UNREAD_COUNT`, so that the cost does not grow with the backlog. */
export async function countUnreadNotifications({ database }: ServerContext, actor: Actor): Promise<number> {
  const rows = await database
    .select({ roomId: notifications.roomId })
    .from(notifications)
    .where(and(matchUnreadNotifications(actor.id), isLatestOfThread))
    .limit(MAX_UNREAD_COUNT);
  return rows.length;
}
