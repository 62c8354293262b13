import type { IncomingHttpHeaders } from 'node:http';

import { HttpError } from '../../../lib/errors.js';

export interface IncomingRequest {
  headers: IncomingHttpHeaders;
  /** The bytes as received, which is what a signature covers. */
  rawBody: Buffer;
}

// Serializing recurses once per level, so a much deeper payload would overflow the stack.
const MAX_PAYLOAD_DEPTH = 64;
// Formatting visits every value, and blocks other requests meanwhile.
const MAX_PAYLOAD_VALUES = 25_000;

/** Returns an empty string for an absent header. */
export function getHeader({ headers }: IncomingRequest, name: string): string {
  return String(headers[name] ?? '');
}

function requireBoundedPayload(payload: unknown): void {
  let valueCount = 0;
  let levelValues = [payload];
  for (let depth = 0; levelValues.length > 0; depth++) {
    valueCount += levelValues.length;
    if (depth > MAX_PAYLOAD_DEPTH || valueCount > MAX_PAYLOAD_VALUES) {
      const detail = `The payload has more than ${MAX_PAYLOAD_DEPTH} levels or more than ${MAX_PAYLOAD_VALUES} values`;
      throw new HttpError(400, 'invalid_payload', detail);
    }
    levelValues = levelValues.flatMap((value) => (value && typeof value === 'object' ? Object.values(value) : []));
  }
}

function parseJson(text: string): unknown {
  let payload: unknown;
  try {
    payload = JSON.parse(text);
  } catch {
    throw new HttpError(400, 'invalid_payload', 'The payload is not valid JSON, expected for example {"text":"Hello"}');
  }
  requireBoundedPayload(payload);
  return payload;
}

/** Reads JSON, a form whose `payload` field holds JSON, or a form's own fields. */
export function parsePayload(request: IncomingRequest): unknown {
  const text = request.rawBody.toString().trim();
  const isForm = getHeader(request, 'content-type').toLowerCase().startsWith('application/x-www-form-urlencoded');
  // `curl --data` labels JSON as a form.
  if (!isForm || text === '' || /^[{[]/.test(text)) return parseJson(text);

  const fields = Object.fromEntries(new URLSearchParams(text));
  return fields.payload === undefined ? fields : parseJson(fields.payload);
}
