import { expect, it } from 'vitest';

import { createTestBot, fetchBotMessages, fetchBotRuns } from '../support/bots.js';
import { createClient } from '../support/client.js';
import { uploadTestFile } from '../support/files.js';
import { createServiceAccountFixture } from '../support/integrations.js';
import { sendTestMessage } from '../support/messages.js';
import { createTestRoom } from '../support/rooms.js';
import { useTestServer } from '../support/server.js';
import { connectSocket } from '../support/sockets.js';
import { createAdmin, createUser } from '../support/users.js';

const server = useTestServer();

it('posts as a bot under its name', async () => {
  const { account, room } = await createServiceAccountFixture(server);

  const message = await sendTestMessage(account, room, 'Deployed');

  expect(message).toMatchObject({ senderKind: 'bot', senderId: account.id, senderName: 'Alerts' });
});

it('edits its own message', async () => {
  const { account, room } = await createServiceAccountFixture(server);
  const message = await sendTestMessage(account, room, 'Deploying');

  expect((await account.patch(`/messages/${message.id}`, { text: 'Deployed' })).json().text).toBe('Deployed');
});

it('triggers no message bot', async () => {
  const { account, admin, room } = await createServiceAccountFixture(server);
  const bot = await createTestBot(admin, [room]);

  await sendTestMessage(account, room, '/echo hello');

  expect(await fetchBotRuns(admin, bot)).toEqual([]);
});

it('can neither read, list nor search a public channel that it was not added to', async () => {
  const { account, admin, room } = await createServiceAccountFixture(server);
  const channel = await createTestRoom(server, admin, { type: 'channel' });
  await sendTestMessage(admin, channel, 'Budget');

  expect((await account.get(`/rooms/${channel.id}/messages`)).statusCode).toBe(403);
  expect((await account.get('/rooms')).json().items).toMatchObject([{ id: room.id }]);
  expect((await account.get('/search/messages', { query: 'budget' })).json().items).toEqual([]);
});

it('sees only the members of its rooms in the directory', async () => {
  const { account, admin, member } = await createServiceAccountFixture(server);
  await createUser(server);

  expect((await account.get('/users')).json().items).toMatchObject([{ id: member.id }, { id: admin.id }]);
});

it('cannot download a restricted file', async () => {
  const { account, admin, room } = await createServiceAccountFixture(server);
  const file = await uploadTestFile(admin, room, { access: 'owners' });

  expect((await account.get(`/files/${file.id}/download`)).statusCode).toBe(403);
});

it('cannot open a socket', async () => {
  const { account } = await createServiceAccountFixture(server);

  await expect(connectSocket(server, account)).rejects.toThrow('403');
});

it('loses access when it is removed from the room', async () => {
  const { account, admin, room } = await createServiceAccountFixture(server);

  await admin.delete(`/rooms/${room.id}/service-accounts/${account.id}`);

  expect((await account.get(`/rooms/${room.id}/messages`)).statusCode).toBe(403);
});

it('cannot be removed by a member who is not an owner', async () => {
  const { account, member, room } = await createServiceAccountFixture(server);

  expect((await member.delete(`/rooms/${room.id}/service-accounts/${account.id}`)).statusCode).toBe(403);
});

it.each([
  ['its token is revoked', '/token'],
  ['it is deleted', ''],
])('gets 401 after %s', async (_description, pathSuffix) => {
  const { account, admin } = await createServiceAccountFixture(server);

  await admin.delete(`/service-accounts/${account.id}${pathSuffix}`);

  expect((await account.get('/rooms')).statusCode).toBe(401);
});

it('gets 401 with its previous token after a new one is issued', async () => {
  const { account, admin, room } = await createServiceAccountFixture(server);

  await admin.post(`/service-accounts/${account.id}/token`);

  expect((await account.get(`/rooms/${room.id}`)).statusCode).toBe(401);
});

it("keeps a private room when that room's owner issues a token", async () => {
  const { account, admin, room } = await createServiceAccountFixture(server);

  const { token } = (await admin.post(`/service-accounts/${account.id}/token`)).json();

  expect((await createClient(server.app, token).get(`/rooms/${room.id}`)).statusCode).toBe(200);
});

it('leaves a private room when an admin who does not own it issues a token', async () => {
  const { account, room } = await createServiceAccountFixture(server);
  const outsideAdmin = await createAdmin(server);

  const { token } = (await outsideAdmin.post(`/service-accounts/${account.id}/token`)).json();

  expect((await createClient(server.app, token).get(`/rooms/${room.id}/messages`)).statusCode).toBe(403);
});

it('posts an Alertmanager notification as an external event', async () => {
  const { account, member, room } = await createServiceAccountFixture(server);

  await account.post(`/rooms/${room.id}/external-events`, {
    alerts: [{ status: 'firing', labels: { alertname: 'DiskFull' } }],
  });

  expect(await fetchBotMessages(member, room)).toMatchObject([{ senderName: 'Alerts', plainText: 'Firing: DiskFull' }]);
});

it("refuses a user's session for an external event", async () => {
  const { admin, room } = await createServiceAccountFixture(server);

  expect((await admin.post(`/rooms/${room.id}/external-events`, { text: 'Hello' })).statusCode).toBe(403);
});
