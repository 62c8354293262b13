import { describe, expect, it } from 'vitest';

import { sessions } from '../../src/db/schema/sessions.js';
import { DAY_MS } from '../../src/lib/clock.js';
import { runCronJob } from '../support/jobs.js';
import { useTestServer } from '../support/server.js';
import { createSession, createUser } from '../support/users.js';

const server = useTestServer();

describe('a session', () => {
  it('expires after 30 days', async () => {
    const user = await createUser(server);

    server.clock.advanceTime(30 * DAY_MS);

    expect((await user.get('/me')).json()).toMatchObject({ status: 401, code: 'unauthorized' });
  });

  it('keeps its token for another 30 days after a refresh', async () => {
    const user = await createUser(server);
    server.clock.advanceTime(29 * DAY_MS);

    await user.post('/auth/refresh');
    server.clock.advanceTime(29 * DAY_MS);

    expect((await user.get('/me')).statusCode).toBe(200);
  });

  it("ends on logout without affecting the user's other devices", async () => {
    const user = await createUser(server);
    const otherDevice = await createSession(server, user);

    expect((await user.post('/auth/logout')).statusCode).toBe(204);

    expect((await user.get('/me')).statusCode).toBe(401);
    expect((await otherDevice.get('/me')).statusCode).toBe(200);
  });

  it('is deleted by the hourly job once it has expired', async () => {
    const user = await createUser(server);
    server.clock.advanceTime(30 * DAY_MS);
    const { sessionId } = await createSession(server, user);

    await runCronJob(server, 'delete_expired_credentials');

    expect(await server.database.select({ id: sessions.id }).from(sessions)).toEqual([{ id: sessionId }]);
  });
});

describe('/me/sessions', () => {
  it("lists only the caller's devices, the current one first", async () => {
    const user = await createUser(server);
    await createUser(server);
    server.clock.advanceTime(DAY_MS);
    await createSession(server, user, 'Pixel 9');

    const response = await user.get('/me/sessions');

    expect(response.json().items).toMatchObject([
      { id: user.sessionId, isCurrent: true },
      { deviceName: 'Pixel 9', isCurrent: false },
    ]);
  });

  it('signs out a revoked device', async () => {
    const user = await createUser(server);
    const otherDevice = await createSession(server, user);

    await user.delete(`/me/sessions/${otherDevice.sessionId}`);

    expect((await otherDevice.get('/me')).statusCode).toBe(401);
  });

  it("does not revoke another user's session", async () => {
    const user = await createUser(server);
    const otherUser = await createUser(server);

    expect((await user.delete(`/me/sessions/${otherUser.sessionId}`)).statusCode).toBe(404);

    expect((await otherUser.get('/me')).statusCode).toBe(200);
  });
});
