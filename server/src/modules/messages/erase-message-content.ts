import { and, eq, inArray, isNull } from 'drizzle-orm';

import { mentions, messages, reactions, savedMessages } from '../../db/schema/messages.js';
import { notifications } from '../../db/schema/notifications.js';
import { overwriteLoggedEntities } from '../../realtime/event-log.js';
import { deleteMessageAttachments } from '../files/attachments.js';
import { deleteNotifications } from '../notifications/write-notifications.js';
import type { RoomTransaction } from '../rooms/change-room.js';
import { eraseAgentRuns } from './erase-agent-runs.js';
import { eraseBotCopies } from './erase-bot-copies.js';
import { eraseDeliveryPayloads } from './erase-delivery-payloads.js';
import type { Message } from './schemas.js';

const ERASED_FIELDS = {
  text: '',
  body: { blocks: [] },
  plainText: '',
  mentions: [],
  mentionsAll: false,
  attachmentIds: [],
  photoSizes: [],
  agentAnswer: null,
  pinnedBy: null,
  pinnedAt: null,
} satisfies Partial<Message>;

/**
 * Turns messages of the locked room into tombstones and erases every copy of their content. The rows stay, so threads
 * remain readable and a retried send cannot restore one. Appends no message event; that is left to the caller.
 */
export async function eraseMessageContent(transaction: RoomTransaction, messageIds: string[]): Promise<void> {
  const { database, room, currentTime } = transaction;
  await deleteMessageAttachments(transaction, messageIds);
  const erasedRows = await database
    .update(messages)
    .set({ ...ERASED_FIELDS, searchVector: null, deletedAt: currentTime })
    .where(and(eq(messages.roomId, room.id), inArray(messages.id, messageIds), isNull(messages.deletedAt)))
    .returning({ id: messages.id, sequence: messages.sequence });
  if (erasedRows.length === 0) return;
  const erasedIds = erasedRows.map((row) => row.id);

  for (const table of [mentions, reactions, savedMessages]) {
    await database.delete(table).where(inArray(table.messageId, erasedIds));
  }
  await deleteNotifications(transaction, inArray(notifications.messageId, erasedIds));
  await eraseAgentRuns(transaction, erasedIds);
  await eraseBotCopies(transaction, erasedIds);
  await eraseDeliveryPayloads(transaction, erasedIds);
  await overwriteLoggedEntities(
    database,
    { roomId: room.id, entityIds: erasedIds, fromSequence: Math.min(...erasedRows.map((row) => row.sequence)) },
    { ...ERASED_FIELDS, reactions: [], deletedAt: currentTime.toISOString() },
  );
}
