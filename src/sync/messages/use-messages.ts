import {
  type InfiniteData,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useCallback, useEffect, useMemo } from 'react';
import { useShallow } from 'zustand/react/shallow';

import { dropOlderPages, findMessageInFeeds } from '../../api/messages/message-cache';
import { listMessagesOldestFirst } from '../../api/messages/message-pages';
import { getMessageQuery, getMessagesQuery, type MessageSource } from '../../api/messages/message-queries';
import { useOutboxStore } from '../../store/outbox-store';
import { useCurrentUserId } from '../../store/session-store';
import type { Message, MessagePage } from '../../types/messages';
import {
  isDeliveredAs,
  type OverlaidMessage,
  overlayMessage,
  type PendingMessage,
  selectMessageWrites,
  selectQueuedSends,
} from './message-overlay';
import { removeDeliveredItems } from './remove-delivered-items';

export interface MessageList {
  query: UseInfiniteQueryResult<InfiniteData<MessagePage>>;
  /** Oldest first. */
  messages: OverlaidMessage[];
  /** The queued sends, which follow `messages`. Empty in a window that has not paged to the newest message. */
  pendingMessages: PendingMessage[];
  hasOlder: boolean;
  hasNewer: boolean;
  loadOlder(): void;
  loadNewer(): void;
}

/** Returns a feed or a thread with the user's queued writes laid over it. */
export function useMessages(source: MessageSource): MessageList {
  const { roomId, threadParentId } = source;
  const queryClient = useQueryClient();
  const userId = useCurrentUserId();
  // The room's other writes, such as the read marker that follows each new message, must not rebuild the list.
  const items = useOutboxStore(
    useShallow((state) => selectMessageWrites(state.items).filter((item) => item.roomId === roomId)),
  );
  const query = useInfiniteQuery(getMessagesQuery(source));
  const { data, isStale, hasNextPage: hasOlder, hasPreviousPage: hasNewer } = query;

  const messages = useMemo(
    () => listMessagesOldestFirst(data?.pages ?? []).map((message) => overlayMessage(message, items, userId)),
    [data, items, userId],
  );
  const pendingMessages = useMemo(() => {
    const isDelivered = (item: PendingMessage) => messages.some((message) => isDeliveredAs(item, message, userId));
    return hasNewer ? [] : selectQueuedSends(items, threadParentId).filter((item) => !isDelivered(item));
  }, [hasNewer, items, messages, threadParentId, userId]);

  useEffect(() => removeDeliveredItems(messages, userId), [messages, userId]);
  useEffect(() => {
    // Deferred, so that a screen that replaces this one has subscribed, and keeps the pages that it has rendered.
    return () => queueMicrotask(() => dropOlderPages(queryClient, roomId, threadParentId));
  }, [queryClient, roomId, threadParentId]);

  // Fetching one more page marks every page fresh, so it must neither cancel nor replace a resync's refetch.
  async function loadPage(fetchPage: typeof query.fetchNextPage) {
    if (source.isMember && isStale && (await query.refetch({ cancelRefetch: false })).isError) return;
    await fetchPage({ cancelRefetch: false });
  }

  return {
    query,
    messages,
    pendingMessages,
    hasOlder,
    hasNewer,
    loadOlder() {
      if (hasOlder) void loadPage(query.fetchNextPage);
    },
    loadNewer() {
      if (hasNewer) void loadPage(query.fetchPreviousPage);
    },
  };
}

/** Returns one message with the user's queued writes. One in a cached feed shows at once, and offline. */
export function useMessage(messageId: string): UseQueryResult<OverlaidMessage> {
  const queryClient = useQueryClient();
  const userId = useCurrentUserId();
  const items = useOutboxStore(useShallow((state) => selectMessageWrites(state.items)));
  return useQuery({
    ...getMessageQuery(messageId),
    initialData: () => findMessageInFeeds(queryClient, messageId),
    initialDataUpdatedAt: 0,
    select: useCallback((message: Message) => overlayMessage(message, items, userId), [items, userId]),
  });
}
