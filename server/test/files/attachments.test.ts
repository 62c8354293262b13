import { expect, it } from 'vitest';

import { DAY_MS } from '../../src/lib/clock.js';
import {
  createFileFixture,
  createJpeg,
  createTestFolder,
  fetchFiles,
  listStoredObjects,
  uploadTestFile,
} from '../support/files.js';
import { runCronJob } from '../support/jobs.js';
import { sendTestMessage } from '../support/messages.js';
import { createTestRoom } from '../support/rooms.js';
import { useTestServer } from '../support/server.js';

const server = useTestServer();

async function createPhotoFixture(upload = {}) {
  const fields = { name: 'image.jpg', purpose: 'attachment', content: await createJpeg(), ...upload } as const;
  const fixture = await createFileFixture(server, fields);
  const sendPhoto = () => sendTestMessage(fixture.member, fixture.room, '', { attachmentIds: [fixture.file.id] });
  return { ...fixture, sendPhoto };
}

function postMessage(sender, room, fields) {
  return sender.post(`/rooms/${room.id}/messages`, { clientTempId: 'first', text: '', ...fields });
}

it('sends a photo without text, with its size for the layout', async () => {
  const { file, sendPhoto } = await createPhotoFixture();

  expect((await sendPhoto()).photoSizes).toEqual([{ fileId: file.id, width: 400, height: 200 }]);
});

it('omits the size of a restricted photo', async () => {
  const { sendPhoto } = await createPhotoFixture({ access: 'members' });

  expect((await sendPhoto()).photoSizes).toEqual([]);
});

it('makes each attachment a new file, whatever its name', async () => {
  const { room, member, file } = await createPhotoFixture();

  expect((await uploadTestFile(member, room, { name: file.name, purpose: 'attachment' })).id).not.toBe(file.id);
});

it('lists an attachment only once it has been sent', async () => {
  const { room, owner, file, sendPhoto } = await createPhotoFixture();
  expect(await fetchFiles(owner, room, { purpose: 'attachment' })).toEqual([]);

  await sendPhoto();

  expect(await fetchFiles(owner, room, { purpose: 'attachment' })).toMatchObject([{ id: file.id }]);
});

it("refuses another room's file as an attachment", async () => {
  const { member, file } = await createPhotoFixture();

  const response = await postMessage(member, await createTestRoom(server, member), { attachmentIds: [file.id] });

  expect(response.json().code).toBe('invalid_attachment');
});

it('refuses an attachment that the sender may not open', async () => {
  const { room, owner, file } = await createPhotoFixture({ access: 'members' });

  expect((await postMessage(owner, room, { attachmentIds: [file.id] })).json().code).toBe('invalid_attachment');
});

it('deletes the row, the bytes and the thumbnail with the message', async () => {
  const { member, file, sendPhoto } = await createPhotoFixture();

  await member.delete(`/messages/${(await sendPhoto()).id}`);

  expect((await member.get(`/files/${file.id}`)).statusCode).toBe(404);
  expect(await listStoredObjects()).toEqual([]);
});

it('answers a retried send with the tombstone after its attachment has gone', async () => {
  const { room, member, sendPhoto } = await createPhotoFixture();
  const { id, clientTempId, attachmentIds } = await sendPhoto();
  await member.delete(`/messages/${id}`);

  const response = await postMessage(member, room, { clientTempId, attachmentIds });

  expect(response.json()).toMatchObject({ id, attachmentIds: [], photoSizes: [] });
});

it('keeps an attachment while another message refers to it', async () => {
  const { member, file, sendPhoto } = await createPhotoFixture();
  await sendPhoto();

  await member.delete(`/messages/${(await sendPhoto()).id}`);

  expect((await member.get(`/files/${file.id}/download`)).statusCode).toBe(200);
});

it('keeps an attachment that was moved into the Files tab', async () => {
  const { room, member, file, sendPhoto } = await createPhotoFixture();
  const message = await sendPhoto();
  await member.patch(`/files/${file.id}`, { folderId: null });

  await member.delete(`/messages/${message.id}`);

  expect(await fetchFiles(member, room)).toMatchObject([{ id: file.id }]);
});

it('deletes after a week only the attachments that were never sent', async () => {
  const { room, member, file, sendPhoto } = await createPhotoFixture();
  await sendPhoto();
  const unsentFile = await uploadTestFile(member, room, { purpose: 'attachment' });
  server.clock.advanceTime(8 * DAY_MS);

  await runCronJob(server, 'delete_unsent_attachments');

  expect((await member.get(`/files/${unsentFile.id}`)).statusCode).toBe(404);
  expect((await member.get(`/files/${file.id}`)).statusCode).toBe(200);
});

it('deletes the objects of every version with the file', async () => {
  const { room, member, file } = await createPhotoFixture({ purpose: 'document' });
  await uploadTestFile(member, room, { name: file.name });

  await member.delete(`/files/${file.id}`);

  expect(await listStoredObjects()).toEqual([]);
});

it("deletes a room's objects with the room, and no other room's", async () => {
  const { room, owner, sendPhoto } = await createPhotoFixture();
  await sendPhoto();
  const folder = await createTestFolder(owner, room, { parentId: (await createTestFolder(owner, room)).id });
  await uploadTestFile(owner, room, { folderId: folder.id });
  await uploadTestFile(owner, await createTestRoom(server, owner));

  await owner.delete(`/rooms/${room.id}`);

  expect(await listStoredObjects()).toHaveLength(1);
});
