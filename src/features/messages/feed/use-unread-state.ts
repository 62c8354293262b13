import { focusManager, useQueryClient } from '@tanstack/react-query';
import { useCallback, useEffect, useState } from 'react';

import type { MessageSource } from '../../../api/messages/message-queries';
import { markMessageUnread } from '../../../sync/messages/message-writes';
import { getRoomEntry } from '../../../sync/rooms/use-room-entries';
import type { Message } from '../../../types/messages';

export interface UnreadState {
  /** Positions the "New" line, which stays where it is while the read marker advances. */
  unreadAfterSequence: number | undefined;
  /** Stops the read marker from advancing until the conversation is opened again. */
  isMarkedUnread: boolean;
  /** Moves the read marker and the "New" line back to before `message`. */
  markUnread: (message: Message) => Promise<void>;
}

/** Tracks where a room's unread messages start. The app does not know a thread's marker, so a thread has no "New" line. */
export function useUnreadState({ roomId, threadParentId }: MessageSource): UnreadState {
  const queryClient = useQueryClient();
  const [isMarkedUnread, setIsMarkedUnread] = useState(false);
  const [unreadAfterSequence, setUnreadAfterSequence] = useState(() => {
    const entry = getRoomEntry(queryClient, roomId);
    return !threadParentId && entry?.unreadCount ? entry.lastReadSequence : undefined;
  });

  // Messages that arrive while the app is in the background get the line when it returns.
  useEffect(() => {
    if (threadParentId) return;
    return focusManager.subscribe((isFocused) => {
      const entry = getRoomEntry(queryClient, roomId);
      if (!isFocused) setUnreadAfterSequence(entry?.unreadCount ? entry.lastReadSequence : entry?.lastSequence);
    });
  }, [queryClient, roomId, threadParentId]);

  const markUnread = useCallback(async (message: Message) => {
    setIsMarkedUnread(true);
    setUnreadAfterSequence(message.sequence - 1);
    await markMessageUnread(message);
  }, []);

  return { unreadAfterSequence, isMarkedUnread, markUnread };
}
