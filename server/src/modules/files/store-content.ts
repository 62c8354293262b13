import { buffer } from 'node:stream/consumers';

import type { FileVersionRow, Thumbnail } from '../../db/schema/files.js';
import { HttpError } from '../../lib/errors.js';
import { readEncryptedObject, type StoredObject } from '../../storage/encrypted-objects.js';
import type { ByteSource, ByteStream } from '../../storage/object-store.js';
import type { ServerContext } from '../context.js';
import { getWorkspace } from '../workspace/read-workspace.js';
import { detectMime, MIME_SAMPLE_BYTES } from './detect-mime.js';
import type { ObjectUpload } from './object-upload.js';
import { MAX_IMAGE_BYTES, resizeImage } from './resize-image.js';

const THUMBNAIL_OPTIONS = { width: 800, height: 800, fit: 'inside', withoutEnlargement: true } as const;

export type StoredContent = Pick<FileVersionRow, 'objectKey' | 'sizeBytes' | 'mime' | 'thumbnail'>;

/** Passes `content` through, and throws as soon as it exceeds `maxBytes`. */
export async function* limitSize(content: ByteSource, maxBytes: number): ByteStream {
  let sizeBytes = 0;
  for await (const chunk of content) {
    sizeBytes += chunk.length;
    if (sizeBytes > maxBytes) throw new HttpError(413, 'file_too_large', `file exceeds the limit of ${maxBytes} bytes`);
    yield chunk;
  }
}

async function storeThumbnail(
  context: ServerContext,
  upload: ObjectUpload,
  original: StoredObject,
): Promise<Thumbnail | null> {
  // One image at a time, so that memory use does not grow with the number of uploads.
  const image = await context.thumbnailQueue.run('thumbnail', async () =>
    resizeImage(await buffer(readEncryptedObject(context, original)), THUMBNAIL_OPTIONS),
  );
  if (!image) return null;
  const objectKey = await upload.writeObject([image.content]);
  return { objectKey, sizeBytes: image.content.length, imageSize: image.originalSize };
}

/** Streams `content` into the store within the workspace's size limit, and adds a thumbnail if it is an image. */
export async function storeContent(
  context: ServerContext,
  upload: ObjectUpload,
  content: ByteSource,
): Promise<StoredContent> {
  const { maxUploadBytes } = await getWorkspace(context);
  const sampleChunks: Buffer[] = [];
  let sizeBytes = 0;

  async function* inspectContent(): ByteStream {
    for await (const chunk of limitSize(content, maxUploadBytes)) {
      if (sizeBytes < MIME_SAMPLE_BYTES) sampleChunks.push(chunk.subarray(0, MIME_SAMPLE_BYTES - sizeBytes));
      sizeBytes += chunk.length;
      yield chunk;
    }
  }

  const objectKey = await upload.writeObject(inspectContent());
  const mime = await detectMime(Buffer.concat(sampleChunks));
  const isResizable = mime.startsWith('image/') && sizeBytes <= MAX_IMAGE_BYTES;
  const thumbnail = isResizable ? await storeThumbnail(context, upload, { objectKey, sizeBytes }) : null;
  return { objectKey, sizeBytes, mime, thumbnail };
}
