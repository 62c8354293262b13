import { and, eq, sql, type SQL } from 'drizzle-orm';

import type { Queryable } from '../../db/connection.js';
import { files, type FileRow } from '../../db/schema/files.js';
import { roomMembers } from '../../db/schema/rooms.js';
import { ForbiddenError, NotFoundError, ValidationError } from '../../lib/errors.js';
import type { Actor, ServerContext } from '../context.js';
import { matchRoomMember, requireRoomAccess, type RoomAccess } from '../rooms/access.js';
import { changeRoomAs, type RoomTransaction } from '../rooms/change-room.js';

interface FilePermissions {
  /** May read, rename, move and restore the file, and add a version. */
  canOpen: boolean;
  /** May delete the file and change its access. */
  canManage: boolean;
}

/** True where a file's access level admits `actor`. The caller also checks access to the room. */
export function matchOpenableFiles(actor: Actor): SQL<boolean> {
  const isAdmitted = sql`case ${files.access}
    when 'owners' then ${roomMembers.role} = 'owner'
    else ${roomMembers.userId} = any(${files.allowedUserIds})
  end`;
  return sql`(${eq(files.access, 'room')} or exists (
    select from ${roomMembers} where ${and(matchRoomMember(files.roomId, actor.id), isAdmitted)}
  ))`;
}

async function requireFileRow(database: Queryable, actor: Actor, fileId: string) {
  const [row] = await database
    .select({ file: files, canOpen: matchOpenableFiles(actor) })
    .from(files)
    .where(eq(files.id, fileId));
  if (!row) throw new NotFoundError('File', fileId);
  return row;
}

/** Throws unless `actor` may read the file's room and open the file. Admins have no bypass. */
export async function requireFileAccess(database: Queryable, actor: Actor, fileId: string): Promise<FileRow> {
  const { file, canOpen } = await requireFileRow(database, actor, fileId);
  await requireRoomAccess(database, actor, file.roomId, 'read');
  if (!canOpen) throw new ForbiddenError();
  return file;
}

/** Locks the file's room, requires `write` permission, and passes `change` the file as it is under the lock. */
export async function changeFileAs<Result>(
  context: ServerContext,
  actor: Actor,
  fileId: string,
  change: (transaction: RoomTransaction, file: FileRow, permissions: FilePermissions) => Promise<Result>,
): Promise<Result> {
  const { roomId } = (await requireFileRow(context.database, actor, fileId)).file;
  return changeRoomAs(context, actor, { roomId, permission: 'write' }, async (transaction, { role }) => {
    const { file, canOpen } = await requireFileRow(transaction.database, actor, fileId);
    // An uploader whom an owner has excluded must not be able to lift that restriction.
    const canManage = role === 'owner' || (canOpen && file.createdBy === actor.id);
    return change(transaction, file, { canOpen, canManage });
  });
}

/** A direct room has no owner, so nobody could delete or unlock a file there that excludes its own uploader. */
export function requireManageableAccess(
  roomType: RoomAccess['roomType'],
  { access, allowedUserIds, createdBy }: Pick<FileRow, 'access' | 'allowedUserIds' | 'createdBy'>,
): void {
  if (roomType !== 'direct' || access === 'room' || allowedUserIds.includes(createdBy)) return;
  const detail = `access "${access}" excludes the uploader "${createdBy}" in a direct room, which has no owner`;
  throw new ValidationError('access', 'uploader_excluded', detail);
}
