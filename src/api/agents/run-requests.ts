import type { QueryClient } from '@tanstack/react-query';

import { getDeviceTimeZone } from '../../lib/time-zone';
import type { AgentRun } from '../../types/agents';
import type { RequestBody } from '../../types/api';
import { api } from '../client';
import { upsertMessage } from '../messages/message-cache';
import { refreshQueries } from '../query-cache';
import { getLatestRunQuery } from './run-queries';

/** Given a finished run, repeats it. */
export async function startRun(
  queryClient: QueryClient,
  {
    agentId,
    roomId,
    threadParentId,
    prompt,
    capability,
  }: RequestBody<'post', '/agents/{id}/runs'> & { agentId: string },
): Promise<void> {
  const body = { roomId, threadParentId, prompt, capability, timeZone: getDeviceTimeZone() };
  await api.post('/agents/{id}/runs', { path: { id: agentId }, body });
  // The response can be older than the run's events, so it is not written to the cache.
  await refreshQueries(queryClient, getLatestRunQuery(roomId).queryKey);
}

export async function cancelRun(queryClient: QueryClient, { id, roomId }: AgentRun): Promise<void> {
  await api.post('/agent-runs/{id}/cancel', { path: { id } });
  await refreshQueries(queryClient, getLatestRunQuery(roomId).queryKey);
}

export async function applyProposal(
  queryClient: QueryClient,
  messageId: string,
  body: RequestBody<'post', '/messages/{id}/proposal/apply'>,
): Promise<void> {
  upsertMessage(queryClient, await api.post('/messages/{id}/proposal/apply', { path: { id: messageId }, body }));
}
