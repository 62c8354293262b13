import type { ReactNode } from 'react';

import { useCurrentUserId } from '../store/session-store';
import type { Room } from '../types/rooms';
import { IconTile } from '../ui/icon-tile';
import { ROOM_TYPES } from './room-types';
import { UserAvatar } from './user-avatar';

interface RoomIconProps {
  room: Pick<Room, 'type' | 'directMemberIds'>;
  size?: number;
}

/** The tile of the room's type, or the other person's avatar for a direct room of two. */
export function RoomIcon({ room, size }: RoomIconProps): ReactNode {
  const currentUserId = useCurrentUserId();
  const otherUserId = room.directMemberIds.length === 2 && room.directMemberIds.find((id) => id !== currentUserId);
  if (otherUserId) return <UserAvatar userId={otherUserId} size={size} />;

  const { icon, tone } = ROOM_TYPES[room.type];
  return <IconTile icon={icon} tone={tone} size={size} />;
}
