import { queryOptions } from '@tanstack/react-query';

import type { Invitation } from '../../types/accounts';
import { api } from '../client';
import { createWorkspaceKey } from '../query-keys';
import type { QueryDefinition } from '../query-options';

/** The invitations that have not been accepted. */
export function getInvitationsQuery(): QueryDefinition<Invitation[]> {
  return queryOptions({
    queryKey: createWorkspaceKey('invitations'),
    queryFn: async () => (await api.get('/invitations')).items,
    // No event announces a change to an invitation.
    staleTime: 0,
  });
}
