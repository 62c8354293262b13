import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useCallback } from 'react';

import { getRoomQuery, getRoomsQuery } from '../../api/rooms/room-queries';
import { sortRoomsByActivity } from '../../lib/room-activity';
import type { JoinedRoom, Room, RoomListEntry } from '../../types/rooms';

function omitActivity(entry: RoomListEntry): JoinedRoom {
  const {
    unreadCount,
    mentionCount,
    threadMentionCount,
    lastMessage,
    lastSequence,
    lastReadSequence,
    lastReadAt,
    ...room
  } = entry;
  return room;
}

function selectJoinedRooms(entries: RoomListEntry[]): JoinedRoom[] {
  return sortRoomsByActivity(entries).map(omitActivity);
}

/** Returns every joined room, including archived ones, the most recently active first. */
export function useRooms(): UseQueryResult<JoinedRoom[]> {
  return useQuery({ ...getRoomsQuery(), select: selectJoinedRooms });
}

export function isJoinedRoom(room: Room): room is JoinedRoom {
  return 'role' in room;
}

/** Returns a joined room, or else the room as the server shows it to a non-member. */
export function useRoom(roomId: string): UseQueryResult<Room | JoinedRoom | undefined> {
  const selectRoom = useCallback(
    (entries: RoomListEntry[]) => {
      const entry = entries.find(({ id }) => id === roomId);
      return entry && omitActivity(entry);
    },
    [roomId],
  );
  const joinedRoomQuery = useQuery({ ...getRoomsQuery(), select: selectRoom });
  const isUnlisted = joinedRoomQuery.dataUpdatedAt > 0 && !joinedRoomQuery.data;
  const roomQuery = useQuery({ ...getRoomQuery(roomId), enabled: isUnlisted });
  return isUnlisted ? roomQuery : joinedRoomQuery;
}
