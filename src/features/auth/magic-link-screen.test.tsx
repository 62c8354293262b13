import { screen, waitFor } from '@testing-library/react-native';

import { buildLinkRoute, PASSWORD, requestMagicCode, waitForMagicCode } from '../../../test/fixtures/accounts';
import { createUser } from '../../../test/fixtures/users';
import { fillField, findHeading, pressButton } from '../../../test/jest/interactions';
import { renderApp } from '../../../test/jest/render-app';
import { setUpServer } from '../../../test/jest/set-up-server';
import { openLink } from '../../../test/jest/system-events';

const server = setUpServer();

async function openCodeForm() {
  const kit = await createUser(server, 'Kit Vale');
  await renderApp({ server });
  await fillField('Email', kit.email);
  await pressButton('Email me a sign-in link');
  await findHeading('Check your email');
  return { code: await waitForMagicCode(kit) };
}

async function createMagicLinkRoute(email = 'kit@work.test') {
  const code = await requestMagicCode(await createUser(server, 'Kit Vale', { email }));
  return buildLinkRoute('/magic-link', { server: server.url, email, code });
}

it('signs in with the mailed code typed with a space', async () => {
  const { code } = await openCodeForm();

  await fillField('Sign-in code', `${code.slice(0, 4)} ${code.slice(4)}`);
  await pressButton('Sign in');

  expect(await findHeading('Create your first room')).toBeOnTheScreen();
});

it('reports a wrong code', async () => {
  const { code } = await openCodeForm();

  await fillField('Sign-in code', code === '11111111' ? '22222222' : '11111111');
  await pressButton('Sign in');

  expect(await screen.findByText(/That code is wrong, used or expired/)).toBeOnTheScreen();
});

it('asks for the email before sending a link', async () => {
  await renderApp({ server });

  await pressButton('Email me a sign-in link');

  expect(await screen.findByText('Enter your email')).toBeOnTheScreen();
});

it.each(['kit@work.test', 'kit+chat@work.test'])('redeems a link for %s when it opens', async (email) => {
  await renderApp({ server });
  await findHeading('Welcome back');

  await openLink(`roomstead:/${await createMagicLinkRoute(email)}`);

  expect(await findHeading('Create your first room')).toBeOnTheScreen();
});

it('waits for a tap before redeeming a link of a server that the user has not chosen', async () => {
  await renderApp({ route: await createMagicLinkRoute() });
  expect(await screen.findByRole('button', { name: 'Sign in' })).not.toBeBusy();

  await pressButton('Sign in');

  expect(await findHeading('Create your first room')).toBeOnTheScreen();
});

it('allows a new password without the current one after a link sign-in', async () => {
  await renderApp({ server, route: await createMagicLinkRoute() });
  await findHeading('Create your first room');
  await openLink('roomstead://profile/password');
  await fillField('New password', PASSWORD);
  await waitFor(() => expect(screen.queryAllByLabelText('Current password').length).toBe(0));

  await pressButton('Change password');

  expect(await screen.findByText('Password changed')).toBeOnTheScreen();
});
