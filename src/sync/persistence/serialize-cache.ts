import type { InfiniteData } from '@tanstack/react-query';
import type { PersistedClient } from '@tanstack/react-query-persist-client';

import { getKeyRoomId } from '../../api/query-keys';
import type { Page } from '../../types/api';

type PersistedQuery = PersistedClient['clientState']['queries'][number];

// Android cannot read back a stored value over about 2 MB.
export const MAX_CACHE_BYTES = 1_800_000;
// Live messages accumulate in the newest page.
const MAX_PAGE_ITEM_COUNT = 100;

function isPagedData(data: unknown): data is InfiniteData<Page<unknown>> {
  return typeof data === 'object' && data !== null && 'pages' in data;
}

/** Reduces a query to its newest page and a successful state, so that one whose refetch failed restores too. */
function trimQuery(query: PersistedQuery): PersistedQuery {
  const state = { ...query.state, status: 'success' as const, error: null, fetchFailureReason: null, fetchMeta: null };
  if (!isPagedData(state.data)) return { ...query, state };

  const pages = state.data.pages.slice(0, 1);
  const data = {
    pages: pages.map((page) => ({ ...page, items: page.items.slice(0, MAX_PAGE_ITEM_COUNT) })),
    pageParams: state.data.pageParams.slice(0, 1),
  };
  // A truncated page no longer ends at its nextCursor, so it must be refetched before paging.
  const isInvalidated = state.isInvalidated || pages.some((page) => page.items.length > MAX_PAGE_ITEM_COUNT);
  return { ...query, state: { ...state, data, isInvalidated } };
}

function countBytes(text: string): number {
  return new TextEncoder().encode(text).length;
}

/** Returns the JSON of a `PersistedClient` without serializing its queries a second time. */
function formatClientJson({ timestamp, buster }: PersistedClient, serializedQueries: string[]): string {
  const clientState = `{"mutations":[],"queries":[${serializedQueries.join(',')}]}`;
  return `{"timestamp":${timestamp},"buster":${JSON.stringify(buster)},"clientState":${clientState}}`;
}

/**
 * Serializes as many queries as fit in `MAX_CACHE_BYTES`: first those of no room, then each room's in the order of
 * `roomIds`. Queries of any other room are left out.
 */
export function serializeCache(client: PersistedClient, roomIds: string[]): string {
  const serializedQueries: string[] = [];
  let remainingBytes = MAX_CACHE_BYTES - countBytes(formatClientJson(client, []));

  for (const roomId of [undefined, ...roomIds]) {
    const roomQueries = client.clientState.queries.filter((query) => getKeyRoomId(query.queryKey) === roomId);
    for (const query of roomQueries) {
      const serializedQuery = JSON.stringify(trimQuery(query));
      const byteCount = countBytes(serializedQuery) + ','.length;
      if (byteCount > remainingBytes) continue;
      remainingBytes -= byteCount;
      serializedQueries.push(serializedQuery);
    }
  }
  return formatClientJson(client, serializedQueries);
}
