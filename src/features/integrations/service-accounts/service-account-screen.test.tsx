import { screen, waitFor } from '@testing-library/react-native';
import { getStringAsync } from 'expo-clipboard';

import { createAdminRoom, createServiceAccount } from '../../../../test/fixtures/integrations';
import { fillField, findHeading, pressButton, pressDialogButton } from '../../../../test/jest/interactions';
import { renderApp } from '../../../../test/jest/render-app';
import { setUpServer } from '../../../../test/jest/set-up-server';

const server = setUpServer();

async function renderServiceAccount() {
  const { ada, room } = await createAdminRoom(server);
  const account = await createServiceAccount(ada, [room]);
  await renderApp({ user: ada, route: `/integrations/apps/${account.id}` });
  await findHeading('Alerts');
  return { ada, room, account };
}

it('renames the app', async () => {
  await renderServiceAccount();
  await pressButton('Edit name');
  await fillField('App name', 'Monitoring');

  await pressDialogButton('Rename app', 'Rename');

  expect(await findHeading('Monitoring')).toBeOnTheScreen();
});

it('revokes the token after a confirmation', async () => {
  await renderServiceAccount();

  await pressButton('Revoke token');
  await pressDialogButton(/Revoke the token/, 'Revoke');

  expect(await screen.findByText('1 room · token revoked')).toBeOnTheScreen();
});

it("copies the URL at which a room takes the app's payloads", async () => {
  const { room } = await renderServiceAccount();
  await pressButton('design');

  await pressButton('Copy webhook URL');

  await screen.findByText('URL copied');
  expect(await getStringAsync()).toBe(`${server.url}/rooms/${room.id}/external-events`);
});

it('removes the app from a room', async () => {
  await renderServiceAccount();
  await pressButton('design');

  await pressButton('Remove from room');

  expect(await screen.findByText('0 rooms · never used')).toBeOnTheScreen();
});

it('says so when the app is deleted on another device', async () => {
  const { ada, account } = await renderServiceAccount();

  await ada.api.delete(`/service-accounts/${account.id}`);

  await waitFor(() => expect(screen.getByText('This app was deleted')).toBeOnTheScreen());
});
