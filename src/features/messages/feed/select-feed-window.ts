import type { QueryClient } from '@tanstack/react-query';

import { getMessagesQuery, type MessageSource } from '../../../api/messages/message-queries';
import type { RoomListEntry } from '../../../types/rooms';

// Below the page size of 50, because a page also holds notices and deleted messages, which do not count as unread.
const MAX_UNREAD_COUNT_IN_NEWEST_PAGE = 35;

type FeedWindow = Pick<MessageSource, 'aroundMessageId' | 'aroundSequence'>;

interface FeedTarget {
  targetMessageId?: string;
  /** The room whose first unread message to open at, unless `targetMessageId` is set. */
  unreadRoom?: RoomListEntry;
}

/** Returns the window that holds the target, or undefined if the newest page holds it: that also opens offline. */
export function selectFeedWindow(
  queryClient: QueryClient,
  source: MessageSource,
  { targetMessageId, unreadRoom }: FeedTarget,
): FeedWindow | undefined {
  if (targetMessageId) {
    const [newestPage] = queryClient.getQueryData(getMessagesQuery(source).queryKey)?.pages ?? [];
    // The feed does not show its oldest loaded message while older ones exist.
    const visibleMessages = newestPage?.nextCursor ? newestPage.items.slice(0, -1) : newestPage?.items;
    const isCached = visibleMessages?.some((message) => message.id === targetMessageId);
    return isCached ? undefined : { aroundMessageId: targetMessageId };
  }
  if (unreadRoom && unreadRoom.unreadCount > MAX_UNREAD_COUNT_IN_NEWEST_PAGE) {
    return { aroundSequence: unreadRoom.lastReadSequence };
  }
  return undefined;
}
