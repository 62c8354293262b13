import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { readSampleAsset, uploadFile } from '../../../../test/fixtures/files';
import { createSharedRoom } from '../../../../test/fixtures/shared-room';
import { createLocalFile } from '../../../../test/jest/fake-file-services';
import { pickFiles } from '../../../../test/jest/file-interactions';
import { pressButton } from '../../../../test/jest/interactions';
import { renderApp } from '../../../../test/jest/render-app';
import { setUpServer } from '../../../../test/jest/set-up-server';

const server = setUpServer();

/** Ben, who is not an owner, has uploaded two versions. */
async function openPreview(content: string | Buffer = 'second') {
  const { ada, ben, room } = await createSharedRoom(server);
  await uploadFile(ben, room, 'notes.txt', { content: 'first' });
  const file = await uploadFile(ben, room, 'notes.txt', { content });
  const app = await renderApp({ user: ben, route: `/files/${file.id}` });
  await screen.findByText('Current');
  return { app, ada, ben, file };
}

it('passes the token to the viewer page only in the fragment', async () => {
  const { ben } = await openPreview();

  const [pageUrl, fragment] = screen.getByLabelText('notes.txt').props.url.split('#');

  expect(pageUrl).toBe(`${server.url}/viewer/page/index.html`);
  expect(fragment).toContain(`token=${ben.token}`);
});

it('streams a video from a versioned URL with the token in a header', async () => {
  const { ben, file } = await openPreview(readSampleAsset('walkthrough.mp4'));

  expect(screen.getByLabelText('Video player').props.source).toEqual({
    uri: `${server.url}/files/${file.id}/download?version=2`,
    headers: { Authorization: `Bearer ${ben.token}` },
  });
});

it('offers a download when the viewer fails', async () => {
  await openPreview();

  fireEvent(screen.getByLabelText('notes.txt'), 'error');
  await pressButton('Download');

  expect(await screen.findByText('Saved notes.txt')).toBeOnTheScreen();
});

it('shares the earlier version that is on screen', async () => {
  const { app } = await openPreview();
  await pressButton(/^Version 1/);

  await pressButton('Share');

  const expectedFile = { name: 'notes.txt', localUri: createLocalFile('notes.txt', 'first').uri };
  await waitFor(() => expect(app.services.fileTransfer.shareFile).toHaveBeenCalledWith(expectedFile));
});

it('adds a file of any name as the next version', async () => {
  const { app } = await openPreview();

  await pickFiles(app, 'Add version', [createLocalFile('notes (final).txt')]);

  expect(await screen.findByText('Version 3')).toBeOnTheScreen();
});

it('limits a file to the chosen members and the user', async () => {
  const { ada, ben, file } = await openPreview();

  await pressButton(/^Access/);
  fireEvent.press(await screen.findByRole('radio', { name: /Specific members/ }));
  fireEvent.press(await screen.findByRole('checkbox', { name: /Ada Byron/ }));
  await pressButton('Save');

  await screen.findByText('2 people');
  expect(await ben.api.get(`/files/${file.id}`)).toMatchObject({ access: 'members', allowedUserIds: [ben.id, ada.id] });
});

it('warns an uploader who is about to lose access', async () => {
  await openPreview();

  await pressButton(/^Access/);
  fireEvent.press(await screen.findByRole('radio', { name: /Owners only/ }));

  expect(await screen.findByText(/you won't be able to open it/)).toBeOnTheScreen();
});

it('hides an open file as soon as an owner restricts it', async () => {
  const { ada, file } = await openPreview();

  await ada.api.patch(`/files/${file.id}`, { access: 'owners' });

  // The version history can show its own refusal a moment before the screen's replaces the whole preview.
  await waitFor(() => {
    expect(screen.getByText("You don't have access")).toBeOnTheScreen();
    expect(screen.queryByLabelText('notes.txt')).not.toBeOnTheScreen();
  });
});

it('says that an open file was deleted', async () => {
  const { ada, file } = await openPreview();

  await ada.api.delete(`/files/${file.id}`);

  await waitFor(() => expect(screen.getByText('This file was deleted')).toBeOnTheScreen());
});
