import { useQuery, useQueryClient } from '@tanstack/react-query';
import Sparkles from 'lucide-react-native/icons/sparkles';

import { getRoomAgentsQuery } from '../../api/agents/agent-queries';
import { setAgentAttached } from '../../api/agents/agent-requests';
import { listCapabilities } from '../../components/agent-appearance';
import type { AutomationSource, RoomAutomation } from '../../components/automations/automation-source';
import type { RoomAgent } from '../../types/agents';
import { ListRow } from '../../ui/list-row';
import { ListSection } from '../../ui/list-section';
import { describeAgentAccess } from './agent-setup';

function createRoomAutomation(agent: RoomAgent, modelHost: string | null): RoomAutomation {
  return {
    ...agent,
    badge: modelHost ? undefined : { label: 'No model', tone: 'warning' },
    details: (
      <ListSection footer={describeAgentAccess(agent, modelHost)}>
        {listCapabilities(agent).map(({ value, label, description, icon }) => (
          <ListRow key={value} icon={icon} tone="agent" title={label} subtitle={description} />
        ))}
      </ListSection>
    ),
  };
}

/** Supplies the agents to Room Settings. */
export function useRoomAgents(roomId: string): AutomationSource {
  const queryClient = useQueryClient();
  const query = useQuery(getRoomAgentsQuery(roomId));
  return {
    kind: 'agent',
    label: 'Agent',
    icon: Sparkles,
    tone: 'agent',
    query,
    automations: query.data?.items.map((agent) => createRoomAutomation(agent, query.data.modelHost)) ?? [],
    setAttached: (agentId, isAttached) => setAgentAttached(queryClient, agentId, roomId, isAttached),
  };
}
