import type { FastifyRequest } from 'fastify';
import { z } from 'zod';

import { idParamsSchema } from '../../../lib/schemas.js';
import type { RoutePlugin } from '../../context.js';
import type { IncomingRequest } from './incoming-request.js';
import { postExternalEvent, receiveWebhookRequest } from './receive-payload.js';

// Senders written for Slack check for this body.
const ACKNOWLEDGEMENT = { ok: true } as const;

const sharedSchema = {
  tags: ['Webhooks'],
  body: z.unknown().describe('A Slack-style message, a GitHub event, an Alertmanager or Grafana alert, or any JSON'),
  response: { 200: z.object({ ok: z.literal(true) }) },
};

function readIncomingRequest({ headers, body }: FastifyRequest): IncomingRequest {
  return { headers, rawBody: Buffer.isBuffer(body) ? body : Buffer.alloc(0) };
}

export const incomingPayloadRoutes: RoutePlugin = async (app, { context }) => {
  // Within this plugin, a body of any type stays unparsed until its signature is verified.
  app.removeAllContentTypeParsers();
  app.addContentTypeParser('*', { parseAs: 'buffer' }, (_request, body, done) => done(null, body));

  app.post(
    '/hooks/:id',
    {
      config: { access: 'public' },
      schema: {
        ...sharedSchema,
        operationId: 'receiveWebhookRequest',
        summary: "Post a signed payload in an incoming webhook's room",
        description:
          'Sign with the Standard Webhooks headers, `X-Hub-Signature-256` or `X-Grafana-Alerting-Signature`.',
        params: z.object({ id: z.string() }),
      },
    },
    async (request) => {
      await receiveWebhookRequest(context, request.params.id, readIncomingRequest(request));
      return ACKNOWLEDGEMENT;
    },
  );

  app.post(
    '/rooms/:id/external-events',
    {
      schema: {
        ...sharedSchema,
        operationId: 'postExternalEvent',
        summary: "Post a webhook payload with a service account's token instead of a signature",
        params: idParamsSchema,
      },
    },
    async (request) => {
      await postExternalEvent(context, request.actor, request.params.id, readIncomingRequest(request));
      return ACKNOWLEDGEMENT;
    },
  );
};
