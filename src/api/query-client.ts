import { QueryClient } from '@tanstack/react-query';

import { isPermanentError } from './api-error';

const MAX_RETRY_COUNT = 1;
const RETRY_DELAY_MS = 500;
const STALE_TIME_MS = 30_000;

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: {
        // A collected query would also leave the offline cache. Resync drops unused queries instead.
        gcTime: Infinity,
        staleTime: STALE_TIME_MS,
        retry: (failureCount, error) => failureCount < MAX_RETRY_COUNT && !isPermanentError(error),
        retryDelay: RETRY_DELAY_MS,
      },
      // Writes that can wait go through the outbox. A mutation fails at once when offline, so that its screen says so.
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}
