import type { QueryClient } from '@tanstack/react-query';

import type { RequestBody } from '../../types/api';
import type { IssuedApiToken } from '../../types/integrations';
import { api } from '../client';
import { refreshQueries } from '../query-cache';
import { getApiTokensQuery } from './api-token-queries';

export async function createApiToken(
  queryClient: QueryClient,
  body: RequestBody<'post', '/me/api-tokens'>,
): Promise<IssuedApiToken> {
  const apiToken = await api.post('/me/api-tokens', { body });
  await refreshQueries(queryClient, getApiTokensQuery().queryKey);
  return apiToken;
}

export async function revokeApiToken(queryClient: QueryClient, id: string): Promise<void> {
  await api.delete('/me/api-tokens/{id}', { path: { id } });
  await refreshQueries(queryClient, getApiTokensQuery().queryKey);
}
