import { PassThrough } from 'node:stream';

import { describe, expect, it, vi } from 'vitest';

import { MINUTE_MS } from '../../src/lib/clock.js';
import { ForbiddenError } from '../../src/lib/errors.js';
import { updateUser } from '../../src/modules/admin/update-user.js';
import { createInvitation } from '../../src/modules/auth/invitations.js';
import { createUserWithPassword, logIn, PASSWORD } from '../support/accounts.js';
import type { TestClient } from '../support/client.js';
import { useTestServer } from '../support/server.js';
import { createAdmin, createSession, createUser } from '../support/users.js';

const server = useTestServer();

/** Sends the headers of a POST, and waits until the server has authenticated it and is reading the body. */
async function startRequest(client: TestClient, url: string) {
  const bodyStream = new PassThrough();
  const response = Promise.resolve(
    client.request({ method: 'POST', url, body: bodyStream, headers: { 'content-type': 'application/json' } }),
  );
  await expect.poll(() => bodyStream.readableFlowing).not.toBeNull();
  return function sendBodyLater(body: object) {
    server.clock.advanceTime(MINUTE_MS);
    bodyStream.end(JSON.stringify(body));
    return response;
  };
}

describe('a request whose body is withheld', () => {
  it('is refused once its session is revoked', async () => {
    const user = await createUser(server);
    const sendBodyLater = await startRequest(user, '/me/api-tokens');
    await user.post('/auth/logout');

    const response = await sendBodyLater({ name: 'Script', scope: 'write' });

    expect(response.statusCode).toBe(401);
  });

  it('is refused once its admin is demoted', async () => {
    const admin = await createAdmin(server);
    const sendBodyLater = await startRequest(admin, '/service-accounts');
    await (await createAdmin(server)).patch(`/users/${admin.id}`, { role: 'member' });

    const response = await sendBodyLater({ name: 'Alerts' });

    expect(response.statusCode).toBe(403);
  });

  it('succeeds while its session is valid', async () => {
    const sendBodyLater = await startRequest(await createUser(server), '/me/api-tokens');

    const response = await sendBodyLater({ name: 'Script', scope: 'write' });

    expect(response.statusCode).toBe(201);
  });
});

describe('an admin who was demoted after their request was authenticated', () => {
  it('cannot restore their role', async () => {
    const formerAdmin = await createUser(server);

    const update = updateUser(server.context, formerAdmin, { userId: formerAdmin.id, role: 'admin' });

    await expect(update).rejects.toThrow(ForbiddenError);
  });

  it('cannot create an invitation', async () => {
    const formerAdmin = await createUser(server);

    const creation = createInvitation(server.context, formerAdmin, { email: 'kit@work.test', role: 'admin' });

    await expect(creation).rejects.toThrow(ForbiddenError);
  });
});

it('keeps the password when the session that changes it is revoked during the hashing', async () => {
  const user = await createUserWithPassword(server);
  const stolenSession = await createSession(server, user);
  vi.spyOn(server.database, 'transaction').mockImplementationOnce(async (callback) => {
    await user.delete(`/me/sessions/${stolenSession.sessionId}`);
    return server.database.transaction(callback);
  });

  const response = await stolenSession.put('/me/password', {
    currentPassword: PASSWORD,
    newPassword: 'another password',
  });

  expect(response.statusCode).toBe(401);
  expect((await logIn(server, user.email)).statusCode).toBe(200);
});
