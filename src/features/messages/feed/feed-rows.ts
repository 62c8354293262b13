import { isSameDay } from 'date-fns/isSameDay';

import type { OverlaidMessage, PendingMessage } from '../../../sync/messages/message-overlay';
import type { GroupPosition } from '../message/bubble';

const GROUP_INTERVAL_MS = 5 * 60_000;

type FeedEntry = ({ type: 'message'; message: OverlaidMessage } | { type: 'pending'; item: PendingMessage }) & {
  key: string;
  createdAt: string;
  /** The person whose adjacent bubbles form a group. Undefined for a notice, a card or a deleted message. */
  groupSenderId?: string;
};

export type MessageRow = FeedEntry & GroupPosition & { isDayStart: boolean; isFirstUnread: boolean };

/** The `start` row is the room's introduction or the thread's parent. */
export type FeedRow = MessageRow | { type: 'start'; key: 'start' };

interface FeedRowOptions {
  messages: OverlaidMessage[];
  pendingMessages: PendingMessage[];
  hasOlder: boolean;
  currentUserId: string;
  /** The "New" line precedes the first message after this sequence that counts as unread. */
  unreadAfterSequence?: number;
  /** The time of a thread's parent. A first reply on the same day needs no day separator. */
  startTime?: string;
}

function listEntries({ messages, pendingMessages, currentUserId }: FeedRowOptions): FeedEntry[] {
  return [
    ...messages.map<FeedEntry>((message) => ({
      type: 'message',
      message,
      // A delivered message keeps the key that it had while pending, and with it its position in the list.
      key: (message.senderId === currentUserId && message.clientTempId) || message.id,
      createdAt: message.createdAt,
      groupSenderId: message.senderKind === 'user' && !message.deletedAt ? message.senderId : undefined,
    })),
    ...pendingMessages.map<FeedEntry>((item) => ({
      type: 'pending',
      item,
      key: item.clientTempId,
      createdAt: item.createdAt,
      groupSenderId: currentUserId,
    })),
  ];
}

function findFirstUnreadIndex({ messages, currentUserId, unreadAfterSequence = Infinity }: FeedRowOptions): number {
  return messages.findIndex(
    ({ sequence, senderId, senderKind, deletedAt }) =>
      sequence > unreadAfterSequence && senderId !== currentUserId && senderKind !== 'system' && !deletedAt,
  );
}

function continuesGroup(entry: FeedEntry, previousEntry: FeedEntry | undefined): boolean {
  if (!entry.groupSenderId || entry.groupSenderId !== previousEntry?.groupSenderId) return false;
  return Date.parse(entry.createdAt) - Date.parse(previousEntry.createdAt) <= GROUP_INTERVAL_MS;
}

/** Returns the feed's rows, oldest first. A separator is part of the row below it. */
export function buildFeedRows(options: FeedRowOptions): FeedRow[] {
  const firstUnreadIndex = findFirstUnreadIndex(options);
  const rows = listEntries(options)
    .map((entry, index, entries) => {
      const previousEntry = entries[index - 1];
      const previousTime = previousEntry?.createdAt ?? options.startTime;
      const isDayStart = !previousTime || !isSameDay(previousTime, entry.createdAt);
      const isFirstUnread = index === firstUnreadIndex;
      const isGroupStart = isDayStart || isFirstUnread || !continuesGroup(entry, previousEntry);
      return { ...entry, isDayStart, isFirstUnread, isGroupStart };
    })
    .map((row, index, allRows) => ({ ...row, isGroupEnd: allRows[index + 1]?.isGroupStart ?? true }));

  // A row's height depends on its predecessor. The oldest row waits for its own, so that loading a page moves nothing.
  return options.hasOlder ? rows.slice(1) : [{ type: 'start', key: 'start' }, ...rows];
}

/** Returns the sequence of the newest delivered message at or before the row with `rowKey`, or 0. */
export function findSequenceAtRow(rows: FeedRow[], rowKey: string | undefined): number {
  const precedingRows = rows.slice(0, rows.findIndex((row) => row.key === rowKey) + 1);
  return precedingRows.findLast((row) => row.type === 'message')?.message.sequence ?? 0;
}
