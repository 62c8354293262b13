import { useQueryClient } from '@tanstack/react-query';
import CircleMinus from 'lucide-react-native/icons/circle-minus';
import Copy from 'lucide-react-native/icons/copy';
import Link from 'lucide-react-native/icons/link';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';

import { setServiceAccountAttached } from '../../../api/service-accounts/service-account-requests';
import { useCurrentUser } from '../../../api/users/user-queries';
import { canManageAutomations } from '../../../components/automations/automation-source';
import { useVisibleRooms } from '../../../components/automations/use-visible-rooms';
import { RoomIcon } from '../../../components/room-icon';
import { runAction } from '../../../components/run-action';
import { useServerStore } from '../../../store/server-store';
import type { ServiceAccount } from '../../../types/integrations';
import type { Room } from '../../../types/rooms';
import { showActionSheet } from '../../../ui/action-sheet';
import { copyToClipboard } from '../../../ui/copy-to-clipboard';
import { ListRow } from '../../../ui/list-row';
import { ListSection } from '../../../ui/list-section';
import { pickRoom } from '../pick-room';

export function RoomsSection({ account }: { account: ServiceAccount }): ReactNode {
  const queryClient = useQueryClient();
  const user = useCurrentUser();
  const serverUrl = useServerStore(({ server }) => server?.url);
  const rooms = useVisibleRooms().filter((room) => account.roomIds.includes(room.id));

  function setAttached(room: Room, isAttached: boolean): void {
    void runAction(() => setServiceAccountAttached(queryClient, account.id, room.id, isAttached), {
      successMessage: `${isAttached ? 'Added to' : 'Removed from'} ${room.name}`,
      undo: () => setServiceAccountAttached(queryClient, account.id, room.id, !isAttached),
    });
  }

  async function addRoom(): Promise<void> {
    const room = await pickRoom({ kind: 'serviceAccount', excludedIds: account.roomIds });
    if (room) setAttached(room, true);
  }

  function showRoomActions(room: Room): void {
    const copyActions = [
      {
        label: 'Copy webhook URL',
        description: "For Alertmanager and others that send the app's token",
        icon: Link,
        onPress: () => copyToClipboard(`${serverUrl}/rooms/${room.id}/external-events`, 'URL copied'),
      },
      { label: 'Copy room ID', description: 'For the API', icon: Copy, onPress: () => copyToClipboard(room.id) },
    ];
    const removeAction = {
      label: 'Remove from room',
      icon: CircleMinus,
      destructive: true,
      onPress: () => setAttached(room, false),
    };
    const canRemove = canManageAutomations(room, user, 'serviceAccount');
    void showActionSheet({
      title: `${account.name} in ${room.name}`,
      groups: [copyActions, [canRemove && removeAction]],
    });
  }

  return (
    <ListSection
      title="Rooms"
      footer="It reads and posts only where it was added. Owners can also add it to private rooms that you can't see."
    >
      {rooms.map((room) => (
        <ListRow
          key={room.id}
          leading={<RoomIcon room={room} size={30} />}
          title={room.name}
          chevron
          onPress={() => showRoomActions(room)}
        />
      ))}
      <ListRow icon={Plus} tone="neutral" title="Add to a room" onPress={addRoom} />
    </ListSection>
  );
}
