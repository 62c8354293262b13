import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import Mail from 'lucide-react-native/icons/mail';
import UserIcon from 'lucide-react-native/icons/user';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';

import { getInvitationsQuery } from '../../api/invitations/invitation-queries';
import { getTeamsQuery } from '../../api/teams/team-queries';
import { getUsersQuery } from '../../api/users/user-queries';
import { ListRow } from '../../ui/list-row';
import { ListSection } from '../../ui/list-section';

export function PeopleSection(): ReactNode {
  const activeUserCount = useQuery(getUsersQuery()).data?.filter((user) => user.active).length;
  const teamCount = useQuery(getTeamsQuery()).data?.length;
  const invitationCount = useQuery(getInvitationsQuery()).data?.length;
  return (
    <ListSection title="People" action={{ label: 'Invite', onPress: () => router.push('/admin/invite') }}>
      <ListRow
        icon={UserIcon}
        tone="primary"
        title="Users"
        value={activeUserCount?.toString()}
        chevron
        onPress={() => router.push('/admin/users')}
      />
      <ListRow
        icon={Users}
        tone="info"
        title="Teams"
        value={teamCount?.toString()}
        chevron
        onPress={() => router.push('/admin/teams')}
      />
      <ListRow
        icon={Mail}
        tone="pink"
        title="Invitations"
        value={invitationCount?.toString()}
        chevron
        onPress={() => router.push('/admin/invitations')}
      />
    </ListSection>
  );
}
