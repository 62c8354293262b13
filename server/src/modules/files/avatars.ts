import { randomUUID } from 'node:crypto';
import { buffer } from 'node:stream/consumers';

import { eq } from 'drizzle-orm';

import type { Transaction } from '../../db/connection.js';
import { avatars } from '../../db/schema/files.js';
import { users } from '../../db/schema/users.js';
import { NotFoundError, ValidationError } from '../../lib/errors.js';
import type { StoredObject } from '../../storage/encrypted-objects.js';
import type { ByteSource } from '../../storage/object-store.js';
import type { Actor, ServerContext } from '../context.js';
import { getUser } from '../users/read-users.js';
import type { User } from '../users/schemas.js';
import { detectMime, MIME_SAMPLE_BYTES } from './detect-mime.js';
import { withObjectUpload } from './object-upload.js';
import { MAX_IMAGE_BYTES, resizeImage } from './resize-image.js';
import { limitSize } from './store-content.js';
import { deleteObjects, recordUnreferencedObjects } from './unreferenced-objects.js';

const AVATAR_OPTIONS = { width: 384, height: 384, fit: 'cover' } as const;

/** Deletes `actor`'s avatar and, in the same transaction, runs `insertAvatar` if there is a new one. */
async function replaceAvatar(
  context: ServerContext,
  actor: Actor,
  insertAvatar?: (transaction: Transaction) => Promise<void>,
): Promise<User> {
  const previousObjectKeys = await context.database.transaction(async (transaction) => {
    // A new id changes the avatar's URL in the app. The update also locks the row against a concurrent replacement.
    const avatarFileId = insertAvatar ? randomUUID() : null;
    await transaction.update(users).set({ avatarFileId }).where(eq(users.id, actor.id));
    const previousRows = await transaction.delete(avatars).where(eq(avatars.userId, actor.id)).returning();
    const objectKeys = previousRows.map((row) => row.objectKey);
    await recordUnreferencedObjects(transaction, objectKeys, context.clock.getCurrentTime());
    await insertAvatar?.(transaction);
    return objectKeys;
  });
  context.realtime.publishToWorkspace({ type: 'user.changed', data: { userId: actor.id } });
  await deleteObjects(context, previousObjectKeys);
  return getUser(context.database, actor.id);
}

/** Stores a square copy of the image. The original, with its location and camera metadata, is not kept. */
export async function setAvatar(context: ServerContext, actor: Actor, content: ByteSource): Promise<User> {
  const original = await buffer(limitSize(content, MAX_IMAGE_BYTES));
  const mime = await detectMime(original.subarray(0, MIME_SAMPLE_BYTES));
  const image = mime.startsWith('image/') && (await resizeImage(original, AVATAR_OPTIONS));
  if (!image) throw new ValidationError('file', 'invalid_image', `file has type ${mime}, expected a decodable image`);

  return withObjectUpload(context, async (upload) => {
    const objectKey = await upload.writeObject([image.content]);
    return replaceAvatar(context, actor, async (transaction) => {
      await transaction.insert(avatars).values({ userId: actor.id, objectKey, sizeBytes: image.content.length });
      await upload.commitObjects(transaction);
    });
  });
}

export async function deleteAvatar(context: ServerContext, actor: Actor): Promise<void> {
  await replaceAvatar(context, actor);
}

export async function requireAvatar({ database }: ServerContext, userId: string): Promise<StoredObject> {
  const [avatar] = await database.select().from(avatars).where(eq(avatars.userId, userId));
  if (!avatar) throw new NotFoundError('Avatar of user', userId);
  return avatar;
}
