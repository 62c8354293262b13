import { readSampleAsset, uploadFile } from '../test/fixtures/files';
import { sendMessage } from '../test/fixtures/messages';
import { getRoomByName } from '../test/fixtures/rooms';
import { expect, test } from './support/test';

test('the app contacts no host but its own server', async ({ server, previewUrl, sampleUsers: { maya }, openApp }) => {
  const room = await getRoomByName(maya, 'design');
  await uploadFile(maya, room, 'report.pdf', { content: readSampleAsset('onboarding-v1.pdf') });
  await sendMessage(maya, room, 'Outside content: ![pixel](https://images.test/pixel.png) https://links.test/page');
  const page = await openApp({ user: maya, route: `/rooms/${room.id}` });
  const contactedHosts = new Set<string>();
  page.on('request', (request) => contactedHosts.add(new URL(request.url().replace(/^blob:/, '')).host));
  page.on('websocket', (webSocket) => contactedHosts.add(new URL(webSocket.url()).host));

  await page.reload();
  await expect(page.getByRole('link', { name: 'https://links.test/page' })).toBeVisible();
  await page.getByRole('tab', { name: 'Lists' }).tap();
  await expect(page.getByRole('heading', { name: 'To do' })).toBeVisible();
  await page.getByRole('tab', { name: 'Files' }).tap();
  await page.getByRole('button', { name: 'report.pdf' }).tap();
  await expect(page.frameLocator('iframe').locator('canvas').first()).toBeVisible();

  // The preview's host serves what a phone has in its installed package: the code, fonts and icons.
  contactedHosts.delete(new URL(previewUrl).host);
  expect([...contactedHosts]).toEqual([new URL(server.url).host]);
});
