import { useQuery } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';

import { getTeamsQuery } from '../../../api/teams/team-queries';
import { QueryState } from '../../../components/query-state';
import { ErrorState } from '../../../ui/error-state';
import { Header } from '../../../ui/header';
import { navigateBack } from '../../../ui/navigate-back';
import { ScrollScreen } from '../../../ui/screen';
import { TeamForm } from './team-form';

export function NewTeamScreen(): ReactNode {
  return <TeamForm />;
}

export function TeamScreen(): ReactNode {
  const { teamId } = useLocalSearchParams<{ teamId: string }>();
  const teamsQuery = useQuery(getTeamsQuery());
  const team = teamsQuery.data?.find(({ id }) => id === teamId);
  if (team) return <TeamForm team={team} />;
  return (
    <ScrollScreen header={<Header leading="close" title="Team" />}>
      <QueryState query={teamsQuery}>
        {() => (
          <ErrorState
            icon={SearchX}
            tone="neutral"
            title="This team was deleted"
            action={{ label: 'Go back', onPress: navigateBack }}
          />
        )}
      </QueryState>
    </ScrollScreen>
  );
}
