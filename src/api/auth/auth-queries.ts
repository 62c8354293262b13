import { queryOptions } from '@tanstack/react-query';

import type { Health, InvitationPreview } from '../../types/accounts';
import { createWorkspaceKey } from '../query-keys';
import type { QueryDefinition } from '../query-options';
import { fetchHealth, previewInvitation } from './auth-requests';

// `networkMode: 'always'` makes these fail while offline instead of pausing, so that the screen can name the cause.

export function getHealthQuery(serverUrl: string): QueryDefinition<Health> {
  return queryOptions({
    queryKey: createWorkspaceKey('health', serverUrl),
    queryFn: () => fetchHealth(serverUrl),
    networkMode: 'always',
    // On iOS the first request to a LAN address fails while the system asks for local network access.
    retry: 1,
  });
}

export function getInvitationPreviewQuery(serverUrl: string, code: string): QueryDefinition<InvitationPreview> {
  return queryOptions({
    queryKey: createWorkspaceKey('invitationPreview', serverUrl, code),
    queryFn: () => previewInvitation(serverUrl, code),
    networkMode: 'always',
  });
}
