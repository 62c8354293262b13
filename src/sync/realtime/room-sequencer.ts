import { hashKey, noop, type QueryClient } from '@tanstack/react-query';

import { isInaccessibleError } from '../../api/api-error';
import { getFeedQuery } from '../../api/messages/message-queries';
import { createRoomKey } from '../../api/query-keys';
import { isCachedRoom, refreshRoomEntry } from '../../api/rooms/room-cache';
import { getSyncedSequences, setSyncedSequence } from '../../api/rooms/synced-sequences';
import { listCachedTaskQueries } from '../../api/tasks/offline-task-queries';

/** Tracks how far each room's cached content follows the room's order, and repairs a room that is behind. */
export interface RoomSequencer {
  /** Returns the sequence that the room has reached, or will reach when its running resync succeeds. */
  getSequence(roomId: string): number | undefined;
  /** Advances the room by one event, or starts a resync if events were missed. */
  recordEvent(roomId: string, sequence: number): void;
  /** The one recovery path. `sequence` is the room's last sequence as read before the call. Never rejects. */
  resyncRoom(roomId: string, sequence: number): Promise<void>;
}

/**
 * Refetches what is on screen, the newest page and the task lists that have been opened, and drops the rest. Resolves
 * with whether every fetch succeeded.
 */
async function refetchRoomContent(queryClient: QueryClient, roomId: string): Promise<boolean> {
  const queryKey = createRoomKey(roomId);
  const feedQuery = getFeedQuery(roomId);
  await queryClient.cancelQueries({ queryKey });

  const feed = queryClient.getQueryCache().find({ queryKey: feedQuery.queryKey });
  const taskQueries = listCachedTaskQueries(queryClient, roomId);
  const keptHashes = [feedQuery, ...taskQueries].map((query) => hashKey(query.queryKey));
  queryClient.removeQueries({
    queryKey,
    type: 'inactive',
    predicate: (query) => !keptHashes.includes(query.queryHash),
  });
  await Promise.all([
    queryClient.invalidateQueries({ queryKey }),
    feed && !feed.isActive() && queryClient.infiniteQuery({ ...feedQuery, pages: 1 }).catch(noop),
    ...taskQueries.map((query) => query.refetch().catch(noop)),
  ]);
  return queryClient
    .getQueryCache()
    .findAll({ queryKey })
    .every(({ state }) => state.data === undefined || !state.isInvalidated || isInaccessibleError(state.error));
}

export function createRoomSequencer(queryClient: QueryClient): RoomSequencer {
  const runningResyncs = new Map<string, { sequence: number }>();

  function getSequence(roomId: string) {
    return runningResyncs.get(roomId)?.sequence ?? getSyncedSequences(queryClient)[roomId];
  }

  async function resyncRoom(roomId: string, sequence: number) {
    const resync = { sequence };
    runningResyncs.set(roomId, resync);
    const hasSucceeded = await refetchRoomContent(queryClient, roomId);
    if (runningResyncs.get(roomId) !== resync) return;
    runningResyncs.delete(roomId);
    if (hasSucceeded && isCachedRoom(queryClient, roomId)) setSyncedSequence(queryClient, roomId, resync.sequence);
  }

  function recordEvent(roomId: string, sequence: number) {
    const currentSequence = getSequence(roomId);
    if (currentSequence !== undefined && sequence <= currentSequence) return;

    const resync = runningResyncs.get(roomId);
    if (currentSequence !== sequence - 1) {
      void resyncRoom(roomId, sequence);
      void refreshRoomEntry(queryClient, roomId);
    } else if (resync) {
      // The event is applied again when the fetches end, so a busy room needs no second resync.
      resync.sequence = sequence;
    } else {
      setSyncedSequence(queryClient, roomId, sequence);
    }
  }

  return { getSequence, recordEvent, resyncRoom };
}
