import { and, gt, inArray } from 'drizzle-orm';

import type { Transaction } from '../../db/connection.js';
import { unreferencedObjects } from '../../db/schema/files.js';
import { addMilliseconds, DAY_MS, HOUR_MS } from '../../lib/clock.js';
import { HttpError } from '../../lib/errors.js';
import { createObjectKey, writeEncryptedObject } from '../../storage/encrypted-objects.js';
import type { ByteSource } from '../../storage/object-store.js';
import type { ServerContext } from '../context.js';
import { deleteObjects } from './unreferenced-objects.js';

const UNFINISHED_UPLOAD_LIFETIME_MS = DAY_MS;
// An upload cannot commit this close to its `deleteAfter`, so the job never deletes an object that has a reference.
const COMMIT_MARGIN_MS = HOUR_MS;

export interface ObjectUpload {
  /** Encrypts and stores `content`, and returns its object key. */
  writeObject(content: ByteSource): Promise<string>;
  /** Keeps the written objects. Call it in the transaction that inserts the rows that refer to them. */
  commitObjects(transaction: Transaction): Promise<void>;
}

function rethrowStorageError(error: NodeJS.ErrnoException): never {
  if (error.code !== 'ENOSPC' && error.code !== 'EDQUOT') throw error;
  throw new HttpError(507, 'storage_full', `Cannot write object: the store failed with ${error.code}`);
}

/**
 * Runs `upload`, then deletes each object that it wrote and did not commit. An object is recorded as unreferenced
 * before its first byte is written, so the job deletes it if this process dies.
 */
export async function withObjectUpload<Result>(
  context: ServerContext,
  upload: (objectUpload: ObjectUpload) => Promise<Result>,
): Promise<Result> {
  const { database, clock } = context;
  const objectKeys: string[] = [];
  const matchWrittenObjects = () => inArray(unreferencedObjects.objectKey, objectKeys);

  async function writeObject(content: ByteSource): Promise<string> {
    const objectKey = createObjectKey(context);
    const deleteAfter = addMilliseconds(clock.getCurrentTime(), UNFINISHED_UPLOAD_LIFETIME_MS);
    objectKeys.push(objectKey);
    await database.insert(unreferencedObjects).values({ objectKey, deleteAfter });
    await writeEncryptedObject(context, objectKey, content).catch(rethrowStorageError);
    return objectKey;
  }

  async function commitObjects(transaction: Transaction): Promise<void> {
    const isUnexpired = gt(unreferencedObjects.deleteAfter, addMilliseconds(clock.getCurrentTime(), COMMIT_MARGIN_MS));
    const { rowCount } = await transaction.delete(unreferencedObjects).where(and(matchWrittenObjects(), isUnexpired));
    if (rowCount === objectKeys.length) return;
    throw new HttpError(
      408,
      'upload_expired',
      `${rowCount} of the upload's ${objectKeys.length} objects are unexpired`,
    );
  }

  try {
    return await upload({ writeObject, commitObjects });
  } finally {
    // The table decides what was committed: a COMMIT can succeed even though its reply was lost.
    const uncommittedRows = await database.select().from(unreferencedObjects).where(matchWrittenObjects());
    await deleteObjects(
      context,
      uncommittedRows.map((row) => row.objectKey),
    );
  }
}
