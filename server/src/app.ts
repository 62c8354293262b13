import Fastify, { type FastifyBaseLogger, type FastifyInstance, type FastifyPluginAsync } from 'fastify';
import { validatorCompiler } from 'fastify-type-provider-zod';

import { MINUTE_MS } from './lib/clock.js';
import { createActorFinder } from './modules/auth/find-actor.js';
import type { ServerContext } from './modules/context.js';
import { routePlugins } from './modules/routes.js';
import { authenticationPlugin } from './plugins/authentication.js';
import { connectionDrainingPlugin } from './plugins/connection-draining.js';
import { errorsPlugin, sendProblem } from './plugins/errors.js';
import { rateLimitsPlugin } from './plugins/rate-limits.js';
import { compileResponseSerializer } from './plugins/response-serializer.js';
import { securityHeadersPlugin } from './plugins/security-headers.js';
import { socketPlugin } from './realtime/socket-plugin.js';

// Limits inactivity rather than total duration, so that a slow upload can finish.
const SOCKET_INACTIVITY_TIMEOUT_MS = 3 * MINUTE_MS;

/** Builds the HTTP application without listening or querying. The hooks of `entryPlugins` run before all others. */
export async function buildApp(
  context: ServerContext,
  entryPlugins: FastifyPluginAsync[] = [],
): Promise<FastifyInstance> {
  const { config } = context;
  const loggerInstance: FastifyBaseLogger = context.logger;
  const app = Fastify({
    loggerInstance,
    trustProxy: config.trustedProxies,
    connectionTimeout: SOCKET_INACTIVITY_TIMEOUT_MS,
    frameworkErrors: sendProblem,
  });
  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(compileResponseSerializer);

  await app.register(errorsPlugin);
  await app.register(connectionDrainingPlugin);
  for (const plugin of entryPlugins) await app.register(plugin);
  await app.register(socketPlugin, { realtime: context.realtime });
  await app.register(securityHeadersPlugin);
  await app.register(authenticationPlugin, { findActor: createActorFinder(context), clock: context.clock });
  await app.register(rateLimitsPlugin, { config });
  for (const plugin of routePlugins) await app.register(plugin, { context });

  await app.ready();
  return app;
}
