import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';

import { getTeamsQuery } from '../../../api/teams/team-queries';
import { useCurrentUser } from '../../../api/users/user-queries';
import { QueryState } from '../../../components/query-state';
import { formatCount } from '../../../lib/format-count';
import { toggleItem } from '../../../lib/toggle-item';
import { ListRow } from '../../../ui/list-row';
import { ListSection } from '../../../ui/list-section';
import { SelectableRow } from '../../../ui/selectable-row';
import { ListSkeleton } from '../../../ui/skeleton';
import { MIN_TEAM_COUNT, type NewRoomValues } from './room-form-schemas';

export function TeamsField(): ReactNode {
  const { field } = useController<NewRoomValues, 'teamIds'>({ name: 'teamIds' });
  const teamsQuery = useQuery(getTeamsQuery());

  return (
    <QueryState query={teamsQuery} skeleton={<ListSkeleton rowCount={2} />}>
      {(teams) => (
        <ListSection title="Teams">
          {teams.map((team) => (
            <SelectableRow
              key={team.id}
              role="checkbox"
              title={team.name}
              subtitle={formatCount(team.memberIds.length, 'member')}
              selected={field.value.includes(team.id)}
              onPress={() => field.onChange(toggleItem(field.value, team.id))}
            />
          ))}
          {teams.length < MIN_TEAM_COUNT && <MissingTeamsRow />}
        </ListSection>
      )}
    </QueryState>
  );
}

function MissingTeamsRow(): ReactNode {
  const isAdmin = useCurrentUser()?.role === 'admin';
  const requirement = 'This room needs two teams';
  if (!isAdmin) return <ListRow title={requirement} subtitle="An admin can add them in the Admin Console." />;
  return (
    <ListRow
      icon={Plus}
      title="New team"
      subtitle={requirement}
      chevron
      onPress={() => router.push('/admin/teams/new')}
    />
  );
}
