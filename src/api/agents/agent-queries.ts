import { queryOptions } from '@tanstack/react-query';

import type { Agent, ModelProvider, RoomAgents } from '../../types/agents';
import { createAutomationKey, createRoomAutomationKey } from '../automations/automation-cache';
import { api } from '../client';
import { createWorkspaceKey, PERSISTED } from '../query-keys';
import type { QueryDefinition } from '../query-options';

export function getAgentsQuery(): QueryDefinition<Agent[]> {
  return queryOptions({
    queryKey: createAutomationKey('agent', 'list'),
    queryFn: async () => (await api.get('/agents')).items,
  });
}

/** The agents that are in the room, and those that could be added to it. */
export function getRoomAgentsQuery(roomId: string): QueryDefinition<RoomAgents> {
  return queryOptions({
    queryKey: createRoomAutomationKey(roomId, 'agent'),
    queryFn: () => api.get('/rooms/{id}/agents', { path: { id: roomId } }),
    meta: PERSISTED,
  });
}

export function getModelProviderQuery(): QueryDefinition<ModelProvider> {
  return queryOptions({
    queryKey: createAutomationKey('agent', 'modelProvider'),
    queryFn: () => api.get('/workspace/model-provider'),
  });
}

export function getModelsQuery(): QueryDefinition<string[]> {
  return queryOptions({
    // Not an automation key: saving an agent would then wait for the model server.
    queryKey: createWorkspaceKey('models'),
    queryFn: async () => (await api.get('/workspace/model-provider/models')).items,
    // No event announces a change on the model server.
    staleTime: 0,
  });
}
