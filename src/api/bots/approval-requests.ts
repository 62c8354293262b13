import type { QueryClient } from '@tanstack/react-query';

import { api } from '../client';
import { updateCachedApproval } from './approval-cache';

export async function decideApproval(
  queryClient: QueryClient,
  approvalId: string,
  state: 'approved' | 'rejected',
): Promise<void> {
  const approval = await api.post('/approvals/{id}/decision', { path: { id: approvalId }, body: { state } });
  updateCachedApproval(queryClient, approval);
}
