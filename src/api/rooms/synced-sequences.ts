import type { QueryClient } from '@tanstack/react-query';

/** For each room id, the sequence up to which the room's cached content reflects every event. */
type SyncedSequences = Partial<Record<string, number>>;

// Held in the query cache, so that the sequences and the content they describe are saved in one write.
export const SYNCED_SEQUENCES_KEY = ['syncedSequences'];

export function getSyncedSequences(queryClient: QueryClient): SyncedSequences {
  return queryClient.getQueryData<SyncedSequences>(SYNCED_SEQUENCES_KEY) ?? {};
}

export function setSyncedSequence(queryClient: QueryClient, roomId: string, sequence: number): void {
  queryClient.setQueryData(SYNCED_SEQUENCES_KEY, { ...getSyncedSequences(queryClient), [roomId]: sequence });
}

export function removeSyncedSequence(queryClient: QueryClient, roomId: string): void {
  const sequences = { ...getSyncedSequences(queryClient) };
  delete sequences[roomId];
  queryClient.setQueryData(SYNCED_SEQUENCES_KEY, sequences);
}
