import { and, eq, inArray, isNotNull, lt, notExists, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';

import { messages } from '../../db/schema/messages.js';
import { eraseMessageContent } from '../messages/erase-message-content.js';
import { refreshThreadSummary } from '../messages/refresh-thread-summary.js';
import type { RoomTransaction } from '../rooms/change-room.js';
import { getWorkspace } from '../workspace/read-workspace.js';
import { findRoomCutoff, isCountedMessage } from './expiry-rules.js';

const replies = alias(messages, 'replies');

/**
 * Deletes the rows of the expired `messageIds`, except a parent that still has replies. Such a parent is deleted
 * with its last reply. Returns the number of deleted rows.
 */
async function deleteRows(transaction: RoomTransaction, messageIds: string[], cutoff: Date): Promise<number> {
  const { database } = transaction;
  const deletedReplies = await database
    .delete(messages)
    .where(and(inArray(messages.id, messageIds), isNotNull(messages.threadParentId)))
    .returning({ threadParentId: messages.threadParentId });
  const parentIds = new Set(deletedReplies.flatMap((reply) => reply.threadParentId ?? []));

  const hasNoReply = notExists(database.select().from(replies).where(eq(replies.threadParentId, messages.id)));
  const deletedTopLevelMessages = await database
    .delete(messages)
    .where(and(inArray(messages.id, [...messageIds, ...parentIds]), lt(messages.createdAt, cutoff), hasNoReply))
    .returning({ id: messages.id });

  for (const { id } of deletedTopLevelMessages) parentIds.delete(id);
  for (const parentId of parentIds) await refreshThreadSummary(transaction, parentId);
  return deletedReplies.length + deletedTopLevelMessages.length;
}

/**
 * Deletes those of the locked room's `candidateIds` that are expired, and returns how many of them count. It reads the
 * settings again, so that lengthening a retention period during a run stops the deletion at once.
 */
export async function deleteExpiredMessages(transaction: RoomTransaction, candidateIds: string[]): Promise<number> {
  const { context, database, room, currentTime } = transaction;
  const { retentionDefaults } = await getWorkspace(context, database);
  const cutoff = findRoomCutoff(room, retentionDefaults, currentTime);
  if (!cutoff) return 0;

  const expiredMessages = await database
    .select({ id: messages.id, deletedAt: messages.deletedAt, isCounted: sql<boolean>`${isCountedMessage}` })
    .from(messages)
    .where(and(inArray(messages.id, candidateIds), lt(messages.createdAt, cutoff)));
  const expiredIds = expiredMessages.map((message) => message.id);

  await eraseMessageContent(transaction, expiredIds);
  const deletedRowCount = await deleteRows(transaction, expiredIds, cutoff);
  if (deletedRowCount > 0 || expiredMessages.some((message) => !message.deletedAt)) {
    await transaction.appendEvent({ type: 'messages.expired', data: { createdBefore: cutoff.toISOString() } });
  }
  return expiredMessages.filter((message) => message.isCounted).length;
}
