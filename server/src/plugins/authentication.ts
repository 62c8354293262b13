import fastifyPlugin from 'fastify-plugin';

import type { UserRole } from '../db/schema/users.js';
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
  }
}

interface AuthenticationOptions {
  findActor(token: string): Promise<AuthenticatedActor | undefined>;
}

const BEARER_PATTERN = /^Bearer +(\S+)$/i;

/** Requires a valid token on every route that is not declared public, before its body is read. */
export const authenticationPlugin = fastifyPlugin<AuthenticationOptions>(async (app, { findActor }) => {
  app.decorateRequest('actor');
  app.addHook('onRequest', async (request) => {
    const { access } = request.routeOptions.config;
    if (access === 'public' || request.is404) return;

    const token = request.headers.authorization?.match(BEARER_PATTERN)?.[1];
    const actor = token && (await findActor(token));
    if (!actor) throw new UnauthorizedError();
    if (access === 'admin' && actor.role !== 'admin') throw new ForbiddenError();
    const operationId = request.routeOptions.schema?.operationId;
    if (actor.grant && !isOperationGranted(actor.grant, request.method, operationId)) throw new ForbiddenError();
    request.actor = actor;
  });
});
