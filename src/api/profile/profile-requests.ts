import type { QueryClient } from '@tanstack/react-query';

import type { RequestBody } from '../../types/api';
import { api } from '../client';
import { refreshQueries } from '../query-cache';
import { getUsersQuery } from '../users/user-queries';
import { getDeviceSessionsQuery } from './profile-queries';

export async function updateProfile(queryClient: QueryClient, body: RequestBody<'patch', '/me'>): Promise<void> {
  await api.patch('/me', { body });
  await refreshQueries(queryClient, getUsersQuery().queryKey);
}

/** Also ends the user's other sessions. */
export async function changePassword(body: RequestBody<'put', '/me/password'>): Promise<void> {
  await api.put('/me/password', { body });
}

export async function revokeDeviceSession(queryClient: QueryClient, sessionId: string): Promise<void> {
  await api.delete('/me/sessions/{id}', { path: { id: sessionId } });
  await refreshQueries(queryClient, getDeviceSessionsQuery().queryKey);
}
