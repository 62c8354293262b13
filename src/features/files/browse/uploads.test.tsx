import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createFolder, listFiles } from '../../../../test/fixtures/files';
import { createSharedRoom } from '../../../../test/fixtures/shared-room';
import { createAdmin } from '../../../../test/fixtures/users';
import { createLocalFile } from '../../../../test/jest/fake-file-services';
import { pickFiles, UPLOAD_REQUEST_PATTERN } from '../../../../test/jest/file-interactions';
import { pressButton, pressDialogButton, waitUntilTextIsGone } from '../../../../test/jest/interactions';
import { renderApp } from '../../../../test/jest/render-app';
import { dropResponses } from '../../../../test/jest/request-faults';
import { setUpServer } from '../../../../test/jest/set-up-server';

const server = setUpServer();
const NOTES = createLocalFile('notes.txt');

async function openFolder() {
  const { ada, ben, room } = await createSharedRoom(server);
  const folder = await createFolder(ada, room, 'Launch');
  const app = await renderApp({ user: ada, route: `/rooms/${room.id}/files?folderId=${folder.id}` });
  return { app, ada, listFilesAsBen: () => listFiles(ben, room, folder.id) };
}

async function startStalledUpload() {
  const { app, ada } = await openFolder();
  const uploadSpy = jest.spyOn(app.services.fileTransfer, 'uploadFile').mockImplementation((_target, request) => {
    request.onProgress?.(0.62);
    return new Promise(() => {});
  });
  await pickFiles(app, 'Upload', [NOTES]);
  await screen.findByText('Uploading · 62%');
  return { app, ada, signal: uploadSpy.mock.lastCall?.[1].signal };
}

it('uploads several files into the open folder under their own names', async () => {
  const { app, listFilesAsBen } = await openFolder();

  await pickFiles(app, 'Upload', [createLocalFile('план 計画.txt'), createLocalFile('a%20b.txt')]);

  await waitFor(() => expect(screen.getAllByText('5 B · Ada Byron')).toHaveLength(2));
  expect((await listFilesAsBen()).map(({ name }) => name).sort()).toEqual(['a%20b.txt', 'план 計画.txt']);
});

it('restricts a file from the moment of its upload', async () => {
  const { app, listFilesAsBen } = await openFolder();
  jest.mocked(app.services.filePicker.pickFiles).mockResolvedValue([NOTES]);

  await pressButton('Upload');
  fireEvent.press(await screen.findByRole('switch', { name: /Restrict access/ }));
  await pressButton('Choose files');

  await screen.findByText('1 version');
  expect(await listFilesAsBen()).toMatchObject([{ isLocked: true }]);
});

it('aborts the transfer of a cancelled upload', async () => {
  const { signal } = await startStalledUpload();

  await pressButton('Cancel notes.txt');

  await waitUntilTextIsGone('notes.txt');
  expect(signal?.aborted).toBe(true);
});

it('aborts uploads when the session ends', async () => {
  const { ada, signal } = await startStalledUpload();

  await ada.api.post('/auth/logout');

  await waitFor(() => expect(signal?.aborted).toBe(true));
});

it('clears cached files when the session ends', async () => {
  const { app, ada } = await openFolder();

  await ada.api.post('/auth/logout');

  await waitFor(() => expect(app.services.fileTransfer.clearCache).toHaveBeenCalled());
});

it('adds no second version when an upload whose response was lost is retried', async () => {
  const { app, listFilesAsBen } = await openFolder();
  const stopDropping = dropResponses(UPLOAD_REQUEST_PATTERN);
  await pickFiles(app, 'Upload', [NOTES]);
  await screen.findByText('The transfer was interrupted. Try again.');

  stopDropping();
  await pressButton('Retry notes.txt');

  await waitUntilTextIsGone(/^Uploading/);
  expect(await listFilesAsBen()).toMatchObject([{ versionCount: 1 }]);
});

it('refuses a file over the limit before uploading, and names the limit', async () => {
  await (await createAdmin(server, 'Cleo Park')).api.patch('/workspace', { maxUploadBytes: 1024 * 1024 });
  const { app } = await openFolder();
  const uploadSpy = jest.spyOn(app.services.fileTransfer, 'uploadFile');
  await screen.findByText('This folder is empty');

  await pickFiles(app, 'Upload', [{ ...NOTES, sizeBytes: 3 * 1024 * 1024 }]);

  expect(await screen.findByText('notes.txt is 3 MB. The limit is 1 MB per file.')).toBeOnTheScreen();
  expect(uploadSpy).not.toHaveBeenCalled();
});

it("explains a proxy's 413 page as a size limit", async () => {
  const { app } = await openFolder();
  jest.spyOn(app.services.fileTransfer, 'uploadFile').mockResolvedValue({ status: 413, body: '<html>' });

  await pickFiles(app, 'Upload', [NOTES]);

  expect(await screen.findByText('This file is larger than the server allows')).toBeOnTheScreen();
});

it('says that uploads need a connection when offline', async () => {
  const { app } = await openFolder();
  await screen.findByText('This folder is empty');
  await app.network.setOnline(false);

  await pressButton('Upload');

  expect(await screen.findByText('Uploads need a connection')).toBeOnTheScreen();
});

describe('with the camera permission denied', () => {
  async function requestPhoto() {
    const { app } = await openFolder();
    jest.mocked(app.services.filePicker.requestCameraPermission).mockResolvedValue(false);
    await pressButton('Upload');
    await pressButton('Take a photo');
    return app;
  }

  it('gives the reason and links to the settings', async () => {
    const app = await requestPhoto();

    await pressDialogButton('Camera access is off', 'Open Settings');

    await waitFor(() => expect(app.services.systemSettings.openAppSettings).toHaveBeenCalled());
  });

  it('still uploads from the document picker', async () => {
    const app = await requestPhoto();
    await pressDialogButton('Camera access is off', 'Not now');

    await pickFiles(app, 'Upload', [NOTES]);

    expect(await screen.findByText('1 version')).toBeOnTheScreen();
  });
});
