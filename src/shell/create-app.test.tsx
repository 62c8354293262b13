import { screen, userEvent } from '@testing-library/react-native';

import { sendMessage, sendMessages } from '../../test/fixtures/messages';
import { createSharedRoom } from '../../test/fixtures/shared-room';
import { createUser } from '../../test/fixtures/users';
import { renderApp } from '../../test/jest/render-app';
import { setUpServer } from '../../test/jest/set-up-server';
import { openLink } from '../../test/jest/system-events';

const server = setUpServer();

it('opens Server Connect on a new install', async () => {
  await renderApp();

  expect(await screen.findByText('Connect to your workspace')).toBeVisible();
});

it('opens the route that it was launched with', async () => {
  const { ada, room } = await createSharedRoom(server);

  await renderApp({ user: ada, route: `/rooms/${room.id}/settings` });

  expect(await screen.findByText('Ben Okri')).toBeVisible();
});

it('opens a link while it is running', async () => {
  const { ada, room } = await createSharedRoom(server);
  await renderApp({ user: ada });

  await openLink(`roomstead://rooms/${room.id}/settings`);

  expect(await screen.findByText('Ben Okri')).toBeVisible();
});

it('receives events over the socket', async () => {
  const { ada, ben, room } = await createSharedRoom(server);
  await renderApp({ user: ada });

  await sendMessages(ben, room, ['red', 'green', 'blue']);

  expect(await screen.findByLabelText('3 unread')).toBeVisible();
});

it('restarts on its stored session and rooms without a network', async () => {
  const { ada } = await createSharedRoom(server);
  const app = await renderApp({ user: ada });
  await app.network.setOnline(false);

  await app.restart();

  expect(await screen.findByText('design')).toBeVisible();
  expect(screen.getByText(/You're offline/)).toBeVisible();
});

it('fetches what it missed when the server is reachable again', async () => {
  const { ada, ben, room } = await createSharedRoom(server);
  const { network } = await renderApp({ user: ada });
  await network.setServerReachable(false);
  await sendMessage(ben, room, 'red');

  await network.setServerReachable(true);

  expect(await screen.findByLabelText('1 unread')).toBeVisible();
});

it('closes a sheet when its backdrop is pressed', async () => {
  await renderApp({ user: await createUser(server, 'Ada Byron') });
  await userEvent.press(await screen.findByRole('button', { name: 'Start a conversation' }));

  await userEvent.press(await screen.findByRole('button', { name: 'Dismiss' }));

  expect(screen.queryByLabelText('Options')).toBeNull();
});
