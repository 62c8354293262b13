import { runInNewContext } from 'node:vm';

import { describe, expect, it } from 'vitest';

import { createInvitationFixture } from '../support/accounts.js';
import { useTestServer } from '../support/server.js';

const server = useTestServer({ environment: { PUBLIC_URL: 'https://work.test/Team/' } });
const serverParameter = `server=${encodeURIComponent('https://work.test/Team')}`;

/** Runs the page's script on a fake document and returns the address that its button opens. */
async function getAppUrl(path: string, hash = '') {
  const { body } = await server.anonymous.get(path);
  const link = { href: body.match(/<a href="(.+?)"/)[1] };
  runInNewContext(body.match(/<script>(.+)<\/script>/s)[1], {
    URL,
    URLSearchParams,
    document: { querySelector: () => link },
    location: { hash },
    matchMedia: () => ({ matches: false }),
  });
  return link.href;
}

describe('link pages', () => {
  it('are addressed under the sub-path of PUBLIC_URL', async () => {
    const { invitation } = await createInvitationFixture(server);

    expect(invitation.url).toBe(`https://work.test/Team/links/invitation#code=${invitation.code}`);
  });

  it('open Server Connect from the root, always with PUBLIC_URL', async () => {
    expect(await getAppUrl('/', '#address=https://other.test')).toBe(
      `roomstead://connect?address=${encodeURIComponent('https://work.test/Team')}`,
    );
  });

  it('pass an invitation code to the app', async () => {
    expect(await getAppUrl('/links/invitation', '#code=7K3M')).toBe(
      `roomstead://invitation?${serverParameter}&code=7K3M`,
    );
  });

  it('pass a sign-in email and code to the app', async () => {
    const parameters = 'email=kit%2Bchat%40work.test&code=12345678';

    expect(await getAppUrl('/links/sign-in', `#${parameters}`)).toBe(
      `roomstead://magic-link?${serverParameter}&${parameters}`,
    );
  });

  it('open a message by id without checking that it exists', async () => {
    const messageId = crypto.randomUUID();

    expect(await getAppUrl(`/links/messages/${messageId}`)).toBe(
      `roomstead://messages/${messageId}?${serverParameter}`,
    );
  });

  it('do not let the fragment name another server', async () => {
    expect(await getAppUrl('/links/invitation', '#server=https://other.test')).toBe(
      `roomstead://invitation?${serverParameter}`,
    );
  });
});
