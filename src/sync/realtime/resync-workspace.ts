import type { QueryClient } from '@tanstack/react-query';

import { prefetchFeed } from '../../api/messages/message-cache';
import { createCrossRoomKey, createWorkspaceKey } from '../../api/query-keys';
import { eraseRoomContent, getCachedRooms, isCachedRoom } from '../../api/rooms/room-cache';
import { getRoomsQuery } from '../../api/rooms/room-queries';
import { getSyncedSequences } from '../../api/rooms/synced-sequences';
import type { RoomListEntry } from '../../types/rooms';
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
    if (!isCachedRoom(queryClient, roomId)) eraseRoomContent(queryClient, roomId);
  }

  const isBehind = (room: RoomListEntry) => sequencer.getSequence(room.id) !== room.lastSequence;
  // A missed event may have erased content of which a persisted cross-room query holds a copy.
  if (rooms.some(isBehind)) queryClient.removeQueries({ queryKey: createCrossRoomKey(), type: 'inactive' });
  rooms.forEach(async (room, index) => {
    if (isBehind(room)) await sequencer.resyncRoom(room.id, room.lastSequence);
    if (index < PREFETCHED_ROOM_COUNT) await prefetchFeed(queryClient, room.id);
  });
}
