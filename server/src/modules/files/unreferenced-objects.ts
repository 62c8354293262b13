import { eq, lte, sql } from 'drizzle-orm';

import type { Transaction } from '../../db/connection.js';
import { unreferencedObjects } from '../../db/schema/files.js';
import type { ServerContext } from '../context.js';

const DELETE_CONCURRENCY = 8;

/** Call it in the transaction that deletes the referring rows, and `deleteObjects` once that has committed. */
export async function recordUnreferencedObjects(
  transaction: Transaction,
  objectKeys: string[],
  deleteAfter: Date,
): Promise<void> {
  // One array parameter, because a room can hold more objects than a statement can have parameters.
  await transaction
    .insert(unreferencedObjects)
    .select(sql`select unnest(${sql.param(objectKeys)}::text[]), ${deleteAfter}::timestamptz`);
}

/** Deletes recorded objects. Never throws: an object that cannot be deleted stays recorded, and the job retries it. */
export async function deleteObjects(
  { database, objectStore, logger }: ServerContext,
  objectKeys: string[],
): Promise<void> {
  async function deleteObject(objectKey: string): Promise<void> {
    try {
      await objectStore.deleteObject(objectKey);
      await database.delete(unreferencedObjects).where(eq(unreferencedObjects.objectKey, objectKey));
    } catch (error) {
      logger.error({ err: error, objectKey }, 'Object deletion failed');
    }
  }

  for (let index = 0; index < objectKeys.length; index += DELETE_CONCURRENCY) {
    await Promise.all(objectKeys.slice(index, index + DELETE_CONCURRENCY).map(deleteObject));
  }
}

/** Deletes what a crashed process or an unavailable store left behind. */
export async function deleteExpiredObjects(context: ServerContext): Promise<void> {
  const rows = await context.database
    .select()
    .from(unreferencedObjects)
    .where(lte(unreferencedObjects.deleteAfter, context.clock.getCurrentTime()));
  await deleteObjects(
    context,
    rows.map((row) => row.objectKey),
  );
}
