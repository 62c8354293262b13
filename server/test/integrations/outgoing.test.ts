import pg from 'pg';
import { Webhook as WebhookVerifier } from 'standardwebhooks';
import { expect, it, onTestFinished, vi } from 'vitest';

import { DAY_MS } from '../../src/lib/clock.js';
import { RETRY_DELAYS_MS } from '../../src/modules/integrations/outgoing/attempt-delivery.js';
import { sendSignedRequest } from '../../src/modules/integrations/outgoing/send-signed-request.js';
import { uploadTestFile } from '../support/files.js';
import {
  ALLOW_LOOPBACK_TARGETS,
  createDeliveryFixture,
  createIntegrationFixture,
  createOutgoingFixture,
  fetchDeliveries,
} from '../support/integrations.js';
import { runCronJob, runDueJobs, runJobsAfter } from '../support/jobs.js';
import { sendTestMessage } from '../support/messages.js';
import { useTestServer } from '../support/server.js';
import { createTestTask, fetchTaskLists, moveTestTask } from '../support/tasks.js';
import { startWebhookTarget } from '../support/webhook-target.js';

const server = useTestServer(ALLOW_LOOPBACK_TARGETS);

it('sends a request that the standardwebhooks package verifies', async () => {
  const { target, webhook, room, message } = await createDeliveryFixture(server, 204);
  const [{ body, headers }] = target.requests;

  const event = new WebhookVerifier(webhook.secret).verify(body, headers);

  expect(event).toEqual({ type: 'message.created', timestamp: message.createdAt, roomId: room.id, data: message });
});

it('sends only the subscribed events', async () => {
  const { target, member, room } = await createOutgoingFixture(server, ['task.moved']);
  const [list] = await fetchTaskLists(member, room);

  await moveTestTask(member, await createTestTask(member, list), { stage: 'Done' });
  await runDueJobs(server);

  expect(target.requests).toMatchObject([{ event: { type: 'task.moved', data: { stage: 'Done' } } }]);
});

it('sends an uploaded file unless it is restricted', async () => {
  const { target, admin, room } = await createOutgoingFixture(server, ['file.uploaded']);

  await uploadTestFile(admin, room, { name: 'salaries.txt', access: 'owners' });
  await uploadTestFile(admin, room, { name: 'notes.txt' });
  await runDueJobs(server);

  expect(target.requests).toMatchObject([{ event: { data: { name: 'notes.txt' } } }]);
});

it('queues nothing while the webhook is disabled', async () => {
  const { webhook, admin, room } = await createOutgoingFixture(server);
  await admin.patch(`/webhooks/${webhook.id}`, { enabled: false });

  await sendTestMessage(admin, room);

  expect(await fetchDeliveries(admin, webhook)).toEqual([]);
});

it('queries no webhook table for a message in a room without webhooks', async () => {
  const { member, room } = await createIntegrationFixture(server);
  const querySpy = vi.spyOn(pg.Client.prototype, 'query');
  onTestFinished(() => querySpy.mockRestore());

  await sendTestMessage(member, room);

  const statements = querySpy.mock.calls.map(([query]) => query.text).join('\n');
  expect(statements).toContain('insert into "messages"');
  expect(statements).not.toContain('webhook');
});

it('retries a failed delivery with the same webhook-id', async () => {
  const { target, webhook, admin, delivery } = await createDeliveryFixture(server, 503);
  target.status = 200;

  await runJobsAfter(server, RETRY_DELAYS_MS[0]);

  expect(delivery).toMatchObject({ status: 'retrying', responseStatus: 503 });
  expect(target.requests.map((request) => request.headers['webhook-id'])).toEqual([delivery.id, delivery.id]);
  expect(await fetchDeliveries(admin, webhook)).toMatchObject([{ status: 'delivered', attemptCount: 2 }]);
});

it('fails a delivery after its last retry', async () => {
  const { webhook, admin } = await createDeliveryFixture(server, 500);

  for (const delayMs of RETRY_DELAYS_MS) await runJobsAfter(server, delayMs);

  expect(await fetchDeliveries(admin, webhook)).toMatchObject([
    { status: 'failed', attemptCount: 8, nextAttemptAt: null },
  ]);
});

it('stops retrying when the webhook is disabled', async () => {
  const { webhook, admin } = await createDeliveryFixture(server, 500);
  await admin.patch(`/webhooks/${webhook.id}`, { enabled: false });

  await runJobsAfter(server, RETRY_DELAYS_MS[0]);

  expect(await fetchDeliveries(admin, webhook)).toMatchObject([{ errorCode: 'webhook_disabled', attemptCount: 1 }]);
});

it('disables the webhook when the target answers 410', async () => {
  const { webhook, admin } = await createDeliveryFixture(server, 410);

  expect((await admin.get(`/webhooks/${webhook.id}`)).json()).toMatchObject({
    enabled: false,
    lastDeliveryStatus: 'failed',
  });
});

it('follows no redirect', async () => {
  const { target, webhook, admin } = await createOutgoingFixture(server);
  const redirectTarget = await startWebhookTarget();
  Object.assign(target, { status: 307, headers: { location: redirectTarget.url } });

  const response = await admin.post(`/webhooks/${webhook.id}/test`);

  expect(response.json()).toMatchObject({ status: 'failed', responseStatus: 307 });
  expect(redirectTarget.requests).toEqual([]);
});

it('reports a dropped connection', async () => {
  const { target, webhook, admin } = await createOutgoingFixture(server);
  target.beforeResponse = target.dropConnections;

  const response = await admin.post(`/webhooks/${webhook.id}/test`);

  expect(response.json()).toMatchObject({ status: 'failed', errorCode: 'connection_failed' });
});

it('reports a timeout when the signal aborts before the response', async () => {
  const { target, webhook } = await createOutgoingFixture(server);
  const timeoutController = new AbortController();
  target.beforeResponse = () => timeoutController.abort();
  const request = { targetUrl: target.url, secret: webhook.secret, deliveryId: '1', payload: '{}' };

  const result = await sendSignedRequest(server.context, request, timeoutController.signal);

  expect(result).toEqual({ responseStatus: null, errorCode: 'timeout' });
});

it('sends a test event and returns its result', async () => {
  const { target, webhook, admin } = await createOutgoingFixture(server);

  const response = await admin.post(`/webhooks/${webhook.id}/test`);

  expect(response.json()).toMatchObject({ status: 'delivered', responseStatus: 204 });
  expect(target.requests).toMatchObject([{ event: { type: 'webhook.test' } }]);
});

it('skips the scheduled retry after a successful redelivery', async () => {
  const { target, webhook, admin, delivery } = await createDeliveryFixture(server, 500);
  target.status = 200;

  await admin.post(`/webhook-deliveries/${delivery.id}/attempts`);
  await runJobsAfter(server, RETRY_DELAYS_MS[0]);

  expect(await fetchDeliveries(admin, webhook)).toMatchObject([{ status: 'delivered', attemptCount: 2 }]);
});

it('deletes deliveries after 7 days', async () => {
  const { webhook, admin } = await createDeliveryFixture(server, 200);
  server.clock.advanceTime(8 * DAY_MS);
  const recentDelivery = (await admin.post(`/webhooks/${webhook.id}/test`)).json();

  await runCronJob(server, 'delete_expired_deliveries');

  expect(await fetchDeliveries(admin, webhook)).toEqual([recentDelivery]);
});
