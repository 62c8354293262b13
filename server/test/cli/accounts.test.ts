import { describe, expect, it } from 'vitest';

import { logIn, PASSWORD } from '../support/accounts.js';
import { runCli } from '../support/processes.js';
import { useTestServer } from '../support/server.js';
import { createAdmin, createUser } from '../support/users.js';

const server = useTestServer();

function runCreateAdmin(email: string, input: string) {
  return runCli(['create-admin', '--email', email, '--name', 'Maya Lind', '--password-stdin'], input);
}

describe('create-admin', () => {
  it('creates an admin who can sign in', async () => {
    const result = await runCreateAdmin('Maya@Work.test', `${PASSWORD}\n`);

    expect(result).toEqual({ exitCode: 0, output: 'Created admin maya@work.test\n' });
    expect((await logIn(server, 'maya@work.test')).json().user).toMatchObject({ username: 'maya', role: 'admin' });
  });

  it("resets an existing admin's password and signs them out", async () => {
    const admin = await createAdmin(server);

    await runCreateAdmin(admin.email, PASSWORD);

    expect((await admin.get('/me')).statusCode).toBe(401);
    expect((await logIn(server, admin.email)).json().user.id).toBe(admin.id);
  });

  it('refuses a short password', async () => {
    const result = await runCreateAdmin('maya@work.test', 'short');

    expect(result).toMatchObject({
      exitCode: 1,
      output: expect.stringMatching(/^error: password: .*10 characters\n$/),
    });
  });
});

describe('revoke-sessions', () => {
  it('signs everyone out', async () => {
    await createAdmin(server);
    const member = await createUser(server);

    const result = await runCli(['revoke-sessions']);

    expect(result).toEqual({ exitCode: 0, output: 'Sessions revoked: 2\n' });
    expect((await member.get('/me')).statusCode).toBe(401);
  });
});
