import { screen } from '@testing-library/react-native';

import { PASSWORD } from '../../test/fixtures/accounts';
import { createAdmin, createUser } from '../../test/fixtures/users';
import { fillField, findHeading, pressButton, waitUntilTextIsGone } from '../../test/jest/interactions';
import { renderApp } from '../../test/jest/render-app';
import { setUpServer } from '../../test/jest/set-up-server';
import { pressHardwareBack } from '../../test/jest/system-events';

const server = setUpServer();

it('closes an open sheet and stays on the screen', async () => {
  await renderApp({ user: await createAdmin(server, 'Ada Byron'), route: '/admin/users' });
  await pressButton(/Ada Byron/);
  await screen.findByText('Make member');

  await pressHardwareBack();

  await waitUntilTextIsGone('Make member');
  expect(await findHeading('Users')).toBeOnTheScreen();
});

it('asks before closing a form with unsaved changes', async () => {
  await renderApp({ user: await createUser(server, 'Kit Vale'), route: '/profile/password' });
  await fillField('New password', PASSWORD);

  await pressHardwareBack();

  expect(await findHeading('Discard changes?')).toBeOnTheScreen();
});

it('cancels an open dialog and stays on the screen', async () => {
  await renderApp({ user: await createUser(server, 'Kit Vale'), route: '/profile' });
  await pressButton('Sign out');
  await findHeading('Sign out?');

  await pressHardwareBack();

  expect(await findHeading('Profile')).toBeOnTheScreen();
});
