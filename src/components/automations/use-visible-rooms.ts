import { useQuery } from '@tanstack/react-query';

import { getChannelsQuery, getRoomsQuery } from '../../api/rooms/room-queries';
import type { Room } from '../../types/rooms';

/** Returns the rooms that can have automations and that the user can see: every channel, and their own private rooms. */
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
