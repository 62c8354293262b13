import { useQuery, type QueryClient } from '@tanstack/react-query';
import { useShallow } from 'zustand/react/shallow';

import { getCachedRooms } from '../../api/rooms/room-cache';
import { getRoomsQuery } from '../../api/rooms/room-queries';
import { useOutboxStore } from '../../store/outbox-store';
import type { OutboxItem } from '../../types/outbox';
import type { RoomListEntry } from '../../types/rooms';
import { isItemOfKind } from '../outbox/outbox-handler';
import { advanceReadMarkerHandler, markUnreadHandler, type ReadMarker } from './read-marker-outbox';
import { applyReadMarker } from './room-entry-rules';

function selectQueuedMarkers(items: OutboxItem[]): ReadMarker[] {
  return items
    .filter((item) => isItemOfKind(item, advanceReadMarkerHandler) || isItemOfKind(item, markUnreadHandler))
    .map((item) => item.payload);
}

function findEntry(entries: RoomListEntry[], roomId: string, markers: ReadMarker[]): RoomListEntry | undefined {
  const entry = entries.find(({ id }) => id === roomId);
  return entry && markers.reduce(applyReadMarker, entry);
}

/**
 * Returns a joined room with its counts, preview and read marker, after the queued read markers. These change several
 * times for each message, so call it in the smallest component that needs them, and `useRoom` elsewhere.
 */
export function useRoomEntry(roomId: string): RoomListEntry | undefined {
  const markers = useOutboxStore(
    useShallow(({ items }) => selectQueuedMarkers(items).filter((marker) => marker.roomId === roomId)),
  );
  return useQuery({ ...getRoomsQuery(), select: (entries) => findEntry(entries, roomId, markers) }).data;
}

/** Returns the current value of `useRoomEntry` without subscribing to it. */
export function getRoomEntry(queryClient: QueryClient, roomId: string): RoomListEntry | undefined {
  return findEntry(getCachedRooms(queryClient), roomId, selectQueuedMarkers(useOutboxStore.getState().items));
}

/** Returns what `useRoomEntry` does for every joined room. */
export function useRoomEntries(): RoomListEntry[] {
  const markers = useOutboxStore(useShallow(({ items }) => selectQueuedMarkers(items)));
  const { data: entries = [] } = useQuery(getRoomsQuery());
  return entries.map((entry) => markers.reduce(applyReadMarker, entry));
}
