import { queryOptions } from '@tanstack/react-query';

import type { Team } from '../../types/users';
import { api } from '../client';
import { createWorkspaceKey, PERSISTED } from '../query-keys';
import type { QueryDefinition } from '../query-options';

export function getTeamsQuery(): QueryDefinition<Team[]> {
  return queryOptions({
    queryKey: createWorkspaceKey('teams'),
    queryFn: async () => (await api.get('/teams')).items,
    meta: PERSISTED,
  });
}
