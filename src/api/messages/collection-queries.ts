import { infiniteQueryOptions, queryOptions, useQuery } from '@tanstack/react-query';

import type { Page } from '../../types/api';
import type { Message } from '../../types/messages';
import { api } from '../client';
import { createCrossRoomKey, createRoomKey, createWorkspaceKey, PERSISTED } from '../query-keys';
import type { PagedQueryDefinition, QueryDefinition } from '../query-options';

export function getPinnedMessagesQuery(roomId: string): PagedQueryDefinition<Page<Message>> {
  return infiniteQueryOptions({
    queryKey: createRoomKey(roomId, 'pinnedMessages'),
    queryFn: ({ pageParam }: { pageParam: string | null }) =>
      api.get('/rooms/{id}/pinned-messages', { path: { id: roomId }, query: { cursor: pageParam ?? undefined } }),
    initialPageParam: null,
    getNextPageParam: (page) => page.nextCursor,
    meta: PERSISTED,
  });
}

export function getSavedMessagesQuery(): PagedQueryDefinition<Page<Message>> {
  return infiniteQueryOptions({
    queryKey: createCrossRoomKey('savedMessages'),
    queryFn: ({ pageParam }: { pageParam: string | null }) =>
      api.get('/me/saved-messages', { query: { cursor: pageParam ?? undefined } }),
    initialPageParam: null,
    getNextPageParam: (page) => page.nextCursor,
    meta: PERSISTED,
  });
}

export function getSavedMessageIdsQuery(): QueryDefinition<string[]> {
  return queryOptions({
    queryKey: createWorkspaceKey('savedMessageIds'),
    queryFn: async () => (await api.get('/me/saved-message-ids')).items,
    // Events keep it current, and every message that mounts would otherwise refetch it.
    staleTime: Infinity,
    meta: PERSISTED,
  });
}

export function useIsMessageSaved(messageId: string): boolean {
  return useQuery({ ...getSavedMessageIdsQuery(), select: (ids) => ids.includes(messageId) }).data ?? false;
}
