import { and, arrayContains, eq, inArray, lt, sql } from 'drizzle-orm';

import type { Queryable } from '../../db/connection.js';
import { files, fileVersions } from '../../db/schema/files.js';
import { hasAttachments, messages, type PhotoSize } from '../../db/schema/messages.js';
import { addMilliseconds, DAY_MS } from '../../lib/clock.js';
import { ValidationError } from '../../lib/errors.js';
import type { Actor, ServerContext } from '../context.js';
import { changeRooms, type RoomTransaction } from '../rooms/change-room.js';
import { matchOpenableFiles } from './access.js';
import { deleteFiles } from './delete-files.js';
import { isCurrentVersion } from './read-files.js';

// Long enough for a message that waits in the outbox of a phone without a connection.
const UNSENT_ATTACHMENT_LIFETIME_MS = 7 * DAY_MS;

interface Attachments {
  photoSizes: PhotoSize[];
  /** The attachments that no earlier message has sent. */
  unsentFileIds: string[];
}

/** Throws unless each of `fileIds` is a file of the locked room that `sender` may open. */
export async function requireAttachments(
  { database, room }: RoomTransaction,
  sender: Actor,
  fileIds: string[],
): Promise<Attachments> {
  if (fileIds.length === 0) return { photoSizes: [], unsentFileIds: [] };
  const rows = await database
    .select({ id: files.id, access: files.access, sequence: files.sequence, thumbnail: fileVersions.thumbnail })
    .from(files)
    .innerJoin(fileVersions, isCurrentVersion)
    .where(and(inArray(files.id, fileIds), eq(files.roomId, room.id), matchOpenableFiles(sender)));
  if (rows.length < fileIds.length) {
    const detail = `attachmentIds must be distinct files of room "${room.id}" that the sender may open`;
    throw new ValidationError('attachmentIds', 'invalid_attachment', detail);
  }

  return {
    // Every member receives the message, so it reveals nothing about a restricted file.
    photoSizes: rows.flatMap(({ id, access, thumbnail }) =>
      thumbnail && access === 'room' ? { fileId: id, ...thumbnail.imageSize } : [],
    ),
    unsentFileIds: rows.filter((row) => row.sequence === null).map((row) => row.id),
  };
}

/** Returns the id of a message that has the file among its attachments. */
export async function findAttachingMessageId(database: Queryable, fileId: string): Promise<string | undefined> {
  const [message] = await database
    .select({ id: messages.id })
    .from(messages)
    .where(and(hasAttachments, arrayContains(messages.attachmentIds, [fileId])));
  return message?.id;
}

/** Deletes the attachments that only `messageIds` refer to. Call it before their `attachmentIds` are cleared. */
export async function deleteMessageAttachments(transaction: RoomTransaction, messageIds: string[]): Promise<void> {
  const isErasedMessage = inArray(messages.id, messageIds);
  const rows = await transaction.database
    .select({ attachmentIds: messages.attachmentIds })
    .from(messages)
    .where(and(isErasedMessage, hasAttachments));
  if (rows.length === 0) return;

  const isAttached = inArray(
    files.id,
    rows.flatMap((row) => row.attachmentIds),
  );
  await deleteFiles(
    transaction,
    sql`${isAttached} and ${files.purpose} = 'attachment' and not exists (
      select from ${messages}
      where ${hasAttachments} and ${messages.attachmentIds} @> array[${files.id}] and not ${isErasedMessage}
    )`,
  );
}

/** Deletes the attachments that were uploaded from a composer and never sent. */
export async function deleteUnsentAttachments(context: ServerContext): Promise<void> {
  const cutoff = addMilliseconds(context.clock.getCurrentTime(), -UNSENT_ATTACHMENT_LIFETIME_MS);
  const isExpiredVersion = and(isCurrentVersion, lt(fileVersions.createdAt, cutoff));
  const isExpired = sql`${files.sequence} is null and exists (select from ${fileVersions} where ${isExpiredVersion})`;
  const affectedRooms = await context.database.selectDistinct({ id: files.roomId }).from(files).where(isExpired);
  await changeRooms(context, affectedRooms, (transaction) => deleteFiles(transaction, isExpired));
}
