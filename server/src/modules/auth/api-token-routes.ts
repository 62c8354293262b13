import { createListSchema, idParamsSchema, noContentSchema } from '../../lib/schemas.js';
import type { RoutePlugin } from '../context.js';
import { apiTokenSchema, createApiTokenSchema, issuedApiTokenSchema } from './api-token-schemas.js';
import { createApiToken, listApiTokens, revokeApiToken } from './api-tokens.js';

const tags = ['API tokens'];

export const apiTokenRoutes: RoutePlugin = async (app, { context }) => {
  app.get(
    '/me/api-tokens',
    {
      schema: {
        tags,
        operationId: 'listApiTokens',
        summary: "List the caller's personal tokens, newest first",
        response: { 200: createListSchema(apiTokenSchema) },
      },
    },
    ({ actor }) => listApiTokens(context, actor),
  );

  app.post(
    '/me/api-tokens',
    {
      schema: {
        tags,
        operationId: 'createApiToken',
        summary: 'Create a personal token that acts as the caller',
        body: createApiTokenSchema,
        response: { 201: issuedApiTokenSchema },
      },
    },
    async ({ actor, body }, reply) => reply.code(201).send(await createApiToken(context, actor, body)),
  );

  app.delete(
    '/me/api-tokens/:id',
    {
      schema: {
        tags,
        operationId: 'revokeApiToken',
        summary: "Revoke one of the caller's personal tokens",
        params: idParamsSchema,
        response: { 204: noContentSchema },
      },
    },
    async ({ actor, params }, reply) => {
      await revokeApiToken(context, actor, params.id);
      return reply.code(204).send();
    },
  );
};
