import fastifyPlugin from 'fastify-plugin';
import helmet from 'helmet';

// Built once. @fastify/helmet would build it again for every request.
const setSecurityHeaders = helmet({
  contentSecurityPolicy: { useDefaults: false, directives: { defaultSrc: ["'none'"], frameAncestors: ["'none'"] } },
  // The server may share its domain with hosts that it does not control.
  strictTransportSecurity: { includeSubDomains: false },
});

/** No response is cached or may load anything. A route that serves a page overwrites the policy header. */
export const securityHeadersPlugin = fastifyPlugin(async (app) => {
  app.addHook('onRequest', (request, reply, done) => {
    // An upgrade does not send these headers, and would keep them in memory while its socket is open.
    if (request.ws) return done();
    reply.header('cache-control', 'no-store');
    setSecurityHeaders(request.raw, reply.raw, () => done());
  });
});
