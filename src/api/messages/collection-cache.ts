import type { InfiniteData, QueryClient, QueryKey } from '@tanstack/react-query';

import type { Page } from '../../types/api';
import type { Message } from '../../types/messages';
import { refreshQueries, selectNewer, updateQueries } from '../query-cache';
import { getPinnedMessagesQuery, getSavedMessageIdsQuery, getSavedMessagesQuery } from './collection-queries';

function updateCollection(
  queryClient: QueryClient,
  queryKey: QueryKey,
  message: Message,
  isIncluded: (item: Message) => boolean,
): void {
  const updateItems = (items: Message[]) =>
    items.map((item) => (item.id === message.id ? selectNewer(item, message) : item)).filter(isIncluded);

  updateQueries<InfiniteData<Page<Message>>>(queryClient, queryKey, (data) => ({
    ...data,
    pages: data.pages.map((page) => ({ ...page, items: updateItems(page.items) })),
  }));
}

/** Applies an edit, a deletion or a changed pin to the saved and the pinned messages. */
export function updateMessageInCollections(queryClient: QueryClient, message: Message): void {
  const pinnedKey = getPinnedMessagesQuery(message.roomId).queryKey;
  updateCollection(queryClient, getSavedMessagesQuery().queryKey, message, (item) => item.deletedAt === null);
  updateCollection(queryClient, pinnedKey, message, (item) => item.pinnedAt !== null);
  if (message.pinnedAt) void refreshQueries(queryClient, pinnedKey);
}

export async function refreshSavedMessages(queryClient: QueryClient): Promise<void> {
  await Promise.all([
    refreshQueries(queryClient, getSavedMessageIdsQuery().queryKey),
    refreshQueries(queryClient, getSavedMessagesQuery().queryKey),
  ]);
}
