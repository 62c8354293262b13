import { create } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

/** How often a typing user's app repeats its announcement. */
export const TYPING_INTERVAL_MS = 3000;
const TYPING_TIMEOUT_MS = TYPING_INTERVAL_MS + 2000;

interface TypingEntry {
  roomId: string;
  threadParentId: string | null;
  userId: string;
}

const useTypingStore = create<{ entries: Record<string, TypingEntry> }>(() => ({ entries: {} }));

export function removeTypingUser(userId: string): void {
  const { [userId]: removedEntry, ...entries } = useTypingStore.getState().entries;
  if (removedEntry) useTypingStore.setState({ entries });
}

/** Records where a user is typing. No event ends it, so it expires unless a later entry has replaced it. */
export function addTypingUser(entry: TypingEntry): void {
  useTypingStore.setState(({ entries }) => ({ entries: { ...entries, [entry.userId]: entry } }));
  setTimeout(() => {
    if (useTypingStore.getState().entries[entry.userId] === entry) removeTypingUser(entry.userId);
  }, TYPING_TIMEOUT_MS);
}

export function useTypingUserIds(roomId: string, threadParentId: string | null): string[] {
  return useTypingStore(
    useShallow(({ entries }) =>
      Object.values(entries)
        .filter((entry) => entry.roomId === roomId && entry.threadParentId === threadParentId)
        .map((entry) => entry.userId),
    ),
  );
}
