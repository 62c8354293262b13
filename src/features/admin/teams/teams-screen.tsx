import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Plus from 'lucide-react-native/icons/plus';
import UserIcon from 'lucide-react-native/icons/user';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';

import { getTeamsQuery } from '../../../api/teams/team-queries';
import { QueryState } from '../../../components/query-state';
import { SettingsHeader } from '../../../components/settings-header';
import { UserAvatar } from '../../../components/user-avatar';
import { formatCount } from '../../../lib/format-count';
import type { Team } from '../../../types/users';
import { AvatarStack } from '../../../ui/avatar';
import { CardList, CardListSkeleton } from '../../../ui/card-list';
import { EmptyState } from '../../../ui/empty-state';
import { IconTile } from '../../../ui/icon-tile';
import { ListRow } from '../../../ui/list-row';
import { Screen } from '../../../ui/screen';

const MAX_AVATAR_COUNT = 3;
const NEW_TEAM_ACTION = { icon: Plus, label: 'New team', onPress: () => router.push('/admin/teams/new') };

export function TeamsScreen(): ReactNode {
  const teamsQuery = useQuery(getTeamsQuery());
  return (
    <Screen header={<SettingsHeader title="Teams" actions={[NEW_TEAM_ACTION]} />}>
      <QueryState query={teamsQuery} skeleton={<CardListSkeleton />}>
        {(teams) => (
          <CardList
            items={teams}
            renderRow={(team) => <TeamRow team={team} />}
            emptyState={
              <EmptyState
                icon={Users}
                sideIcons={[UserIcon, MessageCircle]}
                title="No teams yet"
                description="Group people into teams, so that two or more teams can share a room."
                action={NEW_TEAM_ACTION}
              />
            }
          />
        )}
      </QueryState>
    </Screen>
  );
}

function TeamRow({ team }: { team: Team }): ReactNode {
  return (
    <ListRow
      leading={<IconTile icon={Users} tone="info" />}
      title={team.name}
      subtitle={formatCount(team.memberIds.length, 'member')}
      trailing={
        <AvatarStack>
          {team.memberIds.slice(0, MAX_AVATAR_COUNT).map((userId) => (
            <UserAvatar key={userId} userId={userId} size={26} />
          ))}
        </AvatarStack>
      }
      chevron
      onPress={() => router.push(`/admin/teams/${team.id}`)}
    />
  );
}
