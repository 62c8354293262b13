import { useQuery } from '@tanstack/react-query';

import { getRoomAgentsQuery } from '../../../api/agents/agent-queries';
import { getLatestRunQuery } from '../../../api/agents/run-queries';
import { createAccountStore } from '../../../store/account-store';
import type { AgentRun } from '../../../types/agents';

const useDismissedRunsStore = createAccountStore<Record<string, string>>({
  name: 'dismissedAgentRunIdsByRoomId',
  version: 1,
  initialState: {},
});

export interface NamedRun extends AgentRun {
  agentName: string;
}

export function dismissRun({ id, roomId }: AgentRun): void {
  useDismissedRunsStore.setState({ [roomId]: id });
}

/** Returns the user's latest run in the room, unless they dismissed it or its agent has left the room. */
export function useLatestRun(roomId: string): NamedRun | undefined {
  const agents = useQuery(getRoomAgentsQuery(roomId)).data?.items.filter((agent) => agent.isAttached) ?? [];
  const run = useQuery({ ...getLatestRunQuery(roomId), enabled: agents.length > 0 }).data;
  const dismissedRunId = useDismissedRunsStore((runIdsByRoomId) => runIdsByRoomId[roomId]);
  const agent = agents.find(({ id }) => id === run?.agentId);
  return run && agent && run.id !== dismissedRunId ? { ...run, agentName: agent.name } : undefined;
}
