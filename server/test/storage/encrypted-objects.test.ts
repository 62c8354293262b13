import { createHash } from 'node:crypto';
import { buffer } from 'node:stream/consumers';

import fc from 'fast-check';
import { expect, it } from 'vitest';

import { createObjectKey, readEncryptedObject, writeEncryptedObject } from '../../src/storage/encrypted-objects.js';
import type { ByteRange, ObjectStore } from '../../src/storage/object-store.js';
import { ENCRYPTED_SEGMENT_BYTES, SEGMENT_BYTES } from '../../src/storage/segment-cipher.js';

const PROPERTY_OPTIONS = { seed: 20270109, numRuns: 200 };

/** Half of the offsets are within two bytes of a segment boundary. */
const createOffsetArbitrary = (segmentBytes: number) =>
  fc.oneof(
    fc.nat(4 * segmentBytes),
    fc
      .tuple(fc.nat(4), fc.integer({ min: -2, max: 2 }))
      .map(([index, delta]) => Math.max(index * segmentBytes + delta, 0)),
  );
const plainOffsets = createOffsetArbitrary(SEGMENT_BYTES);
const encryptedOffsets = createOffsetArbitrary(ENCRYPTED_SEGMENT_BYTES);
const chunkSizes = fc.integer({ min: 500, max: 3 * SEGMENT_BYTES });

async function* splitIntoChunks(bytes: Buffer, chunkSize: number) {
  for (let offset = 0; offset < bytes.length; offset += chunkSize) yield bytes.subarray(offset, offset + chunkSize);
}

/** Writes deterministic content to a store in memory, whose `ciphertext` a test may replace. */
async function createObjectFixture(sizeBytes: number, chunkSize = SEGMENT_BYTES) {
  const stored = { ciphertext: Buffer.alloc(0) };
  const objectStore: ObjectStore = {
    writeObject: async (_objectKey, content) => void (stored.ciphertext = await buffer(content)),
    readObject: (_objectKey, { start, end }) => splitIntoChunks(stored.ciphertext.subarray(start, end + 1), chunkSize),
    deleteObject: async () => {},
  };
  const context = { objectStore, config: { encryptionKey: Buffer.alloc(32, 'key') } };
  const object = { objectKey: createObjectKey(context), sizeBytes };
  const plaintext = createHash('shake256', { outputLength: sizeBytes }).digest();
  await writeEncryptedObject(context, object.objectKey, splitIntoChunks(plaintext, chunkSize));

  const readObject = (range?: ByteRange) => buffer(readEncryptedObject(context, object, range));
  return { context, object, stored, plaintext, readObject };
}

it('decrypts a whole object of any size, however it is chunked', async () => {
  const property = fc.asyncProperty(plainOffsets, chunkSizes, async (sizeBytes, chunkSize) => {
    const { plaintext, readObject } = await createObjectFixture(sizeBytes, chunkSize);

    return (await readObject()).equals(plaintext);
  });
  await fc.assert(property, PROPERTY_OPTIONS);
});

it('decrypts any range of an object of any size', async () => {
  const offsets = fc.tuple(plainOffsets, plainOffsets, plainOffsets);
  const property = fc.asyncProperty(offsets, fc.boolean(), chunkSizes, async (unsortedOffsets, isToEnd, chunkSize) => {
    const [start, middleOffset, lastOffset] = unsortedOffsets.toSorted((first, second) => first - second);
    const end = isToEnd ? lastOffset : middleOffset;
    const { plaintext, readObject } = await createObjectFixture(lastOffset + 1, chunkSize);

    return (await readObject({ start, end })).equals(plaintext.subarray(start, end + 1));
  });
  await fc.assert(property, PROPERTY_OPTIONS);
});

it('refuses an object in which any bit has changed', async () => {
  const property = fc.asyncProperty(plainOffsets, encryptedOffsets, fc.nat(7), async (sizeBytes, offset, bitIndex) => {
    const { stored, readObject } = await createObjectFixture(sizeBytes);

    stored.ciphertext[offset % stored.ciphertext.length] ^= 1 << bitIndex;

    await expect(readObject()).rejects.toThrow('unable to authenticate');
  });
  await fc.assert(property, PROPERTY_OPTIONS);
});

it('refuses an object whose segments are reordered', async () => {
  const orders = fc.shuffledSubarray([0, 1, 2, 3], { minLength: 4 }).filter((order) => order.join('') !== '0123');
  const property = fc.asyncProperty(fc.nat(SEGMENT_BYTES - 1), orders, async (lastSegmentBytes, order) => {
    const { stored, readObject } = await createObjectFixture(3 * SEGMENT_BYTES + lastSegmentBytes);
    const getSegment = (index: number) =>
      stored.ciphertext.subarray(index * ENCRYPTED_SEGMENT_BYTES, (index + 1) * ENCRYPTED_SEGMENT_BYTES);

    stored.ciphertext = Buffer.concat(order.map(getSegment));

    await expect(readObject()).rejects.toThrow('unable to authenticate');
  });
  await fc.assert(property, PROPERTY_OPTIONS);
});

it('refuses an object that is truncated to any length', async () => {
  const property = fc.asyncProperty(plainOffsets, encryptedOffsets, async (sizeBytes, length) => {
    const { stored, readObject } = await createObjectFixture(sizeBytes);

    stored.ciphertext = stored.ciphertext.subarray(0, length % stored.ciphertext.length);

    await expect(readObject()).rejects.toThrow(/authenticat/);
  });
  await fc.assert(property, PROPERTY_OPTIONS);
});

it('refuses a truncation at a segment boundary even if sizeBytes is lowered to match', async () => {
  const { object, stored, readObject } = await createObjectFixture(3 * SEGMENT_BYTES);

  stored.ciphertext = stored.ciphertext.subarray(0, ENCRYPTED_SEGMENT_BYTES);
  object.sizeBytes = SEGMENT_BYTES;

  await expect(readObject()).rejects.toThrow(/authenticat/);
});

it("refuses another object's ciphertext", async () => {
  const { stored, readObject } = await createObjectFixture(100);

  stored.ciphertext = (await createObjectFixture(100)).stored.ciphertext;

  await expect(readObject()).rejects.toThrow('unable to authenticate');
});

it('names the key id when the encryption key differs', async () => {
  const { context, readObject } = await createObjectFixture(100);

  context.config.encryptionKey = Buffer.alloc(32, 'other');

  await expect(readObject()).rejects.toThrow('keyId');
});
