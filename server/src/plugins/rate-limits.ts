import rateLimit from '@fastify/rate-limit';
import fastifyPlugin from 'fastify-plugin';

import type { Config } from '../config.js';
import { MINUTE_MS } from '../lib/clock.js';
import { RateLimitError } from '../lib/errors.js';

declare module 'fastify' {
  interface FastifyContextConfig {
    /** Marks a public route that checks or sends a credential. These routes share the stricter per-address limit. */
    handlesCredentials?: boolean;
  }
}

/** Limits signed-in callers by id and public routes by IP address. Each server process counts separately. */
export const rateLimitsPlugin = fastifyPlugin<{ config: Config }>(async (app, { config }) => {
  await app.register(rateLimit, { global: false, timeWindow: MINUTE_MS, max: config.rateLimitPerMinute });
  const checkActorLimit = app.createRateLimit({ keyGenerator: (request) => request.actor.id });
  const checkAddressLimit = app.createRateLimit();
  const checkCredentialLimit = app.createRateLimit({ max: config.authRateLimitPerMinute });

  app.addHook('onRequest', async (request) => {
    const { access, handlesCredentials } = request.routeOptions.config;
    const checkPublicLimit = handlesCredentials ? checkCredentialLimit : checkAddressLimit;
    const checkLimit = access === 'public' || request.is404 ? checkPublicLimit : checkActorLimit;

    const limit = await checkLimit(request);
    if (!limit.isAllowed && limit.isExceeded) throw new RateLimitError(limit.ttlInSeconds);
  });
});
