import { createAccountStore } from '../../store/account-store';

const MAX_RECENT_SEARCH_COUNT = 8;

export const useRecentSearchesStore = createAccountStore<{ queries: string[] }>({
  name: 'recentSearches',
  version: 1,
  initialState: { queries: [] },
});

export function recordSearch(query: string): void {
  if (query === '') return;
  const otherQueries = useRecentSearchesStore
    .getState()
    .queries.filter((other) => other.toLowerCase() !== query.toLowerCase());
  useRecentSearchesStore.setState({ queries: [query, ...otherQueries].slice(0, MAX_RECENT_SEARCH_COUNT) });
}
