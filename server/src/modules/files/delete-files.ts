import { and, eq, type SQL } from 'drizzle-orm';

import { files, fileVersions } from '../../db/schema/files.js';
import { ForbiddenError } from '../../lib/errors.js';
import type { Actor, ServerContext } from '../context.js';
import type { RoomTransaction } from '../rooms/change-room.js';
import { changeFileAs } from './access.js';
import { deleteObjects, recordUnreferencedObjects } from './unreferenced-objects.js';

/**
 * Deletes the locked room's files, or those that match `condition`, and after the commit the objects of every version
 * and thumbnail. Appends no event. Returns the ids of the files.
 */
export async function eraseFiles(transaction: RoomTransaction, condition?: SQL): Promise<string[]> {
  const { context, database, room, currentTime } = transaction;
  const isErased = and(eq(files.roomId, room.id), condition);
  const versions = await database
    .select({ objectKey: fileVersions.objectKey, thumbnail: fileVersions.thumbnail })
    .from(files)
    .innerJoin(fileVersions, eq(fileVersions.fileId, files.id))
    .where(isErased);
  const objectKeys = versions.flatMap(({ objectKey, thumbnail }) =>
    thumbnail ? [objectKey, thumbnail.objectKey] : [objectKey],
  );

  await recordUnreferencedObjects(database, objectKeys, currentTime);
  transaction.runAfterCommit(() => deleteObjects(context, objectKeys));
  const erasedRows = await database.delete(files).where(isErased).returning({ id: files.id });
  return erasedRows.map((row) => row.id);
}

/** `eraseFiles`, with a `file.deleted` event for each. */
export async function deleteFiles(transaction: RoomTransaction, condition: SQL): Promise<void> {
  for (const id of await eraseFiles(transaction, condition)) {
    await transaction.appendEvent({ type: 'file.deleted', data: { id } });
  }
}

export function deleteFile(context: ServerContext, actor: Actor, fileId: string): Promise<void> {
  return changeFileAs(context, actor, fileId, async (transaction, _file, { canManage }) => {
    if (!canManage) throw new ForbiddenError();
    await deleteFiles(transaction, eq(files.id, fileId));
  });
}
