import { useQueryClient } from '@tanstack/react-query';

import { getRoomAgentsQuery } from '../../api/agents/agent-queries';
import { startRun } from '../../api/agents/run-requests';
import { ApiError } from '../../api/api-error';
import { useCurrentUser } from '../../api/users/user-queries';
import { useIsOffline } from '../../store/connection-store';
import type { DraftTarget } from '../../store/drafts-store';
import { useRoom } from '../../sync/rooms/use-rooms';
import type { AgentCapability, RoomAgent } from '../../types/agents';
import { showSheet } from '../../ui/show-sheet';
import { filterAgents, getSetupStep, type SetupStep } from './agent-setup';
import { performSetupStep } from './perform-setup-step';
import { SetupNotice } from './setup-notice';

/** Resolves with whether a run has started. */
type AskAgent = (prompt: string, capability?: AgentCapability) => Promise<boolean>;

/** Returns a function that asks the room's first suitable agent, or else shows who can add one. */
export function useAskAgent({ roomId, threadParentId }: DraftTarget): AskAgent {
  const queryClient = useQueryClient();
  const room = useRoom(roomId).data;
  const user = useCurrentUser();
  const isOffline = useIsOffline();

  async function offerSetupStep(step: SetupStep): Promise<RoomAgent | undefined> {
    const isAccepted = await showSheet<boolean>({
      renderContent: (close) => <SetupNotice step={step} onAccept={() => close(true)} />,
    });
    if (!isAccepted) return undefined;
    await performSetupStep(queryClient, roomId, step);
    return step.agentToAdd;
  }

  async function selectAgent(capability?: AgentCapability): Promise<RoomAgent | undefined> {
    const roomAgents = await queryClient.query(getRoomAgentsQuery(roomId));
    const candidates = filterAgents(roomAgents.items, capability).filter((agent) => agent.isAttached);
    const agent = filterAgents(candidates, 'answer')[0] ?? candidates[0];
    if (agent && roomAgents.modelHost) return agent;
    return room && offerSetupStep(getSetupStep(room, user, roomAgents, capability));
  }

  return async (prompt, capability) => {
    if (isOffline) throw new ApiError('agent_needs_connection', 'An agent run cannot wait in the outbox');
    const agent = await selectAgent(capability);
    if (agent) await startRun(queryClient, { agentId: agent.id, roomId, threadParentId, prompt, capability });
    return agent !== undefined;
  };
}
