import { refreshRoomEntry, resetCrossRoomQueries } from '../../api/rooms/room-cache';
import { removeSyncedSequence } from '../../api/rooms/synced-sequences';
import type { EventHandlers } from '../realtime/event-handler';

export const retentionEventHandlers: EventHandlers = {
  // The event names no message, so every query that can hold a copy of one is dropped or refetched.
  'messages.expired': ({ roomId, sequence }, { queryClient, resyncRoom }) => {
    // The room counts as behind until a resync succeeds, so the next connection repeats one that fails.
    removeSyncedSequence(queryClient, roomId);
    void resyncRoom(roomId, sequence);
    void refreshRoomEntry(queryClient, roomId);
    resetCrossRoomQueries(queryClient);
  },
};
