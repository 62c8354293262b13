import { describe, expect, it, onTestFinished } from 'vitest';

import { magicCodes } from '../../src/db/schema/sign-in.js';
import { MINUTE_MS } from '../../src/lib/clock.js';
import { requestMagicLink, verifyMagicCode } from '../support/accounts.js';
import { runDueJobs } from '../support/jobs.js';
import { startTestServer, useTestServer } from '../support/server.js';
import { createAdmin, createUser } from '../support/users.js';

const server = useTestServer();

async function createMagicLinkFixture() {
  const user = await createUser(server, { email: 'kit+chat@work.test' });
  return { user, ...(await requestMagicLink(server, user.email)) };
}

function guessIncorrectly(email: string, code: string, guessCount: number) {
  const incorrectCode = code === '00000000' ? '11111111' : '00000000';
  return Promise.all(Array.from({ length: guessCount }, () => verifyMagicCode(server, email, incorrectCode)));
}

describe('POST /auth/magic', () => {
  it('mails a link that holds the email and code in its fragment', async () => {
    const { url, code } = await createMagicLinkFixture();

    expect(url.href).toBe(`https://work.test/links/sign-in#email=kit%2Bchat%40work.test&code=${code}`);
  });

  it('does not store the code', async () => {
    const { code } = await createMagicLinkFixture();

    expect(JSON.stringify(await server.database.select().from(magicCodes))).not.toContain(code);
  });

  it.each(['unknown@work.test', 'deactivated@work.test'])('answers 202 and sends nothing to %s', async (email) => {
    await createUser(server, { email: 'deactivated@work.test', active: false });

    const response = await server.anonymous.post('/auth/magic', { email });
    await runDueJobs(server);

    expect(response.statusCode).toBe(202);
    expect(server.mailer.sentMails).toEqual([]);
  });

  it('returns 429 for the sixth request for one email', async () => {
    const sendRequest = () => server.anonymous.post('/auth/magic', { email: 'kit@work.test' });
    await Promise.all(Array.from({ length: 5 }, sendRequest));

    expect((await sendRequest()).statusCode).toBe(429);
  });

  it('returns 409 when mail is not configured', async () => {
    const serverWithoutMail = await startTestServer({ overrides: { mailer: null } });
    onTestFinished(serverWithoutMail.stop);

    const response = await serverWithoutMail.anonymous.post('/auth/magic', { email: 'kit@work.test' });

    expect(response.json()).toMatchObject({ status: 409, code: 'mail_not_configured' });
  });
});

describe('POST /auth/magic/verify', () => {
  it('redeems a link that a mail scanner has already opened', async () => {
    const { user, url, code } = await createMagicLinkFixture();
    await server.anonymous.request({ method: 'HEAD', url: url.pathname });
    await server.anonymous.get(url.pathname);

    const response = await verifyMagicCode(server, user.email, code);

    expect(response.json().user.id).toBe(user.id);
  });

  it('accepts only one of two simultaneous redemptions', async () => {
    const { user, code } = await createMagicLinkFixture();

    const responses = await Promise.all([
      verifyMagicCode(server, user.email, code),
      verifyMagicCode(server, user.email, code),
    ]);

    expect(responses.map((response) => response.statusCode).sort()).toEqual([200, 401]);
  });

  it('accepts a code typed with spaces', async () => {
    const { user, code } = await createMagicLinkFixture();

    const response = await verifyMagicCode(server, user.email, ` ${code.slice(0, 4)} ${code.slice(4)} `);

    expect(response.statusCode).toBe(200);
  });

  it('refuses a code after 15 minutes', async () => {
    const { user, code } = await createMagicLinkFixture();

    server.clock.advanceTime(15 * MINUTE_MS);

    expect((await verifyMagicCode(server, user.email, code)).json()).toMatchObject({
      status: 401,
      code: 'invalid_code',
    });
  });

  it.each([
    { guessCount: 4, expectedStatus: 200 },
    { guessCount: 5, expectedStatus: 401 },
  ])('returns $expectedStatus after $guessCount incorrect guesses', async ({ guessCount, expectedStatus }) => {
    const { user, code } = await createMagicLinkFixture();

    await guessIncorrectly(user.email, code, guessCount);

    expect((await verifyMagicCode(server, user.email, code)).statusCode).toBe(expectedStatus);
  });

  it('refuses a code that a newer request replaced', async () => {
    const { user, code } = await createMagicLinkFixture();

    await requestMagicLink(server, user.email);

    expect((await verifyMagicCode(server, user.email, code)).statusCode).toBe(401);
  });

  it("refuses another user's code", async () => {
    const { code } = await createMagicLinkFixture();
    const otherUser = await createUser(server);
    await requestMagicLink(server, otherUser.email);

    expect((await verifyMagicCode(server, otherUser.email, code)).statusCode).toBe(401);
  });

  it('refuses a code issued before the user was signed out everywhere', async () => {
    const { user, code } = await createMagicLinkFixture();
    const admin = await createAdmin(server);

    await admin.delete(`/users/${user.id}/sessions`);

    expect((await verifyMagicCode(server, user.email, code)).statusCode).toBe(401);
  });
});
