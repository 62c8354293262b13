import { infiniteQueryOptions } from '@tanstack/react-query';

import type { AuditEvent } from '../../types/accounts';
import type { Page } from '../../types/api';
import { api } from '../client';
import { createWorkspaceKey } from '../query-keys';
import type { PagedQueryDefinition } from '../query-options';

/** The audit log, newest first. */
export function getAuditEventsQuery(): PagedQueryDefinition<Page<AuditEvent>> {
  return infiniteQueryOptions({
    queryKey: createWorkspaceKey('auditEvents'),
    queryFn: ({ pageParam }: { pageParam: string | null }) =>
      api.get('/audit-events', { query: { cursor: pageParam ?? undefined } }),
    initialPageParam: null,
    getNextPageParam: (page) => page.nextCursor,
    // No event announces a new entry.
    staleTime: 0,
  });
}
