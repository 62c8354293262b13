import { randomBytes } from 'node:crypto';

import { insertSession } from '../../src/modules/auth/insert-session.js';
import { insertUser, type NewUser } from '../../src/modules/users/insert-user.js';
import { createClient } from './client.js';
import type { TestServer } from './server.js';

/** A User that is also an `Actor` for service functions and a signed-in HTTP client. */
export type TestUser = Awaited<ReturnType<typeof createUser>>;

/** Signs `user` in on another device. */
export async function createSession(server: TestServer, user: { id: string }, deviceName?: string) {
  const { id: sessionId, token } = await insertSession(server.database, {
    userId: user.id,
    signInMethod: 'password',
    deviceName,
    createdAt: server.clock.getCurrentTime(),
  });
  return { sessionId, token, ...createClient(server.app, token) };
}

/** Creates a signed-in member. It has no password, because hashing one would dominate the suite's run time. */
export async function createUser(server: TestServer, fields: Partial<NewUser> = {}) {
  const uniqueName = `user${randomBytes(4).toString('hex')}`;
  const user = await insertUser(server.database, {
    displayName: fields.username ?? uniqueName,
    username: uniqueName,
    email: `${uniqueName}@work.test`,
    createdAt: server.clock.getCurrentTime(),
    ...fields,
  });
  return { ...user, ...(await createSession(server, user)) };
}

export function createAdmin(server: TestServer, fields: Partial<NewUser> = {}) {
  return createUser(server, { ...fields, role: 'admin' });
}

export async function deactivateUser(server: TestServer, user: { id: string }) {
  await (await createAdmin(server)).patch(`/users/${user.id}`, { active: false });
}
