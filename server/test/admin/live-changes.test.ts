import { describe, expect, it } from 'vitest';

import { acceptInvitation, createInvitationFixture, createUserWithPassword, PASSWORD } from '../support/accounts.js';
import { sendTestMessage } from '../support/messages.js';
import { createRoomFixture } from '../support/rooms.js';
import { useTestServer } from '../support/server.js';
import { connectSocket, type TestSocket } from '../support/sockets.js';
import { createAdmin, createSession } from '../support/users.js';

const server = useTestServer();

// The polling timeout is below the 15 s reconciliation interval, which would close the socket anyway.
function expectSocketToClose({ webSocket }: TestSocket) {
  return expect.poll(() => webSocket.readyState).toBe(webSocket.CLOSED);
}

async function createConnectedMemberFixture() {
  const admin = await createAdmin(server);
  const member = await createUserWithPassword(server);
  return { admin, member, socket: await connectSocket(server, member) };
}

describe('a socket', () => {
  it('closes on deactivation and receives no later message', async () => {
    const { room, owner, member } = await createRoomFixture(server);
    const admin = await createAdmin(server);
    const socket = await connectSocket(server, member);

    await admin.patch(`/users/${member.id}`, { active: false });
    await sendTestMessage(owner, room);

    await expectSocketToClose(socket);
    expect(socket.listMessageTexts()).toEqual([]);
  });

  it('closes on logout', async () => {
    const { member, socket } = await createConnectedMemberFixture();

    await member.post('/auth/logout');

    await expectSocketToClose(socket);
  });

  it('closes when an admin signs the user out everywhere', async () => {
    const { admin, member, socket } = await createConnectedMemberFixture();

    await admin.delete(`/users/${member.id}/sessions`);

    await expectSocketToClose(socket);
  });

  it('closes when another device changes the password', async () => {
    const { member, socket } = await createConnectedMemberFixture();
    const otherDevice = await createSession(server, member);

    await otherDevice.put('/me/password', { currentPassword: PASSWORD, newPassword: 'a different password' });

    await expectSocketToClose(socket);
  });
});

describe('every connected user', () => {
  it('receives user.changed for a profile change', async () => {
    const { admin, socket } = await createConnectedMemberFixture();

    await admin.patch('/me', { displayName: 'Maya L.' });

    expect((await socket.waitForEvent('user.changed')).data).toEqual({ userId: admin.id });
  });

  it('receives user.changed for a role change', async () => {
    const { admin, member, socket } = await createConnectedMemberFixture();

    await admin.patch(`/users/${member.id}`, { role: 'admin' });

    expect((await socket.waitForEvent('user.changed')).data).toEqual({ userId: member.id });
  });

  it('receives user.changed for an accepted invitation', async () => {
    const { admin, invitation } = await createInvitationFixture(server);
    const socket = await connectSocket(server, admin);

    const { user } = (await acceptInvitation(server, invitation.code)).json();

    expect((await socket.waitForEvent('user.changed')).data).toEqual({ userId: user.id });
  });

  it('receives team.changed for a new team', async () => {
    const { admin, socket } = await createConnectedMemberFixture();

    const team = (await admin.post('/teams', { name: 'Design' })).json();

    expect((await socket.waitForEvent('team.changed')).data).toEqual({ teamId: team.id });
  });

  it('receives workspace.changed for a new setting', async () => {
    const { admin, socket } = await createConnectedMemberFixture();

    await admin.patch('/workspace', { name: 'Fernhill Studio' });

    expect(await socket.waitForEvent('workspace.changed')).toEqual({ type: 'workspace.changed', data: {} });
  });
});
