import { describe, expect, it } from 'vitest';

import { sessions } from '../../src/db/schema/sessions.js';
import { MINUTE_MS } from '../../src/lib/clock.js';
import { hashPassword } from '../../src/modules/auth/passwords.js';
import { createUserWithPassword, logIn } from '../support/accounts.js';
import { createClient } from '../support/client.js';
import { useTestServer } from '../support/server.js';
import { createUser } from '../support/users.js';

const server = useTestServer();

function failLogIns(email: string, attemptCount: number) {
  return Promise.all(Array.from({ length: attemptCount }, () => logIn(server, email, 'incorrect password')));
}

describe('POST /auth/login', () => {
  it('returns a token that authenticates the user', async () => {
    const user = await createUserWithPassword(server);

    const { token } = (await logIn(server, user.email)).json();

    expect((await createClient(server.app, token).get('/me')).json().id).toBe(user.id);
  });

  it('ignores case and outer spaces in the email', async () => {
    await createUserWithPassword(server, { email: 'kit@work.test' });

    expect((await logIn(server, ' Kit@Work.TEST ')).statusCode).toBe(200);
  });

  it('accepts the password in another Unicode normalization form', async () => {
    const user = await createUser(server, { passwordHash: await hashPassword('crème brûlée'.normalize('NFC')) });

    expect((await logIn(server, user.email, 'crème brûlée'.normalize('NFD'))).statusCode).toBe(200);
  });

  it('does not store the token', async () => {
    const user = await createUserWithPassword(server);

    const { token } = (await logIn(server, user.email)).json();

    expect(JSON.stringify(await server.database.select().from(sessions))).not.toContain(token);
  });

  it('answers an incorrect password and an unknown email alike', async () => {
    const user = await createUserWithPassword(server);

    const incorrectPasswordResponse = await logIn(server, user.email, 'incorrect password');
    const unknownEmailResponse = await logIn(server, 'unknown@work.test');

    expect(incorrectPasswordResponse.json()).toMatchObject({ status: 401, code: 'invalid_credentials' });
    expect(unknownEmailResponse.body).toBe(incorrectPasswordResponse.body);
  });

  it('refuses an account that has no password', async () => {
    const user = await createUser(server);

    expect((await logIn(server, user.email)).json().code).toBe('invalid_credentials');
  });

  it('reveals a deactivation only to the holder of the password', async () => {
    const user = await createUserWithPassword(server, { active: false });

    expect((await logIn(server, user.email)).json()).toMatchObject({ status: 401, code: 'account_deactivated' });
    expect((await logIn(server, user.email, 'incorrect password')).json().code).toBe('invalid_credentials');
  });
});

describe('the per-account sign-in limit', () => {
  it('refuses the correct password after 10 failures', async () => {
    const user = await createUserWithPassword(server);
    await failLogIns(user.email, 10);

    const response = await logIn(server, user.email);

    expect(response.statusCode).toBe(429);
    expect(response.headers['retry-after']).toBe('900');
  });

  it('counts parallel attempts on an unknown email', async () => {
    const responses = await failLogIns('unknown@work.test', 12);

    expect(responses.filter((response) => response.statusCode === 429)).toHaveLength(2);
  });

  it('ends after 15 minutes', async () => {
    const user = await createUserWithPassword(server);
    await failLogIns(user.email, 11);

    server.clock.advanceTime(15 * MINUTE_MS);

    expect((await logIn(server, user.email)).statusCode).toBe(200);
  });

  it('is reset by a successful sign-in', async () => {
    const user = await createUserWithPassword(server);
    await failLogIns(user.email, 9);
    await logIn(server, user.email);

    expect((await logIn(server, user.email)).statusCode).toBe(200);
  });
});
