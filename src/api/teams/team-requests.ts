import type { QueryClient } from '@tanstack/react-query';

import type { RequestBody } from '../../types/api';
import { api } from '../client';
import { refreshQueries } from '../query-cache';
import { getTeamsQuery } from './team-queries';

export async function createTeam(queryClient: QueryClient, body: RequestBody<'post', '/teams'>): Promise<void> {
  await api.post('/teams', { body });
  await refreshQueries(queryClient, getTeamsQuery().queryKey);
}

export async function updateTeam(
  queryClient: QueryClient,
  teamId: string,
  body: RequestBody<'patch', '/teams/{id}'>,
): Promise<void> {
  await api.patch('/teams/{id}', { path: { id: teamId }, body });
  await refreshQueries(queryClient, getTeamsQuery().queryKey);
}

export async function deleteTeam(queryClient: QueryClient, teamId: string): Promise<void> {
  await api.delete('/teams/{id}', { path: { id: teamId } });
  await refreshQueries(queryClient, getTeamsQuery().queryKey);
}
