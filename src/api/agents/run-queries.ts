import { queryOptions } from '@tanstack/react-query';

import type { AgentRun } from '../../types/agents';
import { api } from '../client';
import { createRoomKey } from '../query-keys';
import type { QueryDefinition } from '../query-options';

const POLLING_INTERVAL_MS = 3000;

export function isActiveRun(run: Pick<AgentRun, 'status'> | null | undefined): boolean {
  return run?.status === 'queued' || run?.status === 'running';
}

/** The signed-in user's latest run in the room or one of its threads. */
export function getLatestRunQuery(roomId: string): QueryDefinition<AgentRun | null> {
  return queryOptions({
    queryKey: createRoomKey(roomId, 'latestAgentRun'),
    queryFn: async () => (await api.get('/rooms/{id}/latest-agent-run', { path: { id: roomId } })).run,
    // A run's events are not replayed after a reconnection.
    refetchInterval: ({ state }) => isActiveRun(state.data) && POLLING_INTERVAL_MS,
  });
}
