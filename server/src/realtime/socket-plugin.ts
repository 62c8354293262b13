import websocket from '@fastify/websocket';
import fastifyPlugin from 'fastify-plugin';

import { SECOND_MS } from '../lib/clock.js';
import type { AuthenticatedSocket } from './connection.js';

const SOCKET_SERVER_OPTIONS = {
  // Clients write over REST, so the server expects no frame from them.
  maxPayload: 1024,
  perMessageDeflate: false,
  // A phone that lost its network never answers a close frame, and would delay shutdown by the default 30 s.
  closeTimeout: 2 * SECOND_MS,
};

interface SocketPluginOptions {
  realtime: { registerSocket(socket: AuthenticatedSocket): Promise<void> };
}

/**
 * Serves `GET /realtime`, behind authentication and rate limits like any other route. Register it before those hooks:
 * @fastify/websocket closes a refused upgrade's TCP connection only if its own hook ran first.
 */
export const socketPlugin = fastifyPlugin<SocketPluginOptions>(async (app, { realtime }) => {
  await app.register(websocket, { options: SOCKET_SERVER_OPTIONS });

  app.get('/realtime', { websocket: true }, (webSocket, { actor, socket }) =>
    realtime.registerSocket({ webSocket, stream: socket, userId: actor.id, sessionId: actor.credentialId }),
  );
});
