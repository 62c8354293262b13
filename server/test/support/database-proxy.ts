import { connect, createServer, type Socket } from 'node:net';

import { expect, onTestFinished } from 'vitest';

import { listenOnFreePort, LOOPBACK_HOST } from '../../dev/loopback.js';
import { getWorkerDatabaseUrl } from './database.js';

const REFUSED_CONNECTIONS_PER_RESTART = 20;

/** Starts a TCP proxy to this worker's database, so that a test can break connections and leave PostgreSQL running. */
export async function startDatabaseProxy() {
  const targetUrl = new URL(getWorkerDatabaseUrl());
  const clientSockets = new Set<Socket>();
  let remainingRefusalCount = 0;
  let pendingFault: { responseText: string; breakConnection(clientSocket: Socket): void } | undefined;

  const proxy = createServer({ noDelay: true }, (clientSocket) => {
    if (remainingRefusalCount > 0) {
      remainingRefusalCount--;
      return clientSocket.destroy();
    }
    const databaseSocket = connect({ host: targetUrl.hostname, port: Number(targetUrl.port || 5432), noDelay: true });
    const closeSockets = () => {
      clientSockets.delete(clientSocket.destroy());
      databaseSocket.destroy();
    };
    clientSockets.add(clientSocket);
    for (const socket of [clientSocket, databaseSocket]) socket.on('error', closeSockets).on('close', closeSockets);

    clientSocket.pipe(databaseSocket);
    databaseSocket.on('data', (chunk) => {
      if (!pendingFault || !chunk.includes(pendingFault.responseText)) return clientSocket.write(chunk);
      pendingFault.breakConnection(clientSocket);
      pendingFault = undefined;
    });
  });
  const proxyUrl = new URL(targetUrl);
  proxyUrl.host = `${LOOPBACK_HOST}:${await listenOnFreePort(proxy)}`;

  const dropConnections = () => clientSockets.forEach((socket) => socket.destroy());
  onTestFinished(() => {
    proxy.close();
    dropConnections();
  });

  return {
    url: proxyUrl.href,
    /** The next connection on which PostgreSQL sends `responseText` closes instead of delivering it. */
    closeOnResponse(responseText: string) {
      pendingFault = { responseText, breakConnection: (socket) => socket.destroy() };
    },
    /** The next connection on which PostgreSQL sends `responseText` stays open, and delivers nothing from then on. */
    stallOnResponse(responseText: string) {
      pendingFault = { responseText, breakConnection: (socket) => socket.cork() };
    },
    /** Drops every connection, and refuses the next few. */
    async simulateRestart() {
      remainingRefusalCount = REFUSED_CONNECTIONS_PER_RESTART;
      dropConnections();
      await expect.poll(() => remainingRefusalCount).toBe(0);
    },
  };
}
