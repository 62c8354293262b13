import type { Query, QueryClient, QueryKey } from '@tanstack/react-query';

function runAfterFetch(queryClient: QueryClient, query: Query, callback: () => void): void {
  const unsubscribe = queryClient.getQueryCache().subscribe((event) => {
    if (event.query !== query || (event.type !== 'removed' && query.state.fetchStatus !== 'idle')) return;
    unsubscribe();
    callback();
  });
}

/**
 * Applies `update` to the data of every cached query whose key starts with `queryKey`. A response in flight may
 * predate the change, so `update` runs again when that fetch ends; it must therefore be idempotent.
 */
export function updateQueries<Data>(queryClient: QueryClient, queryKey: QueryKey, update: (data: Data) => Data): void {
  function updateQuery({ queryKey: exactKey, state }: Query) {
    const data = queryClient.getQueryData<Data>(exactKey);
    if (data === undefined) return;
    const updatedData = update(data);
    if (updatedData === data) return;
    // A partial update does not make stale data fresh, although setQueryData marks it so.
    queryClient.setQueryData<unknown>(exactKey, updatedData, { updatedAt: state.dataUpdatedAt });
    if (state.isInvalidated)
      void queryClient.invalidateQueries({ queryKey: exactKey, exact: true, refetchType: 'none' });
  }

  for (const query of queryClient.getQueryCache().findAll({ queryKey })) {
    updateQuery(query);
    if (query.state.fetchStatus !== 'idle') runAfterFetch(queryClient, query, () => updateQuery(query));
  }
}

/** Refetches the queries under `queryKey` that are on screen, and marks the others stale. Never rejects. */
export async function refreshQueries(queryClient: QueryClient, queryKey: QueryKey): Promise<void> {
  // invalidateQueries alone would reuse a first fetch in flight, whose response may predate the change.
  await queryClient.cancelQueries({ queryKey });
  await queryClient.invalidateQueries({ queryKey });
}

/** Returns the later version of an entity, so that a late response never undoes a newer event. */
export function selectNewer<Entity extends { updatedSequence: number }>(cached: Entity, received: Entity): Entity {
  return received.updatedSequence >= cached.updatedSequence ? received : cached;
}
