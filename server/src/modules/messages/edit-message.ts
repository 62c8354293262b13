import { eq } from 'drizzle-orm';

import { mentions } from '../../db/schema/messages.js';
import { HOUR_MS } from '../../lib/clock.js';
import { ConflictError, ForbiddenError } from '../../lib/errors.js';
import type { Actor, ServerContext } from '../context.js';
import { notifyAboutEditedMessage } from '../notifications/message-notifications.js';
import { changeMessageAs, isSentBy, updateMessage } from './change-message.js';
import { insertMentions } from './insert-mentions.js';
import { parseContentWithMentions } from './message-content.js';
import { requireUndeletedMessage } from './read-message.js';
import type { Message } from './schemas.js';
import { createMessageSearchVector } from './search-vector.js';

const EDIT_WINDOW_HOURS = 24;

export async function editMessage(
  context: ServerContext,
  actor: Actor,
  { messageId, text }: { messageId: string; text: string },
): Promise<Message> {
  const content = await parseContentWithMentions(context.database, text);
  return changeMessageAs(context, actor, messageId, async (transaction, message) => {
    const { database, currentTime } = transaction;
    if (!isSentBy(message, actor)) throw new ForbiddenError();
    requireUndeletedMessage(message);
    // Checked before the time limit, so that retrying an edit that was applied always succeeds.
    if (message.text === text) return message;
    if (currentTime.getTime() - Date.parse(message.createdAt) > EDIT_WINDOW_HOURS * HOUR_MS) {
      const detail = `Cannot edit message "${messageId}": createdAt is more than ${EDIT_WINDOW_HOURS} hours ago`;
      throw new ConflictError('edit_window_expired', detail);
    }

    const editedMessage = await updateMessage(transaction, messageId, 'message.updated', {
      ...content,
      searchVector: createMessageSearchVector(content.plainText, new Date(message.createdAt)),
      editedAt: currentTime,
    });
    await database.delete(mentions).where(eq(mentions.messageId, messageId));
    await insertMentions(database, editedMessage);
    await notifyAboutEditedMessage(transaction, editedMessage);
    return editedMessage;
  });
}
