import { createListSchema, idParamsSchema, noContentSchema } from '../../lib/schemas.js';
import type { RoutePlugin } from '../context.js';
import { changePassword } from './change-password.js';
import { changePasswordSchema, sessionExpirySchema, sessionSchema } from './schemas.js';
import { listSessions, refreshSession, revokeSession } from './sessions.js';

const tags = ['Sessions'];

export const sessionRoutes: RoutePlugin = async (app, { context }) => {
  app.post(
    '/auth/refresh',
    {
      schema: {
        tags,
        operationId: 'refreshSession',
        summary: 'Extend the current session to 30 days from now',
        response: { 200: sessionExpirySchema },
      },
    },
    ({ actor }) => refreshSession(context, actor),
  );

  app.post(
    '/auth/logout',
    { schema: { tags, operationId: 'logOut', summary: 'End the current session', response: { 204: noContentSchema } } },
    async ({ actor }, reply) => {
      await revokeSession(context, actor, actor.credentialId);
      return reply.code(204).send();
    },
  );

  app.get(
    '/me/sessions',
    {
      schema: {
        tags,
        operationId: 'listSessions',
        summary: "List the caller's signed-in devices, the current one first",
        response: { 200: createListSchema(sessionSchema) },
      },
    },
    ({ actor }) => listSessions(context, actor),
  );

  app.delete(
    '/me/sessions/:id',
    {
      schema: {
        tags,
        operationId: 'revokeSession',
        summary: "Sign out one of the caller's devices",
        params: idParamsSchema,
        response: { 204: noContentSchema },
      },
    },
    async ({ actor, params }, reply) => {
      await revokeSession(context, actor, params.id);
      return reply.code(204).send();
    },
  );

  app.put(
    '/me/password',
    {
      schema: {
        tags,
        operationId: 'changePassword',
        summary: "Set the caller's password and sign out their other devices",
        body: changePasswordSchema,
        response: { 204: noContentSchema },
      },
    },
    async ({ actor, body }, reply) => {
      await changePassword(context, actor, body);
      return reply.code(204).send();
    },
  );
};
