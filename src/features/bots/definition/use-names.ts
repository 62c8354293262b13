import { useQuery } from '@tanstack/react-query';

import { getChannelsQuery, getRoomsQuery } from '../../../api/rooms/room-queries';
import { getUsersQuery } from '../../../api/users/user-queries';
import { formatCount } from '../../../lib/format-count';
import type { Room } from '../../../types/rooms';

/** Returns the rooms that a bot could be in and that the user can see: every channel, and their own private rooms. */
export function useVisibleRooms(): Room[] {
  const { data: joinedRooms = [] } = useQuery(getRoomsQuery());
  const { data: channels = [] } = useQuery(getChannelsQuery());
  const otherChannels = channels.filter((channel) => !joinedRooms.some((room) => room.id === channel.id));
  return [...joinedRooms.filter((room) => room.type !== 'direct'), ...otherChannels];
}

/** Returns a function that gives "# design" for a channel's id. */
export function useRoomTitles(): (roomId: string) => string {
  const rooms = useVisibleRooms();
  return (roomId) => {
    const room = rooms.find(({ id }) => id === roomId);
    return room?.type === 'channel' ? `#\u00A0${room.name}` : (room?.name ?? 'a private or deleted room');
  };
}

/** Returns a function that gives "Kit", "Kit or Ola", or "Kit or 2 others". */
export function useUserNames(): (userIds: string[], conjunction?: 'or' | 'and') => string {
  const { data: users = [] } = useQuery(getUsersQuery());
  return (userIds, conjunction = 'or') => {
    const names = userIds.map((userId) => users.find(({ id }) => id === userId)?.displayName ?? 'Someone');
    return (names.length > 2 ? [names[0], formatCount(names.length - 1, 'other')] : names).join(` ${conjunction} `);
  };
}
