import { fireEvent, screen } from '@testing-library/react-native';
import { getStringAsync } from 'expo-clipboard';

import { createAdminRoom, createIncomingWebhook, postSignedText } from '../../../test/fixtures/integrations';
import { createUser } from '../../../test/fixtures/users';
import { fillField, findHeading, pressButton, pressDrawerItem } from '../../../test/jest/interactions';
import { renderApp } from '../../../test/jest/render-app';
import { dropRequests } from '../../../test/jest/request-faults';
import { setUpServer } from '../../../test/jest/set-up-server';

const server = setUpServer();
const route = '/integrations';

async function submitIncomingWebhook() {
  const { ada } = await createAdminRoom(server);
  await renderApp({ user: ada, route });
  await pressButton('Add an integration');
  await pressButton(/Incoming webhook/);
  await fillField('Name', 'Builds');
  await pressButton('Choose');
  fireEvent.press(await screen.findByRole('radio', { name: 'design' }));
  await screen.findByRole('button', { name: 'design' });
  await pressButton('Create webhook');
  await screen.findByText("Copy these now. They're shown once.");
}

async function copySecret(label: string) {
  await pressButton(`Copy ${label}`);
  await screen.findByText(`${label} copied`);
  return getStringAsync();
}

it("copies a new webhook's working URL and secret", async () => {
  await submitIncomingWebhook();

  const url = await copySecret('URL');
  const secret = await copySecret('Signing secret');

  expect(await postSignedText(url, secret, 'Hello')).toBe(200);
});

it('shows only the masked secret after leaving Integrations', async () => {
  await submitIncomingWebhook();

  await pressDrawerItem('Saved');
  await findHeading('Saved');
  await pressDrawerItem('Integrations');

  expect(await screen.findByText(/design · ••••.{4}$/)).toBeOnTheScreen();
  expect(screen.queryByText(/whsec_/)).toBeNull();
});

it('disables an incoming webhook with its switch', async () => {
  const { ada, room } = await createAdminRoom(server);
  await createIncomingWebhook(ada, room);
  await renderApp({ user: ada, route });

  fireEvent.press(await screen.findByRole('switch', { name: 'Code review' }));

  expect(await screen.findByRole('switch', { name: 'Code review', checked: false })).toBeOnTheScreen();
});

it('offers Retry when the list fails to load', async () => {
  const { ada } = await createAdminRoom(server);
  await renderApp({ user: ada });
  const restoreRequests = dropRequests(/^GET \/webhooks/);
  await pressDrawerItem('Integrations');
  await screen.findByText("Couldn't load this");

  restoreRequests();
  await pressButton('Retry');

  expect(await screen.findByText('No integrations yet')).toBeOnTheScreen();
});

it('refuses a member', async () => {
  await renderApp({ user: await createUser(server, 'Kit Vale'), route });

  expect(await screen.findByText('This page is for workspace admins.')).toBeOnTheScreen();
});
