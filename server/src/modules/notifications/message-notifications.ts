import { and, eq, ne, not, sql, type SQL, type SQLWrapper } from 'drizzle-orm';

import { mentions, messages } from '../../db/schema/messages.js';
import { notifications } from '../../db/schema/notifications.js';
import { roomMembers } from '../../db/schema/rooms.js';
import type { RoomTransaction } from '../rooms/change-room.js';
import { announceNotificationChanges, deleteNotifications, notifyMembers } from './write-notifications.js';

type StoredMessage = Pick<
  typeof messages.$inferSelect,
  'id' | 'sequence' | 'threadParentId' | 'senderKind' | 'senderId' | 'mentions' | 'mentionsAll'
>;

function matchMentionedUsers(userIdColumn: SQLWrapper, messageId: string): SQL {
  return sql`${userIdColumn} in (select ${mentions.userId} from ${mentions} where ${mentions.messageId} = ${messageId})`;
}

/** A user follows a thread once they have written in it or been named in it. `@all` makes no one a follower. */
function matchThreadFollowers(threadParentId: string): SQL {
  return sql`${roomMembers.userId} in (
    select unnest(${messages.senderId} || ${messages.mentions}) from ${messages}
    where ${messages.id} = ${threadParentId} or ${messages.threadParentId} = ${threadParentId}
  )`;
}

/** Call after the message's mentions are stored. A top-level message without a mention costs no query. */
export async function notifyAboutNewMessage(transaction: RoomTransaction, message: StoredMessage): Promise<void> {
  const { id, threadParentId, senderKind, senderId } = message;
  if (message.mentionsAll || message.mentions.length > 0) {
    await notifyMembers(transaction, matchMentionedUsers(roomMembers.userId, id), { kind: 'mention', message });
  }
  // A model's output notifies no one.
  if (!threadParentId || senderKind === 'agent') return;

  const recipientCondition = and(
    transaction.room.type === 'direct' ? undefined : matchThreadFollowers(threadParentId),
    ne(roomMembers.userId, senderId),
    not(roomMembers.muted),
    not(matchMentionedUsers(roomMembers.userId, id)),
  );
  await notifyMembers(transaction, recipientCondition, { kind: 'threadReply', message });
}

/** Notifies the users whom an edit newly mentions, and withdraws the notifications of those it no longer does. */
export async function notifyAboutEditedMessage(transaction: RoomTransaction, message: StoredMessage): Promise<void> {
  const isAboutMessage = eq(notifications.messageId, message.id);
  const isMention = and(isAboutMessage, eq(notifications.kind, 'mention'));
  // Existing notifications show the message's text, which has changed.
  const existingRows = await transaction.database
    .select({ userId: notifications.userId })
    .from(notifications)
    .where(isAboutMessage);
  announceNotificationChanges(transaction, existingRows);

  await deleteNotifications(transaction, and(isMention, not(matchMentionedUsers(notifications.userId, message.id))));
  const isNewlyMentioned = and(
    matchMentionedUsers(roomMembers.userId, message.id),
    sql`${roomMembers.userId} not in (select ${notifications.userId} from ${notifications} where ${isMention})`,
  );
  await notifyMembers(transaction, isNewlyMentioned, { kind: 'mention', message });
}
