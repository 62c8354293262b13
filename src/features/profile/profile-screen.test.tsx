import { fireEvent, screen } from '@testing-library/react-native';

import { PASSWORD } from '../../../test/fixtures/accounts';
import { createRoom } from '../../../test/fixtures/rooms';
import { createSession, createUser } from '../../../test/fixtures/users';
import { fillField, findHeading, pressButton, pressDialogButton } from '../../../test/jest/interactions';
import { renderApp } from '../../../test/jest/render-app';
import { setUpServer } from '../../../test/jest/set-up-server';
import { saveDraft } from '../../store/drafts-store';
import { sendMessage as enqueueMessage } from '../../sync/messages/message-writes';
import { darkColors } from '../../theme/colors';

const server = setUpServer();

async function renderProfile(options?: { password: string }) {
  const kit = await createUser(server, 'Kit Vale', options);
  const app = await renderApp({ user: kit, route: '/profile' });
  await findHeading('Kit Vale');
  return { kit, app };
}

async function submitPasswordChange(currentPassword: string) {
  await pressButton('Password');
  await fillField('Current password', currentPassword);
  await fillField('New password', 'a different password');
  await pressButton('Change password');
}

it('shows a saved name', async () => {
  await renderProfile();
  await pressButton('Name and username');

  await fillField('Your name', 'Kit Marlowe');
  await pressButton('Save');

  expect(await findHeading('Kit Marlowe')).toBeOnTheScreen();
});

it('shows no empty name form on a device that has not loaded the user', async () => {
  const connectivity = {
    subscribe(listener: (isConnected: boolean) => void) {
      listener(false);
      return () => {};
    },
  };

  await renderApp({ user: await createUser(server, 'Kit Vale'), route: '/profile/edit', services: { connectivity } });

  expect(await findHeading('Not available offline')).toBeVisible();
});

it('keeps an unsaved name when the user chooses to keep editing', async () => {
  await renderProfile();
  await pressButton('Name and username');
  await fillField('Your name', 'Kit Marlowe');

  await pressButton('Close');
  await pressDialogButton('Discard changes?', 'Keep editing');

  expect(await screen.findByLabelText('Your name')).toHaveDisplayValue('Kit Marlowe');
});

it('closes the form unsaved when the user chooses to discard', async () => {
  await renderProfile();
  await pressButton('Name and username');
  await fillField('Your name', 'Kit Marlowe');

  await pressButton('Close');
  await pressDialogButton('Discard changes?', 'Discard');

  expect(await findHeading('Kit Vale')).toBeOnTheScreen();
});

it('says that saving needs a connection while offline', async () => {
  const { app } = await renderProfile();
  await pressButton('Name and username');
  await app.network.setOnline(false);

  await pressButton('Save');

  expect(await screen.findByText("You're offline. Connect and try again.")).toBeOnTheScreen();
});

it('changes the password', async () => {
  const { kit } = await renderProfile({ password: PASSWORD });

  await submitPasswordChange(PASSWORD);
  await screen.findByText('Password changed');

  const login = kit.api.post('/auth/login', { email: kit.email, password: 'a different password' });
  await expect(login).resolves.toHaveProperty('token');
});

it('reports a wrong current password', async () => {
  await renderProfile({ password: PASSWORD });

  await submitPasswordChange('wrong password');

  expect(await screen.findByText("That isn't your current password")).toBeOnTheScreen();
});

it('keeps the dark theme after a restart', async () => {
  const { app } = await renderProfile();
  fireEvent.press(screen.getByRole('tab', { name: 'Dark' }));

  await app.restart();

  expect(await findHeading('Rooms')).toHaveStyle({ color: darkColors.textPrimary });
});

it('signs out another device', async () => {
  const { kit } = await renderProfile();
  const otherDevice = await createSession(server, kit);
  await pressButton('Devices');

  await pressButton('Sign out Unknown device');
  await pressDialogButton('Sign out Unknown device?', 'Sign out');
  await screen.findByText('Unknown device is signed out');

  await expect(otherDevice.api.get('/me')).rejects.toThrow('401');
});

it('revokes the session on sign-out', async () => {
  const { kit } = await renderProfile();

  await pressButton('Sign out');
  await pressDialogButton('Sign out?', 'Sign out');

  expect(await findHeading('Welcome back')).toBeOnTheScreen();
  await expect(kit.api.get('/me')).rejects.toThrow('401');
});

it('warns about unsent messages and drafts before signing out', async () => {
  const { kit, app } = await renderProfile();
  const room = await createRoom(kit);
  await app.network.setOnline(false);
  await enqueueMessage({ roomId: room.id, text: 'queued' });
  saveDraft({ roomId: room.id }, 'unfinished');

  await pressButton('Sign out');

  expect(await screen.findByText(/hasn't been sent from this phone: 1 message, 1 draft/)).toBeOnTheScreen();
});
