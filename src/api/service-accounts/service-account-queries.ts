import { queryOptions } from '@tanstack/react-query';

import type { RoomServiceAccount, ServiceAccount } from '../../types/integrations';
import { createAutomationKey, createRoomAutomationKey } from '../automations/automation-cache';
import { api } from '../client';
import { PERSISTED } from '../query-keys';
import type { QueryDefinition } from '../query-options';

// No event announces a new `lastUsedAt`, so the admin's queries are never fresh.

export function getServiceAccountsQuery(): QueryDefinition<ServiceAccount[]> {
  return queryOptions({
    queryKey: createAutomationKey('serviceAccount'),
    queryFn: async () => (await api.get('/service-accounts')).items,
    staleTime: 0,
  });
}

export function getServiceAccountQuery(id: string): QueryDefinition<ServiceAccount> {
  return queryOptions({
    queryKey: createAutomationKey('serviceAccount', id),
    queryFn: () => api.get('/service-accounts/{id}', { path: { id } }),
    staleTime: 0,
  });
}

/** The service accounts that are in the room, and those that could be added to it. */
export function getRoomServiceAccountsQuery(roomId: string): QueryDefinition<RoomServiceAccount[]> {
  return queryOptions({
    queryKey: createRoomAutomationKey(roomId, 'serviceAccount'),
    queryFn: async () => (await api.get('/rooms/{id}/service-accounts', { path: { id: roomId } })).items,
    meta: PERSISTED,
  });
}
