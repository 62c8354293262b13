import { once } from 'node:events';
import { createServer, type Server } from 'node:net';

export const LOOPBACK_HOST = '127.0.0.1';

/** Listens on a free loopback port, and returns it. */
export async function listenOnFreePort(server: Server): Promise<number> {
  await once(server.listen(0, LOOPBACK_HOST), 'listening');
  const address = server.address();
  if (typeof address !== 'object' || !address) throw new Error(`address is ${address}, expected a TCP address`);
  return address.port;
}

export async function findFreePort(): Promise<number> {
  const server = createServer();
  const port = await listenOnFreePort(server);
  await once(server.close(), 'close');
  return port;
}
