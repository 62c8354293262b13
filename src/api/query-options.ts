import type { InfiniteData, infiniteQueryOptions, QueryKey, queryOptions } from '@tanstack/react-query';

import type { Page } from '../types/api';

/** The return type of a function that returns `queryOptions(...)`. */
export type QueryDefinition<Data> = ReturnType<typeof queryOptions<Data>>;

/** The return type of a function that returns `infiniteQueryOptions(...)` over cursor pages. */
export type PagedQueryDefinition<PageData> = ReturnType<
  typeof infiniteQueryOptions<PageData, Error, InfiniteData<PageData>, QueryKey, string | null>
>;

/** Follows `nextCursor` to the end of a list. */
export async function fetchAllPages<Item>(fetchPage: (cursor?: string) => Promise<Page<Item>>): Promise<Item[]> {
  let page = await fetchPage();
  const items = [...page.items];
  while (page.nextCursor) {
    page = await fetchPage(page.nextCursor);
    items.push(...page.items);
  }
  return items;
}
