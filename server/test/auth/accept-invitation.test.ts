import { describe, expect, it } from 'vitest';

import { DAY_MS } from '../../src/lib/clock.js';
import { acceptInvitation, createInvitationFixture, logIn } from '../support/accounts.js';
import { useTestServer } from '../support/server.js';
import { createUser } from '../support/users.js';

const server = useTestServer();

describe('POST /auth/invitations/preview', () => {
  it('describes the invitation without consuming it', async () => {
    const { invitation } = await createInvitationFixture(server);

    const response = await server.anonymous.post('/auth/invitations/preview', { code: invitation.code });

    expect(response.json()).toEqual({
      email: 'kit@work.test',
      username: 'kit',
      inviterName: 'Maya Lind',
      workspaceName: 'Roomstead',
    });
    expect((await acceptInvitation(server, invitation.code)).statusCode).toBe(200);
  });
});

describe('POST /auth/invitations/accept', () => {
  it('lets a person invited as Kit@Work.test sign in as kit@work.test', async () => {
    const { invitation } = await createInvitationFixture(server, { email: 'Kit@Work.test' });

    await acceptInvitation(server, invitation.code);

    expect((await logIn(server, 'kit@work.test')).statusCode).toBe(200);
  });

  it.each(['member', 'admin'])('assigns the invited role %s, whatever the request says', async (role) => {
    const { invitation } = await createInvitationFixture(server, { role });

    const response = await acceptInvitation(server, invitation.code, { role: 'admin' });

    expect(response.json().user.role).toBe(role);
  });

  it('accepts a code typed in lower case with spaces', async () => {
    const { invitation } = await createInvitationFixture(server);

    const response = await acceptInvitation(server, invitation.code.toLowerCase().replaceAll('-', ' '));

    expect(response.statusCode).toBe(200);
  });

  it('accepts only one of two simultaneous uses', async () => {
    const { invitation } = await createInvitationFixture(server);

    const responses = await Promise.all([
      acceptInvitation(server, invitation.code),
      acceptInvitation(server, invitation.code),
    ]);

    expect(responses.map((response) => response.statusCode).sort()).toEqual([200, 400]);
  });

  it('refuses a code after 7 days', async () => {
    const { invitation } = await createInvitationFixture(server);
    server.clock.advanceTime(7 * DAY_MS);

    const response = await acceptInvitation(server, invitation.code);

    expect(response.json().errors).toMatchObject([{ field: 'code', code: 'invalid_invitation' }]);
  });

  it('keeps the invitation usable when the chosen username is taken', async () => {
    const { invitation } = await createInvitationFixture(server);
    await createUser(server, { username: 'Ölga' });

    const response = await acceptInvitation(server, invitation.code, { username: 'ölga' });

    expect(response.json()).toMatchObject({ status: 409, code: 'username_taken' });
    expect((await acceptInvitation(server, invitation.code)).statusCode).toBe(200);
  });

  it.each([
    { email: 'kit.v@work.test', expectedUsername: 'kit.v' },
    { email: 'kit@other.test', expectedUsername: 'kit2' },
    { email: 'all@work.test', expectedUsername: 'all2' },
    { email: "o'brien_@work.test", expectedUsername: 'obrien' },
    { email: '+@work.test', expectedUsername: 'user' },
  ])('derives the username $expectedUsername from $email', async ({ email, expectedUsername }) => {
    const { invitation } = await createInvitationFixture(server, { email });
    await createUser(server, { username: 'Kit' });

    const response = await acceptInvitation(server, invitation.code);

    expect(response.json().user.username).toBe(expectedUsername);
  });
});
