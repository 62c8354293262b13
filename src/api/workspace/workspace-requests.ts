import type { QueryClient } from '@tanstack/react-query';

import type { RequestBody } from '../../types/api';
import { api } from '../client';
import { updateQueries } from '../query-cache';
import { getWorkspaceQuery } from './workspace-queries';

export async function updateWorkspace(
  queryClient: QueryClient,
  body: RequestBody<'patch', '/workspace'>,
): Promise<void> {
  const workspace = await api.patch('/workspace', { body });
  updateQueries(queryClient, getWorkspaceQuery().queryKey, () => workspace);
}
