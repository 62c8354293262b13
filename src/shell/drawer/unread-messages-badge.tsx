import type { ReactNode } from 'react';

import { useRoomEntries } from '../../sync/rooms/use-room-entries';
import { CountBadge } from '../../ui/badge';

export function UnreadMessagesBadge(): ReactNode {
  const unreadCount = useRoomEntries()
    .filter((room) => !room.muted && !room.archived)
    .reduce((sum, room) => sum + room.unreadCount, 0);
  return <CountBadge count={unreadCount} label={`Unread messages: ${unreadCount}`} />;
}
