import { queryOptions } from '@tanstack/react-query';

import type { ApiToken } from '../../types/integrations';
import { api } from '../client';
import { createWorkspaceKey } from '../query-keys';
import type { QueryDefinition } from '../query-options';

export function getApiTokensQuery(): QueryDefinition<ApiToken[]> {
  return queryOptions({
    queryKey: createWorkspaceKey('apiTokens'),
    queryFn: async () => (await api.get('/me/api-tokens')).items,
    // No event announces a change.
    staleTime: 0,
  });
}
