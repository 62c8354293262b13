import { and, eq } from 'drizzle-orm';

import { reactions } from '../../db/schema/messages.js';
import { ConflictError } from '../../lib/errors.js';
import type { Actor, ServerContext } from '../context.js';
import { changeMessageAs, updateMessage } from './change-message.js';
import { requireUndeletedMessage } from './read-message.js';
import type { Message } from './schemas.js';

export const MAX_EMOJI_COUNT = 50;

interface ReactionInput {
  messageId: string;
  /** In the form that `normalizeEmoji` returns. */
  emoji: string;
}

function listReactingUserIds(message: Message, emoji: string): string[] {
  return message.reactions.find((reaction) => reaction.emoji === emoji)?.userIds ?? [];
}

export function addReaction(
  context: ServerContext,
  actor: Actor,
  { messageId, emoji }: ReactionInput,
): Promise<Message> {
  return changeMessageAs(context, actor, messageId, async (transaction, message) => {
    requireUndeletedMessage(message);
    const userIds = listReactingUserIds(message, emoji);
    if (userIds.includes(actor.id)) return message;
    if (userIds.length === 0 && message.reactions.length >= MAX_EMOJI_COUNT) {
      throw new ConflictError(
        'too_many_reactions',
        `Message "${messageId}" already has ${MAX_EMOJI_COUNT} different emoji`,
      );
    }

    const sequence = transaction.getNextSequence();
    await transaction.database.insert(reactions).values({ messageId, emoji, userId: actor.id, sequence });
    return updateMessage(transaction, messageId, 'reaction.changed');
  });
}

export function removeReaction(
  context: ServerContext,
  actor: Actor,
  { messageId, emoji }: ReactionInput,
): Promise<void> {
  return changeMessageAs(context, actor, messageId, async (transaction, message) => {
    if (!listReactingUserIds(message, emoji).includes(actor.id)) return;

    await transaction.database
      .delete(reactions)
      .where(and(eq(reactions.messageId, messageId), eq(reactions.emoji, emoji), eq(reactions.userId, actor.id)));
    await updateMessage(transaction, messageId, 'reaction.changed');
  });
}
