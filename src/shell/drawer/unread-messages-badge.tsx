import type { ReactNode } from 'react';

import { useRooms } from '../../sync/rooms/use-rooms';
import { CountBadge } from '../../ui/badge';

export function UnreadMessagesBadge(): ReactNode {
  const { data: rooms = [] } = useRooms();
  const unreadCount = rooms
    .filter((room) => !room.muted && !room.archived)
    .reduce((sum, room) => sum + room.unreadCount, 0);
  return <CountBadge count={unreadCount} label={`Unread messages: ${unreadCount}`} />;
}
