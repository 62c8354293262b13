import { createListSchema, cursorQuerySchema, idParamsSchema } from '../../../lib/schemas.js';
import type { RoutePlugin } from '../../context.js';
import { listDeliveries, repeatDelivery, sendTestDelivery } from './delivery-log.js';
import { webhookDeliverySchema } from './schemas.js';

const tags = ['Webhooks'];
const config = { access: 'admin' } as const;

export const webhookDeliveryRoutes: RoutePlugin = async (app, { context }) => {
  app.get(
    '/webhooks/:id/deliveries',
    {
      config,
      schema: {
        tags,
        operationId: 'listWebhookDeliveries',
        summary: "List an outgoing webhook's deliveries of the last 7 days, newest first",
        params: idParamsSchema,
        querystring: cursorQuerySchema,
        response: { 200: createListSchema(webhookDeliverySchema) },
      },
    },
    ({ actor, params, query }) => listDeliveries(context, actor, { ...query, webhookId: params.id }),
  );

  app.post(
    '/webhooks/:id/test',
    {
      config,
      schema: {
        tags,
        operationId: 'sendTestDelivery',
        summary: 'Send a `webhook.test` event and wait for the result',
        params: idParamsSchema,
        response: { 200: webhookDeliverySchema },
      },
    },
    ({ actor, params }) => sendTestDelivery(context, actor, params.id),
  );

  app.post(
    '/webhook-deliveries/:id/attempts',
    {
      config,
      schema: {
        tags,
        operationId: 'repeatDelivery',
        summary: 'Send a delivery again and wait for the result',
        params: idParamsSchema,
        response: { 200: webhookDeliverySchema },
      },
    },
    ({ actor, params }) => repeatDelivery(context, actor, params.id),
  );
};
