import type {
  InfiniteData,
  QueryKey,
  QueryKeyWithDataTag,
  UnusedSkipTokenInfiniteOptions,
  UnusedSkipTokenOptions,
} from '@tanstack/react-query';

/** The return type of a function that returns `queryOptions(...)`. */
export type QueryDefinition<Data> = UnusedSkipTokenOptions<Data> & QueryKeyWithDataTag<QueryKey, Data, Error>;

type Cursor = string | null;

/** The return type of a function that returns `infiniteQueryOptions(...)` over cursor pages. */
export type PagedQueryDefinition<Page> = UnusedSkipTokenInfiniteOptions<
  Page,
  Error,
  InfiniteData<Page, Cursor>,
  QueryKey,
  Cursor
> &
  QueryKeyWithDataTag<QueryKey, InfiniteData<Page, Cursor>, Error>;
