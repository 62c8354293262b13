import { and, eq, inArray } from 'drizzle-orm';

import { isUniqueViolation } from '../../db/errors.js';
import { FILE_NAME_INDEX, files, type FileRow } from '../../db/schema/files.js';
import { roomMembers } from '../../db/schema/rooms.js';
import { ConflictError, ForbiddenError, ValidationError } from '../../lib/errors.js';
import type { Actor, ServerContext } from '../context.js';
import type { RoomTransaction } from '../rooms/change-room.js';
import { changeFileAs, requireManageableAccess } from './access.js';
import { createFileNameColumns } from './file-name.js';
import { getFileEntry } from './read-files.js';
import { requireFolderInRoom } from './read-folders.js';
import type { FileEntry, UpdateFileInput } from './schemas.js';

async function createAccessChanges(
  { database, room }: RoomTransaction,
  file: FileRow,
  input: UpdateFileInput,
): Promise<Partial<FileRow>> {
  const access = input.access ?? file.access;
  const allowedUserIds = access === 'members' ? [...new Set(input.allowedUserIds ?? file.allowedUserIds)] : [];
  requireManageableAccess(room.type, { ...file, access, allowedUserIds });

  const addedUserIds = allowedUserIds.filter((userId) => !file.allowedUserIds.includes(userId));
  const isAddedMember = and(eq(roomMembers.roomId, room.id), inArray(roomMembers.userId, addedUserIds));
  if ((await database.$count(roomMembers, isAddedMember)) < addedUserIds.length) {
    const detail = `allowedUserIds names a user who is not a member of room "${room.id}"`;
    throw new ValidationError('allowedUserIds', 'allowed_user_not_member', detail);
  }
  return { access, allowedUserIds };
}

async function createMoveChanges(
  transaction: RoomTransaction,
  file: FileRow,
  folderId: string | null,
): Promise<Partial<FileRow>> {
  if (folderId) await requireFolderInRoom(transaction.database, { roomId: file.roomId, folderId, field: 'folderId' });
  return { folderId, purpose: 'document', sequence: file.sequence ?? transaction.getNextSequence() };
}

function createRestoreChanges({ versionCount }: FileRow, currentVersion: number): Partial<FileRow> {
  if (currentVersion <= versionCount) return { currentVersion };
  const detail = `currentVersion is ${currentVersion}, expected at most ${versionCount}`;
  throw new ValidationError('currentVersion', 'unknown_version', detail);
}

function rethrowNameConflict(error: unknown): never {
  if (!isUniqueViolation(error, FILE_NAME_INDEX)) throw error;
  throw new ConflictError('file_name_taken', 'The target folder already has a file with this name');
}

/** Renames, moves, restricts or restores a file. */
export function updateFile(
  context: ServerContext,
  actor: Actor,
  { fileId, ...input }: UpdateFileInput & { fileId: string },
): Promise<FileEntry> {
  const { name, folderId, currentVersion } = input;
  const changesAccess = input.access !== undefined || input.allowedUserIds !== undefined;
  const changesOnlyAccess = changesAccess && [name, folderId, currentVersion].every((value) => value === undefined);

  return changeFileAs(context, actor, fileId, async (transaction, file, { canOpen, canManage }) => {
    if (changesAccess && !canManage) throw new ForbiddenError();
    if (!changesOnlyAccess && !canOpen) throw new ForbiddenError();

    const changes = {
      ...(name !== undefined && createFileNameColumns(name)),
      ...(folderId !== undefined && (await createMoveChanges(transaction, file, folderId))),
      ...(currentVersion !== undefined && createRestoreChanges(file, currentVersion)),
      ...(changesAccess && (await createAccessChanges(transaction, file, input))),
    };
    if (Object.keys(changes).length > 0) {
      await transaction.database.update(files).set(changes).where(eq(files.id, fileId)).catch(rethrowNameConflict);
      await transaction.appendEvent({ type: 'file.updated', data: { id: fileId } });
    }
    return getFileEntry(transaction.database, actor, fileId);
  });
}
