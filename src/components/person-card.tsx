import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { router } from 'expo-router';
import Mail from 'lucide-react-native/icons/mail';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { getErrorMessage } from '../api/error-messages';
import { openDirectRoom } from '../api/rooms/room-requests';
import { getTeamsQuery } from '../api/teams/team-queries';
import { useUser } from '../api/users/user-queries';
import { useCurrentUserId } from '../store/session-store';
import { spacing } from '../theme/metrics';
import { Badge } from '../ui/badge';
import { Banner } from '../ui/banner';
import { Button } from '../ui/button';
import { copyToClipboard } from '../ui/copy-to-clipboard';
import { ListRow } from '../ui/list-row';
import { ListSection } from '../ui/list-section';
import { showSheet } from '../ui/show-sheet';
import { ListSkeleton } from '../ui/skeleton';
import { Text } from '../ui/text';
import { UserAvatar } from './user-avatar';

/** Opens a person's card in a sheet. Its "Message" button leads to the direct room with them. */
export async function showPersonCard(userId: string): Promise<void> {
  const roomId = await showSheet<string>({
    renderContent: (close) => <PersonCard userId={userId} onOpenRoom={close} />,
  });
  if (roomId) router.navigate(`/rooms/${roomId}`);
}

function PersonCard({ userId, onOpenRoom }: { userId: string; onOpenRoom: (roomId: string) => void }): ReactNode {
  const queryClient = useQueryClient();
  const isCurrentUser = useCurrentUserId() === userId;
  const user = useUser(userId);
  const { data: teams = [] } = useQuery(getTeamsQuery());
  const openRoom = useMutation({
    mutationFn: () => openDirectRoom(queryClient, [userId]),
    onSuccess: (room) => onOpenRoom(room.id),
  });
  if (!user) return <ListSkeleton rowCount={2} />;

  const teamNames = teams.filter((team) => team.memberIds.includes(userId)).map((team) => team.name);
  return (
    <>
      <View style={styles.identity}>
        <UserAvatar userId={userId} size={72} />
        <Text role="heading" variant="title" align="center">
          {user.displayName}
        </Text>
        <View style={styles.details}>
          <Text variant="subhead" color="textTertiary">
            @{user.username}
          </Text>
          {user.role === 'admin' && <Badge label="Admin" tone="primary" />}
          {!user.active && <Badge label="Deactivated" />}
        </View>
      </View>
      <ListSection>
        <ListRow
          icon={Mail}
          title={user.email}
          accessibilityHint="Copies the address"
          onPress={() => copyToClipboard(user.email, 'Email address copied')}
        />
        {teamNames.length > 0 && <ListRow icon={Users} title={teamNames.join(', ')} />}
      </ListSection>
      {openRoom.isError && <Banner tone="danger" message={getErrorMessage(openRoom.error)} />}
      {user.active && !isCurrentUser && (
        <Button label="Message" icon={MessageCircle} loading={openRoom.isPending} onPress={() => openRoom.mutate()} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  identity: { alignItems: 'center', gap: spacing.xs },
  details: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'center', gap: spacing.sm },
});
