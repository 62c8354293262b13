import { useQuery } from '@tanstack/react-query';

import { getUsersQuery } from '../api/users/user-queries';
import { useCurrentUserId } from '../store/session-store';
import type { Room } from '../types/rooms';
import type { User } from '../types/users';

type NamedRoom = Pick<Room, 'type' | 'name' | 'directMemberIds'>;

/** Returns a room's name. A direct room is named after its other members. */
export function getRoomName(room: NamedRoom, users: User[], currentUserId: string): string {
  if (room.name !== null) return room.name;
  const otherUsers = users.filter((user) => user.id !== currentUserId && room.directMemberIds.includes(user.id));
  return otherUsers.map((user) => user.displayName).join(', ') || 'Direct message';
}

/** Returns an empty string while `room` is loading. */
export function useRoomName(room: NamedRoom | undefined): string {
  const currentUserId = useCurrentUserId();
  const { data: users = [] } = useQuery(getUsersQuery());
  return room ? getRoomName(room, users, currentUserId) : '';
}
