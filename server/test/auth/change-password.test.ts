import { describe, expect, it } from 'vitest';

import { users } from '../../src/db/schema/users.js';
import { createUserWithPassword, logIn, PASSWORD, requestMagicLink, verifyMagicCode } from '../support/accounts.js';
import { createClient } from '../support/client.js';
import { useTestServer } from '../support/server.js';
import { createSession } from '../support/users.js';

const server = useTestServer();
const newPassword = 'a different password';

describe('PUT /me/password', () => {
  it('replaces the password', async () => {
    const user = await createUserWithPassword(server);

    await user.put('/me/password', { currentPassword: PASSWORD, newPassword });

    expect((await logIn(server, user.email, newPassword)).statusCode).toBe(200);
    expect((await logIn(server, user.email, PASSWORD)).statusCode).toBe(401);
  });

  it('stores an Argon2id hash', async () => {
    const user = await createUserWithPassword(server);

    await user.put('/me/password', { currentPassword: PASSWORD, newPassword });

    const [{ passwordHash }] = await server.database.select().from(users);
    expect(passwordHash).toMatch(/^\$argon2id\$v=19\$m=19456,t=2,/);
  });

  it('signs out every device but the current one', async () => {
    const user = await createUserWithPassword(server);
    const otherDevice = await createSession(server, user);

    await user.put('/me/password', { currentPassword: PASSWORD, newPassword });

    expect((await otherDevice.get('/me')).statusCode).toBe(401);
    expect((await user.get('/me')).statusCode).toBe(200);
  });

  it.each(['incorrect password', undefined])('returns 400 when currentPassword is %j', async (currentPassword) => {
    const user = await createUserWithPassword(server);

    const response = await user.put('/me/password', { currentPassword, newPassword });

    expect(response.json()).toMatchObject({
      status: 400,
      errors: [{ field: 'currentPassword', code: 'incorrect_password' }],
    });
  });

  it('needs no current password in a session that began with a magic link', async () => {
    const user = await createUserWithPassword(server);
    const { code } = await requestMagicLink(server, user.email);
    const { token } = (await verifyMagicCode(server, user.email, code)).json();

    const response = await createClient(server.app, token).put('/me/password', { newPassword });

    expect(response.statusCode).toBe(204);
  });

  it('refuses a password of 9 code points', async () => {
    const user = await createUserWithPassword(server);

    const response = await user.put('/me/password', { currentPassword: PASSWORD, newPassword: '🔑'.repeat(9) });

    expect(response.json().errors).toMatchObject([{ field: 'newPassword', code: 'too_small' }]);
  });
});
