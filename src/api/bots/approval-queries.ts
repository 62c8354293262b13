import { queryOptions } from '@tanstack/react-query';

import type { Approval } from '../../types/bots';
import { api } from '../client';
import { createRoomKey, PERSISTED } from '../query-keys';
import type { QueryDefinition } from '../query-options';

export function getApprovalQuery(roomId: string, approvalId: string): QueryDefinition<Approval> {
  return queryOptions({
    queryKey: createRoomKey(roomId, 'approvals', approvalId),
    queryFn: () => api.get('/approvals/{id}', { path: { id: approvalId } }),
    // Events keep it current, and a card mounts again whenever it scrolls into view.
    staleTime: Infinity,
    meta: PERSISTED,
  });
}
