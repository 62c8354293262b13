import type { QueryClient } from '@tanstack/react-query';

import type { IssuedServiceAccount, ServiceAccount } from '../../types/integrations';
import { refreshAutomationsAfter } from '../automations/automation-cache';
import { api } from '../client';

export function createServiceAccount(queryClient: QueryClient, name: string): Promise<IssuedServiceAccount> {
  return refreshAutomationsAfter(queryClient, 'serviceAccount', api.post('/service-accounts', { body: { name } }));
}

export function renameServiceAccount(queryClient: QueryClient, id: string, name: string): Promise<ServiceAccount> {
  const request = api.patch('/service-accounts/{id}', { path: { id }, body: { name } });
  return refreshAutomationsAfter(queryClient, 'serviceAccount', request);
}

export function deleteServiceAccount(queryClient: QueryClient, id: string): Promise<void> {
  return refreshAutomationsAfter(queryClient, 'serviceAccount', api.delete('/service-accounts/{id}', { path: { id } }));
}

export function issueServiceAccountToken(queryClient: QueryClient, id: string): Promise<IssuedServiceAccount> {
  return refreshAutomationsAfter(
    queryClient,
    'serviceAccount',
    api.post('/service-accounts/{id}/token', { path: { id } }),
  );
}

export function revokeServiceAccountToken(queryClient: QueryClient, id: string): Promise<void> {
  return refreshAutomationsAfter(
    queryClient,
    'serviceAccount',
    api.delete('/service-accounts/{id}/token', { path: { id } }),
  );
}

export function setServiceAccountAttached(
  queryClient: QueryClient,
  serviceAccountId: string,
  roomId: string,
  isAttached: boolean,
): Promise<void> {
  const route = '/rooms/{id}/service-accounts/{serviceAccountId}';
  const path = { id: roomId, serviceAccountId };
  const request = isAttached ? api.put(route, { path }) : api.delete(route, { path });
  return refreshAutomationsAfter(queryClient, 'serviceAccount', request);
}
