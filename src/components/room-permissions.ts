import { isJoinedRoom } from '../sync/rooms/use-rooms';
import type { Room } from '../types/rooms';

interface RoomPermissions {
  canLeave: boolean;
  canAddMembers: boolean;
  /** Archive, restore and delete. */
  canManage: boolean;
  /** Change the name, the topic and members' roles, and remove members. */
  canEdit: boolean;
}

/** Returns whether the signed-in user may change the room's messages, tasks and files. False while `room` is loading. */
export function canWriteInRoom(room: Room | undefined): boolean {
  return room !== undefined && isJoinedRoom(room) && !room.archived;
}

/** Returns which controls to offer the signed-in user. The server enforces the same rules. */
export function getRoomPermissions(room: Room): RoomPermissions {
  const role = isJoinedRoom(room) && room.type !== 'direct' ? room.role : null;
  const canEdit = role === 'owner' && !room.archived;
  return {
    canLeave: role !== null,
    canAddMembers: canEdit || (role !== null && room.type === 'channel' && !room.archived),
    canManage: role === 'owner',
    canEdit,
  };
}
