import { createCipheriv, createDecipheriv } from 'node:crypto';

import type { ByteSource, ByteStream } from './object-store.js';

const ALGORITHM = 'aes-256-gcm';
const NONCE_BYTES = 12;

export const TAG_BYTES = 16;
export const SEGMENT_BYTES = 64 * 1024;
export const ENCRYPTED_SEGMENT_BYTES = SEGMENT_BYTES + TAG_BYTES;

/** The nonce binds a segment to its position and marks the last one, which exposes reordering and truncation. */
function createNonce(segmentIndex: number, isLastSegment: boolean): Buffer {
  const nonce = Buffer.alloc(NONCE_BYTES);
  nonce.writeUInt32BE(segmentIndex);
  nonce.writeUInt8(Number(isLastSegment), NONCE_BYTES - 1);
  return nonce;
}

/**
 * Regroups `source` into full segments followed by one shorter, possibly empty, last segment.
 * All segments share one buffer, so each is valid only until the next is requested.
 */
async function* splitIntoSegments(source: ByteSource, segmentBytes: number): ByteStream {
  const segment = Buffer.allocUnsafe(segmentBytes);
  let filledBytes = 0;
  for await (const chunk of source) {
    let chunkOffset = 0;
    while (chunkOffset < chunk.length) {
      const copiedBytes = chunk.copy(segment, filledBytes, chunkOffset);
      chunkOffset += copiedBytes;
      filledBytes = (filledBytes + copiedBytes) % segmentBytes;
      if (filledBytes === 0) yield segment;
    }
  }
  yield segment.subarray(0, filledBytes);
}

/** Yields the ciphertext and tag of each segment. Nonces restart at 0, so `key` must encrypt only one object. */
export async function* encryptSegments(key: Buffer, plaintext: ByteSource): ByteStream {
  let segmentIndex = 0;
  for await (const segment of splitIntoSegments(plaintext, SEGMENT_BYTES)) {
    const cipher = createCipheriv(ALGORITHM, key, createNonce(segmentIndex++, segment.length < SEGMENT_BYTES));
    yield Buffer.concat([cipher.update(segment), cipher.final(), cipher.getAuthTag()]);
  }
}

/** Yields the plaintext of segments `firstIndex` to `lastIndex`, each only after it has been authenticated. */
export async function* decryptSegments(
  key: Buffer,
  ciphertext: ByteSource,
  { firstIndex, lastIndex }: { firstIndex: number; lastIndex: number },
): ByteStream {
  let segmentIndex = firstIndex;
  for await (const segment of splitIntoSegments(ciphertext, ENCRYPTED_SEGMENT_BYTES)) {
    if (segmentIndex > lastIndex) return;
    const nonce = createNonce(segmentIndex++, segment.length < ENCRYPTED_SEGMENT_BYTES);
    const decipher = createDecipheriv(ALGORITHM, key, nonce, { authTagLength: TAG_BYTES });
    decipher.setAuthTag(segment.subarray(-TAG_BYTES));
    const plaintext = decipher.update(segment.subarray(0, -TAG_BYTES));
    decipher.final();
    yield plaintext;
  }
}
