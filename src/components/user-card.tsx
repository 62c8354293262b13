import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { router } from 'expo-router';
import Mail from 'lucide-react-native/icons/mail';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';

import { getErrorMessage } from '../api/error-messages';
import { openDirectRoom } from '../api/rooms/room-requests';
import { getTeamsQuery } from '../api/teams/team-queries';
import { useUser } from '../api/users/user-queries';
import { useCurrentUserId } from '../store/session-store';
import { Banner } from '../ui/banner';
import { Button } from '../ui/button';
import { copyToClipboard } from '../ui/copy-to-clipboard';
import { EntityHeading } from '../ui/entity-heading';
import { ListRow } from '../ui/list-row';
import { ListSection } from '../ui/list-section';
import { showSheet } from '../ui/show-sheet';
import { ListSkeleton } from '../ui/skeleton';
import { UserAvatar } from './user-avatar';

/** Opens a person's card in a sheet. Its "Message" button leads to the direct room with them. */
export async function showUserCard(userId: string): Promise<void> {
  const roomId = await showSheet<string>({
    renderContent: (close) => <UserCard userId={userId} onOpenRoom={close} />,
  });
  if (roomId) router.navigate(`/rooms/${roomId}`);
}

function UserCard({ userId, onOpenRoom }: { userId: string; onOpenRoom: (roomId: string) => void }): ReactNode {
  const queryClient = useQueryClient();
  const isCurrentUser = useCurrentUserId() === userId;
  const user = useUser(userId);
  const { data: teams = [] } = useQuery(getTeamsQuery());
  const openRoomMutation = useMutation({
    mutationFn: () => openDirectRoom(queryClient, [userId]),
    onSuccess: (room) => onOpenRoom(room.id),
  });
  if (!user) return <ListSkeleton rowCount={2} />;

  const details = [`@${user.username}`, user.role === 'admin' && 'Admin', !user.active && 'Deactivated'];
  const teamNames = teams.filter((team) => team.memberIds.includes(userId)).map((team) => team.name);
  return (
    <>
      <EntityHeading
        image={<UserAvatar userId={userId} size={72} />}
        title={user.displayName}
        subtitle={details.filter(Boolean).join(' · ')}
      />
      <ListSection>
        <ListRow
          icon={Mail}
          title={user.email}
          accessibilityHint="Copies the address"
          onPress={() => copyToClipboard(user.email, 'Email address copied')}
        />
        {teamNames.length > 0 && <ListRow icon={Users} title={teamNames.join(', ')} />}
      </ListSection>
      {openRoomMutation.isError && <Banner tone="danger" message={getErrorMessage(openRoomMutation.error)} />}
      {user.active && !isCurrentUser && (
        <Button
          label="Message"
          icon={MessageCircle}
          loading={openRoomMutation.isPending}
          onPress={() => openRoomMutation.mutate()}
        />
      )}
    </>
  );
}
