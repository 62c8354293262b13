import { type InfiniteData, noop, type QueryClient } from '@tanstack/react-query';

import type { Message, MessagePage } from '../../types/messages';
import { selectNewer, updateQueries } from '../query-cache';
import { getCachedRooms, isCachedRoom } from '../rooms/room-cache';
import { upsertIntoPages } from './message-pages';
import { createConversationKey, getFeedQuery, getMessageQuery } from './message-queries';

/** Writes a message from a response or an event to its feed or thread, their windows, and its own query. */
export function upsertMessage(queryClient: QueryClient, message: Message): void {
  updateQueries<InfiniteData<MessagePage>>(
    queryClient,
    createConversationKey(message.roomId, message.threadParentId),
    (data) => ({ ...data, pages: upsertIntoPages(data.pages, message) }),
  );
  updateQueries<Message>(queryClient, getMessageQuery(message.id).queryKey, (cached) => selectNewer(cached, message));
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
