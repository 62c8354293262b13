import { and, desc, eq, lt } from 'drizzle-orm';

import { messages, savedMessages } from '../../db/schema/messages.js';
import { createPage, type List } from '../../lib/schemas.js';
import type { Actor, ServerContext } from '../context.js';
import { matchVisibleRooms } from '../rooms/access.js';
import { MESSAGE_PAGE_SIZE } from './list-messages.js';
import { messageColumns, serializeMessage } from './message-columns.js';
import { getMessage, requireUndeletedMessage } from './read-message.js';
import type { Message } from './schemas.js';

export async function saveMessage(context: ServerContext, actor: Actor, messageId: string): Promise<void> {
  requireUndeletedMessage(await getMessage(context, actor, messageId));
  await context.database.insert(savedMessages).values({ messageId, userId: actor.id }).onConflictDoNothing();
  context.realtime.publishToUser(actor.id, { type: 'saved.message.changed', data: { messageId, isSaved: true } });
}

export async function unsaveMessage(context: ServerContext, actor: Actor, messageId: string): Promise<void> {
  await getMessage(context, actor, messageId);
  await context.database
    .delete(savedMessages)
    .where(and(eq(savedMessages.messageId, messageId), eq(savedMessages.userId, actor.id)));
  context.realtime.publishToUser(actor.id, { type: 'saved.message.changed', data: { messageId, isSaved: false } });
}

/** Lists the most recently saved first, leaving out rooms that `actor` can no longer read. */
export async function listSavedMessages(
  { database }: ServerContext,
  actor: Actor,
  { cursor = Number.MAX_SAFE_INTEGER }: { cursor?: number },
): Promise<List<Message>> {
  const rows = await database
    .select({ saveId: savedMessages.id, message: messageColumns })
    .from(savedMessages)
    .innerJoin(messages, eq(messages.id, savedMessages.messageId))
    .where(
      and(eq(savedMessages.userId, actor.id), lt(savedMessages.id, cursor), matchVisibleRooms(messages.roomId, actor)),
    )
    .orderBy(desc(savedMessages.id))
    .limit(MESSAGE_PAGE_SIZE + 1);
  const { items, nextCursor } = createPage(rows, MESSAGE_PAGE_SIZE, (row) => row.saveId);
  return { items: items.map((row) => serializeMessage(row.message)), nextCursor };
}

export async function listSavedMessageIds({ database }: ServerContext, actor: Actor): Promise<List<string>> {
  const rows = await database
    .select({ messageId: savedMessages.messageId })
    .from(savedMessages)
    .where(eq(savedMessages.userId, actor.id));
  return { items: rows.map((row) => row.messageId), nextCursor: null };
}
