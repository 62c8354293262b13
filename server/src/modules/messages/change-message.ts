import { and, eq } from 'drizzle-orm';
import type { PgUpdateSetSource } from 'drizzle-orm/pg-core';

import { messages } from '../../db/schema/messages.js';
import { NotFoundError } from '../../lib/errors.js';
import type { Actor, ServerContext } from '../context.js';
import type { RoomAccess } from '../rooms/access.js';
import { changeRoomAs, type RoomTransaction } from '../rooms/change-room.js';
import { messageColumns, serializeMessage } from './message-columns.js';
import { requireMessage } from './read-message.js';
import type { Message } from './schemas.js';

/** Locks the message's room, requires `write` permission, and passes `change` the message as it is under the lock. */
export async function changeMessageAs<Result>(
  context: ServerContext,
  actor: Actor,
  messageId: string,
  change: (transaction: RoomTransaction, message: Message, access: RoomAccess) => Promise<Result>,
): Promise<Result> {
  const { roomId } = await requireMessage(context.database, messageId);
  return changeRoomAs(context, actor, { roomId, permission: 'write' }, async (transaction, access) =>
    change(transaction, await requireMessage(transaction.database, messageId), access),
  );
}

/** Writes `changes`, advances `updatedSequence` and appends an event with the resulting message. */
export async function updateMessage(
  transaction: RoomTransaction,
  messageId: string,
  eventType: 'message.updated' | 'message.deleted' | 'reaction.changed',
  changes: PgUpdateSetSource<typeof messages> = {},
): Promise<Message> {
  const [row] = await transaction.database
    .update(messages)
    .set({ ...changes, updatedSequence: transaction.getNextSequence() })
    .where(and(eq(messages.id, messageId), eq(messages.roomId, transaction.room.id)))
    .returning(messageColumns);
  if (!row) throw new NotFoundError('Message', messageId);

  const message = serializeMessage(row);
  await transaction.appendEvent({ type: eventType, data: message });
  return message;
}

/** A notice names the user who caused it as its sender, but is not theirs. */
export function isSentBy(message: Message, actor: Actor): boolean {
  return message.senderKind !== 'system' && message.senderId === actor.id;
}
