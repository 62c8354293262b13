import { and, desc, eq, isNotNull, isNull, lt, type SQL } from 'drizzle-orm';

import type { Queryable } from '../../db/connection.js';
import { files, fileVersions, type FileRow, type FileVersionRow } from '../../db/schema/files.js';
import { ForbiddenError, NotFoundError } from '../../lib/errors.js';
import { createPage, type List } from '../../lib/schemas.js';
import type { Actor, ServerContext } from '../context.js';
import { requireRoomAccess } from '../rooms/access.js';
import { matchOpenableFiles, requireFileAccess } from './access.js';
import type { FileEntry, FileListQuery, FileVersion, RoomFile } from './schemas.js';

const PAGE_SIZE = 50;

interface FileWithVersion {
  file: FileRow;
  version: FileVersionRow;
}

export const isCurrentVersion = and(eq(fileVersions.fileId, files.id), eq(fileVersions.version, files.currentVersion));

export function matchFolder(folderId: string | undefined): SQL {
  return folderId ? eq(files.folderId, folderId) : isNull(files.folderId);
}

function serializeContent({ mime, sizeBytes, thumbnail, uploadedBy }: FileVersionRow) {
  return { mime, sizeBytes, imageSize: thumbnail?.imageSize ?? null, uploadedBy };
}

function serializeListedFields({ id, roomId, folderId, name, access }: FileRow) {
  return { id, roomId, folderId, name, access };
}

export function serializeFile({ file, version }: FileWithVersion): RoomFile {
  const { purpose, allowedUserIds, currentVersion, versionCount, createdBy } = file;
  return {
    ...serializeListedFields(file),
    ...serializeContent(version),
    isLocked: false,
    purpose,
    allowedUserIds,
    currentVersion,
    versionCount,
    uploadedAt: version.createdAt.toISOString(),
    createdBy,
  };
}

function serializeFileEntry(row: FileWithVersion & { canOpen: boolean }): FileEntry {
  return row.canOpen ? serializeFile(row) : { ...serializeListedFields(row.file), isLocked: true };
}

function selectFileEntries(database: Queryable, actor: Actor) {
  return database
    .select({ file: files, version: fileVersions, canOpen: matchOpenableFiles(actor) })
    .from(files)
    .innerJoin(fileVersions, isCurrentVersion);
}

/** Returns the file as `actor` sees it in a list. Checks no access to the room. */
export async function getFileEntry(database: Queryable, actor: Actor, fileId: string): Promise<FileEntry> {
  const [row] = await selectFileEntries(database, actor).where(eq(files.id, fileId));
  if (!row) throw new NotFoundError('File', fileId);
  return serializeFileEntry(row);
}

export async function getFile({ database }: ServerContext, actor: Actor, fileId: string): Promise<RoomFile> {
  const entry = await getFileEntry(database, actor, fileId);
  await requireRoomAccess(database, actor, entry.roomId, 'read');
  if (entry.isLocked) throw new ForbiddenError();
  return entry;
}

/** Lists one folder, or the room's sent attachments, latest upload first. */
export async function listFiles(
  { database }: ServerContext,
  actor: Actor,
  { roomId, folderId, purpose = 'document', cursor }: FileListQuery & { roomId: string },
): Promise<List<FileEntry>> {
  await requireRoomAccess(database, actor, roomId, 'read');
  const isOnPage = cursor === undefined ? isNotNull(files.sequence) : lt(files.sequence, cursor);
  const rows = await selectFileEntries(database, actor)
    .where(and(eq(files.roomId, roomId), eq(files.purpose, purpose), matchFolder(folderId), isOnPage))
    // `IS NULL` does not make folderId a constant to the planner, so the index is used only if the order names it.
    .orderBy(desc(files.folderId), desc(files.sequence))
    .limit(PAGE_SIZE + 1);
  const { items, nextCursor } = createPage(rows, PAGE_SIZE, (row) => String(row.file.sequence));
  return { items: items.map(serializeFileEntry), nextCursor };
}

export async function listFileVersions(
  { database }: ServerContext,
  actor: Actor,
  fileId: string,
): Promise<List<FileVersion>> {
  await requireFileAccess(database, actor, fileId);
  const rows = await database
    .select()
    .from(fileVersions)
    .where(eq(fileVersions.fileId, fileId))
    .orderBy(desc(fileVersions.version));
  const items = rows.map((row) => ({
    fileId,
    version: row.version,
    ...serializeContent(row),
    createdAt: row.createdAt.toISOString(),
  }));
  return { items, nextCursor: null };
}

/** Returns the rows from which a download or a thumbnail is served. */
export async function requireFileVersion(
  { database }: ServerContext,
  actor: Actor,
  { fileId, version }: { fileId: string; version?: number },
): Promise<FileWithVersion> {
  const file = await requireFileAccess(database, actor, fileId);
  const versionNumber = version ?? file.currentVersion;
  const [row] = await database
    .select()
    .from(fileVersions)
    .where(and(eq(fileVersions.fileId, fileId), eq(fileVersions.version, versionNumber)));
  if (!row) throw new NotFoundError('FileVersion', `${fileId}/${versionNumber}`);
  return { file, version: row };
}

/** Returns undefined for a restricted file, which never reaches a bot or a webhook. Checks no access to the room. */
export async function findUnrestrictedFile(database: Queryable, fileId: string): Promise<RoomFile | undefined> {
  const [row] = await database
    .select({ file: files, version: fileVersions })
    .from(files)
    .innerJoin(fileVersions, isCurrentVersion)
    .where(and(eq(files.id, fileId), eq(files.access, 'room')));
  return row && serializeFile(row);
}
