import { expect, it } from 'vitest';

import { MINUTE_MS } from '../../src/lib/clock.js';
import { createTestBot, fetchBotMessages, fetchBotTexts } from '../support/bots.js';
import {
  createHexSignature,
  createIncomingFixture,
  createStandardHeaders,
  postToWebhook,
} from '../support/integrations.js';
import { runDueJobs } from '../support/jobs.js';
import { useTestServer } from '../support/server.js';

const server = useTestServer();

const BODY = '{ "text": "Build passed" }';
const OTHER_SECRET = `whsec_${btoa('another secret')}`;

const HEADER_FACTORIES = Object.entries({
  'Standard Webhooks': createStandardHeaders,
  GitHub: (secret, body) => ({ 'x-hub-signature-256': `sha256=${createHexSignature(secret, body)}` }),
  Grafana: (secret, body) => ({ 'x-grafana-alerting-signature': createHexSignature(secret, body) }),
});

it.each(HEADER_FACTORIES)('posts as a bot when the %s signature is valid', async (_name, createHeaders) => {
  const { webhook, member, room } = await createIncomingFixture(server);

  const response = await postToWebhook(server, webhook, BODY, createHeaders(webhook.secret, BODY));

  expect([response.statusCode, response.json()]).toEqual([200, { ok: true }]);
  expect(await fetchBotMessages(member, room)).toMatchObject([{ senderName: 'Code review', text: 'Build passed' }]);
});

it.each(HEADER_FACTORIES)(
  'returns 401 and posts nothing for a %s signature of another secret',
  async (_name, createHeaders) => {
    const { webhook, member, room } = await createIncomingFixture(server);

    const response = await postToWebhook(server, webhook, BODY, createHeaders(OTHER_SECRET, BODY));

    expect(response.statusCode).toBe(401);
    expect(await fetchBotTexts(member, room)).toEqual([]);
  },
);

it.each(HEADER_FACTORIES)('returns 401 for a %s signature of another body', async (_name, createHeaders) => {
  const { webhook } = await createIncomingFixture(server);

  const response = await postToWebhook(server, webhook, `${BODY} `, createHeaders(webhook.secret, BODY));

  expect(response.statusCode).toBe(401);
});

it.each([{}, { 'x-hub-signature-256': 'sha256=zz' }, { 'webhook-signature': 'v1,' }])(
  'returns 401 for the headers %j',
  async (headers) => {
    const { webhook } = await createIncomingFixture(server);

    expect((await postToWebhook(server, webhook, BODY, headers)).statusCode).toBe(401);
  },
);

it('returns 401 for a timestamp that is older than 5 minutes', async () => {
  const { webhook } = await createIncomingFixture(server);
  const headers = createStandardHeaders(webhook.secret, BODY, { time: new Date(Date.now() - 6 * MINUTE_MS) });

  expect((await postToWebhook(server, webhook, BODY, headers)).statusCode).toBe(401);
});

it('answers alike for an unknown, a malformed, a disabled and a badly signed webhook', async () => {
  const { webhook, admin } = await createIncomingFixture(server);
  const expectedBody = (await postToWebhook(server, { ...webhook, secret: OTHER_SECRET })).body;
  await admin.patch(`/webhooks/${webhook.id}`, { enabled: false });

  for (const id of [crypto.randomUUID(), 'malformed', webhook.id]) {
    expect((await postToWebhook(server, { ...webhook, id })).body).toBe(expectedBody);
  }
});

it('returns 401 after the webhook was removed from its room', async () => {
  const { webhook, admin, room } = await createIncomingFixture(server);
  await admin.delete(`/rooms/${room.id}/webhooks/${webhook.id}`);

  expect((await postToWebhook(server, webhook)).statusCode).toBe(401);
});

it('accepts only the new secret after a rotation', async () => {
  const { webhook, admin } = await createIncomingFixture(server);

  const rotatedWebhook = (await admin.post(`/webhooks/${webhook.id}/secret`)).json();

  expect((await postToWebhook(server, webhook)).statusCode).toBe(401);
  expect((await postToWebhook(server, rotatedWebhook)).statusCode).toBe(200);
});

it('posts once for concurrent requests with the same delivery id', async () => {
  const { webhook, member, room } = await createIncomingFixture(server);
  const headers = createStandardHeaders(webhook.secret, BODY);

  const responses = await Promise.all([1, 2, 3].map(() => postToWebhook(server, webhook, BODY, headers)));

  expect(responses.map((response) => response.statusCode)).toEqual([200, 200, 200]);
  expect(await fetchBotTexts(member, room)).toEqual(['Build passed']);
});

it.each([
  ['application/x-www-form-urlencoded', `payload=${encodeURIComponent(BODY)}`],
  ['application/x-www-form-urlencoded', 'text=Build+passed'],
  ['application/x-www-form-urlencoded', BODY],
  ['text/plain', `\uFEFF${BODY}`],
])('reads the %s body %s', async (contentType, body) => {
  const { webhook, member, room } = await createIncomingFixture(server);

  await postToWebhook(server, webhook, body, {
    ...createStandardHeaders(webhook.secret, body),
    'content-type': contentType,
  });

  expect(await fetchBotTexts(member, room)).toEqual(['Build passed']);
});

it.each([
  ['empty', ''],
  ['not JSON', '{"text":'],
  ['an array of 100,000 values', JSON.stringify(Array(100_000).fill(0))],
  ['nested 10,000 levels deep', '['.repeat(10_000) + ']'.repeat(10_000)],
])('returns 400 for a signed body that is %s', async (_description, body) => {
  const { webhook } = await createIncomingFixture(server);

  expect((await postToWebhook(server, webhook, body)).json()).toMatchObject({ status: 400, code: 'invalid_payload' });
});

it('posts the pretext and fields of a payload that has only attachments', async () => {
  const { webhook, member, room } = await createIncomingFixture(server);
  const attachments = [{ pretext: 'Deploy finished', fields: [{ title: 'Version', value: 3.1 }] }];

  await postToWebhook(server, webhook, JSON.stringify({ attachments }));

  expect(await fetchBotMessages(member, room)).toMatchObject([{ plainText: 'Deploy finished\nVersion: 3.1' }]);
});

it('mentions a member who is named in the text', async () => {
  const { webhook, member, room } = await createIncomingFixture(server);

  await postToWebhook(server, webhook, '{"text":"<@jonas> is on call"}');

  expect(await fetchBotMessages(member, room)).toMatchObject([{ mentions: [member.id] }]);
});

it("records GitHub's ping and posts nothing", async () => {
  const { webhook, admin, room } = await createIncomingFixture(server);

  await postToWebhook(server, webhook, '{}', {
    ...createStandardHeaders(webhook.secret, '{}'),
    'x-github-event': 'ping',
  });

  expect((await admin.get(`/webhooks/${webhook.id}`)).json().lastReceivedAt).not.toBeNull();
  expect(await fetchBotTexts(admin, room)).toEqual([]);
});

it('returns 409 when the room is archived', async () => {
  const { webhook, admin, room } = await createIncomingFixture(server);
  await admin.patch(`/rooms/${room.id}`, { archived: true });

  expect((await postToWebhook(server, webhook)).json()).toMatchObject({ status: 409, code: 'room_archived' });
});

it("triggers the room's webhook bots with the payload", async () => {
  const { webhook, admin, room } = await createIncomingFixture(server);
  await createTestBot(admin, [room], {
    trigger: { kind: 'webhookReceived' },
    actions: [{ kind: 'postMessage', text: 'Status {{payload.status}}' }],
  });

  await postToWebhook(server, webhook, '{"text":"Disk full","status":"firing"}');
  await runDueJobs(server);

  expect(await fetchBotTexts(admin, room)).toEqual(['Disk full', 'Status firing']);
});
