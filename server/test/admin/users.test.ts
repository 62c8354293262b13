import { describe, expect, it } from 'vitest';

import { acceptInvitation, createInvitationFixture, createUserWithPassword, logIn } from '../support/accounts.js';
import { useTestServer } from '../support/server.js';
import { createAdmin, createSession, createUser } from '../support/users.js';

const server = useTestServer();

describe('PATCH /users/:id', () => {
  it("applies a new role to the user's existing session", async () => {
    const admin = await createAdmin(server);
    const member = await createUser(server);

    await admin.patch(`/users/${member.id}`, { role: 'admin' });

    expect((await member.get('/invitations')).statusCode).toBe(200);
  });

  it("ends a deactivated user's sessions", async () => {
    const admin = await createAdmin(server);
    const member = await createUser(server);

    await admin.patch(`/users/${member.id}`, { active: false });

    expect((await member.get('/me')).statusCode).toBe(401);
  });

  it('requires a reactivated user to sign in again', async () => {
    const admin = await createAdmin(server);
    const member = await createUserWithPassword(server);
    await admin.patch(`/users/${member.id}`, { active: false });

    await admin.patch(`/users/${member.id}`, { active: true });

    expect((await member.get('/me')).statusCode).toBe(401);
    expect((await logIn(server, member.email)).statusCode).toBe(200);
  });

  it.each([{ role: 'member' }, { active: false }])('refuses %j for the only active admin', async (change) => {
    const admin = await createAdmin(server);
    await createAdmin(server, { active: false });

    const response = await admin.patch(`/users/${admin.id}`, change);

    expect(response.json()).toMatchObject({ status: 409, code: 'last_admin' });
  });

  it('keeps one admin when the last two demote each other at once', async () => {
    const firstAdmin = await createAdmin(server);
    const secondAdmin = await createAdmin(server);

    await Promise.all([
      firstAdmin.patch(`/users/${secondAdmin.id}`, { role: 'member' }),
      secondAdmin.patch(`/users/${firstAdmin.id}`, { role: 'member' }),
    ]);

    const { items } = (await firstAdmin.get('/users')).json();
    expect(items.map((user) => user.role).sort()).toEqual(['admin', 'member']);
  });

  it.each([{ role: 'member' }, { active: false }])("expires an admin's pending invitations on %j", async (change) => {
    const { admin: inviter, invitation } = await createInvitationFixture(server, { role: 'admin' });
    const otherAdmin = await createAdmin(server);

    await otherAdmin.patch(`/users/${inviter.id}`, change);

    expect((await acceptInvitation(server, invitation.code)).json().code).toBe('invalid_invitation');
  });

  it('returns 404 for an unknown user', async () => {
    const admin = await createAdmin(server);

    expect((await admin.patch(`/users/${crypto.randomUUID()}`, { active: false })).statusCode).toBe(404);
  });
});

describe('DELETE /users/:id/sessions', () => {
  it('signs that user out on every device, and nobody else', async () => {
    const admin = await createAdmin(server);
    const member = await createUser(server);
    const otherDevice = await createSession(server, member);

    await admin.delete(`/users/${member.id}/sessions`);

    const responses = await Promise.all([member, otherDevice, admin].map((client) => client.get('/me')));
    expect(responses.map((response) => response.statusCode)).toEqual([401, 401, 200]);
  });
});
