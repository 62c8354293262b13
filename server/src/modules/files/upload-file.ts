import { and, eq } from 'drizzle-orm';

import type { Queryable } from '../../db/connection.js';
import { getSingleRow } from '../../db/rows.js';
import { files, fileVersions, type FileRow } from '../../db/schema/files.js';
import { ConflictError, ForbiddenError } from '../../lib/errors.js';
import { foldCase } from '../../lib/text.js';
import type { ByteSource } from '../../storage/object-store.js';
import type { Actor, ServerContext } from '../context.js';
import { requireRoomAccess } from '../rooms/access.js';
import { changeRoom, type RoomTransaction } from '../rooms/change-room.js';
import { matchOpenableFiles, requireManageableAccess } from './access.js';
import { createFileNameColumns } from './file-name.js';
import { withObjectUpload } from './object-upload.js';
import { getFileEntry, matchFolder } from './read-files.js';
import { requireFolderInRoom } from './read-folders.js';
import type { FileEntry, UploadFields } from './schemas.js';
import { storeContent, type StoredContent } from './store-content.js';

interface UploadResult {
  file: FileEntry;
  /** False if an earlier request with the same `clientTempId` added the version. */
  isCreated: boolean;
}

async function findRepeatedUpload(
  database: Queryable,
  actor: Actor,
  { roomId, clientTempId }: UploadFields,
): Promise<FileEntry | undefined> {
  if (!clientTempId) return undefined;
  const [row] = await database
    .select({ id: files.id })
    .from(fileVersions)
    .innerJoin(files, eq(files.id, fileVersions.fileId))
    .where(
      and(eq(fileVersions.uploadedBy, actor.id), eq(fileVersions.clientTempId, clientTempId), eq(files.roomId, roomId)),
    );
  return row && getFileEntry(database, actor, row.id);
}

/** Returns the file of which the upload becomes a version. An attachment is always a new file. */
async function findExistingFile(database: Queryable, actor: Actor, fields: UploadFields): Promise<FileRow | undefined> {
  const { roomId, folderId, name, access, purpose } = fields;
  if (purpose === 'attachment') return undefined;
  if (folderId) await requireFolderInRoom(database, { roomId, folderId, field: 'folderId' });

  const hasSameName = and(eq(files.normalizedName, foldCase(name)), matchFolder(folderId));
  const [row] = await database
    .select({ file: files, canOpen: matchOpenableFiles(actor) })
    .from(files)
    .where(and(eq(files.roomId, roomId), eq(files.purpose, 'document'), hasSameName));
  if (!row) return undefined;
  if (!row.canOpen) throw new ForbiddenError();
  if (access && access !== row.file.access) {
    throw new ConflictError('file_access_mismatch', `access is "${access}", but the file has "${row.file.access}"`);
  }
  return row.file;
}

/** Throws if the upload is not allowed, and otherwise tells what it refers to. */
async function checkUpload(database: Queryable, actor: Actor, fields: UploadFields) {
  await requireRoomAccess(database, actor, fields.roomId, 'write');
  const repeatedFile = await findRepeatedUpload(database, actor, fields);
  return repeatedFile ? { repeatedFile } : { existingFile: await findExistingFile(database, actor, fields) };
}

async function insertFile({ database, room }: RoomTransaction, actor: Actor, fields: UploadFields): Promise<FileRow> {
  const { name, access = 'room', purpose = 'document' } = fields;
  const accessColumns = { access, allowedUserIds: access === 'members' ? [actor.id] : [], createdBy: actor.id };
  requireManageableAccess(room.type, accessColumns);
  const folderId = purpose === 'document' ? fields.folderId : null;
  const values = { roomId: room.id, folderId, purpose, ...createFileNameColumns(name), ...accessColumns };
  return getSingleRow(await database.insert(files).values(values).returning());
}

async function incrementVersion({ database }: RoomTransaction, file: FileRow): Promise<FileRow> {
  const version = file.versionCount + 1;
  const changes = { currentVersion: version, versionCount: version };
  return getSingleRow(await database.update(files).set(changes).where(eq(files.id, file.id)).returning());
}

/** Moves the file to the top of its list and appends `file.uploaded`. */
export async function announceUpload(transaction: RoomTransaction, fileId: string): Promise<void> {
  await transaction.database.update(files).set({ sequence: transaction.getNextSequence() }).where(eq(files.id, fileId));
  await transaction.appendEvent({ type: 'file.uploaded', data: { id: fileId } });
}

async function insertVersion(
  transaction: RoomTransaction,
  file: FileRow,
  version: StoredContent & { uploadedBy: string; clientTempId?: string },
): Promise<void> {
  await transaction.database
    .insert(fileVersions)
    .values({ ...version, fileId: file.id, version: file.currentVersion, createdAt: transaction.currentTime });
  if (file.purpose === 'document') await announceUpload(transaction, file.id);
}

/** Creates a file, or adds a version to the file of that name. */
export async function uploadFile(
  context: ServerContext,
  actor: Actor,
  { content, ...fields }: UploadFields & { content: ByteSource },
): Promise<UploadResult> {
  // Checked before the first byte is read, and again under the room's lock, because a transfer can take minutes.
  const initialCheck = await checkUpload(context.database, actor, fields);
  if (initialCheck.repeatedFile) return { file: initialCheck.repeatedFile, isCreated: false };

  return withObjectUpload(context, async (upload) => {
    const storedContent = await storeContent(context, upload, content);
    return changeRoom(context, fields.roomId, async (transaction) => {
      const { repeatedFile, existingFile } = await checkUpload(transaction.database, actor, fields);
      if (repeatedFile) return { file: repeatedFile, isCreated: false };

      const file = existingFile
        ? await incrementVersion(transaction, existingFile)
        : await insertFile(transaction, actor, fields);
      await insertVersion(transaction, file, {
        ...storedContent,
        uploadedBy: actor.id,
        clientTempId: fields.clientTempId,
      });
      await upload.commitObjects(transaction.database);
      return { file: await getFileEntry(transaction.database, actor, file.id), isCreated: true };
    });
  });
}
