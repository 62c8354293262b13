import type { Page } from '@playwright/test';

import { getFileByName, readSampleAsset, uploadFile } from '../../test/fixtures/files';
import { sendMessage } from '../../test/fixtures/messages';
import { getRoomByName } from '../../test/fixtures/rooms';
import { createSharedRoom } from '../../test/fixtures/shared-room';
import { createAdmin } from '../../test/fixtures/users';
import { captureLoadStates, captureScreen, captureWithText } from '../support/capture-screen';
import { longPress, setOnline, tapButton } from '../support/device';
import { createPickedAsset, getDocumentViewer, pickFiles } from '../support/files';
import { expect, test } from '../support/test';

// The viewer page reloads when the theme changes.
const captureDocument = (page: Page, text: string, screenName: string) =>
  captureScreen(page, screenName, () => getDocumentViewer(page).getByText(text).waitFor());

test('Files and File Preview', async ({ sampleUsers: { jonas }, openApp }) => {
  const room = await getRoomByName(jonas, 'design');
  const page = await openApp({ user: jonas, route: `/rooms/${room.id}/files` });
  await captureWithText(page, 'walkthrough.mp4', 'files');
  await tapButton(page, /^Launch/);
  await captureWithText(page, 'onboarding.pdf', 'files-folder');

  await longPress(page.getByRole('button', { name: 'onboarding.pdf' }));
  await captureWithText(page, 'Share to chat', 'files-actions');
  await tapButton(page, 'Move');
  await captureWithText(page, 'Move onboarding.pdf to', 'files-move');
  await page.getByRole('radio', { name: 'Launch', exact: true }).click();

  await tapButton(page, /^agency-contract/);
  await captureWithText(page, "You don't have access", 'file-refused');
  await tapButton(page, 'Go back');

  await tapButton(page, /^onboarding\.pdf/);
  await captureDocument(page, 'in 3 steps', 'file-pdf');
  await tapButton(page, 'Expand preview');
  await captureDocument(page, 'What we heard', 'file-pdf-expanded');
  await tapButton(page, 'Show details');
  await tapButton(page, /^Access/);
  await captureWithText(page, 'Who can open this file?', 'file-access');
  await page.getByRole('radio', { name: 'Specific members' }).click();
  await captureWithText(page, 'You always keep access', 'file-access-members');
});

test('File Preview by type', async ({ sampleUsers: { maya }, openApp }) => {
  const page = await openApp({ user: maya });
  const openFile = async (name: string) => page.goto(`/files/${(await getFileByName(maya, name)).id}`);

  await openFile('hero-banner.png');
  await expect(page.getByAltText('hero-banner.png')).toBeVisible();
  await captureScreen(page, 'file-image');
  await openFile('walkthrough.mp4');
  await expect(page.locator('video')).toHaveJSProperty('videoWidth', 640);
  await captureScreen(page, 'file-video');
  await openFile('interview-notes.txt');
  await captureDocument(page, 'Onboarding interviews', 'file-text');
  await openFile('timeline.xlsx');
  await captureWithText(page, 'Restore', 'file-download');
  await tapButton(page, 'Restore version 1');
  await captureWithText(page, 'Undo', 'file-restore-undo');
  await uploadFile(maya, await getRoomByName(maya, 'design'), 'scan.pdf', { content: '%PDF-1.7 truncated' });
  await openFile('scan.pdf');
  await captureDocument(page, 'This PDF is damaged', 'file-damaged');
});

test('loading, failed, invalid, offline and deleted states', async ({ server, openApp }) => {
  const { ada, room } = await createSharedRoom(server);
  const file = await uploadFile(ada, room, 'notes.txt');
  const page = await openApp({ user: ada });
  await captureLoadStates(page, `/rooms/${room.id}/files`, '**/folders', 'files');
  await tapButton(page, 'Retry');

  await tapButton(page, 'New folder');
  await tapButton(page, 'Create');
  await captureWithText(page, 'Enter a name', 'files-folder-invalid');
  await tapButton(page, 'Cancel');

  await setOnline(page, false);
  await tapButton(page, /^notes/);
  await captureWithText(page, 'Not available offline', 'file-offline');

  await ada.api.delete(`/files/${file.id}`);
  await setOnline(page, true);
  await captureWithText(page, 'This file was deleted', 'file-deleted');
});

test('upload states', async ({ server, openApp }) => {
  const { ada, room } = await createSharedRoom(server);
  await (await createAdmin(server, 'Cleo Park')).api.patch('/workspace', { maxUploadBytes: 5 * 1024 * 1024 });
  const createVideo = (name: string, sizeBytes: number) => ({
    name,
    mimeType: 'video/mp4',
    buffer: Buffer.alloc(sizeBytes),
  });
  const page = await openApp({ user: ada, route: `/rooms/${room.id}/files` });
  await captureWithText(page, 'No files yet', 'files-empty');

  // Granting one permission denies all others.
  await page.context().grantPermissions(['notifications']);
  await tapButton(page, 'Upload');
  await captureWithText(page, 'Take a photo', 'files-sources');
  await tapButton(page, 'Take a photo');
  await captureWithText(page, 'Camera access is off', 'files-camera-denied');
  await tapButton(page, 'Not now');

  await pickFiles(page, 'Upload', [createVideo('all-hands.mp4', 7_500_000)]);
  await captureWithText(page, 'The limit is 5 MB', 'files-too-large');
  await tapButton(page, 'Close');

  await page.route(`${server.url}/files`, (route) => route.abort(), { times: 1 });
  await pickFiles(page, 'Upload', [createPickedAsset('agency-contract.pdf', 'application/pdf')]);
  await expect(page.getByRole('button', { name: 'Retry agency-contract.pdf' })).toBeVisible();
  await uploadFile(ada, room, 'план 計画 – minutes of the quarterly planning meeting, with every action item.txt', {
    access: 'owners',
  });
  const devTools = await page.context().newCDPSession(page);
  await devTools.send('Network.enable');
  await devTools.send('Network.emulateNetworkConditions', {
    offline: false,
    latency: 0,
    downloadThroughput: -1,
    uploadThroughput: 200_000,
  });
  await pickFiles(page, 'Upload', [createVideo('walkthrough.mp4', 4_000_000)]);
  await captureWithText(page, /Uploading · [2-9]\d%/, 'files-uploading');

  await tapButton(page, 'Cancel walkthrough.mp4');
  await devTools.detach();
  await setOnline(page, false);
  await captureWithText(page, 'Uploads need a connection', 'files-offline');
});

test('attachments', async ({ sampleUsers: { maya, tom }, openApp }) => {
  const room = await getRoomByName(maya, 'Hiring panel');
  const attachAsset = (name: string) =>
    uploadFile(tom, room, name, { content: readSampleAsset(name), purpose: 'attachment' });
  const [sheet, deletedFile] = [await attachAsset('timeline.xlsx'), await attachAsset('interview-notes.txt')];
  await sendMessage(tom, room, 'Here is the plan.', { attachmentIds: [sheet.id, deletedFile.id] });
  await tom.api.delete(`/files/${deletedFile.id}`);
  const page = await openApp({ user: maya, route: `/rooms/${room.id}` });

  const photos = ['hero-banner.png', 'empty-state.png', 'palette.png'].map((name) =>
    createPickedAsset(name, 'image/png'),
  );
  await pickFiles(page, 'Attach', photos, 'Choose photos or videos');
  await page.getByRole('textbox').fill('From her portfolio');
  await expect(page.getByRole('button', { name: 'Send' })).toBeEnabled();
  await captureScreen(page, 'attachments-composer');
  await tapButton(page, 'Send');
  await expect(page.getByRole('button', { name: 'palette.png', exact: true }).locator('img')).toBeVisible();
  await captureScreen(page, 'attachments-feed');
});

test('avatar, file search and upload limit', async ({ sampleUsers: { maya }, openApp }) => {
  const page = await openApp({ user: maya, route: '/profile' });
  await pickFiles(page, 'Change profile photo', [createPickedAsset('hero-banner.png', 'image/png')], 'Choose a photo');
  await captureWithText(page, 'Photo updated', 'profile-avatar');

  await page.goto('/search');
  await page.getByRole('tab', { name: 'Files' }).click();
  await page.getByRole('searchbox').fill('png');
  await captureWithText(page, 'hero-banner.png', 'search-files');

  await page.goto('/admin');
  await tapButton(page, /^Largest file/);
  await captureWithText(page, '25 MB', 'admin-upload-limit');
});
