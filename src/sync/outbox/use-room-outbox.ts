import { useShallow } from 'zustand/react/shallow';

import { useOutboxStore } from '../../store/outbox-store';
import type { OutboxItem } from '../../types/outbox';

/** Returns a room's queued writes, oldest first, to lay over its cached data. */
export function useRoomOutbox(roomId: string | undefined): OutboxItem[] {
  return useOutboxStore(useShallow((state) => state.items.filter((item) => item.roomId === roomId)));
}
