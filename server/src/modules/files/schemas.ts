import { Readable } from 'node:stream';

import { z } from 'zod';

import { fileAccess, filePurpose } from '../../db/schema/files.js';
import { createListSchema, idSchema, integerCursorSchema, timestampSchema } from '../../lib/schemas.js';
import { createNameSchema, createTextSchema, nameSchema } from '../../lib/text.js';

const MAX_ALLOWED_USERS = 1000;

// A bidirectional control character can make "gpj.exe" read as "exe.jpg".
const fileNameSchema = createNameSchema(255).overwrite((name) => name.replace(/\p{Bidi_Control}/gu, ''));
const versionSchema = z.int32().min(1);
const accessSchema = z.enum(fileAccess.enumValues).meta({ id: 'FileAccess' });
const purposeSchema = z.enum(filePurpose.enumValues).meta({
  id: 'FilePurpose',
  description: 'A `document` is in the Files tab; an `attachment` belongs to its messages',
});

export const imageSizeSchema = z.object({ width: z.int(), height: z.int() });

const listedFileFields = {
  id: z.uuid(),
  roomId: z.uuid(),
  folderId: z.uuid().nullable(),
  name: z.string(),
  access: accessSchema,
};

const contentFields = {
  mime: z.string().describe('Detected from the bytes. All text, including HTML and SVG, is `text/plain`.'),
  sizeBytes: z.int(),
  imageSize: imageSizeSchema.nullable().describe('Upright size in pixels; set if and only if there is a thumbnail'),
  uploadedBy: z.uuid(),
};

export const fileSchema = z
  .object({
    ...listedFileFields,
    ...contentFields,
    isLocked: z.literal(false),
    purpose: purposeSchema,
    allowedUserIds: z.array(z.uuid()),
    currentVersion: z.int(),
    versionCount: z.int(),
    uploadedAt: timestampSchema,
    createdBy: z.uuid().describe('The uploader of version 1, who may delete the file and change its access'),
  })
  .meta({ id: 'File', description: 'The content and upload fields are those of `currentVersion`' });

const lockedFileSchema = z
  .object({ ...listedFileFields, isLocked: z.literal(true) })
  .meta({ id: 'LockedFile', description: 'A file that the caller may not open' });

export const fileEntrySchema = z
  .discriminatedUnion('isLocked', [fileSchema, lockedFileSchema])
  .meta({ id: 'FileEntry' });

export const filePageSchema = createListSchema(fileEntrySchema).meta({ id: 'FilePage' });

export const fileVersionSchema = z
  .object({ fileId: z.uuid(), version: z.int(), ...contentFields, createdAt: timestampSchema })
  .meta({ id: 'FileVersion' });

export const filePartSchema = z.object({
  file: z
    .instanceof(Readable, { error: 'Invalid input: expected a file part after all other fields' })
    .meta({ type: 'string', format: 'binary', description: 'Must be the last part' }),
});

export const uploadFileSchema = z.object({
  roomId: idSchema,
  name: fileNameSchema,
  folderId: idSchema.optional().describe('Ignored for an attachment'),
  access: accessSchema.optional(),
  purpose: purposeSchema.optional(),
  clientTempId: createTextSchema({ max: 100 }).optional().describe('Repeating it adds no further version'),
  ...filePartSchema.shape,
});

export const updateFileSchema = z
  .object({
    name: fileNameSchema,
    folderId: idSchema.nullable().describe('Null is the top level. Moving an attachment makes it a document.'),
    access: accessSchema,
    allowedUserIds: z.array(idSchema).max(MAX_ALLOWED_USERS).describe('Room members; applies to `members` access'),
    currentVersion: versionSchema,
  })
  .partial();

export const fileListQuerySchema = z.object({
  folderId: idSchema.optional().describe('The top level by default'),
  purpose: purposeSchema.optional(),
  cursor: integerCursorSchema.optional(),
});

export const versionQuerySchema = z.object({
  version: z.coerce.number().pipe(versionSchema).optional().describe('The current version by default'),
});

export const folderSchema = z
  .object({
    id: z.uuid(),
    roomId: z.uuid(),
    parentId: z.uuid().nullable(),
    name: z.string(),
    fileCount: z.int().describe('Excludes the files of subfolders'),
  })
  .meta({ id: 'Folder' });

export const folderListSchema = createListSchema(folderSchema)
  .extend({ attachmentCount: z.int().describe("The number of files that were sent in the room's chat") })
  .meta({ id: 'FolderList' });

export const createFolderSchema = z.object({ name: nameSchema, parentId: idSchema.nullish() });

export const updateFolderSchema = createFolderSchema.partial();

/** Named `RoomFile` because `File` is a global. */
export type RoomFile = z.infer<typeof fileSchema>;
export type FileEntry = z.infer<typeof fileEntrySchema>;
export type FileVersion = z.infer<typeof fileVersionSchema>;
export type UploadFields = Omit<z.infer<typeof uploadFileSchema>, 'file'>;
export type UpdateFileInput = z.infer<typeof updateFileSchema>;
export type FileListQuery = z.infer<typeof fileListQuerySchema>;
export type Folder = z.infer<typeof folderSchema>;
export type FolderList = z.infer<typeof folderListSchema>;
export type CreateFolderInput = z.infer<typeof createFolderSchema>;
export type UpdateFolderInput = z.infer<typeof updateFolderSchema>;
