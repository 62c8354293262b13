import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { Keyboard } from 'react-native';

import { isActiveRun } from '../../../api/agents/run-queries';
import { startRun } from '../../../api/agents/run-requests';
import { showErrorToast } from '../../../components/show-error-toast';
import { removeFromDraft, saveDraft, useDraft } from '../../../store/drafts-store';
import type { AgentCapability, RoomAgent } from '../../../types/agents';
import { playImpactHaptic } from '../../../ui/haptics';
import { useLatestRun, type NamedRun } from '../run/use-latest-run';

export interface AgentPanelOptions {
  roomId: string;
  agents: [RoomAgent, ...RoomAgent[]];
}

export interface PromptRequest {
  prompt: string;
  capability?: AgentCapability;
}

interface AgentPanelState {
  agent: RoomAgent;
  run: NamedRun | undefined;
  draft: string;
  /** A user has one run at a time in a room. */
  isBusy: boolean;
  selectAgent: (agentId: string) => void;
  changeDraft: (text: string) => void;
  submitDraft: () => void;
  submitSuggestion: (request: PromptRequest) => void;
}

export function useAgentPanel({ roomId, agents }: AgentPanelOptions): AgentPanelState {
  const queryClient = useQueryClient();
  const draftTarget = { roomId, isAgentPrompt: true };
  const draft = useDraft(draftTarget);
  const run = useLatestRun(roomId);
  const [selectedId = run?.agentId, selectAgent] = useState<string>();
  const agent = agents.find(({ id }) => id === selectedId) ?? agents[0];
  const changeDraft = (text: string) => saveDraft(draftTarget, text);

  const { mutate, isPending } = useMutation({
    async mutationFn(request: PromptRequest) {
      playImpactHaptic();
      Keyboard.dismiss();
      await startRun(queryClient, { ...request, roomId, agentId: agent.id });
      if (request.prompt === draft) removeFromDraft(draftTarget, draft);
    },
    onError: showErrorToast,
  });

  return {
    agent,
    run,
    draft,
    isBusy: isPending || isActiveRun(run),
    selectAgent,
    changeDraft,
    submitDraft: () => mutate({ prompt: draft }),
    submitSuggestion: mutate,
  };
}
