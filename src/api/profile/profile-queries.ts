import { queryOptions } from '@tanstack/react-query';

import type { DeviceSession } from '../../types/accounts';
import { api } from '../client';
import { createWorkspaceKey } from '../query-keys';
import type { QueryDefinition } from '../query-options';

export function getDeviceSessionsQuery(): QueryDefinition<DeviceSession[]> {
  return queryOptions({
    queryKey: createWorkspaceKey('sessions'),
    queryFn: async () => (await api.get('/me/sessions')).items,
    // No event announces a sign-in on another device.
    staleTime: 0,
  });
}
