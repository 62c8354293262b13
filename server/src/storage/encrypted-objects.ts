import { randomUUID } from 'node:crypto';

import { deriveKey, getKeyId } from '../lib/encryption.js';
import type { ByteRange, ByteSource, ByteStream, ObjectStore } from './object-store.js';
import {
  decryptSegments,
  ENCRYPTED_SEGMENT_BYTES,
  encryptSegments,
  SEGMENT_BYTES,
  TAG_BYTES,
} from './segment-cipher.js';

interface StorageContext {
  objectStore: ObjectStore;
  config: { encryptionKey: Buffer };
}

export interface StoredObject {
  objectKey: string;
  /** The size of the plaintext. */
  sizeBytes: number;
}

/** Returns `<uuid>.<key id>`. */
export function createObjectKey({ config }: StorageContext): string {
  return `${randomUUID()}.${getKeyId(config.encryptionKey)}`;
}

/** Each object has a cipher key of its own, so one object cannot be substituted for another. */
function deriveCipherKey({ config }: StorageContext, objectKey: string): Buffer {
  const keyId = getKeyId(config.encryptionKey);
  if (!objectKey.endsWith(`.${keyId}`)) throw new Error(`objectKey "${objectKey}" does not end in the keyId ${keyId}`);
  return deriveKey(config.encryptionKey, `object:${objectKey}`);
}

const getSegmentIndex = (byteOffset: number) => Math.floor(byteOffset / SEGMENT_BYTES);

/** `objectKey` must be a fresh result of `createObjectKey`, also on a retry. */
export function writeEncryptedObject(context: StorageContext, objectKey: string, content: ByteSource): Promise<void> {
  return context.objectStore.writeObject(objectKey, encryptSegments(deriveCipherKey(context, objectKey), content));
}

/** Reads only the segments that overlap `range`, and throws at the first one that fails authentication. */
export async function* readEncryptedObject(
  context: StorageContext,
  { objectKey, sizeBytes }: StoredObject,
  range: ByteRange = { start: 0, end: sizeBytes - 1 },
): ByteStream {
  const firstIndex = getSegmentIndex(range.start);
  // A read to the end includes the last segment even if that is empty, because its tag authenticates the length.
  const lastIndex = getSegmentIndex(range.end === sizeBytes - 1 ? sizeBytes : range.end);
  const encryptedSizeBytes = sizeBytes + (getSegmentIndex(sizeBytes) + 1) * TAG_BYTES;
  const cipherKey = deriveCipherKey(context, objectKey);
  const ciphertext = context.objectStore.readObject(objectKey, {
    start: firstIndex * ENCRYPTED_SEGMENT_BYTES,
    end: Math.min((lastIndex + 1) * ENCRYPTED_SEGMENT_BYTES, encryptedSizeBytes) - 1,
  });

  let segmentOffset = firstIndex * SEGMENT_BYTES;
  for await (const segment of decryptSegments(cipherKey, ciphertext, { firstIndex, lastIndex })) {
    yield segment.subarray(Math.max(range.start - segmentOffset, 0), range.end + 1 - segmentOffset);
    segmentOffset += SEGMENT_BYTES;
  }
}
