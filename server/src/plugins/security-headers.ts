import helmet from '@fastify/helmet';
import fastifyPlugin from 'fastify-plugin';

/** No response is cached or may load anything. A route that serves a page sets its own policy in its `helmet` option. */
export const securityHeadersPlugin = fastifyPlugin(async (app) => {
  await app.register(helmet, {
    contentSecurityPolicy: { useDefaults: false, directives: { defaultSrc: ["'none'"], frameAncestors: ["'none'"] } },
    // The server may share its domain with hosts that it does not control.
    strictTransportSecurity: { includeSubDomains: false },
  });
  app.addHook('onRequest', async (_request, reply) => {
    reply.header('cache-control', 'no-store');
  });
});
