import { describe, expect, it } from 'vitest';

import {
  acceptInvitation,
  createInvitationFixture,
  createUserWithPassword,
  listAuditEvents,
  logIn,
  PASSWORD,
} from '../support/accounts.js';
import { useTestServer } from '../support/server.js';
import { createAdmin, createUser } from '../support/users.js';

const server = useTestServer();

describe('the audit log', () => {
  it('records a sign-in with its method, device and address', async () => {
    const admin = await createUserWithPassword(server, { role: 'admin' });

    await server.anonymous.post('/auth/login', { email: admin.email, password: PASSWORD, deviceName: 'Pixel 9' });

    expect(await listAuditEvents(admin)).toMatchObject([
      {
        action: 'user.signedIn',
        actorId: admin.id,
        details: { signInMethod: 'password', deviceName: 'Pixel 9' },
        ipAddress: '127.0.0.1',
      },
    ]);
  });

  it('records a failed sign-in against the account', async () => {
    const admin = await createUserWithPassword(server, { role: 'admin' });

    await logIn(server, admin.email, 'incorrect password');

    expect(await listAuditEvents(admin)).toMatchObject([
      { action: 'user.signInFailed', actorId: null, targetId: admin.id },
    ]);
  });

  it('records a role change and a deactivation separately', async () => {
    const admin = await createAdmin(server);
    const member = await createUser(server, { displayName: 'Kit' });

    await admin.patch(`/users/${member.id}`, { role: 'admin', active: false });

    expect(await listAuditEvents(admin)).toMatchObject([
      { action: 'user.deactivated', actorId: admin.id, targetName: 'Kit' },
      { action: 'user.roleChanged', actorId: admin.id, targetName: 'Kit', details: { role: 'admin' } },
    ]);
  });

  it('records nothing for a refused change', async () => {
    const admin = await createAdmin(server);

    await admin.patch(`/users/${admin.id}`, { active: false });

    expect(await listAuditEvents(admin)).toEqual([]);
  });

  it('records an invitation and its acceptance without the code', async () => {
    const { admin, invitation } = await createInvitationFixture(server);
    await acceptInvitation(server, invitation.code);

    const events = await listAuditEvents(admin);

    expect(events.map((event) => event.action)).toEqual(['user.signedIn', 'user.joined', 'invitation.created']);
    expect(JSON.stringify(events)).not.toContain(invitation.code);
  });

  it('pages by 50, newest first', async () => {
    const admin = await createAdmin(server);
    for (let index = 0; index < 51; index++) await admin.patch('/workspace', { name: `Name ${index}` });

    const firstPage = (await admin.get('/audit-events')).json();
    const secondPage = (await admin.get('/audit-events', { cursor: firstPage.nextCursor })).json();

    expect(firstPage.items).toHaveLength(50);
    expect(secondPage).toMatchObject({ items: [{ details: { name: 'Name 0' } }], nextCursor: null });
  });
});
