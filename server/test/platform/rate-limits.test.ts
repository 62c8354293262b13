import { describe, expect, it } from 'vitest';

import { useTestServer } from '../support/server.js';
import { createUser } from '../support/users.js';

const PROXY_ADDRESS = '192.0.2.1';

const server = useTestServer({
  environment: { RATE_LIMIT_PER_MINUTE: '1', AUTH_RATE_LIMIT_PER_MINUTE: '1', TRUST_PROXY: PROXY_ADDRESS },
});

/** Returns whether an in-process request that appears to come from `remoteAddress` gets 429. */
async function isLimited(url: string, remoteAddress: string, forwardedAddress?: string) {
  const headers = forwardedAddress ? { 'x-forwarded-for': forwardedAddress } : {};
  const response = await server.anonymous.request({ method: 'POST', url, remoteAddress, headers });
  return response.statusCode === 429;
}

describe('the per-user limit', () => {
  it('returns 429 with Retry-After, counting across routes', async () => {
    const user = await createUser(server);
    await user.get('/me');

    const response = await user.get('/users');

    expect(response.json()).toMatchObject({ status: 429, code: 'rate_limited' });
    expect(Number(response.headers['retry-after'])).toBeGreaterThan(0);
  });

  it('counts users at the same address separately', async () => {
    const user = await createUser(server);
    const otherUser = await createUser(server);
    await user.get('/me');

    expect((await otherUser.get('/me')).statusCode).toBe(200);
  });
});

describe('the per-address limit', () => {
  it('is shared by all sign-in routes', async () => {
    expect(await isLimited('/auth/login', '192.0.2.10')).toBe(false);
    expect(await isLimited('/auth/magic/verify', '192.0.2.10')).toBe(true);
  });

  it('counts the clients behind a trusted proxy separately', async () => {
    expect(await isLimited('/auth/login', PROXY_ADDRESS, '192.0.2.20')).toBe(false);
    expect(await isLimited('/auth/login', PROXY_ADDRESS, '192.0.2.21')).toBe(false);
  });

  it('ignores X-Forwarded-For from any other address', async () => {
    expect(await isLimited('/auth/login', '192.0.2.30', '192.0.2.31')).toBe(false);
    expect(await isLimited('/auth/login', '192.0.2.30', '192.0.2.32')).toBe(true);
  });
});
