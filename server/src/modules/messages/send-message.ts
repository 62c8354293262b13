import { isUniqueViolation } from '../../db/errors.js';
import { CLIENT_TEMP_ID_INDEX } from '../../db/schema/messages.js';
import { ConflictError, ValidationError } from '../../lib/errors.js';
import type { Actor, ServerContext } from '../context.js';
import { changeRoomAs } from '../rooms/change-room.js';
import { parseContentWithMentions } from './message-content.js';
import { postMessage, type MessageSender } from './post-message.js';
import { findOriginalMessage } from './read-message.js';
import type { Message, SendMessageInput } from './schemas.js';

function getSender({ id, serviceAccountName }: Actor): MessageSender {
  return serviceAccountName ? { kind: 'bot', id, name: serviceAccountName } : { kind: 'user', id };
}

/** Posts `actor`'s message, or returns the one that an earlier request with the same `clientTempId` posted. */
export async function sendMessage(
  context: ServerContext,
  actor: Actor,
  { roomId, text, clientTempId, threadParentId, attachmentIds }: SendMessageInput & { roomId: string },
): Promise<{ message: Message; isCreated: boolean }> {
  // Parsed before the lock is taken, so that a long text does not delay the room's other senders.
  const content = await parseContentWithMentions(context.database, text);
  try {
    const message = await changeRoomAs(context, actor, { roomId, permission: 'write' }, (transaction) =>
      postMessage(transaction, {
        sender: getSender(actor),
        content,
        threadParentId,
        attachmentIds,
        clientTempId,
      }),
    );
    return { message, isCreated: true };
  } catch (error) {
    // A retry also succeeds if the room was archived, or an attachment deleted, after the original was posted.
    const isRefusal = error instanceof ConflictError || error instanceof ValidationError;
    if (!isUniqueViolation(error, CLIENT_TEMP_ID_INDEX) && !isRefusal) throw error;
    const message = await findOriginalMessage(context.database, { senderId: actor.id, clientTempId, roomId });
    if (!message) throw error;
    return { message, isCreated: false };
  }
}
