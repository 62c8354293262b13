import { useMutation, useQueryClient } from '@tanstack/react-query';
import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactNode } from 'react';

import { setRoomMuted } from '../../../api/rooms/room-requests';
import { showErrorToast } from '../../../components/show-error-toast';
import { isJoinedRoom } from '../../../sync/rooms/use-rooms';
import type { Room, RoomListEntry } from '../../../types/rooms';
import { ListSection } from '../../../ui/list-section';
import { SwitchRow } from '../../../ui/switch';

export function PreferencesSection({ room }: { room: Room }): ReactNode {
  if (!isJoinedRoom(room)) return null;
  return (
    <ListSection>
      <NotificationsRow room={room} />
    </ListSection>
  );
}

function NotificationsRow({ room }: { room: RoomListEntry }): ReactNode {
  const queryClient = useQueryClient();
  const mute = useMutation({
    mutationFn: (muted: boolean) => setRoomMuted(queryClient, room.id, muted),
    onError: showErrorToast,
  });
  const isMuted = mute.isPending ? mute.variables : room.muted;

  return (
    <SwitchRow
      icon={isMuted ? BellOff : Bell}
      title="Notifications"
      subtitle={isMuted && 'Muted. Mentions still show.'}
      value={!isMuted}
      onValueChange={(isEnabled) => mute.mutate(!isEnabled)}
    />
  );
}
