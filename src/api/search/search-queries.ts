import { infiniteQueryOptions, keepPreviousData, type InfiniteData, type QueryClient } from '@tanstack/react-query';

import type { Page, RequestParameters } from '../../types/api';
import type { MessageSearchResult, TaskSearchResult } from '../../types/search';
import { api } from '../client';
import { createCrossRoomKey } from '../query-keys';
import { refreshQueries } from '../query-cache';
import type { PagedQueryDefinition } from '../query-options';

type MessageSearchParameters = RequestParameters<'get', '/search/messages'>['query'];

/** Defines the query of one search route. `fetchPage` passes its argument on to `api.get`. */
export function createSearchQuery<Parameters, Result>(
  resourceName: string,
  parameters: Parameters,
  fetchPage: (options: { query: Parameters & { cursor?: string }; signal: AbortSignal }) => Promise<Page<Result>>,
): PagedQueryDefinition<Page<Result>> {
  return infiniteQueryOptions({
    queryKey: createCrossRoomKey('search', resourceName, parameters),
    queryFn: ({ pageParam, signal }: { pageParam: string | null; signal: AbortSignal }) =>
      fetchPage({ query: { ...parameters, cursor: pageParam ?? undefined }, signal }),
    initialPageParam: null,
    getNextPageParam: (page) => page.nextCursor,
    // The list stays in place while the user types.
    placeholderData: keepPreviousData,
    // Each keystroke makes a query of its own.
    gcTime: 0,
  });
}

export function getMessageSearchQuery(
  parameters: MessageSearchParameters,
): PagedQueryDefinition<Page<MessageSearchResult>> {
  return createSearchQuery('messages', parameters, (options) => api.get('/search/messages', options));
}

export function getTaskSearchQuery(
  parameters: RequestParameters<'get', '/search/tasks'>['query'],
): PagedQueryDefinition<Page<TaskSearchResult>> {
  return createSearchQuery('tasks', parameters, (options) => api.get('/search/tasks', options));
}

/** Repeats each search that has found the entity, since it may no longer match. */
export function refreshSearchesContaining(queryClient: QueryClient, entityId: string): void {
  const searches = queryClient.getQueriesData<InfiniteData<Page<{ id: string }>>>({
    queryKey: createCrossRoomKey('search'),
  });
  for (const [queryKey, data] of searches) {
    const hasEntity = data?.pages.some((page) => page.items.some((result) => result.id === entityId));
    if (hasEntity) void refreshQueries(queryClient, queryKey);
  }
}
