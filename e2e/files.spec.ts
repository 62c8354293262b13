import { readFile } from 'node:fs/promises';

import type { Route } from '@playwright/test';

import { readSampleAsset, uploadFile } from '../test/fixtures/files';
import { sendMessage } from '../test/fixtures/messages';
import { createSharedRoom } from '../test/fixtures/shared-room';
import { createPickedAsset, getDocumentViewer, pickFiles } from './support/files';
import { expect, test } from './support/test';

test('Acceptance check 7: File version', async ({ server, openApp }) => {
  const { ada, room } = await createSharedRoom(server);
  await uploadFile(ada, room, 'report.pdf', { content: readSampleAsset('onboarding-v1.pdf') });
  const page = await openApp({ user: ada, route: `/rooms/${room.id}` });
  await page.getByRole('tab', { name: 'Files' }).click();

  await pickFiles(page, 'Upload', [createPickedAsset('onboarding-v2.pdf', 'application/pdf', 'report.pdf')]);
  await page.getByRole('button', { name: /report\.pdf.*2 versions/ }).click();
  await expect(page.getByRole('button', { name: /^Version \d/ })).toHaveCount(2);
  await expect(getDocumentViewer(page).getByText('in 4 steps')).toBeVisible();

  await page.getByRole('button', { name: 'Restore version 1' }).click();
  await expect(page.getByRole('button', { name: /^Version 1.*Current/ })).toBeVisible();
  await expect(getDocumentViewer(page).getByText('in 5 steps')).toBeVisible();
});

test('Acceptance check 8: File access', async ({ server, openApp }) => {
  const { ada, ben, room } = await createSharedRoom(server);
  const file = await uploadFile(ada, room, 'salaries.txt');
  const adaPage = await openApp({ user: ada, route: `/files/${file.id}` });
  const benPage = await openApp({ user: ben, route: `/rooms/${room.id}/files` });

  await adaPage.getByRole('button', { name: 'Access' }).click();
  await adaPage.getByRole('radio', { name: 'Owners only' }).click();
  await benPage.getByRole('button', { name: 'salaries.txt Owners only' }).click();

  await expect(benPage.getByText("You don't have access")).toBeVisible();
});

test('an HTML file previews as its source text', async ({ server, openApp }) => {
  const { ada, room } = await createSharedRoom(server);
  const file = await uploadFile(ada, room, 'page.html', { content: '<h1>план 計画</h1>' });

  const page = await openApp({ user: ada, route: `/files/${file.id}` });

  await expect(getDocumentViewer(page).getByText('<h1>план 計画</h1>')).toBeVisible();
});

test('a file without a preview downloads under its own name', async ({ server, openApp }) => {
  const { ada, room } = await createSharedRoom(server);
  const content = readSampleAsset('timeline.xlsx');
  const file = await uploadFile(ada, room, 'a%20b.xlsx', { content });
  const page = await openApp({ user: ada, route: `/files/${file.id}` });

  const [download] = await Promise.all([
    page.waitForEvent('download'),
    page.getByRole('button', { name: 'Download' }).click(),
  ]);

  expect(download.suggestedFilename()).toBe('a%20b.xlsx');
  expect(await readFile(await download.path())).toEqual(content);
});

test('a double tap zooms into an image', async ({ server, openApp }) => {
  const { ada, room } = await createSharedRoom(server);
  const file = await uploadFile(ada, room, 'banner.png', { content: readSampleAsset('hero-banner.png') });
  const page = await openApp({ user: ada, route: `/files/${file.id}` });
  const image = page.getByAltText('banner.png');
  const getImageWidth = () => image.evaluate((element) => element.getBoundingClientRect().width);
  const initialWidth = await getImageWidth();

  await image.dblclick();

  await expect.poll(getImageWidth).toBeCloseTo(initialWidth * 2.5);
});

test('text typed during a slow photo upload arrives below that photo', async ({ server, openApp }) => {
  const { ada, ben, room } = await createSharedRoom(server);
  const adaPage = await openApp({ user: ada, route: `/rooms/${room.id}` });
  const benPage = await openApp({ user: ben, route: `/rooms/${room.id}` });
  const heldUpload = new Promise<Route>((resolve) => adaPage.route(`${server.url}/files`, resolve));

  await pickFiles(adaPage, 'Attach', [createPickedAsset('hero-banner.png', 'image/png')], 'Choose photos or videos');
  await adaPage.getByRole('textbox').fill('see above');
  const sendButton = adaPage.getByRole('button', { name: 'Send' });
  await expect(sendButton).toBeDisabled();
  await (await heldUpload).continue();
  await sendButton.click();

  const photoBox = await benPage.getByRole('button', { name: 'hero-banner.png' }).boundingBox();
  const textBox = await benPage.getByText('see above', { exact: true }).boundingBox();
  expect(photoBox?.y).toBeLessThan(Number(textBox?.y));
});

test('a photo has its true aspect ratio before and after it loads', async ({ server, openApp }) => {
  const { ada, ben, room } = await createSharedRoom(server);
  const photo = await uploadFile(ada, room, 'banner.png', {
    content: readSampleAsset('hero-banner.png'),
    purpose: 'attachment',
  });
  const page = await openApp({ user: ben, route: `/rooms/${room.id}` });
  // The request stays pending until the route is removed.
  await page.route(`${server.url}/files/${photo.id}`, () => {});

  await sendMessage(ada, room, '', { attachmentIds: [photo.id] });
  const placeholderBox = await page.getByRole('button', { name: 'Attachment' }).boundingBox();
  await page.unrouteAll();

  const loadedPhoto = page.getByRole('button', { name: 'banner.png' });
  await expect(loadedPhoto.locator('img')).toBeVisible();
  expect(await loadedPhoto.boundingBox()).toMatchObject({
    width: placeholderBox?.width,
    height: placeholderBox?.height,
  });
  expect(Number(placeholderBox?.width) / Number(placeholderBox?.height)).toBeCloseTo(1500 / 900);
});
