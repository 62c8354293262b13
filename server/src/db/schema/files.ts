import { sql } from 'drizzle-orm';
import {
  bigint,
  index,
  integer,
  jsonb,
  pgEnum,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
  type AnyPgColumn,
} from 'drizzle-orm/pg-core';

import { idColumn, searchVectorColumn, timestampColumn } from './columns.js';
import { rooms } from './rooms.js';
import { users } from './users.js';

export const FOLDER_NAME_INDEX = 'folders_name_unique';
export const FILE_NAME_INDEX = 'files_name_unique';

export const fileAccess = pgEnum('file_access', ['room', 'members', 'owners']);
export const filePurpose = pgEnum('file_purpose', ['document', 'attachment']);

export const folders = pgTable(
  'folders',
  {
    id: idColumn(),
    roomId: uuid()
      .notNull()
      .references(() => rooms.id, { onDelete: 'cascade' }),
    parentId: uuid().references((): AnyPgColumn => folders.id),
    name: text().notNull(),
    /** `foldCase(name)`. */
    normalizedName: text().notNull(),
  },
  // Nulls are distinct in a unique index, so the room's id represents the top level.
  (table) => [
    uniqueIndex(FOLDER_NAME_INDEX).on(table.roomId, table.normalizedName, sql`coalesce(parent_id, room_id)`),
    index('folders_parent_index').on(table.parentId),
  ],
);

export const files = pgTable(
  'files',
  {
    id: idColumn(),
    roomId: uuid()
      .notNull()
      // No cascade: the objects of a file must be recorded for deletion before its row is deleted.
      .references(() => rooms.id),
    folderId: uuid().references(() => folders.id),
    purpose: filePurpose().notNull(),
    name: text().notNull(),
    /** `foldCase(name)`. */
    normalizedName: text().notNull(),
    searchVector: searchVectorColumn().notNull(),
    /** The room event of the latest upload; orders the lists. Null for an attachment that has not been sent. */
    sequence: bigint({ mode: 'number' }),
    currentVersion: integer().notNull().default(1),
    /** Also the highest version, because a version is never deleted on its own. */
    versionCount: integer().notNull().default(1),
    access: fileAccess().notNull().default('room'),
    allowedUserIds: uuid().array().notNull().default([]),
    /** No foreign key: it names a user or a service account, as does a version's `uploadedBy`. */
    createdBy: uuid().notNull(),
  },
  (table) => [
    uniqueIndex(FILE_NAME_INDEX)
      .on(table.roomId, table.normalizedName, sql`coalesce(folder_id, room_id)`)
      .where(sql`purpose = 'document'`),
    index('files_list_index').on(table.roomId, table.purpose, table.folderId, table.sequence),
    index('files_folder_index').on(table.folderId),
    index('files_search_index').using('gin', table.searchVector),
    index('files_unsent_index')
      .on(table.roomId)
      .where(sql`sequence is null`),
  ],
);

export interface Thumbnail {
  objectKey: string;
  sizeBytes: number;
  /** The upright size in pixels of the original image. */
  imageSize: { width: number; height: number };
}

export const fileVersions = pgTable(
  'file_versions',
  {
    fileId: uuid()
      .notNull()
      .references(() => files.id, { onDelete: 'cascade' }),
    version: integer().notNull(),
    objectKey: text().notNull(),
    sizeBytes: bigint({ mode: 'number' }).notNull(),
    mime: text().notNull(),
    thumbnail: jsonb().$type<Thumbnail>(),
    clientTempId: text(),
    uploadedBy: uuid().notNull(),
    createdAt: timestampColumn().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.fileId, table.version] }),
    index('file_versions_client_temp_id_index').on(table.uploadedBy, table.clientTempId),
  ],
);

export const avatars = pgTable('avatars', {
  userId: uuid()
    .primaryKey()
    .references(() => users.id),
  objectKey: text().notNull(),
  sizeBytes: integer().notNull(),
});

/** Objects that no version or avatar refers to: uploads that have not finished, and deletions that have not run. */
export const unreferencedObjects = pgTable('unreferenced_objects', {
  objectKey: text().primaryKey(),
  deleteAfter: timestampColumn().notNull(),
});

export type FileRow = typeof files.$inferSelect;
export type FileVersionRow = typeof fileVersions.$inferSelect;
