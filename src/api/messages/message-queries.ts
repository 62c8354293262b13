import { infiniteQueryOptions, type QueryKey, queryOptions } from '@tanstack/react-query';

import type { Message, MessagePage } from '../../types/messages';
import { api } from '../client';
import { createCrossRoomKey, createRoomKey, PERSISTED } from '../query-keys';
import type { PagedQueryDefinition, QueryDefinition } from '../query-options';

/** A room's top-level messages, or with `threadParentId` a thread's replies. */
export interface MessageSource {
  roomId: string;
  threadParentId?: string;
  /** Opens a window around this message instead of at the newest page. */
  aroundMessageId?: string;
  /** Opens a window around a position, such as the read marker. */
  aroundSequence?: number;
  /** False for a channel that the user has not joined, which gets no events. */
  isMember: boolean;
}

/** Returns the key prefix of a feed or thread and of its windows. */
export function createConversationKey(roomId: string, threadParentId?: string | null): QueryKey {
  return createRoomKey(roomId, 'messages', threadParentId ?? 'feed');
}

function fetchMessagePage(source: MessageSource, cursor: string | null): Promise<MessagePage> {
  const query = cursor
    ? { cursor }
    : { aroundMessageId: source.aroundMessageId, aroundSequence: source.aroundSequence };
  return source.threadParentId
    ? api.get('/messages/{id}/replies', { path: { id: source.threadParentId }, query })
    : api.get('/rooms/{id}/messages', { path: { id: source.roomId }, query });
}

function getCacheOptions({ roomId, threadParentId, aroundMessageId, aroundSequence, isMember }: MessageSource) {
  const windowCenter = aroundMessageId ?? aroundSequence;
  const queryKey: QueryKey = [...createConversationKey(roomId, threadParentId), windowCenter ?? 'newest'];
  if (!isMember) return { queryKey: createCrossRoomKey('preview', ...queryKey), gcTime: 0 };
  // Events and resync keep a joined room current, so its messages do not go stale with time.
  if (windowCenter !== undefined) return { queryKey, staleTime: Infinity, gcTime: 0 };
  return { queryKey, staleTime: Infinity, meta: PERSISTED };
}

/** Screens read it through `useMessages`, which adds the queued writes. */
export function getMessagesQuery(source: MessageSource): PagedQueryDefinition<MessagePage> {
  return infiniteQueryOptions({
    ...getCacheOptions(source),
    queryFn: ({ pageParam }: { pageParam: string | null }) => fetchMessagePage(source, pageParam),
    initialPageParam: null,
    getNextPageParam: (page) => page.nextCursor,
    getPreviousPageParam: (page) => page.previousCursor,
    // Structural sharing compares by index, so an insert would copy, and re-render, every other message of its page.
    structuralSharing: false,
  });
}

export function getFeedQuery(roomId: string): PagedQueryDefinition<MessagePage> {
  return getMessagesQuery({ roomId, isMember: true });
}

export function getMessageQuery(messageId: string): QueryDefinition<Message> {
  return queryOptions({
    queryKey: createCrossRoomKey('message', messageId),
    queryFn: () => api.get('/messages/{id}', { path: { id: messageId } }),
  });
}
