import type { QueryClient } from '@tanstack/react-query';

import { updateRoom } from '../../api/rooms/room-requests';
import { runAction } from '../../components/run-action';
import type { Room } from '../../types/rooms';

/** Archives or restores `room` at once, and offers Undo. */
export async function setRoomArchived(queryClient: QueryClient, room: Room, archived: boolean): Promise<void> {
  await runAction(() => updateRoom(queryClient, room.id, { archived }), {
    successMessage: `${archived ? 'Archived' : 'Restored'} “${room.name}”`,
    undo: () => updateRoom(queryClient, room.id, { archived: !archived }),
  });
}
