import { useQuery } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';

import { getAgentsQuery } from '../../../api/agents/agent-queries';
import { QueryState } from '../../../components/query-state';
import { ErrorState } from '../../../ui/error-state';
import { Header } from '../../../ui/header';
import { navigateBack } from '../../../ui/navigate-back';
import { ScrollScreen } from '../../../ui/screen';
import { AgentForm } from './agent-form';

const BACK_ACTION = { label: 'Go back', onPress: navigateBack };

export function NewAgentScreen(): ReactNode {
  return <AgentForm />;
}

export function AgentScreen(): ReactNode {
  const { agentId } = useLocalSearchParams<{ agentId: string }>();
  const agentsQuery = useQuery(getAgentsQuery());
  const agent = agentsQuery.data?.find(({ id }) => id === agentId);
  if (agent) return <AgentForm agent={agent} />;
  return (
    <ScrollScreen header={<Header leading="close" title="Agent" />}>
      <QueryState query={agentsQuery}>
        {() => <ErrorState icon={SearchX} tone="neutral" title="This agent was deleted" action={BACK_ACTION} />}
      </QueryState>
    </ScrollScreen>
  );
}
