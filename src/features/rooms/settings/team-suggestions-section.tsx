import { useQuery, useQueryClient } from '@tanstack/react-query';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { getMemberSuggestionsQuery } from '../../../api/rooms/room-queries';
import { addRoomMembers, dismissMemberSuggestion } from '../../../api/rooms/room-requests';
import { useUser } from '../../../api/users/user-queries';
import { getRoomPermissions } from '../../../components/room-permissions';
import { runAction } from '../../../components/run-action';
import { UserAvatar } from '../../../components/user-avatar';
import type { Room } from '../../../types/rooms';
import { Button } from '../../../ui/button';
import { IconButton } from '../../../ui/icon-button';
import { ListRow } from '../../../ui/list-row';
import { ListSection } from '../../../ui/list-section';

/** Offers the owners of a cross-team room the people who have since joined its teams. */
export function TeamSuggestionsSection({ room }: { room: Room }): ReactNode {
  const isOffered = room.type === 'crossTeam' && getRoomPermissions(room).canEdit;
  const { data: userIds = [] } = useQuery({ ...getMemberSuggestionsQuery(room.id), enabled: isOffered });
  if (!isOffered || userIds.length === 0) return null;

  return (
    <ListSection title="New in this room's teams" footer="People you add will see this room's history.">
      {userIds.map((userId) => (
        <SuggestionRow key={userId} roomId={room.id} userId={userId} />
      ))}
    </ListSection>
  );
}

function SuggestionRow({ roomId, userId }: { roomId: string; userId: string }): ReactNode {
  const queryClient = useQueryClient();
  const name = useUser(userId)?.displayName ?? '';
  return (
    <ListRow
      title={name}
      leading={<UserAvatar userId={userId} size={34} />}
      control={
        <View style={styles.actions}>
          <IconButton
            icon={X}
            color="textTertiary"
            label={`Don't add ${name}`}
            onPress={() => runAction(() => dismissMemberSuggestion(queryClient, roomId, userId))}
          />
          <Button
            label="Add"
            aria-label={`Add ${name}`}
            variant="tonal"
            size="small"
            onPress={() => runAction(() => addRoomMembers(queryClient, roomId, [userId]))}
          />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', alignItems: 'center' },
});
