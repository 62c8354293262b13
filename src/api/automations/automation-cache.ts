import type { QueryClient, QueryKey } from '@tanstack/react-query';

import type { AutomationKind } from '../../types/automations';
import { refreshQueries } from '../query-cache';
import { createRoomKey, createWorkspaceKey, getKeyRoomId } from '../query-keys';

/** For the definitions of `kind` that admins edit. */
export function createAutomationKey(kind: AutomationKind, ...parts: unknown[]): QueryKey {
  return createWorkspaceKey('automations', kind, ...parts);
}

/** For one room's automations of `kind`. */
export function createRoomAutomationKey(roomId: string, kind: AutomationKind): QueryKey {
  return createRoomKey(roomId, 'automations', kind);
}

/** Refreshes the queries under both keys, in every cached room. */
export async function refreshAutomations(queryClient: QueryClient, kind: AutomationKind): Promise<void> {
  const queries = queryClient.getQueryCache().getAll();
  const roomIds = new Set(queries.flatMap((query) => getKeyRoomId(query.queryKey) ?? []));
  const queryKeys = [createAutomationKey(kind), ...[...roomIds].map((roomId) => createRoomAutomationKey(roomId, kind))];
  await Promise.all(queryKeys.map((queryKey) => refreshQueries(queryClient, queryKey)));
}

/** Resolves with the result of `request` once the automations of `kind` reflect it. */
export async function refreshAutomationsAfter<Result>(
  queryClient: QueryClient,
  kind: AutomationKind,
  request: Promise<Result>,
): Promise<Result> {
  const result = await request;
  await refreshAutomations(queryClient, kind);
  return result;
}
