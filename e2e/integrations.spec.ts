import { createApiClient } from '../test/fixtures/api-client';
import { createAdminRoom, getFakeTargetUrl, postSignedText } from '../test/fixtures/integrations';
import { listMessages, sendMessage } from '../test/fixtures/messages';
import { chooseRoom, startIntegration } from './support/integrations';
import { expect, test } from './support/test';

test('Acceptance check 10: Webhook signature', async ({ server, openApp }) => {
  const { ada, room } = await createAdminRoom(server);
  const page = await openApp({ user: ada });
  await page.getByRole('button', { name: 'Open menu' }).tap();
  await page.getByRole('button', { name: 'Integrations' }).tap();
  await startIntegration(page, 'Incoming webhook');
  await page.getByLabel('Name').fill('Builds');
  await page.getByRole('button', { name: 'Room Choose' }).tap();
  await chooseRoom(page, 'design');
  await page.getByRole('button', { name: 'Create webhook' }).tap();
  const url = await page.getByText('/hooks/').innerText();
  const secret = await page.getByText(/^whsec_/).innerText();
  const roomPage = await openApp({ user: ada, route: `/rooms/${room.id}` });

  expect(await postSignedText(url, 'another secret', 'Forged')).toBe(401);
  expect(await listMessages(ada, room)).toEqual([]);

  expect(await postSignedText(url, secret, 'Build 42 passed')).toBe(200);
  await expect(roomPage.getByText('Build 42 passed', { exact: true })).toBeVisible();
});

test("an outgoing webhook made in the app delivers the room's messages", async ({ server, openApp }) => {
  const { ada, room } = await createAdminRoom(server);
  const page = await openApp({ user: ada, route: '/integrations' });
  await startIntegration(page, 'Outgoing webhook');
  await page.getByLabel('Name').fill('Archive');
  await page.getByRole('button', { name: 'Room Choose' }).tap();
  await chooseRoom(page, 'design');
  await page.getByLabel('Target URL').fill(getFakeTargetUrl(server));
  await page.getByRole('checkbox', { name: 'Message sent' }).tap();
  await page.getByRole('button', { name: 'Create webhook' }).tap();
  await page.getByRole('button', { name: /^Archive 1 event/ }).tap();

  await sendMessage(ada, room, 'Ship it');

  await expect(page.getByRole('button', { name: /^Message sent.*Delivered/ })).toBeVisible();
});

test('an app made in the app posts in its room with the token that was shown', async ({ server, openApp }) => {
  const { ada, room } = await createAdminRoom(server);
  const page = await openApp({ user: ada, route: '/integrations' });
  await startIntegration(page, 'App');
  await page.getByLabel('App name').fill('Deploys');
  await page.getByRole('button', { name: 'Create', exact: true }).tap();
  const token = await page.getByText(/^roomstead_/).innerText();
  await page.getByRole('button', { name: 'Add to a room' }).tap();
  await chooseRoom(page, 'design');
  await expect(page.getByText('Added to design')).toBeVisible();

  await createApiClient(server.url, token).post(`/rooms/${room.id}/messages`, { clientTempId: '1', text: 'Deployed' });

  expect(await listMessages(ada, room)).toMatchObject([{ senderKind: 'bot', senderName: 'Deploys', text: 'Deployed' }]);
});
