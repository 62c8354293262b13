import { createListSchema, idParamsSchema, noContentSchema } from '../../lib/schemas.js';
import type { RoutePlugin } from '../context.js';
import { setServiceAccountAttached } from './service-accounts/manage-service-accounts.js';
import { listRoomServiceAccounts } from './service-accounts/read-service-accounts.js';
import { roomServiceAccountParamsSchema, roomServiceAccountSchema } from './service-accounts/schemas.js';
import { setWebhookAttached } from './webhooks/manage-webhooks.js';
import { listRoomWebhooks } from './webhooks/read-webhooks.js';
import { roomWebhookParamsSchema, roomWebhookSchema } from './webhooks/schemas.js';

const tags = ['Rooms'];

export const roomIntegrationRoutes: RoutePlugin = async (app, { context }) => {
  app.get(
    '/rooms/:id/service-accounts',
    {
      schema: {
        tags,
        operationId: 'listRoomServiceAccounts',
        summary: 'List the service accounts that are in a room or can be added to it',
        params: idParamsSchema,
        response: { 200: createListSchema(roomServiceAccountSchema) },
      },
    },
    ({ actor, params }) => listRoomServiceAccounts(context, actor, params.id),
  );

  app.put(
    '/rooms/:id/service-accounts/:serviceAccountId',
    {
      schema: {
        tags,
        operationId: 'addRoomServiceAccount',
        summary: 'Add a service account to a room',
        params: roomServiceAccountParamsSchema,
        response: { 204: noContentSchema },
      },
    },
    async ({ actor, params }, reply) => {
      await setServiceAccountAttached(context, actor, {
        roomId: params.id,
        id: params.serviceAccountId,
        isAttached: true,
      });
      return reply.code(204).send();
    },
  );

  app.delete(
    '/rooms/:id/service-accounts/:serviceAccountId',
    {
      schema: {
        tags,
        operationId: 'removeRoomServiceAccount',
        summary: 'Remove a service account from a room',
        params: roomServiceAccountParamsSchema,
        response: { 204: noContentSchema },
      },
    },
    async ({ actor, params }, reply) => {
      await setServiceAccountAttached(context, actor, {
        roomId: params.id,
        id: params.serviceAccountId,
        isAttached: false,
      });
      return reply.code(204).send();
    },
  );

  app.get(
    '/rooms/:id/webhooks',
    {
      schema: {
        tags,
        operationId: 'listRoomWebhooks',
        summary: "List a room's webhooks, including those that were removed from it",
        params: idParamsSchema,
        response: { 200: createListSchema(roomWebhookSchema) },
      },
    },
    ({ actor, params }) => listRoomWebhooks(context, actor, params.id),
  );

  app.put(
    '/rooms/:id/webhooks/:webhookId',
    {
      schema: {
        tags,
        operationId: 'addRoomWebhook',
        summary: 'Add a removed webhook to its room again',
        params: roomWebhookParamsSchema,
        response: { 204: noContentSchema },
      },
    },
    async ({ actor, params }, reply) => {
      await setWebhookAttached(context, actor, { roomId: params.id, id: params.webhookId, isAttached: true });
      return reply.code(204).send();
    },
  );

  app.delete(
    '/rooms/:id/webhooks/:webhookId',
    {
      schema: {
        tags,
        operationId: 'removeRoomWebhook',
        summary: 'Remove a webhook from its room and delete its delivery log',
        params: roomWebhookParamsSchema,
        response: { 204: noContentSchema },
      },
    },
    async ({ actor, params }, reply) => {
      await setWebhookAttached(context, actor, { roomId: params.id, id: params.webhookId, isAttached: false });
      return reply.code(204).send();
    },
  );
};
