import { screen } from '@testing-library/react-native';

import { createUser } from '../../../../test/fixtures/users';
import { fillField, pressButton, pressDialogButton } from '../../../../test/jest/interactions';
import { renderApp } from '../../../../test/jest/render-app';
import { setUpServer } from '../../../../test/jest/set-up-server';

const server = setUpServer();

async function submitNewToken() {
  await renderApp({ user: await createUser(server, 'Kit Vale'), route: '/profile' });
  await pressButton('Personal tokens');
  await pressButton('Create a token');
  await fillField('Name', 'Editor');
  await pressButton('Create token');
  await screen.findByText(/^roomstead_/);
}

it('creates a read-only token by default', async () => {
  await submitNewToken();

  expect(await screen.findByText('Read only')).toBeOnTheScreen();
});

it('shows only the masked token on the next visit', async () => {
  await submitNewToken();

  await pressButton('Back');
  await pressButton('Personal tokens');

  expect(await screen.findByText(/^••••.{4} · never used$/)).toBeOnTheScreen();
  expect(screen.queryByText(/^roomstead_/)).toBeNull();
});

it('revokes a token after a confirmation', async () => {
  await submitNewToken();

  await pressButton('Revoke Editor');
  await pressDialogButton('Revoke “Editor”?', 'Revoke');

  expect(await screen.findByText('No tokens yet')).toBeOnTheScreen();
});
