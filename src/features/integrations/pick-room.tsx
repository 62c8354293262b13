import type { ReactNode } from 'react';

import { useCurrentUser } from '../../api/users/user-queries';
import { canManageAutomations } from '../../components/automations/automation-source';
import { RoomPicker } from '../../components/automations/room-picker';
import { useVisibleRooms } from '../../components/automations/use-visible-rooms';
import type { Room } from '../../types/rooms';
import { Footnote } from '../../ui/footnote';
import { showSheet } from '../../ui/show-sheet';

interface RoomSelectionOptions {
  kind: 'webhook' | 'serviceAccount';
  selectedIds?: string[];
  excludedIds?: string[];
}

/** Lets an admin select one of the rooms to which they may add an integration. */
export function pickRoom(options: RoomSelectionOptions): Promise<Room | undefined> {
  return showSheet<Room>({
    title: 'Choose a room',
    renderContent: (close) => <RoomOptions {...options} onSelect={close} />,
  });
}

function RoomOptions({
  kind,
  selectedIds = [],
  excludedIds = [],
  onSelect,
}: RoomSelectionOptions & { onSelect: (room: Room) => void }): ReactNode {
  const user = useCurrentUser();
  const rooms = useVisibleRooms().filter(
    (room) => canManageAutomations(room, user, kind) && !excludedIds.includes(room.id),
  );
  return (
    <>
      <RoomPicker role="radio" rooms={rooms} selectedIds={selectedIds} onSelect={onSelect} />
      <Footnote text="A private room is listed only if you own it." />
    </>
  );
}
