import { useQuery } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { getAgentsQuery } from '../../../api/agents/agent-queries';
import { FormLoader, FormNotFoundScreen } from '../../../components/form-loader';
import { AgentForm } from './agent-form';

export function NewAgentScreen(): ReactNode {
  return <AgentForm />;
}

export function AgentScreen(): ReactNode {
  const { agentId } = useLocalSearchParams<{ agentId: string }>();
  const agentsQuery = useQuery(getAgentsQuery());

  return (
    <FormLoader title="Agent" query={agentsQuery}>
      {(agents) => {
        const agent = agents.find(({ id }) => id === agentId);
        if (!agent) return <FormNotFoundScreen title="Agent" notFoundTitle="This agent was deleted" />;
        return <AgentForm agent={agent} />;
      }}
    </FormLoader>
  );
}
