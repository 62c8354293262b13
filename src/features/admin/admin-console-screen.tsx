import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { getWorkspaceQuery } from '../../api/workspace/workspace-queries';
import { QueryState } from '../../components/query-state';
import { SettingsHeader } from '../../components/settings-header';
import { ScrollScreen } from '../../ui/screen';
import { AgentsSection } from './agents/agents-section';
import { PeopleSection } from './people-section';
import { PrivacySection } from './privacy-section';
import { RetentionSection } from './retention/retention-section';
import { WorkspaceSection } from './workspace-section';

export function AdminConsoleScreen(): ReactNode {
  const workspaceQuery = useQuery(getWorkspaceQuery());
  return (
    <ScrollScreen header={<SettingsHeader leading="menu" title="Admin Console" subtitle={workspaceQuery.data?.name} />}>
      <QueryState query={workspaceQuery}>
        {(workspace) => (
          <>
            <PeopleSection />
            <RetentionSection workspace={workspace} />
            <AgentsSection />
            <PrivacySection />
            <WorkspaceSection workspace={workspace} />
          </>
        )}
      </QueryState>
    </ScrollScreen>
  );
}
