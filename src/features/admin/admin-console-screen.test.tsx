import { screen } from '@testing-library/react-native';

import { createAdmin } from '../../../test/fixtures/users';
import { fillField, pressButton } from '../../../test/jest/interactions';
import { renderApp } from '../../../test/jest/render-app';
import { setUpServer } from '../../../test/jest/set-up-server';

const server = setUpServer();

async function openRenameDialog() {
  const app = await renderApp({ user: await createAdmin(server, 'Ada Byron'), route: '/admin' });
  await pressButton(/^Name/);
  return app;
}

async function submitWorkspaceName(name: string) {
  await fillField('Workspace name', name);
  await pressButton('Rename');
}

it('renames the workspace', async () => {
  await openRenameDialog();

  await submitWorkspaceName(' Fernhill Studio ');

  expect(await screen.findByRole('button', { name: /Fernhill Studio$/ })).toBeOnTheScreen();
});

it('rejects an empty workspace name', async () => {
  await openRenameDialog();

  await submitWorkspaceName('  ');

  expect(await screen.findByText('Enter a name')).toBeOnTheScreen();
});

it('keeps the typed name when saving fails', async () => {
  const { network } = await openRenameDialog();
  await network.setOnline(false);

  await submitWorkspaceName('Fernhill Studio');

  expect(await screen.findByText("You're offline. Connect and try again.")).toBeOnTheScreen();
  expect(screen.getByLabelText('Workspace name')).toHaveDisplayValue('Fernhill Studio');
});

it('lists changes in the audit log as sentences', async () => {
  const ada = await createAdmin(server, 'Ada Byron');
  await ada.api.patch('/workspace', { name: 'Fernhill Studio', retentionDefaults: { channel: 30, group: 30 } });
  await renderApp({ user: ada, route: '/admin' });

  await pressButton('Audit log');

  expect(
    await screen.findByText('Ada Byron changed the workspace name and how long messages are kept'),
  ).toBeOnTheScreen();
});
