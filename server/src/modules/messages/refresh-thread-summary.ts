import { and, count, desc, eq, isNull, max } from 'drizzle-orm';

import { messages } from '../../db/schema/messages.js';
import type { RoomTransaction } from '../rooms/change-room.js';
import { updateMessage } from './change-message.js';

export const MAX_REPLIER_COUNT = 3;

/** Recomputes the parent's reply count, repliers and last reply time from its undeleted replies. */
export async function refreshThreadSummary(transaction: RoomTransaction, threadParentId: string): Promise<void> {
  const senders = await transaction.database
    .select({
      id: messages.senderId,
      kind: messages.senderKind,
      replyCount: count(),
      lastReplyAt: max(messages.createdAt),
    })
    .from(messages)
    .where(and(eq(messages.threadParentId, threadParentId), isNull(messages.deletedAt)))
    .groupBy(messages.senderId, messages.senderKind)
    .orderBy(desc(max(messages.sequence)));
  const replierIds = senders.filter((sender) => sender.kind === 'user').map((sender) => sender.id);

  await updateMessage(transaction, threadParentId, 'message.updated', {
    replyCount: senders.reduce((total, sender) => total + sender.replyCount, 0),
    replierIds: replierIds.slice(0, MAX_REPLIER_COUNT),
    lastReplyAt: senders[0]?.lastReplyAt ?? null,
  });
}
