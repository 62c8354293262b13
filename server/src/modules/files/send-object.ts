import { Readable } from 'node:stream';

import type { FastifyReply } from 'fastify';
import { z } from 'zod';

import { HttpError } from '../../lib/errors.js';
import { hashToken } from '../../lib/tokens.js';
import { readEncryptedObject, type StoredObject } from '../../storage/encrypted-objects.js';
import type { ByteRange } from '../../storage/object-store.js';
import type { ServerContext } from '../context.js';

const SINGLE_RANGE_PATTERN = /^bytes=(?:(\d+)-(\d*)|-(\d+))$/i;

const binaryContent = { '*/*': { schema: z.unknown().meta({ type: 'string', format: 'binary' }) } };

export const objectResponseSchemas = {
  200: { description: 'The whole content', content: binaryContent },
  206: { description: 'The part that the `Range` header names', content: binaryContent },
};

/** Returns undefined for anything but one byte range; RFC 9110 lets a server ignore such a header. */
function parseRange(rangeHeader: string | undefined, sizeBytes: number): ByteRange | undefined {
  const match = rangeHeader?.match(SINGLE_RANGE_PATTERN);
  if (!match) return undefined;
  const [, start, end, suffixLength] = match;
  const lastOffset = sizeBytes - 1;
  if (suffixLength) return { start: Math.max(sizeBytes - Number(suffixLength), 0), end: lastOffset };
  return { start: Number(start), end: end ? Math.min(Number(end), lastOffset) : lastOffset };
}

/** Streams the decrypted object, or the part of it that the request's `Range` header names. */
export function sendObject(
  context: ServerContext,
  reply: FastifyReply,
  object: StoredObject,
  mime: string,
): FastifyReply {
  const { sizeBytes } = object;
  const { range: rangeHeader, 'if-range': expectedEntityTag } = reply.request.headers;
  // A download that resumes after a new version has become current must start again.
  const entityTag = `"${hashToken(object.objectKey)}"`;
  const isSameObject = !expectedEntityTag || expectedEntityTag === entityTag;
  const range = isSameObject ? parseRange(rangeHeader, sizeBytes) : undefined;

  if (range && range.start > range.end) {
    reply.header('content-range', `bytes */${sizeBytes}`);
    throw new HttpError(416, 'range_not_satisfiable', `Range "${rangeHeader}" selects none of ${sizeBytes} bytes`);
  }
  if (range) reply.code(206).header('content-range', `bytes ${range.start}-${range.end}/${sizeBytes}`);
  const contentLength = range ? range.end - range.start + 1 : sizeBytes;
  return reply
    .headers({ 'accept-ranges': 'bytes', 'content-length': contentLength, 'content-type': mime, etag: entityTag })
    .send(Readable.from(readEncryptedObject(context, object, range), { objectMode: false }));
}
