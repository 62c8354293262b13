import { canWriteInRoom } from '../../components/room-permissions';
import { isJoinedRoom } from '../../sync/rooms/use-rooms';
import type { FileAccess, FileEntry } from '../../types/files';
import type { Room } from '../../types/rooms';

export const ACCESS_LABELS: Record<FileAccess, string> = {
  room: 'Room',
  members: 'Specific members',
  owners: 'Owners only',
};

interface FilePermissions {
  /** Rename, move, restore, add a version and share to the chat. */
  canEdit: boolean;
  /** Delete and change access. */
  canManage: boolean;
}

export function isRoomOwner(room: Room): boolean {
  return isJoinedRoom(room) && room.role === 'owner';
}

/** Returns which controls to offer `userId`. The server enforces the same rules. */
export function getFilePermissions(room: Room, file: FileEntry, userId: string): FilePermissions {
  const isUploader = !file.isLocked && file.createdBy === userId;
  return {
    canEdit: canWriteInRoom(room) && !file.isLocked,
    canManage: canWriteInRoom(room) && (isRoomOwner(room) || isUploader),
  };
}
