import type { FastifyRequest } from 'fastify';
import fastifyPlugin from 'fastify-plugin';

import type { UserRole } from '../db/schema/users.js';
import { SECOND_MS, type Clock } from '../lib/clock.js';
import { ForbiddenError, UnauthorizedError } from '../lib/errors.js';
import { isOperationGranted, type ApiTokenGrant } from './api-token-policy.js';

/** The caller of a route, as identified by its Bearer token. */
export interface AuthenticatedActor {
  id: string;
  role: UserRole;
  /** The id of the session or the API token. */
  credentialId: string;
  /** What an API token is limited to. Not set for a session. */
  grant?: ApiTokenGrant;
  serviceAccountName?: string;
}

declare module 'fastify' {
  interface FastifyContextConfig {
    /** Who may call the route. Without it, any signed-in user may. */
    access?: 'public' | 'admin';
  }

  interface FastifyRequest {
    /** Not set on public routes. */
    actor: AuthenticatedActor;
    authenticatedAtMs: number;
  }
}

interface AuthenticationOptions {
  clock: Clock;
  findActor(token: string): Promise<AuthenticatedActor | undefined>;
}

const BEARER_PATTERN = /^Bearer +(\S+)$/i;
const MAX_AUTHENTICATION_AGE_MS = SECOND_MS;

/** Requires a valid token on every route that is not declared public, before its body is read. */
export const authenticationPlugin = fastifyPlugin<AuthenticationOptions>(async (app, { findActor, clock }) => {
  async function authenticateRequest(request: FastifyRequest): Promise<void> {
    const { access } = request.routeOptions.config;
    if (access === 'public' || request.is404) return;

    request.authenticatedAtMs = clock.getCurrentTime().getTime();
    const token = request.headers.authorization?.match(BEARER_PATTERN)?.[1];
    const actor = token && (await findActor(token));
    if (!actor) throw new UnauthorizedError();
    if (access === 'admin' && actor.role !== 'admin') throw new ForbiddenError();
    const operationId = request.routeOptions.schema?.operationId;
    if (actor.grant && !isOperationGranted(actor.grant, request.method, operationId)) throw new ForbiddenError();
    request.actor = actor;
  }

  app.decorateRequest('actor');
  app.decorateRequest('authenticatedAtMs', 0);
  app.addHook('onRequest', authenticateRequest);
  // A caller could otherwise withhold the body, and send it after their token was revoked or their role changed.
  app.addHook('preHandler', async (request) => {
    const authenticationAgeMs = clock.getCurrentTime().getTime() - request.authenticatedAtMs;
    if (authenticationAgeMs > MAX_AUTHENTICATION_AGE_MS) await authenticateRequest(request);
  });
});
