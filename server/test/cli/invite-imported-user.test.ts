import { describe, expect, it } from 'vitest';

import { inviteImportedUser } from '../../src/modules/auth/invite-imported-user.js';
import { acceptInvitation, createInvitationFixture } from '../support/accounts.js';
import { runCli } from '../support/processes.js';
import { useTestServer } from '../support/server.js';
import { createUser } from '../support/users.js';

const server = useTestServer();

function parseInvitationCode(url: string) {
  return new URL(url).hash.replace('#code=', '');
}

describe('invite-imported-user', () => {
  it('prints a link that claims the account', async () => {
    const { id } = await createUser(server, { email: 'uben@slack.invalid', claimed: false });

    const { output } = await runCli(['invite-imported-user', '--email', 'UBEN@slack.invalid']);

    expect((await acceptInvitation(server, parseInvitationCode(output))).json().user.id).toBe(id);
  });

  it('refuses a claimed account', async () => {
    const { email } = await createUser(server);

    const result = await runCli(['invite-imported-user', '--email', email]);

    expect(result).toEqual({ exitCode: 1, output: expect.stringContaining(`${email} has no imported account`) });
  });
});

describe('inviteImportedUser', () => {
  it("keeps the role of an admin's invitation", async () => {
    const { email } = await createUser(server, { claimed: false });
    await createInvitationFixture(server, { email, role: 'admin' });

    const code = parseInvitationCode(await inviteImportedUser(server.context, email));

    expect((await acceptInvitation(server, code)).json().user.role).toBe('admin');
  });

  it('issues an invitation without an inviter', async () => {
    const { email } = await createUser(server, { claimed: false });
    const code = parseInvitationCode(await inviteImportedUser(server.context, email));

    const response = await server.anonymous.post('/auth/invitations/preview', { code });

    expect(response.json()).toMatchObject({ email, inviterName: null });
  });
});
