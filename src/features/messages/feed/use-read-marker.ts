import { focusManager, noop } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useCallback, useEffect, useReducer, useRef, useState, useSyncExternalStore } from 'react';

import { markMessageUnread, setReadMarker } from '../../../sync/messages/message-writes';
import type { Message } from '../../../types/messages';
import type { RoomListEntry } from '../../../types/rooms';

export interface ReadMarkerState {
  /** Positions the "New" line, which stays where it is while the read marker advances. */
  unreadAfterSequence: number | undefined;
  /** Reports the newest message on screen. */
  setVisibleSequence: (sequence: number) => void;
  /** Moves the marker back, and stops it from advancing until the conversation is opened again. */
  markUnread: (message: Message) => Promise<void>;
}

/** Advances the read marker of a room or a thread over the messages that the user sees. `room` is undefined if not joined. */
export function useReadMarker(room: RoomListEntry | undefined, threadParentId: string | undefined): ReadMarkerState {
  const isScreenFocused = useIsFocused();
  const isAppActive = useSyncExternalStore(focusManager.subscribe, () => focusManager.isFocused());
  // The app does not know a thread's marker, so it treats a thread as possibly unread and shows no "New" line there.
  const unreadRoom = !threadParentId && room?.unreadCount ? room : undefined;
  const [unreadAfterSequence, setUnreadAfterSequence] = useState(unreadRoom?.lastReadSequence);
  // Only the maximum is kept, so that scrolling back does not re-render the conversation.
  const [visibleSequence, setVisibleSequence] = useReducer(
    (current: number, next: number) => Math.max(current, next),
    0,
  );
  const [isMarkedUnread, setIsMarkedUnread] = useState(false);
  const reportedSequenceRef = useRef(unreadRoom?.lastReadSequence ?? 0);

  const roomId = room?.id;
  const shouldAdvance = isScreenFocused && isAppActive && !isMarkedUnread && Boolean(threadParentId ?? unreadRoom);
  useEffect(() => {
    if (!roomId || !shouldAdvance || visibleSequence <= reportedSequenceRef.current) return;
    reportedSequenceRef.current = visibleSequence;
    // If the outbox is full, the messages stay unread.
    setReadMarker({ roomId, threadParentId, sequence: visibleSequence }).catch(noop);
  }, [roomId, shouldAdvance, threadParentId, visibleSequence]);

  // Messages that arrive while the app is in the background get the line when it returns.
  const nextUnreadAfterSequence = threadParentId ? undefined : (unreadRoom?.lastReadSequence ?? room?.lastSequence);
  useEffect(
    () => focusManager.subscribe((isFocused) => !isFocused && setUnreadAfterSequence(nextUnreadAfterSequence)),
    [nextUnreadAfterSequence],
  );

  const markUnread = useCallback(async (message: Message) => {
    setIsMarkedUnread(true);
    setUnreadAfterSequence(message.sequence - 1);
    await markMessageUnread(message);
  }, []);

  return { unreadAfterSequence, setVisibleSequence, markUnread };
}
