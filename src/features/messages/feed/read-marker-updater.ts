import { focusManager, noop } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useEffect, useRef, useSyncExternalStore } from 'react';

import { setReadMarker } from '../../../sync/messages/message-writes';
import { useRoomEntry } from '../../../sync/rooms/use-room-entries';

interface ReadMarkerUpdaterProps {
  roomId: string;
  threadParentId: string | undefined;
  /** The sequence of the newest message on screen. */
  visibleSequence: number;
}

/**
 * Advances the read marker of a joined room or its thread over the messages that the user sees. It is a component
 * rather than a hook, so that a change of the unread count does not re-render the feed.
 */
export function ReadMarkerUpdater({ roomId, threadParentId, visibleSequence }: ReadMarkerUpdaterProps): null {
  const entry = useRoomEntry(roomId);
  const isScreenFocused = useIsFocused();
  const isAppActive = useSyncExternalStore(focusManager.subscribe, () => focusManager.isFocused());
  // The app does not know a thread's marker, so it treats a thread as possibly unread.
  const unreadRoom = !threadParentId && entry?.unreadCount ? entry : undefined;
  const reportedSequenceRef = useRef(unreadRoom?.lastReadSequence ?? 0);
  const maxVisibleSequenceRef = useRef(0);

  const shouldAdvance = isScreenFocused && isAppActive && Boolean(threadParentId ?? unreadRoom);
  useEffect(() => {
    const sequence = Math.max(maxVisibleSequenceRef.current, visibleSequence);
    maxVisibleSequenceRef.current = sequence;
    if (!shouldAdvance || sequence <= reportedSequenceRef.current) return;
    reportedSequenceRef.current = sequence;
    // If the outbox is full, the messages stay unread.
    setReadMarker({ roomId, threadParentId, sequence }).catch(noop);
  }, [roomId, shouldAdvance, threadParentId, visibleSequence]);

  return null;
}
