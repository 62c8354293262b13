import cors from '@fastify/cors';
import fastifyPlugin from 'fastify-plugin';

/** What the browser preview needs and a phone does not. */
export const previewPlugin = fastifyPlugin(async (app) => {
  await app.register(cors, {
    origin: true,
    methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'],
    exposedHeaders: ['content-disposition', 'content-range', 'date', 'retry-after'],
    maxAge: 3600,
  });

  // A browser cannot set headers on a WebSocket, so the preview sends the subprotocols `bearer` and the token.
  app.addHook('onRequest', async (request) => {
    const token = request.headers['sec-websocket-protocol']?.match(/^bearer,\s*(\S+)$/)?.[1];
    if (token) request.headers.authorization = `Bearer ${token}`;
  });

  // The preview shows the document viewer in an iframe, where a phone has a WebView.
  app.addHook('onSend', async (request, reply) => {
    if (!request.url.startsWith('/viewer/')) return;
    const policy = String(reply.getHeader('content-security-policy'));
    reply.header('content-security-policy', policy.replace("frame-ancestors 'none'", 'frame-ancestors *'));
  });
});
