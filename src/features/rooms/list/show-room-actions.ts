import type { QueryClient } from '@tanstack/react-query';
import { router } from 'expo-router';
import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import CheckCheck from 'lucide-react-native/icons/check-check';
import Settings2 from 'lucide-react-native/icons/settings-2';

import { setRoomMuted } from '../../../api/rooms/room-requests';
import { runAction } from '../../../components/run-action';
import { setReadMarker } from '../../../sync/messages/message-writes';
import type { RoomListEntry } from '../../../types/rooms';
import { showActionSheet } from '../../../ui/action-sheet';

export function showRoomActions(queryClient: QueryClient, room: RoomListEntry, roomName: string): Promise<void> {
  const { id: roomId, muted, unreadCount, lastMessage } = room;
  const hasUnreadMessages = unreadCount > 0 && lastMessage !== null;
  const readAction = hasUnreadMessages && {
    label: 'Mark as read',
    icon: CheckCheck,
    onPress: () => runAction(() => setReadMarker({ roomId, sequence: lastMessage.sequence })),
  };
  const muteAction = {
    label: muted ? 'Unmute' : 'Mute',
    icon: muted ? Bell : BellOff,
    onPress: () =>
      runAction(() => setRoomMuted(queryClient, roomId, !muted), {
        successMessage: muted ? 'Room unmuted' : 'Room muted',
        undo: () => setRoomMuted(queryClient, roomId, muted),
      }),
  };
  const settingsAction = {
    label: 'Room settings',
    icon: Settings2,
    onPress: () => router.navigate(`/rooms/${roomId}/settings`),
  };

  return showActionSheet({ title: roomName, groups: [[readAction, muteAction, settingsAction]] });
}
