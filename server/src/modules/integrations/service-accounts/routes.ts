import { createListSchema, idParamsSchema, noContentSchema } from '../../../lib/schemas.js';
import type { RoutePlugin } from '../../context.js';
import {
  createServiceAccount,
  deleteServiceAccount,
  issueServiceAccountToken,
  renameServiceAccount,
  revokeServiceAccountToken,
} from './manage-service-accounts.js';
import { getServiceAccount, listServiceAccounts } from './read-service-accounts.js';
import { issuedServiceAccountSchema, serviceAccountFieldsSchema, serviceAccountSchema } from './schemas.js';

const tags = ['Service accounts'];
const config = { access: 'admin' } as const;

export const serviceAccountRoutes: RoutePlugin = async (app, { context }) => {
  app.get(
    '/service-accounts',
    {
      config,
      schema: {
        tags,
        operationId: 'listServiceAccounts',
        summary: 'List every service account, oldest first',
        response: { 200: createListSchema(serviceAccountSchema) },
      },
    },
    ({ actor }) => listServiceAccounts(context, actor),
  );

  app.post(
    '/service-accounts',
    {
      config,
      schema: {
        tags,
        operationId: 'createServiceAccount',
        summary: 'Create a service account and its token',
        body: serviceAccountFieldsSchema,
        response: { 201: issuedServiceAccountSchema },
      },
    },
    async ({ actor, body }, reply) => reply.code(201).send(await createServiceAccount(context, actor, body)),
  );

  app.get(
    '/service-accounts/:id',
    {
      config,
      schema: {
        tags,
        operationId: 'getServiceAccount',
        summary: 'Get a service account',
        params: idParamsSchema,
        response: { 200: serviceAccountSchema },
      },
    },
    ({ actor, params }) => getServiceAccount(context, actor, params.id),
  );

  app.patch(
    '/service-accounts/:id',
    {
      config,
      schema: {
        tags,
        operationId: 'renameServiceAccount',
        summary: 'Rename a service account',
        params: idParamsSchema,
        body: serviceAccountFieldsSchema,
        response: { 200: serviceAccountSchema },
      },
    },
    ({ actor, params, body }) => renameServiceAccount(context, actor, { ...body, id: params.id }),
  );

  app.delete(
    '/service-accounts/:id',
    {
      config,
      schema: {
        tags,
        operationId: 'deleteServiceAccount',
        summary: 'Delete a service account and keep what it posted',
        params: idParamsSchema,
        response: { 204: noContentSchema },
      },
    },
    async ({ actor, params }, reply) => {
      await deleteServiceAccount(context, actor, params.id);
      return reply.code(204).send();
    },
  );

  app.post(
    '/service-accounts/:id/token',
    {
      config,
      schema: {
        tags,
        operationId: 'issueServiceAccountToken',
        summary: 'Replace the token, and leave the private rooms that the caller does not own',
        params: idParamsSchema,
        response: { 200: issuedServiceAccountSchema },
      },
    },
    ({ actor, params }) => issueServiceAccountToken(context, actor, params.id),
  );

  app.delete(
    '/service-accounts/:id/token',
    {
      config,
      schema: {
        tags,
        operationId: 'revokeServiceAccountToken',
        summary: "Revoke a service account's token",
        params: idParamsSchema,
        response: { 204: noContentSchema },
      },
    },
    async ({ actor, params }, reply) => {
      await revokeServiceAccountToken(context, actor, params.id);
      return reply.code(204).send();
    },
  );
};
