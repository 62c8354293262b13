import websocket from '@fastify/websocket';
import fastifyPlugin from 'fastify-plugin';

import type { AuthenticatedSocket } from './connection.js';

// Clients write over REST, so the server expects no frame from them.
const MAX_INBOUND_FRAME_BYTES = 1024;

interface SocketPluginOptions {
  realtime: { registerSocket(socket: AuthenticatedSocket): Promise<void> };
}

/**
 * Serves `GET /realtime`, behind authentication and rate limits like any other route. Register it before those hooks:
 * @fastify/websocket closes a refused upgrade's TCP connection only if its own hook ran first.
 */
export const socketPlugin = fastifyPlugin<SocketPluginOptions>(async (app, { realtime }) => {
  await app.register(websocket, { options: { maxPayload: MAX_INBOUND_FRAME_BYTES, perMessageDeflate: false } });

  app.get('/realtime', { websocket: true }, (webSocket, { actor, socket }) =>
    realtime.registerSocket({ webSocket, stream: socket, userId: actor.id, sessionId: actor.sessionId }),
  );
});
