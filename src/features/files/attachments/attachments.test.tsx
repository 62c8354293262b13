import { screen, waitFor } from '@testing-library/react-native';

import { uploadFile } from '../../../../test/fixtures/files';
import { listMessages, sendMessage } from '../../../../test/fixtures/messages';
import { createSharedRoom } from '../../../../test/fixtures/shared-room';
import { createLocalFile } from '../../../../test/jest/fake-file-services';
import { pickFiles, UPLOAD_REQUEST_PATTERN } from '../../../../test/jest/file-interactions';
import { fillField, pressButton } from '../../../../test/jest/interactions';
import { renderApp } from '../../../../test/jest/render-app';
import { dropRequests } from '../../../../test/jest/request-faults';
import { setUpServer } from '../../../../test/jest/set-up-server';

const server = setUpServer();
const NOTES = createLocalFile('notes.txt');

const getSendButton = () => screen.getByRole('button', { name: 'Send' });

async function openRoom() {
  const { ada, ben, room } = await createSharedRoom(server);
  return { ada, room, app: await renderApp({ user: ben, route: `/rooms/${room.id}` }) };
}

async function failAttachment() {
  const { app, ada, room } = await openRoom();
  const stopDropping = dropRequests(UPLOAD_REQUEST_PATTERN);
  await pickFiles(app, 'Attach', [NOTES]);
  await screen.findByText('Not uploaded');
  await fillField('Message #design', 'see above');
  stopDropping();
  return { ada, room };
}

async function receiveAttachment() {
  const { ada, room } = await openRoom();
  const file = await uploadFile(ada, room, 'notes.txt', { purpose: 'attachment' });
  await sendMessage(ada, room, '', { attachmentIds: [file.id] });
  await screen.findByText('notes.txt');
  return { ada, file };
}

it('holds the text back while its attachment has failed', async () => {
  await failAttachment();

  expect(getSendButton()).toBeDisabled();
});

it('sends the text with its attachment after a retry', async () => {
  const { ada, room } = await failAttachment();

  await pressButton('Retry');
  await screen.findByText('5 B');
  await pressButton('Send');

  const expectedMessage = { text: 'see above', attachmentIds: [expect.any(String)] };
  await waitFor(async () => expect(await listMessages(ada, room)).toMatchObject([expectedMessage]));
});

it('allows sending once the failed attachment is removed', async () => {
  await failAttachment();

  await pressButton('Remove notes.txt');

  expect(getSendButton()).toBeEnabled();
});

it('shows the attachment of a message that waits in the outbox', async () => {
  const { app } = await openRoom();
  await pickFiles(app, 'Attach', [NOTES]);
  await screen.findByText('5 B');
  await app.network.setOnline(false);

  await pressButton('Send');

  expect(await screen.findByRole('button', { name: /^notes\.txt/ })).toBeOnTheScreen();
});

it("sends a draft's attachment after a restart", async () => {
  const { app, ada, room } = await openRoom();
  await pickFiles(app, 'Attach', [NOTES]);
  await screen.findByText('5 B');

  await app.restart(`/rooms/${room.id}`);
  await pressButton('Send');

  const expectedMessage = { attachmentIds: [expect.any(String)] };
  await waitFor(async () => expect(await listMessages(ada, room)).toMatchObject([expectedMessage]));
});

it('offers to retry an upload that a restart interrupted', async () => {
  const { app, room } = await openRoom();
  jest
    .spyOn(app.services.fileTransfer, 'uploadFile')
    .mockImplementationOnce(
      (_target, { signal }) => new Promise((_resolve, reject) => signal?.addEventListener('abort', reject)),
    );
  await pickFiles(app, 'Attach', [NOTES]);
  await screen.findByText('Uploading · 0%');

  await app.restart(`/rooms/${room.id}`);
  await pressButton('Retry');

  expect(await screen.findByText('5 B')).toBeOnTheScreen();
});

it('refuses more than ten attachments', async () => {
  const { app } = await openRoom();

  await pickFiles(app, 'Attach', Array(11).fill(NOTES));

  expect(await screen.findByText('A message can have up to 10 attachments')).toBeOnTheScreen();
});

it('replaces the card of a deleted file', async () => {
  const { ada, file } = await receiveAttachment();

  await ada.api.delete(`/files/${file.id}`);

  expect(await screen.findByText('File deleted')).toBeOnTheScreen();
});

it('replaces the card of a file that becomes restricted', async () => {
  const { ada, file } = await receiveAttachment();

  await ada.api.patch(`/files/${file.id}`, { access: 'owners' });

  await waitFor(() => expect(screen.getByText("You don't have access")).toBeOnTheScreen());
});
