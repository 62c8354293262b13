import { and, desc, eq, isNotNull, lt } from 'drizzle-orm';

import { messages } from '../../db/schema/messages.js';
import { createPage, type List } from '../../lib/schemas.js';
import type { Actor, ServerContext } from '../context.js';
import { requireRoomAccess } from '../rooms/access.js';
import { changeMessageAs, updateMessage } from './change-message.js';
import { MESSAGE_PAGE_SIZE } from './list-messages.js';
import { messageColumns, serializeMessage } from './message-columns.js';
import { requireUndeletedMessage } from './read-message.js';
import type { Message } from './schemas.js';

export function pinMessage(context: ServerContext, actor: Actor, messageId: string): Promise<Message> {
  return changeMessageAs(context, actor, messageId, async (transaction, message) => {
    requireUndeletedMessage(message);
    if (message.pinnedAt) return message;
    return updateMessage(transaction, messageId, 'message.updated', {
      pinnedBy: actor.id,
      pinnedAt: transaction.currentTime,
    });
  });
}

export function unpinMessage(context: ServerContext, actor: Actor, messageId: string): Promise<void> {
  return changeMessageAs(context, actor, messageId, async (transaction, message) => {
    if (!message.pinnedAt) return;
    await updateMessage(transaction, messageId, 'message.updated', { pinnedBy: null, pinnedAt: null });
  });
}

export async function listPinnedMessages(
  { database }: ServerContext,
  actor: Actor,
  { roomId, cursor = Number.MAX_SAFE_INTEGER }: { roomId: string; cursor?: number },
): Promise<List<Message>> {
  await requireRoomAccess(database, actor, roomId, 'read');
  const rows = await database
    .select(messageColumns)
    .from(messages)
    .where(and(eq(messages.roomId, roomId), isNotNull(messages.pinnedAt), lt(messages.sequence, cursor)))
    .orderBy(desc(messages.sequence))
    .limit(MESSAGE_PAGE_SIZE + 1);
  return createPage(rows.map(serializeMessage), MESSAGE_PAGE_SIZE, (message) => message.sequence);
}
