import { and, count, eq, isNotNull, type SQL } from 'drizzle-orm';

import type { Queryable } from '../../db/connection.js';
import { files, folders } from '../../db/schema/files.js';
import { NotFoundError, ValidationError } from '../../lib/errors.js';
import type { Actor, ServerContext } from '../context.js';
import { requireRoomAccess } from '../rooms/access.js';
import type { Folder, FolderList } from './schemas.js';

const nameCollator = new Intl.Collator('en', { numeric: true });

function selectFolders(database: Queryable, condition: SQL): Promise<Folder[]> {
  const { id, roomId, parentId, name } = folders;
  return database
    .select({ id, roomId, parentId, name, fileCount: count(files.folderId) })
    .from(folders)
    .leftJoin(files, eq(files.folderId, folders.id))
    .where(condition)
    .groupBy(folders.id);
}

/** Checks no access. */
export async function requireFolder(database: Queryable, folderId: string): Promise<Folder> {
  const [folder] = await selectFolders(database, eq(folders.id, folderId));
  if (!folder) throw new NotFoundError('Folder', folderId);
  return folder;
}

/** Validates the input `field`, whose value is `folderId`. */
export async function requireFolderInRoom(
  database: Queryable,
  { roomId, folderId, field }: { roomId: string; folderId: string; field: string },
): Promise<void> {
  if (await database.$count(folders, and(eq(folders.id, folderId), eq(folders.roomId, roomId)))) return;
  throw new ValidationError(field, 'unknown_folder', `${field} "${folderId}" is not a folder of room "${roomId}"`);
}

/** Returns the room's whole folder tree in one page, by name. */
export async function listFolders({ database }: ServerContext, actor: Actor, roomId: string): Promise<FolderList> {
  await requireRoomAccess(database, actor, roomId, 'read');
  const [items, attachmentCount] = await Promise.all([
    selectFolders(database, eq(folders.roomId, roomId)),
    database.$count(files, and(eq(files.roomId, roomId), eq(files.purpose, 'attachment'), isNotNull(files.sequence))),
  ]);
  items.sort((first, second) => nameCollator.compare(first.name, second.name));
  return { items, nextCursor: null, attachmentCount };
}
