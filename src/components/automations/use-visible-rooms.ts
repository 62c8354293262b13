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
