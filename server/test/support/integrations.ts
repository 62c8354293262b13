import { createHmac, randomUUID } from 'node:crypto';

import { Webhook as WebhookSigner } from 'standardwebhooks';

import type { WebhookDelivery } from '../../src/modules/integrations/outgoing/schemas.js';
import type { CreateWebhookInput, IssuedWebhook } from '../../src/modules/integrations/webhooks/schemas.js';
import { createClient, createEntity, type TestClient } from './client.js';
import { runDueJobs } from './jobs.js';
import { sendTestMessage } from './messages.js';
import { createTestRoom } from './rooms.js';
import type { TestServer } from './server.js';
import { createAdmin, createUser } from './users.js';
import { startWebhookTarget } from './webhook-target.js';

/** Options of `useTestServer` that let webhooks reach `startWebhookTarget`. */
export const ALLOW_LOOPBACK_TARGETS = { environment: { WEBHOOK_ALLOWED_HOSTS: '127.0.0.1' } };

/** Returns an ApiToken that is also an HTTP client. */
export async function createTestApiToken(server: TestServer, user: TestClient, scope = 'write') {
  const apiToken = await createEntity(user, '/me/api-tokens', { name: 'Script', scope });
  return { ...apiToken, ...createClient(server.app, apiToken.token) };
}

/** Returns a ServiceAccount that is also an HTTP client. */
export async function createTestServiceAccount(server: TestServer, admin: TestClient, rooms: { id: string }[] = []) {
  const account = await createEntity(admin, '/service-accounts', { name: 'Alerts' });
  for (const room of rooms) await admin.put(`/rooms/${room.id}/service-accounts/${account.id}`);
  return { ...account, ...createClient(server.app, account.token) };
}

export function createTestWebhook(
  admin: TestClient,
  room: { id: string },
  fields?: Partial<CreateWebhookInput>,
): Promise<IssuedWebhook> {
  return createEntity(admin, '/webhooks', { name: 'Code review', direction: 'in', roomId: room.id, ...fields });
}

export async function createOutgoingWebhook(admin: TestClient, room: { id: string }, events = ['message.created']) {
  const target = await startWebhookTarget();
  return { target, webhook: await createTestWebhook(admin, room, { direction: 'out', targetUrl: target.url, events }) };
}

/** Creates a private group that an admin owns. */
export async function createIntegrationFixture(server: TestServer) {
  const admin = await createAdmin(server, { displayName: 'Maya Lind' });
  const member = await createUser(server, { displayName: 'Jonas Weber', username: 'jonas' });
  return { admin, member, room: await createTestRoom(server, admin, { name: 'Releases', memberIds: [member.id] }) };
}

export async function createIncomingFixture(server: TestServer) {
  const fixture = await createIntegrationFixture(server);
  return { ...fixture, webhook: await createTestWebhook(fixture.admin, fixture.room) };
}

export async function createOutgoingFixture(server: TestServer, events?: string[]) {
  const fixture = await createIntegrationFixture(server);
  return { ...fixture, ...(await createOutgoingWebhook(fixture.admin, fixture.room, events)) };
}

export async function createServiceAccountFixture(server: TestServer) {
  const fixture = await createIntegrationFixture(server);
  return { ...fixture, account: await createTestServiceAccount(server, fixture.admin, [fixture.room]) };
}

export function createStandardHeaders(secret: string, body: string, { id = randomUUID(), time = new Date() } = {}) {
  return {
    'webhook-id': id,
    'webhook-timestamp': String(Math.floor(time.getTime() / 1000)),
    'webhook-signature': new WebhookSigner(secret).sign(id, time, body),
  };
}

export function createHexSignature(secret: string, body: string) {
  return createHmac('sha256', secret).update(body).digest('hex');
}

/** Posts `body` as JSON, with a valid Standard Webhooks signature unless `headers` is given. */
export function postToWebhook(
  server: TestServer,
  { id, secret }: { id: string; secret: string },
  body = '{"text":"Build passed"}',
  headers: Record<string, string> = createStandardHeaders(secret, body),
) {
  const allHeaders = { 'content-type': 'application/json', ...headers };
  return server.anonymous.request({ method: 'POST', url: `/hooks/${id}`, body, headers: allHeaders });
}

export async function fetchDeliveries(admin: TestClient, webhook: { id: string }): Promise<WebhookDelivery[]> {
  return (await admin.get(`/webhooks/${webhook.id}/deliveries`)).json().items;
}

/** Sends a message, and makes the first attempt to deliver it to a target that answers with `status`. */
export async function createDeliveryFixture(server: TestServer, status: number) {
  const fixture = await createOutgoingFixture(server);
  fixture.target.status = status;
  const message = await sendTestMessage(fixture.member, fixture.room, 'Ship it');
  await runDueJobs(server);
  const [delivery] = await fetchDeliveries(fixture.admin, fixture.webhook);
  return { ...fixture, message, delivery };
}
