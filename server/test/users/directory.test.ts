import { describe, expect, it } from 'vitest';

import { useTestServer } from '../support/server.js';
import { createUser } from '../support/users.js';

const server = useTestServer();

describe('GET /me', () => {
  it('returns the caller without the password hash', async () => {
    const user = await createUser(server, { username: 'kit', email: 'kit@work.test', passwordHash: 'hash' });

    const response = await user.get('/me');

    expect(response.json()).toEqual({
      id: user.id,
      displayName: 'kit',
      username: 'kit',
      email: 'kit@work.test',
      avatarFileId: null,
      role: 'member',
      active: true,
      claimed: true,
      createdAt: server.clock.getCurrentTime().toISOString(),
    });
  });
});

describe('GET /users', () => {
  it('sorts display names without regard to case or accents', async () => {
    const user = await createUser(server, { displayName: 'Zoe' });
    await createUser(server, { displayName: 'bo' });
    await createUser(server, { displayName: 'Åsa' });

    const response = await user.get('/users');

    expect(response.json().items.map((item) => item.displayName)).toEqual(['Åsa', 'bo', 'Zoe']);
  });

  it('includes deactivated users', async () => {
    const user = await createUser(server);
    const deactivatedUser = await createUser(server, { active: false });

    const response = await user.get('/users');

    expect(response.json().items).toContainEqual(expect.objectContaining({ id: deactivatedUser.id, active: false }));
  });
});
