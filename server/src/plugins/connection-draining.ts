import type { Socket } from 'node:net';

import fastifyPlugin from 'fastify-plugin';

/**
 * Node ends only the connections that are between two requests when a shutdown starts, and waits for the others to time
 * out. This also ends those that were never used, and the rest once their response is sent.
 */
export const connectionDrainingPlugin = fastifyPlugin(async (app) => {
  const openSockets = new Set<Socket>();
  let isClosing = false;

  app.server.on('connection', (socket) => {
    openSockets.add(socket);
    socket.on('close', () => openSockets.delete(socket));
  });
  app.addHook('preClose', async () => {
    isClosing = true;
    for (const socket of openSockets) {
      if (socket.bytesRead === 0) socket.destroy();
    }
  });
  app.addHook('onResponse', (request, _reply, done) => {
    if (isClosing) request.socket.destroySoon();
    done();
  });
});
