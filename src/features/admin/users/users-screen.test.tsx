import { screen, waitFor } from '@testing-library/react-native';

import { createAdmin, createUser } from '../../../../test/fixtures/users';
import { fillField, pressButton, pressDialogButton, waitUntilTextIsGone } from '../../../../test/jest/interactions';
import { renderApp } from '../../../../test/jest/render-app';
import { setUpServer } from '../../../../test/jest/set-up-server';

const server = setUpServer();

async function renderUsers() {
  const ada = await createAdmin(server, 'Ada Byron');
  const kit = await createUser(server, 'Kit Vale');
  await renderApp({ user: ada, route: '/admin/users' });
  await screen.findByText('Kit Vale');
  return { ada, kit };
}

async function selectUserAction(displayName: RegExp, action: string | RegExp) {
  await pressButton(displayName);
  await pressButton(action);
}

it('filters users by email', async () => {
  await renderUsers();

  await fillField('Search by name or email', 'KIT@');

  await waitUntilTextIsGone('Ada Byron');
  expect(screen.getByText('Kit Vale')).toBeOnTheScreen();
});

it('invites an imported user', async () => {
  await createUser(server, 'Ben Okri', { claimed: false });
  await renderUsers();

  await selectUserAction(/Not joined$/, /Slack history$/);

  expect(await screen.findByText('Invitation sent to ben@work.test')).toBeOnTheScreen();
});

it('offers to clear a search without matches', async () => {
  await renderUsers();
  await fillField('Search by name or email', 'nobody');

  await pressButton('Clear search');

  expect(await screen.findByText('Kit Vale')).toBeOnTheScreen();
});

it('makes a member an admin', async () => {
  const { kit } = await renderUsers();

  await selectUserAction(/Kit Vale/, /Make admin/);
  await screen.findByText('Kit Vale is now an admin');

  expect(await kit.api.get('/me')).toMatchObject({ role: 'admin' });
});

it('reverses a role change with Undo', async () => {
  const { kit } = await renderUsers();
  await selectUserAction(/Kit Vale/, /Make admin/);

  await pressButton('Undo');

  await waitFor(async () => expect(await kit.api.get('/me')).toMatchObject({ role: 'member' }));
});

it('explains why the last admin cannot give up the role', async () => {
  await renderUsers();

  await selectUserAction(/Ada Byron/, 'Make member');
  await pressButton('Give up role');

  expect(await screen.findByText(/A workspace needs an admin/)).toBeOnTheScreen();
});

it('deactivates a user after confirmation', async () => {
  await renderUsers();

  await selectUserAction(/Kit Vale/, 'Deactivate');
  await pressDialogButton('Deactivate Kit Vale?', 'Deactivate');

  expect(await screen.findByText('Deactivated')).toBeOnTheScreen();
});

it('reactivates a deactivated user', async () => {
  const { ada, kit } = await renderUsers();
  await ada.api.patch(`/users/${kit.id}`, { active: false });
  await screen.findByText('Deactivated');

  await selectUserAction(/Kit Vale/, 'Reactivate');

  await waitUntilTextIsGone('Deactivated');
  expect(await screen.findByText('Kit Vale can sign in again')).toBeOnTheScreen();
});

it('signs a user out everywhere', async () => {
  const { kit } = await renderUsers();

  await selectUserAction(/Kit Vale/, 'Sign out everywhere');
  await pressDialogButton('Sign out Kit Vale everywhere?', 'Sign out');
  await screen.findByText('Kit Vale is signed out everywhere');

  await expect(kit.api.get('/me')).rejects.toThrow('401');
});
