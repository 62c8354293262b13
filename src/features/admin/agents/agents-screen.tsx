import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactNode } from 'react';

import { getAgentsQuery, getModelProviderQuery } from '../../../api/agents/agent-queries';
import { describeAgent, getAgentIcon } from '../../../components/agent-appearance';
import { QueryState } from '../../../components/query-state';
import { SettingsHeader } from '../../../components/settings-header';
import type { Agent } from '../../../types/agents';
import { Banner } from '../../../ui/banner';
import { EmptyState } from '../../../ui/empty-state';
import { IconTile } from '../../../ui/icon-tile';
import { ListRow } from '../../../ui/list-row';
import { ListSection } from '../../../ui/list-section';
import { ScrollScreen } from '../../../ui/screen';

const CREATE_ACTION = { label: 'New agent', onPress: () => router.push('/admin/agents/new') };
const CONNECT_ACTION = { label: 'Connect a model', onPress: () => router.push('/admin/model') };

export function AgentsScreen(): ReactNode {
  const agentsQuery = useQuery(getAgentsQuery());
  return (
    <ScrollScreen header={<SettingsHeader title="Agents" actions={[{ icon: Plus, ...CREATE_ACTION }]} />}>
      <QueryState query={agentsQuery}>{(agents) => <AgentList agents={agents} />}</QueryState>
    </ScrollScreen>
  );
}

function AgentList({ agents }: { agents: Agent[] }): ReactNode {
  const needsModel = useQuery(getModelProviderQuery()).data?.baseUrl === null;

  if (agents.length === 0) {
    return (
      <EmptyState
        icon={Sparkles}
        tone="agent"
        title="No agents yet"
        description={
          needsModel
            ? "Connect your team's model, and an Assistant is ready at once."
            : 'Agents summarise, answer and suggest tasks in rooms.'
        }
        action={needsModel ? CONNECT_ACTION : CREATE_ACTION}
      />
    );
  }
  return (
    <>
      {needsModel && <Banner message="Agents can't answer yet." action={CONNECT_ACTION} />}
      <ListSection footer="An agent reads only the rooms that it was added to. Owners add it in Room settings.">
        {agents.map((agent) => (
          <ListRow
            key={agent.id}
            leading={<IconTile icon={getAgentIcon(agent)} tone="agent" />}
            title={agent.name}
            subtitle={describeAgent(agent)}
            chevron
            onPress={() => router.push(`/admin/agents/${agent.id}`)}
          />
        ))}
      </ListSection>
    </>
  );
}
