import type { Message } from '../../types/messages';
import type { RoomListEntry } from '../../types/rooms';
import type { ReadMarker } from './read-marker-outbox';

/** The server stops counting here. */
const MAX_COUNT = 100;

function incrementCount(count: number, shouldIncrement: boolean): number {
  return shouldIncrement ? Math.min(count + 1, MAX_COUNT) : count;
}

/** Returns `entry` with the counts and preview that the server would report to `userId` after the new `message`. */
export function addMessageToEntry(entry: RoomListEntry, message: Message, userId: string): RoomListEntry {
  if (message.senderKind === 'system') return entry;
  const isReply = message.threadParentId !== null;
  const isFromOther = message.senderId !== userId;
  const isMention = isFromOther && (message.mentionsAll || message.mentions.includes(userId));
  return {
    ...entry,
    lastMessage: isReply ? entry.lastMessage : message,
    unreadCount: incrementCount(entry.unreadCount, isFromOther && !isReply),
    mentionCount: incrementCount(entry.mentionCount, isMention),
    threadMentionCount: incrementCount(entry.threadMentionCount, isMention && isReply),
  };
}

/** Returns `entry` as far as a queued read marker determines it. The exact counts follow from the server. */
export function applyReadMarker(entry: RoomListEntry, { roomId, sequence, threadParentId }: ReadMarker): RoomListEntry {
  if (roomId !== entry.id || threadParentId) return entry;
  const isFullyRead = sequence >= (entry.lastMessage?.sequence ?? 0);
  return isFullyRead
    ? { ...entry, lastReadSequence: sequence, unreadCount: 0, mentionCount: entry.threadMentionCount }
    : { ...entry, lastReadSequence: sequence, unreadCount: Math.max(entry.unreadCount, 1) };
}
