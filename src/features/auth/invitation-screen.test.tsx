import { screen } from '@testing-library/react-native';

import { buildLinkRoute, createInvitation, PASSWORD } from '../../../test/fixtures/accounts';
import { createAdmin } from '../../../test/fixtures/users';
import { fillField, findHeading, pressButton } from '../../../test/jest/interactions';
import { renderApp } from '../../../test/jest/render-app';
import { setUpServer } from '../../../test/jest/set-up-server';

const server = setUpServer();

async function createInvitationFixture() {
  const ada = await createAdmin(server, 'Ada Byron');
  const invitation = await createInvitation(ada, 'Kit@Work.test');
  return { ada, invitation, route: buildLinkRoute('/invitation', { server: server.url, code: invitation.code }) };
}

async function submitAccount(password = PASSWORD) {
  await fillField('Your name', 'Kit Vale');
  await fillField('Choose a password', password);
  await pressButton('Join workspace');
}

it('creates an account from a link on a new install', async () => {
  const { route } = await createInvitationFixture();
  await renderApp({ route });

  await submitAccount();

  expect(await findHeading('Create your first room')).toBeOnTheScreen();
});

it.each(['code', 'url'] as const)('opens an invitation from its pasted %s', async (property) => {
  const { invitation } = await createInvitationFixture();
  await renderApp({ server });
  await pressButton('I have an invitation');

  await fillField('Invitation code', invitation[property]);
  await pressButton('Continue');

  expect(await screen.findByText("Ada Byron invited you. You'll sign in as kit@work.test.")).toBeOnTheScreen();
});

it('reports an unknown code', async () => {
  await renderApp({ server, route: '/invitation' });

  await fillField('Invitation code', 'AAAA-BBBB');
  await pressButton('Continue');

  expect(await screen.findByText(/That invitation is wrong, used or expired/)).toBeOnTheScreen();
});

it('says that a revoked invitation no longer works', async () => {
  const { ada, invitation, route } = await createInvitationFixture();
  await ada.api.delete(`/invitations/${invitation.id}`);

  await renderApp({ route });

  expect(await findHeading('This invitation no longer works')).toBeOnTheScreen();
});

it('rejects a password shorter than 10 characters', async () => {
  const { route } = await createInvitationFixture();
  await renderApp({ route });

  await submitAccount('too short');

  expect(await screen.findByText('Use at least 10 characters')).toBeOnTheScreen();
});

it('reports a username that is taken', async () => {
  const { route } = await createInvitationFixture();
  await renderApp({ route });
  await fillField('Username', '@Ada');

  await submitAccount();

  expect(await screen.findByText('Someone already has that username')).toBeOnTheScreen();
});
