import type { QueryClient } from '@tanstack/react-query';

import type { RequestBody } from '../../types/api';
import { api } from '../client';
import { refreshQueries } from '../query-cache';
import { getUsersQuery } from './user-queries';

export async function updateUser(
  queryClient: QueryClient,
  userId: string,
  body: RequestBody<'patch', '/users/{id}'>,
): Promise<void> {
  await api.patch('/users/{id}', { path: { id: userId }, body });
  await refreshQueries(queryClient, getUsersQuery().queryKey);
}

export async function revokeUserSessions(userId: string): Promise<void> {
  await api.delete('/users/{id}/sessions', { path: { id: userId } });
}
