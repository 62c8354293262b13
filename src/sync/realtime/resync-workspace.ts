import type { QueryClient } from '@tanstack/react-query';

import { prefetchFeed } from '../../api/messages/message-cache';
import { createCrossRoomKey, createWorkspaceKey } from '../../api/query-keys';
import { eraseRoom, getCachedRooms, isCachedRoom } from '../../api/rooms/room-cache';
import { getRoomsQuery } from '../../api/rooms/room-queries';
import { getSyncedSequences } from '../../api/rooms/synced-sequences';
import type { RoomSequencer } from './room-sequencer';

/** How many of the most recently active rooms are readable offline without having been opened. */
const PREFETCHED_ROOM_COUNT = 10;

/** Catches up on what happened while no socket was open. Rejects if the room list cannot be fetched. */
export async function resyncWorkspace(queryClient: QueryClient, sequencer: RoomSequencer): Promise<void> {
  const previousRoomIds = getCachedRooms(queryClient).map((room) => room.id);
  for (const queryKey of [createWorkspaceKey(), createCrossRoomKey()]) {
    queryClient.removeQueries({ queryKey, type: 'inactive', predicate: (query) => !query.meta?.isPersisted });
    await queryClient.cancelQueries({ queryKey });
    void queryClient.invalidateQueries({ queryKey });
  }
  await queryClient.query(getRoomsQuery());

  const rooms = getCachedRooms(queryClient);
  for (const roomId of new Set([...previousRoomIds, ...Object.keys(getSyncedSequences(queryClient))])) {
    if (!isCachedRoom(queryClient, roomId)) eraseRoom(queryClient, roomId);
  }
  rooms.forEach(async ({ id, lastSequence }, index) => {
    if (sequencer.getSequence(id) !== lastSequence) await sequencer.resyncRoom(id, lastSequence);
    if (index < PREFETCHED_ROOM_COUNT) await prefetchFeed(queryClient, id);
  });
}
