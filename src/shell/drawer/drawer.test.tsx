import { screen } from '@testing-library/react-native';

import { sendMessage } from '../../../test/fixtures/messages';
import { createRoom } from '../../../test/fixtures/rooms';
import { createAdmin, createUser } from '../../../test/fixtures/users';
import { DRAWER_QUERY_OPTIONS, findHeading, pressButton, pressDrawerItem } from '../../../test/jest/interactions';
import { renderApp } from '../../../test/jest/render-app';
import { setUpServer } from '../../../test/jest/set-up-server';

const server = setUpServer();

it('opens the Admin Console for an admin', async () => {
  await renderApp({ user: await createAdmin(server, 'Ada Byron') });

  await pressDrawerItem('Admin Console');

  expect(await findHeading('Admin Console')).toBeOnTheScreen();
});

it('shows a member no admin items', async () => {
  await renderApp({ user: await createUser(server, 'Kit Vale') });

  await screen.findByText('Kit Vale', DRAWER_QUERY_OPTIONS);

  expect(screen.queryByText('Admin Console', DRAWER_QUERY_OPTIONS)).not.toBeOnTheScreen();
});

it.each(['/admin', '/admin/users'])('refuses a member who opens %s by link', async (route) => {
  await renderApp({ user: await createUser(server, 'Kit Vale'), route });

  expect(await findHeading("You don't have access")).toBeOnTheScreen();
});

it('leads a demoted admin from the Admin Console back to the Room List', async () => {
  const ada = await createAdmin(server, 'Ada Byron');
  const kit = await createAdmin(server, 'Kit Vale');
  await renderApp({ user: kit, route: '/admin' });
  await ada.api.patch(`/users/${kit.id}`, { role: 'member' });

  await pressButton('Go back');

  expect(await findHeading('Rooms')).toBeOnTheScreen();
});

it('counts the unread messages of rooms that are not muted', async () => {
  const ada = await createUser(server, 'Ada Byron');
  const kit = await createUser(server, 'Kit Vale');
  const mutedRoom = await createRoom(ada, { name: 'random', members: [kit] });
  await kit.api.put(`/rooms/${mutedRoom.id}/preferences`, { muted: true });
  await sendMessage(ada, mutedRoom, 'not counted');
  await sendMessage(ada, await createRoom(ada, { members: [kit] }), 'counted');

  await renderApp({ user: kit });

  expect(await screen.findByLabelText('Unread messages: 1', DRAWER_QUERY_OPTIONS)).toBeOnTheScreen();
});
