import type { Readable } from 'node:stream';

import multipart from '@fastify/multipart';
import type { FastifyRequest } from 'fastify';
import fastifyPlugin from 'fastify-plugin';

import { HttpError } from '../../lib/errors.js';
import type { ByteStream } from '../../storage/object-store.js';

// The parser would truncate a file at `fileSize` without an error, so `limitSize` enforces the limit instead.
const PARSER_LIMITS = { fileSize: Infinity, files: 1, fields: 10, fieldSize: 4096 };

function createMalformedBodyError(cause: unknown): HttpError {
  return new HttpError(400, 'invalid_multipart', `The multipart body is malformed or incomplete: ${cause}`);
}

/** Returns the fields up to and including the first file, whose value is its unread stream. */
async function readLeadingParts(request: FastifyRequest): Promise<Record<string, unknown>> {
  const body: Record<string, unknown> = {};
  try {
    for await (const part of request.parts()) {
      body[part.fieldname] = part.type === 'file' ? part.file : part.value;
      if (part.type === 'file') break;
    }
  } catch (error) {
    throw createMalformedBodyError(error);
  }
  return body;
}

/** Reads a file part. A dropped connection or a missing boundary is the client's error and not the server's. */
export async function* readFilePart(file: Readable): ByteStream {
  try {
    yield* file;
  } catch (error) {
    throw createMalformedBodyError(error);
  }
}

/** Lets a route validate a multipart body with its `body` schema, without buffering the file. */
export const multipartBodyPlugin = fastifyPlugin(async (app) => {
  await app.register(multipart, { limits: PARSER_LIMITS });
  app.addHook('preValidation', async (request) => {
    if (request.isMultipart()) request.body = await readLeadingParts(request);
  });
  // A phone reads the response only after it has sent the whole body, so the rest of a refused upload is discarded.
  app.addHook('onSend', async (request) => {
    if (request.isMultipart()) request.raw.unpipe().resume();
  });
});
