import { and, eq, sql } from 'drizzle-orm';

import type { Queryable } from '../../db/connection.js';
import { definePreparedStatement } from '../../db/prepared-statement.js';
import { messages } from '../../db/schema/messages.js';
import { ConflictError, NotFoundError, ValidationError } from '../../lib/errors.js';
import type { Actor, ServerContext } from '../context.js';
import { requireRoomAccess } from '../rooms/access.js';
import { messageColumns, serializeMessage } from './message-columns.js';
import type { Message } from './schemas.js';

const getMessageStatement = definePreparedStatement((database) =>
  database
    .select(messageColumns)
    .from(messages)
    .where(eq(messages.id, sql.placeholder('messageId')))
    .prepare('get_message'),
);

/** Checks no access. */
export async function findMessage(database: Queryable, messageId: string): Promise<Message | undefined> {
  const [row] = await getMessageStatement(database).execute({ messageId });
  return row && serializeMessage(row);
}

/** Checks no access. */
export async function requireMessage(database: Queryable, messageId: string): Promise<Message> {
  const message = await findMessage(database, messageId);
  if (!message) throw new NotFoundError('Message', messageId);
  return message;
}

/** Returns the message that an earlier request with the same `clientTempId` posted. Checks no access. */
export async function findOriginalMessage(
  database: Queryable,
  { senderId, clientTempId, roomId }: { senderId: string; clientTempId: string; roomId: string },
): Promise<Message | undefined> {
  const [row] = await database
    .select(messageColumns)
    .from(messages)
    .where(and(eq(messages.senderId, senderId), eq(messages.clientTempId, clientTempId), eq(messages.roomId, roomId)));
  return row && serializeMessage(row);
}

export async function getMessage({ database }: ServerContext, actor: Actor, messageId: string): Promise<Message> {
  const message = await requireMessage(database, messageId);
  await requireRoomAccess(database, actor, message.roomId, 'read');
  return message;
}

/** Threads are one level deep. A deleted message keeps its thread. */
export async function requireThreadParent(database: Queryable, roomId: string, threadParentId: string): Promise<void> {
  const parent = await findMessage(database, threadParentId);
  if (parent?.roomId === roomId && parent.threadParentId === null) return;
  const detail = `threadParentId "${threadParentId}" is not a top-level message of room "${roomId}"`;
  throw new ValidationError('threadParentId', 'invalid_thread_parent', detail);
}

export function requireUndeletedMessage(message: Message): void {
  if (message.deletedAt) throw new ConflictError('message_deleted', `Message "${message.id}" is deleted`);
}
