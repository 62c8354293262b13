import { describe, expect, it } from 'vitest';

import { useTestServer } from '../support/server.js';
import { createUser } from '../support/users.js';

const server = useTestServer();

describe('PATCH /me', () => {
  it('changes only the given field', async () => {
    const user = await createUser(server, { username: 'kit' });

    await user.patch('/me', { displayName: 'Kit Vance' });

    expect((await user.get('/me')).json()).toMatchObject({ displayName: 'Kit Vance', username: 'kit' });
  });

  it('does not let a member change their own role', async () => {
    const user = await createUser(server);

    const response = await user.patch('/me', { role: 'admin' });

    expect(response.json().role).toBe('member');
  });

  it.each(['kit.v', 'k', '小明', 'प्रिया', 'Ölga_2'])('accepts the username %s', async (username) => {
    const user = await createUser(server);

    expect((await user.patch('/me', { username })).json().username).toBe(username);
  });

  it('removes a leading @ from the username', async () => {
    const user = await createUser(server);

    expect((await user.patch('/me', { username: ' @kit ' })).json().username).toBe('kit');
  });

  it.each(['kit v', 'kit.', '_kit', 'ALL', 'k'.repeat(41)])('refuses the username %j', async (username) => {
    const user = await createUser(server);

    const response = await user.patch('/me', { username });

    expect(response.json()).toMatchObject({ status: 400, errors: [{ field: 'username' }] });
  });

  it("returns 409 for another user's username in a different case", async () => {
    const user = await createUser(server);
    await createUser(server, { username: 'straße' });

    const response = await user.patch('/me', { username: 'STRASSE' });

    expect(response.json()).toMatchObject({ status: 409, code: 'username_taken' });
  });
});
