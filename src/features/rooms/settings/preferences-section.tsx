import { useMutation, useQueryClient } from '@tanstack/react-query';
import { router } from 'expo-router';
import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import Pin from 'lucide-react-native/icons/pin';
import type { ReactNode } from 'react';

import { setRoomMuted } from '../../../api/rooms/room-requests';
import { showErrorToast } from '../../../components/show-error-toast';
import { isJoinedRoom } from '../../../sync/rooms/use-rooms';
import type { JoinedRoom, Room } from '../../../types/rooms';
import { ListRow } from '../../../ui/list-row';
import { ListSection } from '../../../ui/list-section';
import { SwitchRow } from '../../../ui/switch';

export function PreferencesSection({ room }: { room: Room }): ReactNode {
  return (
    <ListSection>
      {isJoinedRoom(room) && <NotificationsRow room={room} />}
      <ListRow icon={Pin} title="Pinned messages" chevron onPress={() => router.navigate(`/rooms/${room.id}/pinned`)} />
    </ListSection>
  );
}

function NotificationsRow({ room }: { room: JoinedRoom }): ReactNode {
  const queryClient = useQueryClient();
  const muteMutation = useMutation({
    mutationFn: (muted: boolean) => setRoomMuted(queryClient, room.id, muted),
    onError: showErrorToast,
  });
  const isMuted = muteMutation.isPending ? muteMutation.variables : room.muted;

  return (
    <SwitchRow
      icon={isMuted ? BellOff : Bell}
      title="Notifications"
      subtitle={isMuted && 'Muted. Mentions still show.'}
      value={!isMuted}
      onValueChange={(isEnabled) => muteMutation.mutate(!isEnabled)}
    />
  );
}
