import type { Message } from '../../types/messages';
import type { OutboxItem } from '../../types/outbox';
import { isItemOfKind } from '../outbox/outbox-handler';
import {
  deleteMessageHandler,
  editMessageHandler,
  type NewMessage,
  type ReactionChange,
  sendMessageHandler,
  setReactionHandler,
} from './message-outbox';

/** A cached message with the user's queued writes applied. */
export interface OverlaidMessage extends Message {
  /** The queued edit. Only the server parses Markdown, so while it is set `text` is current and `body` is not. */
  pendingEdit?: OutboxItem<{ text: string }>;
}

export type PendingMessage = OutboxItem<NewMessage>;

const MESSAGE_WRITE_KINDS = [sendMessageHandler, editMessageHandler, deleteMessageHandler, setReactionHandler].map(
  (handler) => handler.kind,
);

/** Returns the queued sends, edits, deletes and reactions. */
export function selectMessageWrites(items: OutboxItem[]): OutboxItem[] {
  return items.filter((item) => MESSAGE_WRITE_KINDS.includes(item.kind));
}

function applyReaction(reactions: Message['reactions'], { emoji, isSet }: ReactionChange, userId: string) {
  const isListed = reactions.some((reaction) => reaction.emoji === emoji);
  return (isListed ? reactions : [...reactions, { emoji, userIds: [] }])
    .map((reaction) => {
      if (reaction.emoji !== emoji) return reaction;
      const otherUserIds = reaction.userIds.filter((id) => id !== userId);
      return { emoji, userIds: isSet ? [...otherUserIds, userId] : otherUserIds };
    })
    .filter((reaction) => reaction.userIds.length > 0);
}

function applyItem(message: OverlaidMessage, item: OutboxItem, userId: string): OverlaidMessage {
  if (isItemOfKind(item, editMessageHandler) && item.payload.messageId === message.id) {
    return { ...message, text: item.payload.text, plainText: item.payload.text, pendingEdit: item };
  }
  if (isItemOfKind(item, deleteMessageHandler) && item.payload.messageId === message.id) {
    return { ...message, deletedAt: item.createdAt, text: '', plainText: '', reactions: [] };
  }
  if (isItemOfKind(item, setReactionHandler) && item.payload.messageId === message.id) {
    return { ...message, reactions: applyReaction(message.reactions, item.payload, userId) };
  }
  return message;
}

/** Applies queued edits, deletes and reactions. Returns `message` itself if none concerns it. */
export function overlayMessage(message: Message, items: OutboxItem[], userId: string): OverlaidMessage {
  return items.reduce<OverlaidMessage>((result, item) => applyItem(result, item, userId), message);
}

/** Returns whether `message` is the server's copy of `item`, whose own response is late or was lost. */
export function isDeliveredAs(item: OutboxItem, message: Message, userId: string): boolean {
  return message.clientTempId === item.clientTempId && message.senderId === userId;
}

/** Returns the queued sends of a room's feed, or of the thread under `threadParentId`. */
export function selectQueuedSends(items: OutboxItem[], threadParentId?: string): PendingMessage[] {
  return items
    .filter((item) => isItemOfKind(item, sendMessageHandler))
    .filter((item) => (item.payload.threadParentId ?? undefined) === threadParentId);
}
