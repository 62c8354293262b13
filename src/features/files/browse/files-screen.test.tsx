import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createFolder, listFiles, uploadFile } from '../../../../test/fixtures/files';
import { listMessages } from '../../../../test/fixtures/messages';
import { createSharedRoom } from '../../../../test/fixtures/shared-room';
import {
  fillField,
  findHeading,
  pressButton,
  pressDialogButton,
  waitUntilTextIsGone,
} from '../../../../test/jest/interactions';
import { renderApp } from '../../../../test/jest/render-app';
import { setUpServer } from '../../../../test/jest/set-up-server';

const server = setUpServer();

async function openFiles() {
  const { ada, ben, room } = await createSharedRoom(server);
  const folder = await createFolder(ada, room, 'Launch');
  const file = await uploadFile(ben, room, 'notes.txt');
  const app = await renderApp({ user: ben, route: `/rooms/${room.id}/files` });
  await screen.findByText('notes.txt');
  return { app, ada, room, folder, file };
}

async function selectRowAction(rowTitle: string, actionName: string) {
  fireEvent(screen.getByText(rowTitle), 'longPress');
  await pressButton(actionName);
}

it('keeps the dialog open with the reason when a folder name is taken', async () => {
  await openFiles();

  await pressButton('New folder');
  await fillField('Name', 'launch');
  await pressDialogButton('Create a folder', 'Create');

  expect(await screen.findByText('A folder with this name is already there')).toBeOnTheScreen();
});

it('creates a folder inside the open folder', async () => {
  await openFiles();
  await pressButton(/^Launch/);

  await pressButton('New folder');
  await fillField('Name', 'Brand');
  await pressDialogButton('Create a folder', 'Create');
  await pressButton('All files');

  expect(await screen.findByText('1 folder')).toBeOnTheScreen();
});

it('renames the open folder', async () => {
  await openFiles();
  await pressButton(/^Launch/);

  await pressButton('Folder actions');
  await pressButton('Rename');
  await fillField('Name', 'Spring');
  await pressDialogButton('Rename folder', 'Rename');

  expect(await findHeading('Spring')).toBeOnTheScreen();
});

it('restores a deleted folder with Undo', async () => {
  await openFiles();
  await selectRowAction('Launch', 'Delete');
  await waitUntilTextIsGone('Launch');

  await pressButton('Undo');

  expect(await screen.findByText('Launch')).toBeOnTheScreen();
});

it('returns to the top level when a teammate deletes the open folder', async () => {
  const { ada, folder } = await openFiles();
  await pressButton(/^Launch/);
  await screen.findByText('This folder is empty');

  await ada.api.delete(`/folders/${folder.id}`);

  expect(await findHeading('All files')).toBeOnTheScreen();
});

it('moves a file into a folder', async () => {
  const { ada, room, folder, file } = await openFiles();

  await selectRowAction('notes.txt', 'Move');
  fireEvent.press(await screen.findByRole('radio', { name: 'Launch' }));

  await screen.findByText('Moved to Launch');
  expect(await listFiles(ada, room, folder.id)).toMatchObject([{ id: file.id }]);
});

it('shares a file to the chat', async () => {
  const { ada, room, file } = await openFiles();

  await selectRowAction('notes.txt', 'Share to chat');

  await waitFor(async () => expect(await listMessages(ada, room)).toMatchObject([{ attachmentIds: [file.id] }]));
});

it('deletes a file after a confirmation that names it', async () => {
  const { ada, room } = await openFiles();

  await selectRowAction('notes.txt', 'Delete');
  await pressDialogButton('Delete “notes.txt”?', 'Delete');

  await screen.findByText('File deleted');
  expect(await listFiles(ada, room)).toEqual([]);
});

it('shows the cached list after a restart without a network', async () => {
  const { app, room } = await openFiles();
  await app.network.setOnline(false);

  await app.restart(`/rooms/${room.id}/files`);

  expect(await screen.findByText('notes.txt')).toBeOnTheScreen();
});

it('stops offering uploads when the room is archived', async () => {
  const { ada, room } = await openFiles();

  await ada.api.patch(`/rooms/${room.id}`, { archived: true });

  await waitFor(() => expect(screen.queryAllByRole('button', { name: 'Upload' })).toHaveLength(0));
});
