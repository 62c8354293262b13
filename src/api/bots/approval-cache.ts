import type { QueryClient } from '@tanstack/react-query';

import type { Approval } from '../../types/bots';
import { selectNewer, updateQueries } from '../query-cache';
import { getApprovalQuery } from './approval-queries';

export function updateCachedApproval(queryClient: QueryClient, approval: Approval): void {
  const { queryKey } = getApprovalQuery(approval.roomId, approval.id);
  updateQueries<Approval>(queryClient, queryKey, (cachedApproval) => selectNewer(cachedApproval, approval));
}
