import { beforeEach, describe, expect, it, vi } from 'vitest';

import { acceptInvitation } from '../support/accounts.js';
import { useTestServer } from '../support/server.js';
import { createExportFiles, createImportFixture, SLACK_USERS } from '../support/slack-export.js';

const BEN_EMAIL = 'okri@work.test';

const server = useTestServer();
let fixture: Awaited<ReturnType<typeof createImportFixture>>;

beforeEach(async () => {
  fixture = await createImportFixture(server);
});

async function inviteBen(email = BEN_EMAIL) {
  return (await fixture.ada.post('/invitations', { email })).json();
}

function importBenWithoutEmail() {
  const users = [SLACK_USERS[0], { ...SLACK_USERS[1], profile: {} }];
  return fixture.importFiles({ ...createExportFiles(), 'users.json': users });
}

function getMailedCode() {
  return server.mailer.sentMails.at(-1).text.match(/Invitation code: (\S+)/)[1];
}

describe('the invitation for an imported account', () => {
  beforeEach(async () => {
    await fixture.importFiles();
  });

  it('is mailed, and withheld from the admin', async () => {
    expect(await inviteBen()).toMatchObject({ code: null, url: null, isMailed: true });
  });

  it('is withheld when resent', async () => {
    const { id } = await inviteBen();

    const response = await fixture.ada.post(`/invitations/${id}/resend`);

    expect(response.json()).toMatchObject({ code: null, url: null, isMailed: true });
  });

  it('is withheld when the mail cannot be sent', async () => {
    vi.spyOn(server.mailer, 'sendMail').mockRejectedValueOnce(new Error('Connection refused'));

    expect(await inviteBen()).toMatchObject({ code: null, url: null, isMailed: false });
  });

  it('claims the account with the mailed code', async () => {
    const { id } = await fixture.fetchUser(BEN_EMAIL);
    await inviteBen();

    const response = await acceptInvitation(server, getMailedCode());

    expect(response.json().user).toMatchObject({ id, username: 'ben', claimed: true });
  });

  it('cannot be issued after the account is claimed', async () => {
    await inviteBen();
    await acceptInvitation(server, getMailedCode());

    expect(await inviteBen()).toMatchObject({ status: 409, code: 'email_taken' });
  });

  it('is invalid while the account is deactivated', async () => {
    await inviteBen();
    await fixture.ada.patch(`/users/${(await fixture.fetchUser(BEN_EMAIL)).id}`, { active: false });

    expect((await acceptInvitation(server, getMailedCode())).json().code).toBe('invalid_invitation');
  });
});

describe('the invitation for a placeholder address', () => {
  it('is neither mailed nor returned', async () => {
    await importBenWithoutEmail();

    expect(await inviteBen('uben@slack.invalid')).toMatchObject({ code: null, url: null, isMailed: false });
  });
});

describe('an invitation issued before the import', () => {
  it('does not claim the account', async () => {
    const { code } = await inviteBen();
    await fixture.importFiles();

    expect((await acceptInvitation(server, code)).json().code).toBe('email_taken');
  });

  it('does not claim an account whose placeholder address the import replaced', async () => {
    await importBenWithoutEmail();
    const { code } = await inviteBen();
    await fixture.importFiles();

    expect((await acceptInvitation(server, code)).json().code).toBe('email_taken');
  });

  it('is previewed as invalid', async () => {
    const { code } = await inviteBen();
    await fixture.importFiles();

    const response = await server.anonymous.post('/auth/invitations/preview', { code });

    expect(response.json().code).toBe('invalid_invitation');
  });

  it('claims the account after it is resent', async () => {
    const invitation = await inviteBen();
    await fixture.importFiles();
    const { id } = await fixture.fetchUser(BEN_EMAIL);

    await fixture.ada.post(`/invitations/${invitation.id}/resend`);

    expect((await acceptInvitation(server, getMailedCode())).json().user.id).toBe(id);
  });
});
