import { eq } from 'drizzle-orm';

import { isUniqueViolation } from '../../db/errors.js';
import { getSingleRow } from '../../db/rows.js';
import { FOLDER_NAME_INDEX, folders } from '../../db/schema/files.js';
import { ConflictError } from '../../lib/errors.js';
import { foldCase } from '../../lib/text.js';
import type { Actor, ServerContext } from '../context.js';
import { changeRoomAs, type RoomTransaction } from '../rooms/change-room.js';
import { requireFolder, requireFolderInRoom } from './read-folders.js';
import type { CreateFolderInput, Folder, UpdateFolderInput } from './schemas.js';

const MAX_FOLDERS_PER_ROOM = 1000;

function rethrowNameConflict(error: unknown): never {
  if (!isUniqueViolation(error, FOLDER_NAME_INDEX)) throw error;
  throw new ConflictError('folder_name_taken', 'The parent folder already has a folder with this name');
}

export function createFolder(
  context: ServerContext,
  actor: Actor,
  { roomId, name, parentId }: CreateFolderInput & { roomId: string },
): Promise<Folder> {
  return changeRoomAs(context, actor, { roomId, permission: 'write' }, async (transaction) => {
    const { database } = transaction;
    if (parentId) await requireFolderInRoom(database, { roomId, folderId: parentId, field: 'parentId' });
    if ((await database.$count(folders, eq(folders.roomId, roomId))) >= MAX_FOLDERS_PER_ROOM) {
      throw new ConflictError(
        'too_many_folders',
        `Room "${roomId}" has the maximum of ${MAX_FOLDERS_PER_ROOM} folders`,
      );
    }

    const rows = await database
      .insert(folders)
      .values({ roomId, parentId, name, normalizedName: foldCase(name) })
      .returning({ id: folders.id })
      .catch(rethrowNameConflict);
    const { id } = getSingleRow(rows);
    await transaction.appendEvent({ type: 'folder.changed', data: { id } });
    return requireFolder(database, id);
  });
}

/** Locks the folder's room, requires `write` permission, runs `change` and appends `folder.changed`. */
async function changeFolderAs<Result>(
  context: ServerContext,
  actor: Actor,
  folderId: string,
  change: (transaction: RoomTransaction, folder: Folder) => Promise<Result>,
): Promise<Result> {
  const { roomId } = await requireFolder(context.database, folderId);
  return changeRoomAs(context, actor, { roomId, permission: 'write' }, async (transaction) => {
    const result = await change(transaction, await requireFolder(transaction.database, folderId));
    await transaction.appendEvent({ type: 'folder.changed', data: { id: folderId } });
    return result;
  });
}

async function requireValidParent({ database, room }: RoomTransaction, folderId: string, parentId: string) {
  await requireFolderInRoom(database, { roomId: room.id, folderId: parentId, field: 'parentId' });
  const rows = await database.select().from(folders).where(eq(folders.roomId, room.id));
  const parentIdsById = new Map(rows.map((row) => [row.id, row.parentId]));

  let ancestorId: string | null | undefined = parentId;
  while (ancestorId && ancestorId !== folderId) ancestorId = parentIdsById.get(ancestorId);
  if (ancestorId) throw new ConflictError('folder_cycle', `parentId "${parentId}" is within folder "${folderId}"`);
}

/** Renames or moves a folder. */
export function updateFolder(
  context: ServerContext,
  actor: Actor,
  { folderId, ...input }: UpdateFolderInput & { folderId: string },
): Promise<Folder> {
  return changeFolderAs(context, actor, folderId, async (transaction, folder) => {
    const { name = folder.name, parentId } = input;
    if (parentId) await requireValidParent(transaction, folderId, parentId);
    await transaction.database
      .update(folders)
      .set({ parentId, name, normalizedName: foldCase(name) })
      .where(eq(folders.id, folderId))
      .catch(rethrowNameConflict);
    return requireFolder(transaction.database, folderId);
  });
}

export function deleteFolder(context: ServerContext, actor: Actor, folderId: string): Promise<void> {
  return changeFolderAs(context, actor, folderId, async ({ database }, { fileCount }) => {
    const itemCount = fileCount + (await database.$count(folders, eq(folders.parentId, folderId)));
    if (itemCount > 0) {
      const detail = `Cannot delete folder "${folderId}": itemCount is ${itemCount}, expected 0`;
      throw new ConflictError('folder_not_empty', detail);
    }
    await database.delete(folders).where(eq(folders.id, folderId));
  });
}
