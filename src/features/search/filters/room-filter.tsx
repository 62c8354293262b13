import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { getChannelsQuery, getRoomsQuery } from '../../../api/rooms/room-queries';
import { getUsersQuery } from '../../../api/users/user-queries';
import { RoomIcon } from '../../../components/room-icon';
import { getRoomName } from '../../../components/use-room-name';
import { useCurrentUserId } from '../../../store/session-store';
import { FilterDropdown } from '../../../ui/filter-dropdown';
import type { SearchFilterProps } from '../search-filters';

/** Offers the joined rooms, and then the other channels. */
export function RoomFilter({ filters, onChange }: SearchFilterProps): ReactNode {
  const currentUserId = useCurrentUserId();
  const { data: users = [] } = useQuery(getUsersQuery());
  const { data: joinedRooms = [] } = useQuery(getRoomsQuery());
  const { data: channels = [] } = useQuery(getChannelsQuery());
  const roomsById = new Map([...joinedRooms, ...channels].map((room) => [room.id, room]));
  const options = [...roomsById.values()].map((room) => ({
    value: room.id,
    label: getRoomName(room, users, currentUserId),
    leading: <RoomIcon room={room} size={30} />,
  }));
  return (
    <FilterDropdown
      label="Room"
      options={options}
      value={filters.roomId}
      onChange={(roomId) => onChange({ ...filters, roomId })}
    />
  );
}
