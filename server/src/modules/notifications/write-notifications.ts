import { and, eq, inArray, type SQL } from 'drizzle-orm';

import { notifications, type NotificationKind } from '../../db/schema/notifications.js';
import { roomMembers } from '../../db/schema/rooms.js';
import type { RoomTransaction } from '../rooms/change-room.js';

// Keeps an insert under PostgreSQL's limit of 65,535 parameters.
const INSERT_BATCH_SIZE = 1000;

export interface NewNotification {
  kind: NotificationKind;
  /** Reading this message marks the notification as read, and deleting it deletes the notification. */
  message?: { id: string; sequence: number; threadParentId: string | null };
  subjectId?: string;
  /** Plain text in the user's words. Both default to a description of `message`. */
  title?: string;
  body?: string;
  /** Lists the notification first until `resolveNotifications` is called for its subject. */
  needsAction?: boolean;
}

/** Tells the devices of each row's user, once the transaction has committed. */
export function announceNotificationChanges(transaction: RoomTransaction, rows: { userId: string }[]): void {
  transaction.runAfterCommit(() => {
    for (const userId of new Set(rows.map((row) => row.userId))) {
      transaction.context.realtime.publishToUser(userId, { type: 'notification.changed', data: {} });
    }
  });
}

/**
 * Notifies the locked room's members who match `memberCondition`, a condition on `roomMembers`. A user has one
 * notification per message, so this replaces an earlier one.
 */
export async function notifyMembers(
  transaction: RoomTransaction,
  memberCondition: SQL | undefined,
  { message, ...content }: NewNotification,
): Promise<void> {
  const { database, room, currentTime } = transaction;
  const recipients = await database
    .select({ roomId: roomMembers.roomId, userId: roomMembers.userId })
    .from(roomMembers)
    .where(and(eq(roomMembers.roomId, room.id), memberCondition));
  const fields = {
    ...content,
    messageId: message?.id,
    threadParentId: message?.threadParentId,
    sequence: message?.sequence ?? transaction.getNextSequence() - 1,
    isRead: false,
    createdAt: currentTime,
  };
  for (let offset = 0; offset < recipients.length; offset += INSERT_BATCH_SIZE) {
    await database
      .insert(notifications)
      .values(recipients.slice(offset, offset + INSERT_BATCH_SIZE).map((recipient) => ({ ...recipient, ...fields })))
      .onConflictDoUpdate({ target: [notifications.messageId, notifications.userId], set: fields });
  }
  announceNotificationChanges(transaction, recipients);
}

/** Skips the users who are not members of the locked room. */
export function notifyUsers(
  transaction: RoomTransaction,
  userIds: string[],
  notification: NewNotification,
): Promise<void> {
  return notifyMembers(transaction, inArray(roomMembers.userId, userIds), notification);
}

/** Marks the locked room's notifications about `subjectId` as read and needing no action. `body` states the outcome. */
export async function resolveNotifications(
  transaction: RoomTransaction,
  subjectId: string,
  body?: string,
): Promise<void> {
  const rows = await transaction.database
    .update(notifications)
    .set({ needsAction: false, isRead: true, body })
    .where(
      and(
        eq(notifications.roomId, transaction.room.id),
        eq(notifications.subjectId, subjectId),
        notifications.needsAction,
      ),
    )
    .returning({ userId: notifications.userId });
  announceNotificationChanges(transaction, rows);
}

/** Deletes the locked room's notifications that match `condition`. */
export async function deleteNotifications(transaction: RoomTransaction, condition: SQL | undefined): Promise<void> {
  const rows = await transaction.database
    .delete(notifications)
    .where(and(eq(notifications.roomId, transaction.room.id), condition))
    .returning({ userId: notifications.userId });
  announceNotificationChanges(transaction, rows);
}
