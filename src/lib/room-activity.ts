import type { RoomListEntry } from '../types/rooms';

/** Returns the ISO timestamp of a room's last message, or of its creation. */
export function getLastActivityTime(room: RoomListEntry): string {
  return room.lastMessage?.createdAt ?? room.createdAt;
}

/** Returns a copy of `rooms`, the most recently active first. */
export function sortRoomsByActivity(rooms: RoomListEntry[]): RoomListEntry[] {
  return [...rooms].sort(
    (first, second) => Date.parse(getLastActivityTime(second)) - Date.parse(getLastActivityTime(first)),
  );
}
