import { useQuery } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { getTeamsQuery } from '../../../api/teams/team-queries';
import { FormLoader, FormNotFoundScreen } from '../../../components/form-loader';
import { TeamForm } from './team-form';

export function NewTeamScreen(): ReactNode {
  return <TeamForm />;
}

export function TeamScreen(): ReactNode {
  const { teamId } = useLocalSearchParams<{ teamId: string }>();
  const teamsQuery = useQuery(getTeamsQuery());

  return (
    <FormLoader title="Team" query={teamsQuery}>
      {(teams) => {
        const team = teams.find(({ id }) => id === teamId);
        if (!team) return <FormNotFoundScreen title="Team" notFoundTitle="This team was deleted" />;
        return <TeamForm team={team} />;
      }}
    </FormLoader>
  );
}
