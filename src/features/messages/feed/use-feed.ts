import type { FlashListRef } from '@shopify/flash-list';
import { useQueryClient } from '@tanstack/react-query';
import { useMemo, useRef, useState, type RefObject } from 'react';

import { useIsOffline } from '../../../store/connection-store';
import { useCurrentUserId } from '../../../store/session-store';
import type { OverlaidMessage } from '../../../sync/messages/message-overlay';
import { useMessages, type MessageList } from '../../../sync/messages/use-messages';
import { isJoinedRoom } from '../../../sync/rooms/use-rooms';
import type { Room } from '../../../types/rooms';
import { buildFeedRows, type FeedRow } from './feed-rows';
import { selectFeedWindow } from './select-feed-window';
import { useReadMarker, type ReadMarkerState } from './use-read-marker';

interface FeedOptions {
  room: Room;
  threadParent?: OverlaidMessage;
  targetMessageId?: string;
}

export interface Feed extends ReadMarkerState {
  messageList: MessageList;
  rows: FeedRow[];
  listRef: RefObject<FlashListRef<FeedRow> | null>;
  /** Changes when the rows are replaced rather than extended, so that the list starts again. */
  listKey: string;
  /** The index of the target or of the first unread message; -1 opens at the end. */
  initialRowIndex: number;
  highlightedMessageId: string | undefined;
  unreadCount: number;
  jumpToLatest: () => void;
}

/** Loads the part of a room or a thread that is on screen, and decides where its list opens. */
export function useFeed({ room, threadParent, targetMessageId }: FeedOptions): Feed {
  const queryClient = useQueryClient();
  const currentUserId = useCurrentUserId();
  const isOffline = useIsOffline();
  const listRef = useRef<FlashListRef<FeedRow>>(null);
  const joinedRoom = isJoinedRoom(room) ? room : undefined;
  const source = { roomId: room.id, threadParentId: threadParent?.id, isMember: joinedRoom !== undefined };

  const [feedWindow, setFeedWindow] = useState(() =>
    selectFeedWindow(queryClient, source, {
      targetMessageId,
      unreadRoom: threadParent ? undefined : joinedRoom,
    }),
  );
  const [hasJumpedToLatest, setHasJumpedToLatest] = useState(false);
  const messageList = useMessages({ ...source, ...feedWindow });
  const readMarker = useReadMarker(joinedRoom, threadParent?.id);

  const { query, messages, pendingMessages, hasOlder, hasNewer } = messageList;
  // Without a connection, the cached newest page replaces the window around the first unread message.
  if (isOffline && !query.data && feedWindow?.aroundSequence !== undefined) setFeedWindow(undefined);

  const { unreadAfterSequence } = readMarker;
  const startTime = threadParent?.createdAt;
  const rows = useMemo(
    () => buildFeedRows({ messages, pendingMessages, hasOlder, currentUserId, unreadAfterSequence, startTime }),
    [messages, pendingMessages, hasOlder, currentUserId, unreadAfterSequence, startTime],
  );
  const isInitialRow = (row: FeedRow) =>
    row.type === 'message' && (targetMessageId ? row.message.id === targetMessageId : row.isFirstUnread);

  return {
    ...readMarker,
    messageList,
    rows,
    listRef,
    listKey: `${feedWindow ? 'window' : 'newest'}/${query.data ? 'loaded' : 'unloaded'}`,
    initialRowIndex: hasJumpedToLatest ? -1 : rows.findIndex(isInitialRow),
    highlightedMessageId: hasJumpedToLatest ? undefined : targetMessageId,
    unreadCount: threadParent ? 0 : (joinedRoom?.unreadCount ?? 0),
    jumpToLatest() {
      setHasJumpedToLatest(true);
      if (hasNewer || !query.data) setFeedWindow(undefined);
      else listRef.current?.scrollToEnd({ animated: true });
    },
  };
}
