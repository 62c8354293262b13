import { describe, expect, it } from 'vitest';

import { webhooks } from '../../src/db/schema/webhooks.js';
import { MINUTE_MS } from '../../src/lib/clock.js';
import { uploadTestFile } from '../support/files.js';
import {
  ALLOW_LOOPBACK_TARGETS,
  createDeliveryFixture,
  createIncomingFixture,
  createOutgoingFixture,
  fetchDeliveries,
  postToWebhook,
} from '../support/integrations.js';
import { runJobsAfter } from '../support/jobs.js';
import { sendTestMessage } from '../support/messages.js';
import { fetchNotifications } from '../support/notifications.js';
import { createTestRoom } from '../support/rooms.js';
import { useTestServer } from '../support/server.js';
import { createTestTask, fetchTaskLists } from '../support/tasks.js';
import { createAdmin } from '../support/users.js';
import { startWebhookTarget } from '../support/webhook-target.js';

const server = useTestServer(ALLOW_LOOPBACK_TARGETS);

it("returns a webhook's URL and secret only on creation", async () => {
  const { webhook, admin } = await createIncomingFixture(server);
  const { url, secret, ...maskedWebhook } = webhook;

  expect(url).toBe(`https://work.test/hooks/${webhook.id}`);
  expect((await admin.get('/webhooks')).json().items).toEqual([{ ...maskedWebhook, secretSuffix: secret.slice(-4) }]);
});

it('stores the secret encrypted', async () => {
  const { webhook } = await createIncomingFixture(server);

  expect(JSON.stringify(await server.database.select().from(webhooks))).not.toContain(webhook.secret.slice(6));
});

it("shows a room's members the target's host but not its path", async () => {
  const { target, member, room } = await createOutgoingFixture(server);

  const response = await member.get(`/rooms/${room.id}/webhooks`);

  expect(response.json().items).toMatchObject([{ targetHost: `127.0.0.1:${target.port}` }]);
  expect(response.body).not.toContain('/events');
});

it('refuses to add a webhook to another room than its own', async () => {
  const { webhook, member } = await createIncomingFixture(server);
  const otherRoom = await createTestRoom(server, member);

  expect((await member.put(`/rooms/${otherRoom.id}/webhooks/${webhook.id}`)).statusCode).toBe(404);
});

describe('the delivery log', () => {
  it('loses its copy of a deleted message', async () => {
    const { webhook, admin, message } = await createDeliveryFixture(server, 200);

    await admin.delete(`/messages/${message.id}`);

    expect(await fetchDeliveries(admin, webhook)).toMatchObject([{ status: 'delivered', payload: null }]);
  });

  it('never sends a deleted message again', async () => {
    const { target, admin, message, delivery } = await createDeliveryFixture(server, 500);
    await admin.delete(`/messages/${message.id}`);

    await runJobsAfter(server, MINUTE_MS);
    const response = await admin.post(`/webhook-deliveries/${delivery.id}/attempts`);

    expect(response.json().code).toBe('content_erased');
    expect(target.requests).toHaveLength(1);
  });

  it("loses its copy of a deleted message's attachment", async () => {
    const { webhook, admin, room } = await createOutgoingFixture(server, ['file.uploaded']);
    const file = await uploadTestFile(admin, room, { purpose: 'attachment' });
    const message = await sendTestMessage(admin, room, 'See this', { attachmentIds: [file.id] });

    await admin.delete(`/messages/${message.id}`);

    expect(await fetchDeliveries(admin, webhook)).toMatchObject([{ payload: null }]);
  });

  it('loses its copy of a file that becomes restricted', async () => {
    const { webhook, admin, room } = await createOutgoingFixture(server, ['file.uploaded']);
    const file = await uploadTestFile(admin, room);

    await admin.patch(`/files/${file.id}`, { access: 'owners' });

    expect(await fetchDeliveries(admin, webhook)).toMatchObject([{ payload: null }]);
  });

  it('loses its copy of a deleted task, and keeps the deletion event', async () => {
    const { webhook, admin, room } = await createOutgoingFixture(server, ['task.created', 'task.deleted']);
    const task = await createTestTask(admin, (await fetchTaskLists(admin, room))[0]);

    await admin.delete(`/tasks/${task.id}`);

    expect(await fetchDeliveries(admin, webhook)).toMatchObject([
      { payload: expect.stringContaining('task.deleted') },
      { payload: null },
    ]);
  });
});

describe("an admin outside a webhook's private room", () => {
  async function createRetargetedFixture() {
    const fixture = await createDeliveryFixture(server, 500);
    const newTarget = await startWebhookTarget();
    const outsideAdmin = await createAdmin(server);
    await outsideAdmin.patch(`/webhooks/${fixture.webhook.id}`, { targetUrl: newTarget.url });
    return { ...fixture, newTarget };
  }

  it('sees neither the room nor its activity', async () => {
    await createDeliveryFixture(server, 200);

    const response = await (await createAdmin(server)).get('/webhooks');

    expect(response.json().items).toMatchObject([{ roomId: null, lastDeliveryStatus: null }]);
  });

  it('receives neither queued nor new events by changing the target', async () => {
    const { member, room, newTarget } = await createRetargetedFixture();

    await sendTestMessage(member, room);
    await runJobsAfter(server, MINUTE_MS);

    expect(newTarget.requests).toEqual([]);
  });

  it("causes a notification to the room's owner by changing the target", async () => {
    const { admin: owner } = await createRetargetedFixture();

    expect(await fetchNotifications(owner)).toMatchObject([{ title: 'Code review was removed from Releases' }]);
  });

  it('receives events once the owner adds the webhook again', async () => {
    const { admin: owner, webhook, room, newTarget } = await createRetargetedFixture();
    await owner.put(`/rooms/${room.id}/webhooks/${webhook.id}`);

    await sendTestMessage(owner, room, 'Reviewed');
    await runJobsAfter(server, MINUTE_MS);

    expect(newTarget.requests).toMatchObject([{ event: { data: { text: 'Reviewed' } } }]);
  });

  it.each([
    [{ events: ['task.created'] }, false],
    [{ name: 'Renamed', events: ['message.created'] }, true],
  ])('leaves a webhook changed by %j with isAttached %s', async (changes, isAttached) => {
    const { webhook } = await createOutgoingFixture(server);

    const response = await (await createAdmin(server)).patch(`/webhooks/${webhook.id}`, changes);

    expect(response.json()).toMatchObject({ isAttached });
  });

  it('cannot post there by rotating an incoming secret', async () => {
    const { webhook } = await createIncomingFixture(server);

    const response = await (await createAdmin(server)).post(`/webhooks/${webhook.id}/secret`);

    expect((await postToWebhook(server, response.json())).statusCode).toBe(401);
  });
});
