import { noop, type QueryClient } from '@tanstack/react-query';

import type { RoomListEntry } from '../../types/rooms';
import { refreshQueries, updateQueries } from '../query-cache';
import { createCrossRoomKey, createRoomKey } from '../query-keys';
import { getRoomEntryQuery, getRoomsQuery } from './room-queries';
import { removeSyncedSequence } from './synced-sequences';

export function getCachedRooms(queryClient: QueryClient): RoomListEntry[] {
  return queryClient.getQueryData(getRoomsQuery().queryKey) ?? [];
}

export function isCachedRoom(queryClient: QueryClient, roomId: string): boolean {
  return getCachedRooms(queryClient).some((room) => room.id === roomId);
}

function updateRoomList(queryClient: QueryClient, update: (rooms: RoomListEntry[]) => RoomListEntry[]): void {
  updateQueries(queryClient, getRoomsQuery().queryKey, update);
}

/** Applies a room event to the room's entry, unless the entry already reflects `sequence`. */
export function updateRoomEntry(
  queryClient: QueryClient,
  { roomId, sequence }: { roomId: string; sequence: number },
  update: (entry: RoomListEntry) => RoomListEntry,
): void {
  const updateEntry = (entry: RoomListEntry) =>
    entry.id === roomId && sequence > entry.lastSequence ? { ...update(entry), lastSequence: sequence } : entry;
  updateRoomList(queryClient, (rooms) => rooms.map(updateEntry));
  updateQueries(queryClient, getRoomEntryQuery(roomId).queryKey, updateEntry);
}

export function upsertRoomEntry(queryClient: QueryClient, entry: RoomListEntry): void {
  updateRoomList(queryClient, (rooms) =>
    rooms.some((room) => room.id === entry.id)
      ? rooms.map((room) => (room.id === entry.id && entry.lastSequence >= room.lastSequence ? entry : room))
      : [entry, ...rooms],
  );
}

/** Refetches one entry of the room list. Resolves with undefined, and marks the list stale, if that fails. */
export async function refreshRoomEntry(queryClient: QueryClient, roomId: string): Promise<RoomListEntry | undefined> {
  const entryQuery = getRoomEntryQuery(roomId);
  // A fetch in flight may predate the change. All the callers that wait for it share the next one.
  if (queryClient.isFetching({ queryKey: entryQuery.queryKey })) await queryClient.query(entryQuery).catch(noop);
  try {
    await queryClient.query(entryQuery);
  } catch {
    await queryClient.invalidateQueries({ queryKey: getRoomsQuery().queryKey, refetchType: 'none' });
    return undefined;
  }
  // Unlike the response, the cached entry includes the events that arrived during the fetch.
  const entry = queryClient.getQueryData(entryQuery.queryKey);
  if (entry) upsertRoomEntry(queryClient, entry);
  return entry;
}

/** Drops the cross-room queries, which may hold copies of erased content, and refetches those on screen. */
export function resetCrossRoomQueries(queryClient: QueryClient): void {
  queryClient.removeQueries({ queryKey: createCrossRoomKey(), type: 'inactive' });
  void refreshQueries(queryClient, createCrossRoomKey());
}

/** Erases the cached content of a room that the user has lost. Its open screens refetch and show the refusal. */
export function eraseRoomContent(queryClient: QueryClient, roomId: string): void {
  removeSyncedSequence(queryClient, roomId);
  queryClient.removeQueries({ queryKey: createRoomKey(roomId), type: 'inactive' });
  void queryClient.resetQueries({ queryKey: createRoomKey(roomId) });
  resetCrossRoomQueries(queryClient);
}

/** Removes a room from the room list and erases its content. */
export function eraseRoom(queryClient: QueryClient, roomId: string): void {
  updateRoomList(queryClient, (rooms) => rooms.filter((room) => room.id !== roomId));
  // Cancels a fetch in flight, which would put the entry back.
  queryClient.removeQueries({ queryKey: getRoomEntryQuery(roomId).queryKey });
  eraseRoomContent(queryClient, roomId);
}
