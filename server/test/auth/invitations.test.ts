import { describe, expect, it, vi } from 'vitest';

import { DAY_MS } from '../../src/lib/clock.js';
import { acceptInvitation, createInvitationFixture } from '../support/accounts.js';
import { useTestServer } from '../support/server.js';

const server = useTestServer();

describe('POST /invitations', () => {
  it('mails the link and the code', async () => {
    const { invitation } = await createInvitationFixture(server);

    const [mail] = server.mailer.sentMails;
    expect(mail).toMatchObject({ to: 'kit@work.test', subject: 'Maya Lind invited you to Roomstead' });
    expect(mail.text).toContain(`https://work.test/links/invitation#code=${invitation.code}`);
    expect(invitation.isMailed).toBe(true);
  });

  it('returns a usable code when the mail cannot be sent', async () => {
    vi.spyOn(server.mailer, 'sendMail').mockRejectedValueOnce(new Error('Connection refused'));

    const { invitation } = await createInvitationFixture(server);

    expect(invitation.isMailed).toBe(false);
    expect((await acceptInvitation(server, invitation.code)).statusCode).toBe(200);
  });

  it('returns 200 with the same invitation when repeated', async () => {
    const { admin, invitation } = await createInvitationFixture(server);

    const response = await admin.post('/invitations', { email: 'KIT@work.test' });

    expect(response.statusCode).toBe(200);
    expect(response.json().id).toBe(invitation.id);
  });

  it('refuses a second account whose email differs only in case', async () => {
    const { admin, invitation } = await createInvitationFixture(server, { email: 'Kit@Work.test' });
    await acceptInvitation(server, invitation.code);

    const response = await admin.post('/invitations', { email: 'kit@work.test' });

    expect(response.json()).toMatchObject({ status: 409, code: 'email_taken' });
  });

  it.each(['kit', 'kit@work.test, ana@work.test', 'kit@work.test\r\nBcc: ana@work.test'])(
    'refuses the email %j',
    async (email) => {
      const { invitation: problem } = await createInvitationFixture(server, { email });

      expect(problem).toMatchObject({ status: 400, errors: [{ field: 'email' }] });
    },
  );
});

describe('GET /invitations', () => {
  it('lists a pending invitation without its code', async () => {
    const { admin, invitation } = await createInvitationFixture(server);

    const response = await admin.get('/invitations');

    expect(response.json().items).toMatchObject([{ id: invitation.id, email: 'kit@work.test', invitedBy: admin.id }]);
    expect(response.body).not.toContain('code');
  });

  it('omits an accepted invitation', async () => {
    const { admin, invitation } = await createInvitationFixture(server);
    await acceptInvitation(server, invitation.code);

    expect((await admin.get('/invitations')).json().items).toEqual([]);
  });
});

describe('POST /invitations/:id/resend', () => {
  it('renews an expired invitation', async () => {
    const { admin, invitation } = await createInvitationFixture(server);
    server.clock.advanceTime(8 * DAY_MS);

    const { code } = (await admin.post(`/invitations/${invitation.id}/resend`)).json();

    expect((await acceptInvitation(server, code)).statusCode).toBe(200);
  });

  it('invalidates the previous code', async () => {
    const { admin, invitation } = await createInvitationFixture(server);

    await admin.post(`/invitations/${invitation.id}/resend`);

    expect((await acceptInvitation(server, invitation.code)).json().code).toBe('invalid_invitation');
  });
});

describe('DELETE /invitations/:id', () => {
  it('invalidates the code', async () => {
    const { admin, invitation } = await createInvitationFixture(server);

    await admin.delete(`/invitations/${invitation.id}`);

    expect((await acceptInvitation(server, invitation.code)).json().code).toBe('invalid_invitation');
  });
});
