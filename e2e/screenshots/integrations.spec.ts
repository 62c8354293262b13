import type { Page } from '@playwright/test';

import type { Page as ListPage } from '../../src/types/api';
import type { Room } from '../../src/types/rooms';
import { createAdminRoom, createOutgoingWebhook } from '../../test/fixtures/integrations';
import { createAdmin } from '../../test/fixtures/users';
import { captureScreen, captureWithText } from '../support/capture-screen';
import { setOnline } from '../support/device';
import { chooseRoom, startIntegration } from '../support/integrations';
import { expect, test } from '../support/test';

const tapFirstButton = (page: Page, name: string | RegExp) => page.getByRole('button', { name }).first().tap();

test('Integrations and a new incoming webhook', async ({ sampleUsers, openApp }) => {
  const page = await openApp({ user: sampleUsers.maya, route: '/integrations' });
  await captureWithText(page, /operations/, 'integrations');

  await tapFirstButton(page, 'New integration');
  await captureWithText(page, 'through the API', 'integrations-new');

  await tapFirstButton(page, /^Incoming webhook/);
  await page.getByLabel('Name').fill('Releases');
  await tapFirstButton(page, 'Room Choose');
  await captureWithText(page, 'Choose a room', 'integrations-room-picker');

  await chooseRoom(page, 'engineering');
  await captureScreen(page, 'integrations-incoming-form');

  await tapFirstButton(page, 'Create webhook');
  await captureWithText(page, 'Copy these now', 'integrations-secret');

  await tapFirstButton(page, /^Code review/);
  await captureWithText(page, 'Last request', 'integrations-incoming');

  await tapFirstButton(page, 'GitHub');
  await captureWithText(page, 'Choose the events to post', 'integrations-setup-guide');
});

test('An outgoing webhook and its deliveries', async ({ sampleUsers, openApp }) => {
  const page = await openApp({ user: sampleUsers.maya, route: '/integrations' });
  await tapFirstButton(page, /^Status page/);
  await captureWithText(page, 'Recent deliveries', 'integrations-outgoing');

  await tapFirstButton(page, /^Message sent/);
  await captureWithText(page, 'The target answered 503', 'integrations-delivery');

  await page.goto('/integrations');
  await tapFirstButton(page, /^Accounting/);
  await tapFirstButton(page, 'See all');
  await captureWithText(page, 'Past 7 days', 'integrations-delivery-log');
});

test('An outgoing webhook with invalid input', async ({ server, openApp }) => {
  const { ada } = await createAdminRoom(server);
  const page = await openApp({ user: ada, route: '/integrations' });
  await captureWithText(page, 'No integrations yet', 'integrations-empty');

  await startIntegration(page, 'Outgoing webhook');
  await page.getByLabel('Name').fill('Accounting');
  await page.getByLabel('Target URL').fill('our accounting tool');
  await tapFirstButton(page, 'Create webhook');
  await captureWithText(page, 'Enter a full address', 'integrations-outgoing-form-invalid');
});

test("A webhook that was removed from another person's private room", async ({ server, openApp }) => {
  const { ada, room } = await createAdminRoom(server, 'group');
  const { id } = await createOutgoingWebhook(ada, room);
  await ada.api.delete(`/rooms/${room.id}/webhooks/${id}`);
  const page = await openApp({ user: await createAdmin(server, 'Kit Vale'), route: `/integrations/webhooks/${id}` });
  await captureWithText(page, 'An owner can add it again', 'integrations-removed');
});

test('Deleting a webhook', async ({ server, openApp }) => {
  const { ada, room } = await createAdminRoom(server);
  const route = `/integrations/webhooks/${(await createOutgoingWebhook(ada, room)).id}`;
  const page = await openApp({ user: ada, route });
  await tapFirstButton(page, 'Delete webhook');
  await captureWithText(page, 'Its delivery log is deleted too', 'integrations-delete');
});

test('An app', async ({ sampleUsers, openApp }) => {
  const page = await openApp({ user: sampleUsers.maya, route: '/integrations' });
  await tapFirstButton(page, /^Alerts/);
  await captureWithText(page, 'Add to a room', 'integrations-app');

  await tapFirstButton(page, 'Create a new token');
  await captureWithText(page, 'Any earlier token', 'integrations-app-confirmation');

  await tapFirstButton(page, /^Create$/);
  await expect(page.getByText('Copy this now')).toBeVisible();
  await setOnline(page, false);
  await captureWithText(page, 'Changes need a connection', 'integrations-app-token-offline');
});

test('Apps and webhooks in a room', async ({ sampleUsers: { kenji }, openApp }) => {
  const { items: channels } = await kenji.api.get<ListPage<Room>>('/channels');
  const route = `/rooms/${channels.find(({ name }) => name === 'operations')?.id}`;
  const page = await openApp({ user: kenji, route });
  await captureWithText(page, 'Yesterday in numbers', 'integrations-messages');

  await page.goto(`${route}/settings`);
  await page.getByRole('button', { name: 'Status page' }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'integrations-room-settings');

  await tapFirstButton(page, 'Status page');
  await captureWithText(page, 'Remove from room', 'integrations-room-webhook');
});

test('Personal tokens', async ({ sampleUsers, openApp }) => {
  const page = await openApp({ user: sampleUsers.jonas, route: '/profile' });
  await tapFirstButton(page, 'Personal tokens');
  await captureWithText(page, 'No tokens yet', 'tokens-empty');

  await tapFirstButton(page, 'Create a token');
  await page.getByRole('textbox', { name: 'Name' }).fill('Editor on my laptop');
  await page.getByRole('radio', { name: 'Read and write' }).tap();
  await captureScreen(page, 'tokens-form');

  await tapFirstButton(page, 'Create token');
  await captureWithText(page, 'Copy this now', 'tokens-created');
});
