import { expect, it } from 'vitest';

import { apiTokens } from '../../src/db/schema/api-tokens.js';
import { MAX_API_TOKENS_PER_USER } from '../../src/modules/auth/api-tokens.js';
import { revokeAllSessions } from '../../src/modules/auth/revoke-credentials.js';
import { createTestApiToken } from '../support/integrations.js';
import { useTestServer } from '../support/server.js';
import { createAdmin, createUser } from '../support/users.js';

const server = useTestServer();

async function createTokenFixture() {
  const user = await createUser(server);
  return { user, apiToken: await createTestApiToken(server, user) };
}

it('acts as its user', async () => {
  const { user, apiToken } = await createTokenFixture();

  expect((await apiToken.get('/me')).json().id).toBe(user.id);
});

it('is neither stored nor listed in clear', async () => {
  const { user, apiToken } = await createTokenFixture();

  expect(JSON.stringify(await server.database.select().from(apiTokens))).not.toContain(apiToken.token);
  expect((await user.get('/me/api-tokens')).body).not.toContain(apiToken.token);
});

it('records its last use', async () => {
  const { user, apiToken } = await createTokenFixture();

  await apiToken.get('/me');

  expect((await user.get('/me/api-tokens')).json().items).toMatchObject([{ lastUsedAt: expect.any(String) }]);
});

it('stops working when it is revoked', async () => {
  const { user, apiToken } = await createTokenFixture();

  await user.delete(`/me/api-tokens/${apiToken.id}`);

  expect((await apiToken.get('/me')).statusCode).toBe(401);
});

it('cannot be revoked by another user', async () => {
  const { apiToken } = await createTokenFixture();

  expect((await (await createUser(server)).delete(`/me/api-tokens/${apiToken.id}`)).statusCode).toBe(404);
});

it('stays revoked when its deactivated user is reactivated', async () => {
  const { user, apiToken } = await createTokenFixture();
  const admin = await createAdmin(server);

  await admin.patch(`/users/${user.id}`, { active: false });
  await admin.patch(`/users/${user.id}`, { active: true });

  expect((await apiToken.get('/me')).statusCode).toBe(401);
});

it('stops working when everyone is signed out', async () => {
  const { apiToken } = await createTokenFixture();

  await revokeAllSessions(server.context);

  expect((await apiToken.get('/me')).statusCode).toBe(401);
});

it('is refused past the limit per user', async () => {
  const user = await createUser(server);
  for (let index = 0; index < MAX_API_TOKENS_PER_USER; index++) await createTestApiToken(server, user);

  const response = await user.post('/me/api-tokens', { name: 'One more', scope: 'read' });

  expect(response.json()).toMatchObject({ status: 409, code: 'too_many_api_tokens' });
});
