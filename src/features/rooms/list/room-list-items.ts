import type { JoinedRoom, RoomType } from '../../../types/rooms';

const GROUPS: { type: RoomType; title: string }[] = [
  { type: 'channel', title: 'Channels' },
  { type: 'group', title: 'Groups' },
  { type: 'direct', title: 'Direct' },
  { type: 'crossTeam', title: 'Cross-team' },
];

export type RoomListItem =
  | { kind: 'header'; key: string; title: string }
  | { kind: 'room'; key: string; room: JoinedRoom; isFirst: boolean; isLast: boolean };

/** Flattens the rooms that are not archived into their groups, keeping their order. Empty groups are left out. */
export function buildRoomListItems(rooms: JoinedRoom[]): RoomListItem[] {
  const activeRooms = rooms.filter((room) => !room.archived);
  return GROUPS.flatMap(({ type, title }): RoomListItem[] => {
    const groupRooms = activeRooms.filter((room) => room.type === type);
    if (groupRooms.length === 0) return [];
    return [
      { kind: 'header', key: type, title },
      ...groupRooms.map((room, index) => ({
        kind: 'room' as const,
        key: room.id,
        room,
        isFirst: index === 0,
        isLast: index === groupRooms.length - 1,
      })),
    ];
  });
}
