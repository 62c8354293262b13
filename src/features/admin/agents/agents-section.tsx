import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import Cpu from 'lucide-react-native/icons/cpu';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactNode } from 'react';

import { getAgentsQuery, getModelProviderQuery, getModelsQuery } from '../../../api/agents/agent-queries';
import { Badge } from '../../../ui/badge';
import { ListRow } from '../../../ui/list-row';
import { ListSection } from '../../../ui/list-section';

export function AgentsSection(): ReactNode {
  const provider = useQuery(getModelProviderQuery()).data;
  const agentCount = useQuery(getAgentsQuery()).data?.length;
  return (
    <ListSection title="Agents">
      <ListRow
        icon={Cpu}
        tone="agent"
        title="Model"
        trailing={provider && (provider.baseUrl ? <ConnectionBadge /> : <Badge label="Not connected" />)}
        chevron
        onPress={() => router.push('/admin/model')}
      />
      <ListRow
        icon={Sparkles}
        tone="agent"
        title="Agents"
        value={agentCount?.toString()}
        chevron
        onPress={() => router.push('/admin/agents')}
      />
    </ListSection>
  );
}

function ConnectionBadge(): ReactNode {
  const { isPending, isError } = useQuery(getModelsQuery());
  if (isPending) return null;
  return isError ? <Badge label="Not answering" tone="danger" /> : <Badge label="Connected" tone="success" />;
}
