import { getLatestRunQuery, isActiveRun } from '../../api/agents/run-queries';
import { refreshQueries, updateQueries } from '../../api/query-cache';
import { appendRunProgress, clearRunProgress } from '../../store/agent-progress-store';
import type { AgentRun } from '../../types/agents';
import type { EventHandlers } from '../realtime/event-handler';

export const agentEventHandlers: EventHandlers = {
  'agent.run.progress': ({ data }) => appendRunProgress(data),
  'agent.run.updated': ({ data }, { queryClient }) => {
    const { queryKey } = getLatestRunQuery(data.roomId);
    if (queryClient.getQueryData<AgentRun | null>(queryKey)?.id === data.id) {
      updateQueries<AgentRun | null>(queryClient, queryKey, (run) =>
        run?.id === data.id && isActiveRun(run) ? { ...run, ...data } : run,
      );
    } else {
      // The event has no prompt.
      void refreshQueries(queryClient, queryKey);
    }
    if (!isActiveRun(data)) clearRunProgress(data.id);
  },
};
