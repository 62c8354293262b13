import type { QueryClient, QueryKey } from '@tanstack/react-query';

import type { QueryDefinition } from '../query-options';
import { getTaskListsQuery, getTasksQuery } from './task-queries';

interface CachedQuery {
  queryKey: QueryKey;
  refetch: () => Promise<unknown>;
}

/** Returns the room's cached task queries. One restored from storage has no `queryFn`, so each comes with `refetch`. */
export function listCachedTaskQueries(queryClient: QueryClient, roomId: string): CachedQuery[] {
  function bindQuery<Data>(query: QueryDefinition<Data>): CachedQuery {
    return { queryKey: query.queryKey, refetch: () => queryClient.query(query) };
  }

  const listsQuery = getTaskListsQuery(roomId);
  const lists = queryClient.getQueryData(listsQuery.queryKey) ?? [];
  return [bindQuery(listsQuery), ...lists.map((list) => bindQuery(getTasksQuery({ roomId, listId: list.id })))].filter(
    ({ queryKey }) => queryClient.getQueryData(queryKey) !== undefined,
  );
}
