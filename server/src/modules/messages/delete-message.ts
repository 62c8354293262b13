import { ForbiddenError } from '../../lib/errors.js';
import type { Actor, ServerContext } from '../context.js';
import { changeMessageAs, isSentBy, updateMessage } from './change-message.js';
import { eraseMessageContent } from './erase-message-content.js';
import { refreshThreadSummary } from './refresh-thread-summary.js';

/** The sender, the requester of an agent's answer or a room owner may delete a message. It is idempotent. */
export function deleteMessage(context: ServerContext, actor: Actor, messageId: string): Promise<void> {
  return changeMessageAs(context, actor, messageId, async (transaction, message, { role }) => {
    const isOwnMessage = isSentBy(message, actor) || message.agentAnswer?.requestedBy === actor.id;
    if (!isOwnMessage && role !== 'owner') throw new ForbiddenError();
    if (message.deletedAt) return;

    await eraseMessageContent(transaction, [messageId]);
    await updateMessage(transaction, messageId, 'message.deleted');
    if (message.threadParentId) await refreshThreadSummary(transaction, message.threadParentId);
  });
}
