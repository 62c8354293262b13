import type { QueryClient } from '@tanstack/react-query';
import { router } from 'expo-router';

import { setAgentAttached } from '../../api/agents/agent-requests';
import type { SetupStep } from './agent-setup';

export async function performSetupStep(
  queryClient: QueryClient,
  roomId: string,
  { link, agentToAdd }: SetupStep,
): Promise<void> {
  if (link) router.navigate(link.route);
  if (agentToAdd) await setAgentAttached(queryClient, agentToAdd.id, roomId, true);
}
