import type { QueryClient } from '@tanstack/react-query';

import type { Agent, ModelConnectionTest } from '../../types/agents';
import type { RequestBody } from '../../types/api';
import { refreshAutomations, refreshAutomationsAfter } from '../automations/automation-cache';
import { api } from '../client';
import { getModelsQuery } from './agent-queries';

// The server waits 170 s for a model to load.
const CONNECTION_TEST_TIMEOUT_MS = 200_000;

/** Creates an agent, or with `agentId` edits one. */
export function saveAgent(
  queryClient: QueryClient,
  body: RequestBody<'post', '/agents'>,
  agentId?: string,
): Promise<Agent> {
  const request = agentId ? api.patch('/agents/{id}', { path: { id: agentId }, body }) : api.post('/agents', { body });
  return refreshAutomationsAfter(queryClient, 'agent', request);
}

export function deleteAgent(queryClient: QueryClient, agentId: string): Promise<void> {
  return refreshAutomationsAfter(queryClient, 'agent', api.delete('/agents/{id}', { path: { id: agentId } }));
}

export function setAgentAttached(
  queryClient: QueryClient,
  agentId: string,
  roomId: string,
  isAttached: boolean,
): Promise<void> {
  const route = '/rooms/{id}/agents/{agentId}';
  const path = { id: roomId, agentId };
  const request = isAttached ? api.put(route, { path }) : api.delete(route, { path });
  return refreshAutomationsAfter(queryClient, 'agent', request);
}

function refreshModelProvider(queryClient: QueryClient): Promise<void> {
  void queryClient.resetQueries({ queryKey: getModelsQuery().queryKey });
  return refreshAutomations(queryClient, 'agent');
}

export async function saveModelProvider(
  queryClient: QueryClient,
  body: RequestBody<'put', '/workspace/model-provider'>,
): Promise<void> {
  await api.put('/workspace/model-provider', { body });
  await refreshModelProvider(queryClient);
}

export async function deleteModelProvider(queryClient: QueryClient): Promise<void> {
  await api.delete('/workspace/model-provider');
  await refreshModelProvider(queryClient);
}

export function testModelProvider(
  body: RequestBody<'post', '/workspace/model-provider/test'>,
): Promise<ModelConnectionTest> {
  return api.post('/workspace/model-provider/test', { body, timeoutMs: CONNECTION_TEST_TIMEOUT_MS });
}
