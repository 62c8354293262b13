import { createListSchema, idParamsSchema, noContentSchema } from '../../../lib/schemas.js';
import type { RoutePlugin } from '../../context.js';
import { createWebhook, deleteWebhook, rotateWebhookSecret, updateWebhook } from './manage-webhooks.js';
import { getWebhook, listWebhooks } from './read-webhooks.js';
import { createWebhookSchema, issuedWebhookSchema, updateWebhookSchema, webhookSchema } from './schemas.js';

const tags = ['Webhooks'];
const config = { access: 'admin' } as const;

export const webhookRoutes: RoutePlugin = async (app, { context }) => {
  app.get(
    '/webhooks',
    {
      config,
      schema: {
        tags,
        operationId: 'listWebhooks',
        summary: 'List every webhook, oldest first',
        response: { 200: createListSchema(webhookSchema) },
      },
    },
    ({ actor }) => listWebhooks(context, actor),
  );

  app.post(
    '/webhooks',
    {
      config,
      schema: {
        tags,
        operationId: 'createWebhook',
        summary: 'Create a webhook in a channel, or in a private room that the caller owns',
        body: createWebhookSchema,
        response: { 201: issuedWebhookSchema },
      },
    },
    async ({ actor, body }, reply) => reply.code(201).send(await createWebhook(context, actor, body)),
  );

  app.get(
    '/webhooks/:id',
    {
      config,
      schema: {
        tags,
        operationId: 'getWebhook',
        summary: 'Get a webhook',
        params: idParamsSchema,
        response: { 200: webhookSchema },
      },
    },
    ({ actor, params }) => getWebhook(context, actor, params.id),
  );

  app.patch(
    '/webhooks/:id',
    {
      config,
      schema: {
        tags,
        operationId: 'updateWebhook',
        summary: 'Edit, enable or disable a webhook',
        params: idParamsSchema,
        body: updateWebhookSchema,
        response: { 200: webhookSchema },
      },
    },
    ({ actor, params, body }) => updateWebhook(context, actor, { ...body, id: params.id }),
  );

  app.delete(
    '/webhooks/:id',
    {
      config,
      schema: {
        tags,
        operationId: 'deleteWebhook',
        summary: 'Delete a webhook and its delivery log',
        params: idParamsSchema,
        response: { 204: noContentSchema },
      },
    },
    async ({ actor, params }, reply) => {
      await deleteWebhook(context, actor, params.id);
      return reply.code(204).send();
    },
  );

  app.post(
    '/webhooks/:id/secret',
    {
      config,
      schema: {
        tags,
        operationId: 'rotateWebhookSecret',
        summary: "Replace a webhook's signing secret",
        params: idParamsSchema,
        response: { 200: issuedWebhookSchema },
      },
    },
    ({ actor, params }) => rotateWebhookSecret(context, actor, params.id),
  );
};
