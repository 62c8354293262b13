import { type InfiniteData, noop, type QueryClient } from '@tanstack/react-query';

import type { Message, MessagePage } from '../../types/messages';
import { selectNewer, updateQueries } from '../query-cache';
import { getCachedRooms, isCachedRoom } from '../rooms/room-cache';
import { upsertIntoPages } from './message-pages';
import { createConversationKey, getFeedQuery, getMessageQuery, getMessagesQuery } from './message-queries';

/** Writes a message from a response or an event to its feed or thread, their windows, and its own query. */
export function upsertMessage(queryClient: QueryClient, message: Message): void {
  updateQueries<InfiniteData<MessagePage>>(
    queryClient,
    createConversationKey(message.roomId, message.threadParentId),
    (data) => ({ ...data, pages: upsertIntoPages(data.pages, message) }),
  );
  updateQueries<Message>(queryClient, getMessageQuery(message.id).queryKey, (cached) => selectNewer(cached, message));
}

/** Reduces a feed or thread to its newest page, unless it is on screen. */
export function dropOlderPages(queryClient: QueryClient, roomId: string, threadParentId?: string): void {
  const { queryKey } = getMessagesQuery({ roomId, threadParentId, isMember: true });
  updateQueries<InfiniteData<MessagePage>>(queryClient, queryKey, (data) => {
    if (data.pages.length === 1 || queryClient.getQueryCache().find({ queryKey })?.isActive()) return data;
    return { pages: data.pages.slice(0, 1), pageParams: data.pageParams.slice(0, 1) };
  });
}

/** Caches a joined room's newest page, so that it is readable offline without having been opened. */
export async function prefetchFeed(queryClient: QueryClient, roomId: string): Promise<void> {
  if (isCachedRoom(queryClient, roomId)) await queryClient.infiniteQuery(getFeedQuery(roomId)).catch(noop);
}

export function findMessageInFeeds(queryClient: QueryClient, messageId: string): Message | undefined {
  return getCachedRooms(queryClient)
    .flatMap((room) => queryClient.getQueryData(getFeedQuery(room.id).queryKey)?.pages ?? [])
    .flatMap((page) => page.items)
    .find((message) => message.id === messageId);
}
