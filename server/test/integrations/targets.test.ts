import { expect, it } from 'vitest';

import { loadConfig } from '../../src/config.js';
import { sendTestDelivery } from '../../src/modules/integrations/outgoing/delivery-log.js';
import { createWebhook } from '../../src/modules/integrations/webhooks/manage-webhooks.js';
import { createIntegrationFixture } from '../support/integrations.js';
import { createTestEnvironment, useTestServer } from '../support/server.js';
import { startWebhookTarget } from '../support/webhook-target.js';

// WEBHOOK_ALLOWED_HOSTS is unset. Every URL here names the test's own loopback target.
const server = useTestServer();

function createContextAllowing(allowedHosts: string) {
  return { ...server.context, config: loadConfig(createTestEnvironment({ WEBHOOK_ALLOWED_HOSTS: allowedHosts })) };
}

async function createTargetFixture(urlPrefix: string) {
  const { admin, room } = await createIntegrationFixture(server);
  const target = await startWebhookTarget();
  const targetUrl = `${urlPrefix}:${target.port}/events`;
  return {
    admin,
    target,
    input: { name: 'Archive', direction: 'out', roomId: room.id, targetUrl, events: ['message.created'] },
  };
}

it.each([
  ['http://127.0.0.1', 'private_target'],
  ['http://localhost', 'private_target'],
  ['http://2130706433', 'private_target'],
  ['http://[::ffff:127.0.0.1]', 'private_target'],
  ['ftp://127.0.0.1', 'invalid_target'],
  ['127.0.0.1', 'invalid_target'],
  ['http://user:password@127.0.0.1', 'target_has_credentials'],
])('refuses to save the target %s with %s', async (urlPrefix, code) => {
  const { admin, input } = await createTargetFixture(urlPrefix);

  const response = await admin.post('/webhooks', input);

  expect(response.json()).toMatchObject({ status: 400, errors: [{ field: 'targetUrl', code }] });
});

it.each([
  ['an outgoing webhook without events', { events: [] }, 'events'],
  ['an outgoing webhook without a target', { targetUrl: undefined }, 'targetUrl'],
  ['an incoming webhook with a target', { direction: 'in' }, 'targetUrl'],
])('refuses %s', async (_description, fields, field) => {
  const { admin, input } = await createTargetFixture('http://127.0.0.1');

  expect((await admin.post('/webhooks', { ...input, ...fields })).json().errors).toMatchObject([{ field }]);
});

it.each([
  ['http://127.0.0.1', '127.0.0.1'],
  ['http://127.0.0.1', '::1/128, 127.0.0.0/8'],
  ['http://localhost', 'LocalHost'],
])('delivers to %s when WEBHOOK_ALLOWED_HOSTS is %s', async (urlPrefix, allowedHosts) => {
  const { admin, input } = await createTargetFixture(urlPrefix);
  const context = createContextAllowing(allowedHosts);
  const webhook = await createWebhook(context, admin, input);

  expect(await sendTestDelivery(context, admin, webhook.id)).toMatchObject({ status: 'delivered' });
});

it.each(['http://127.0.0.1', 'http://localhost'])('checks %s again when it connects', async (urlPrefix) => {
  const { admin, target, input } = await createTargetFixture(urlPrefix);
  const webhook = await createWebhook(createContextAllowing('127.0.0.1,localhost'), admin, input);

  const response = await admin.post(`/webhooks/${webhook.id}/test`);

  expect(response.json()).toMatchObject({ status: 'failed', errorCode: 'private_target' });
  expect(target.requests).toEqual([]);
});

it('refuses to start with a URL in WEBHOOK_ALLOWED_HOSTS', () => {
  expect(() => createContextAllowing('http://localhost')).toThrow('WEBHOOK_ALLOWED_HOSTS is invalid');
});
