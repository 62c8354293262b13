import { and, desc, eq, gt, lte, ne, not, type SQL } from 'drizzle-orm';

import type { Queryable } from '../../db/connection.js';
import { isConversationMessage, messages } from '../../db/schema/messages.js';
import { roomMembers, rooms } from '../../db/schema/rooms.js';
import { describeMessage, messageSummaryColumns } from './describe-message.js';
import type { Alert } from './schemas.js';

/**
 * Returns an alert for each unmuted membership's latest unread message up to `createdUntil`. `condition` may refer to
 * `roomMembers`, `rooms` and that message. The alerts follow from the read markers, so a send stores nothing for them.
 */
export async function findMessageAlerts(
  database: Queryable,
  condition: SQL | undefined,
  createdUntil?: Date,
): Promise<(Alert & { userId: string })[]> {
  const latestUnreadMessage = database
    .select({ id: messages.id })
    .from(messages)
    .where(
      and(
        eq(messages.roomId, roomMembers.roomId),
        isConversationMessage,
        gt(messages.sequence, roomMembers.lastReadSequence),
        ne(messages.senderId, roomMembers.userId),
        // A model's output notifies no one.
        ne(messages.senderKind, 'agent'),
        createdUntil && lte(messages.createdAt, createdUntil),
      ),
    )
    .orderBy(desc(messages.sequence))
    .limit(1)
    .as('latest_unread_message');

  const rows = await database
    .select({
      userId: roomMembers.userId,
      id: messages.id,
      roomId: rooms.id,
      createdAt: messages.createdAt,
      ...messageSummaryColumns,
    })
    .from(roomMembers)
    .innerJoin(rooms, and(eq(rooms.id, roomMembers.roomId), gt(rooms.lastSequence, roomMembers.lastReadSequence)))
    .crossJoinLateral(latestUnreadMessage)
    .innerJoin(messages, eq(messages.id, latestUnreadMessage.id))
    .where(and(not(roomMembers.muted), condition));

  return rows.map(({ userId, id, roomId, createdAt, ...summary }) => ({
    ...describeMessage('message', summary),
    kind: 'message',
    id,
    userId,
    roomId,
    messageId: id,
    threadParentId: null,
    subjectId: null,
    createdAt: createdAt.toISOString(),
  }));
}

/** Sorts newest first. A message that is already the subject of a notification is left out. */
export function mergeAlerts(notificationAlerts: Alert[], messageAlerts: Alert[]): Alert[] {
  const notifiedMessageIds = new Set(notificationAlerts.map((alert) => alert.messageId));
  return [...notificationAlerts, ...messageAlerts.filter((alert) => !notifiedMessageIds.has(alert.messageId))].sort(
    (first, second) => second.createdAt.localeCompare(first.createdAt),
  );
}
