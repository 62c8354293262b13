import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import path from 'node:path';

import sirv from 'sirv';

const EXPORT_DIRECTORY = path.join(__dirname, '../../dev/dist');

/** Serves the exported preview on a free port. */
export async function startPreviewServer(): Promise<{ url: string; stop(): void }> {
  if (!existsSync(EXPORT_DIRECTORY)) throw new Error('dev/dist does not exist. Run `npm run export:preview` first.');
  const server = createServer(sirv(EXPORT_DIRECTORY, { single: true })).listen(0, '127.0.0.1');
  await once(server, 'listening');
  // A listening TCP server always has an AddressInfo.
  const { port } = server.address() as AddressInfo;
  return { url: `http://127.0.0.1:${port}`, stop: () => server.close() };
}
