import { screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { buildLinkRoute, PASSWORD } from '../../test/fixtures/accounts';
import { sendMessage } from '../../test/fixtures/messages';
import { createRoom } from '../../test/fixtures/rooms';
import { createUser } from '../../test/fixtures/users';
import { fillField, findHeading, pressButton } from '../../test/jest/interactions';
import { renderApp } from '../../test/jest/render-app';
import { setUpServer } from '../../test/jest/set-up-server';
import { submitSignIn } from '../../test/jest/sign-in';
import { openLink } from '../../test/jest/system-events';

const server = setUpServer();

async function createMessageLinkFixture() {
  const kit = await createUser(server, 'Kit Vale', { password: PASSWORD });
  const message = await sendMessage(kit, await createRoom(kit), 'the linked message');
  return { kit, route: buildLinkRoute(`/messages/${message.id}`, { server: server.url }) };
}

it('opens the target of the launch link after sign-in', async () => {
  const { kit, route } = await createMessageLinkFixture();
  await renderApp({ server, route });

  await submitSignIn(kit.email);

  expect(await screen.findByText('the linked message')).toBeOnTheScreen();
});

it('opens the target of a link that arrived while Sign In was showing', async () => {
  const { kit, route } = await createMessageLinkFixture();
  await renderApp({ server });
  await findHeading('Welcome back');
  await openLink(`roomstead:/${route}`);

  await submitSignIn(kit.email);

  expect(await screen.findByText('the linked message')).toBeOnTheScreen();
});

it('opens the drawer page of the launch link after sign-in', async () => {
  const kit = await createUser(server, 'Kit Vale', { password: PASSWORD });
  await renderApp({ server, route: '/saved' });

  await submitSignIn(kit.email);

  expect(await findHeading('Nothing saved yet')).toBeOnTheScreen();
});

it('opens the drawer page of a link that arrived while Sign In was showing', async () => {
  const kit = await createUser(server, 'Kit Vale', { password: PASSWORD });
  await renderApp({ server });
  await findHeading('Welcome back');
  await openLink('roomstead://saved');

  await submitSignIn(kit.email);

  expect(await findHeading('Nothing saved yet')).toBeOnTheScreen();
});

it('keeps the target of a link that finds the session expired', async () => {
  const { kit, route } = await createMessageLinkFixture();
  await kit.api.post('/auth/logout');
  await renderApp({ user: kit, route });

  await submitSignIn(kit.email);

  expect(await screen.findByText('the linked message')).toBeOnTheScreen();
});

it("prefills Server Connect with a link's server on a new install", async () => {
  const { route } = await createMessageLinkFixture();

  await renderApp({ route });

  expect(await screen.findByLabelText('Server address')).toHaveDisplayValue(server.url);
});

it('goes back from a linked screen to the Room List', async () => {
  await renderApp({ user: await createUser(server, 'Kit Vale'), route: '/profile' });

  await pressButton('Back');

  expect(await findHeading('Rooms')).toBeOnTheScreen();
});

it('has only the Room List below a link target that opened after sign-in', async () => {
  const { kit, route } = await createMessageLinkFixture();
  await renderApp({ server, route });
  await submitSignIn(kit.email);
  await screen.findByText('the linked message');

  await pressButton('Back');

  expect(await findHeading('Rooms')).toBeOnTheScreen();
  expect(router.canGoBack()).toBe(false);
});

it('returns to Sign In with an explanation when the session is revoked', async () => {
  const kit = await createUser(server, 'Kit Vale');
  await renderApp({ user: kit });

  await kit.api.post('/auth/logout');

  expect(await screen.findByText(/Your session has ended/)).toBeOnTheScreen();
});

it('returns to Sign In even when a form has unsaved changes', async () => {
  const kit = await createUser(server, 'Kit Vale');
  await renderApp({ user: kit, route: '/profile/password' });
  await fillField('New password', PASSWORD);

  await kit.api.post('/auth/logout');

  expect(await findHeading('Welcome back')).toBeOnTheScreen();
});

it('keeps the session when a sign-in link opens', async () => {
  await renderApp({ user: await createUser(server, 'Kit Vale') });

  await openLink(`roomstead:/${buildLinkRoute('/invitation', { server: server.url, code: 'AAAA' })}`);

  expect(await screen.findByText(/You're already signed in/)).toBeOnTheScreen();
  expect(await findHeading('Rooms')).toBeOnTheScreen();
});

it('offers a way back from a link to an unknown route', async () => {
  await renderApp({ user: await createUser(server, 'Kit Vale'), route: '/unknown/route' });

  await pressButton('Go to your rooms');

  expect(await findHeading('Rooms')).toBeOnTheScreen();
});
