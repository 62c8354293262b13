import type { FlashListRef } from '@shopify/flash-list';
import { useQueryClient } from '@tanstack/react-query';
import { useMemo, useRef, useState, type RefObject } from 'react';

import type { MessageSource } from '../../../api/messages/message-queries';
import { useIsOffline } from '../../../store/connection-store';
import { useCurrentUserId } from '../../../store/session-store';
import type { OverlaidMessage } from '../../../sync/messages/message-overlay';
import { useMessages, type MessageList } from '../../../sync/messages/use-messages';
import { getRoomEntry } from '../../../sync/rooms/use-room-entries';
import { isJoinedRoom } from '../../../sync/rooms/use-rooms';
import type { Room } from '../../../types/rooms';
import { buildFeedRows, type FeedRow } from './feed-rows';
import { selectFeedWindow } from './select-feed-window';
import { useUnreadState, type UnreadState } from './use-unread-state';

interface FeedOptions {
  room: Room;
  threadParent?: OverlaidMessage;
  targetMessageId?: string;
}

export interface Feed extends UnreadState {
  source: MessageSource;
  messageList: MessageList;
  rows: FeedRow[];
  listRef: RefObject<FlashListRef<FeedRow> | null>;
  /** Changes when the rows are replaced rather than extended, so that the list starts again. */
  listKey: string;
  /** The index of the target or of the first unread message; -1 opens at the end. */
  initialRowIndex: number;
  highlightedMessageId: string | undefined;
  jumpToLatest: () => void;
}

/** Loads the part of a room or a thread that is on screen, and decides where its list opens. */
export function useFeed({ room, threadParent, targetMessageId }: FeedOptions): Feed {
  const queryClient = useQueryClient();
  const currentUserId = useCurrentUserId();
  const isOffline = useIsOffline();
  const listRef = useRef<FlashListRef<FeedRow>>(null);
  const source = { roomId: room.id, threadParentId: threadParent?.id, isMember: isJoinedRoom(room) };

  const [feedWindow, setFeedWindow] = useState(() =>
    selectFeedWindow(queryClient, source, {
      targetMessageId,
      unreadRoom: threadParent ? undefined : getRoomEntry(queryClient, room.id),
    }),
  );
  const [hasJumpedToLatest, setHasJumpedToLatest] = useState(false);
  const messageList = useMessages({ ...source, ...feedWindow });
  const unreadState = useUnreadState(source);

  const { query, messages, pendingMessages, hasOlder, hasNewer } = messageList;
  // Without a connection, the cached newest page replaces the window around the first unread message.
  if (isOffline && !query.data && feedWindow?.aroundSequence !== undefined) setFeedWindow(undefined);

  const { unreadAfterSequence } = unreadState;
  const startTime = threadParent?.createdAt;
  const rows = useMemo(
    () => buildFeedRows({ messages, pendingMessages, hasOlder, currentUserId, unreadAfterSequence, startTime }),
    [messages, pendingMessages, hasOlder, currentUserId, unreadAfterSequence, startTime],
  );
  const isInitialRow = (row: FeedRow) =>
    row.type === 'message' && (targetMessageId ? row.message.id === targetMessageId : row.isFirstUnread);

  return {
    ...unreadState,
    source,
    messageList,
    rows,
    listRef,
    listKey: `${feedWindow ? 'window' : 'newest'}/${query.data ? 'loaded' : 'unloaded'}`,
    initialRowIndex: hasJumpedToLatest ? -1 : rows.findIndex(isInitialRow),
    highlightedMessageId: hasJumpedToLatest ? undefined : targetMessageId,
    jumpToLatest() {
      setHasJumpedToLatest(true);
      if (hasNewer || !query.data) setFeedWindow(undefined);
      else listRef.current?.scrollToEnd({ animated: true });
    },
  };
}
