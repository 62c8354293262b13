import { queryOptions } from '@tanstack/react-query';

import type { RetentionStatus } from '../../types/retention';
import { api } from '../client';
import { createWorkspaceKey } from '../query-keys';
import type { QueryDefinition } from '../query-options';

const RUN_POLLING_INTERVAL_MS = 1_000;

export function getRetentionStatusQuery(): QueryDefinition<RetentionStatus> {
  return queryOptions({
    queryKey: createWorkspaceKey('retention'),
    queryFn: () => api.get('/retention'),
    staleTime: 0,
    refetchInterval: ({ state }) => state.data?.lastRun?.status === 'running' && RUN_POLLING_INTERVAL_MS,
  });
}
