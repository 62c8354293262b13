import { queryOptions } from '@tanstack/react-query';

import type { Workspace } from '../../types/users';
import { api } from '../client';
import { createWorkspaceKey, PERSISTED } from '../query-keys';
import type { QueryDefinition } from '../query-options';

export function getWorkspaceQuery(): QueryDefinition<Workspace> {
  return queryOptions({
    queryKey: createWorkspaceKey('settings'),
    queryFn: () => api.get('/workspace'),
    meta: PERSISTED,
  });
}
