import { once } from 'node:events';
import { request as createRequest } from 'node:http';

import { onTestFinished } from 'vitest';

import { encodeMultipart, type TestUpload } from './files.js';
import type { TestServer } from './server.js';

/** Sends the first half of an upload over a real socket, and lets the test finish or abort it. */
export async function startStreamedUpload(server: TestServer, { token }: { token: string }, upload: TestUpload) {
  const { body, headers } = await encodeMultipart({ name: 'large.bin', content: Buffer.alloc(1_000_000), ...upload });
  const request = createRequest(`${server.url}/files`, {
    method: 'POST',
    headers: { ...headers, 'content-length': body.length, authorization: `Bearer ${token}` },
  });
  // Destroying a request emits an error.
  request.on('error', () => {});
  onTestFinished(() => void request.destroy());

  const statusCode = new Promise((resolve) =>
    request.on('response', (response) => resolve(response.resume().statusCode)),
  );
  const splitOffset = Math.floor(body.length / 2);
  request.write(body.subarray(0, splitOffset));
  return {
    statusCode,
    abortUpload: () => request.destroy(),
    finishUpload: () => once(request.end(body.subarray(splitOffset)), 'finish'),
  };
}
