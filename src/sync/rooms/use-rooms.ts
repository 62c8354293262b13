import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useCallback } from 'react';
import { useShallow } from 'zustand/react/shallow';

import { getRoomQuery, getRoomsQuery } from '../../api/rooms/room-queries';
import { useOutboxStore } from '../../store/outbox-store';
import type { Room, RoomListEntry } from '../../types/rooms';
import { isItemOfKind } from '../outbox/outbox-handler';
import { advanceReadMarkerHandler, markUnreadHandler } from './read-marker-outbox';
import { applyReadMarker } from './room-entry-rules';

function useEntryOverlay(): (entry: RoomListEntry) => RoomListEntry {
  const markers = useOutboxStore(
    useShallow(({ items }) =>
      items
        .filter((item) => isItemOfKind(item, advanceReadMarkerHandler) || isItemOfKind(item, markUnreadHandler))
        .map((item) => item.payload),
    ),
  );
  return useCallback((entry) => markers.reduce(applyReadMarker, entry), [markers]);
}

/** Returns every joined room, including archived ones, with the queued read markers applied. */
export function useRooms(): UseQueryResult<RoomListEntry[]> {
  const overlayEntry = useEntryOverlay();
  const selectRooms = useCallback((rooms: RoomListEntry[]) => rooms.map(overlayEntry), [overlayEntry]);
  return useQuery({ ...getRoomsQuery(), select: selectRooms });
}

export function isJoinedRoom(room: Room | RoomListEntry): room is RoomListEntry {
  return 'role' in room;
}

/** Returns a joined room's list entry, or else the room as the server shows it to a non-member. */
export function useRoom(roomId: string): UseQueryResult<Room | RoomListEntry | undefined> {
  const overlayEntry = useEntryOverlay();
  const selectEntry = useCallback(
    (rooms: RoomListEntry[]) => {
      const entry = rooms.find((room) => room.id === roomId);
      return entry && overlayEntry(entry);
    },
    [overlayEntry, roomId],
  );
  const entryQuery = useQuery({ ...getRoomsQuery(), select: selectEntry });
  const isUnlisted = entryQuery.dataUpdatedAt > 0 && !entryQuery.data;
  const roomQuery = useQuery({ ...getRoomQuery(roomId), enabled: isUnlisted });
  return isUnlisted ? roomQuery : entryQuery;
}
