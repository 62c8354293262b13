import { expect, it } from 'vitest';

import {
  createFileFixture,
  createTestFolder,
  encodeMultipart,
  fetchFiles,
  listStoredObjects,
  postFile,
  uploadTestFile,
} from '../support/files.js';
import { createRoomFixture } from '../support/rooms.js';
import { useTestServer } from '../support/server.js';
import { connectSocket } from '../support/sockets.js';

const server = useTestServer();

it('lists an uploaded file with its size, version count and uploader', async () => {
  const { room, owner, member } = await createFileFixture(server, { name: 'notes.txt', content: 'Hello' });

  expect(await fetchFiles(owner, room)).toMatchObject([
    { name: 'notes.txt', sizeBytes: 5, versionCount: 1, uploadedBy: member.id, access: 'room' },
  ]);
});

it('announces an upload with only the id of the file', async () => {
  const { room, owner, member } = await createRoomFixture(server);
  const socket = await connectSocket(server, member);

  const file = await uploadTestFile(owner, room, { access: 'owners' });

  expect((await socket.waitForEvent('file.uploaded')).data).toEqual({ id: file.id });
});

it('adds a version for a name that is equal after NFC and case folding', async () => {
  const { room, owner, file } = await createFileFixture(server, { name: 'Caf\u00e9.txt' });

  const updatedFile = await uploadTestFile(owner, room, { name: 'CAFE\u0301.TXT' });

  expect(updatedFile).toMatchObject({ id: file.id, name: 'Caf\u00e9.txt', currentVersion: 2, uploadedBy: owner.id });
});

it('creates a separate file for the same name in another folder', async () => {
  const { room, member, file } = await createFileFixture(server);
  const folder = await createTestFolder(member, room);

  expect((await uploadTestFile(member, room, { folderId: folder.id })).id).not.toBe(file.id);
});

it('makes two concurrent uploads of one name two versions of one file', async () => {
  const { room, owner, member } = await createRoomFixture(server);

  await Promise.all([uploadTestFile(owner, room), uploadTestFile(member, room)]);

  expect(await fetchFiles(owner, room)).toMatchObject([{ versionCount: 2 }]);
});

it('answers a repeated clientTempId with 200 and adds no version', async () => {
  const { room, member, file } = await createFileFixture(server, { clientTempId: 'first' });

  const response = await postFile(member, room, { clientTempId: 'first' });

  expect(response.statusCode).toBe(200);
  expect(response.json()).toEqual(file);
});

it('keeps one object of two concurrent uploads with the same clientTempId', async () => {
  const { room, member } = await createRoomFixture(server);

  const responses = await Promise.all([1, 2].map(() => postFile(member, room, { clientTempId: 'first' })));

  expect(responses.map((response) => response.statusCode).sort()).toEqual([200, 201]);
  expect(await listStoredObjects()).toHaveLength(1);
});

it('serves a restored version as the current one', async () => {
  const { room, member, file } = await createFileFixture(server, { content: 'first' });
  await uploadTestFile(member, room, { content: 'second' });

  await member.patch(`/files/${file.id}`, { currentVersion: 1 });

  expect((await member.get(`/files/${file.id}/download`)).body).toBe('first');
});

it('numbers an upload after a restore from the highest version', async () => {
  const { room, member, file } = await createFileFixture(server);
  await uploadTestFile(member, room);
  await member.patch(`/files/${file.id}`, { currentVersion: 1 });

  await uploadTestFile(member, room);

  const { items } = (await member.get(`/files/${file.id}/versions`)).json();
  expect(items.map(({ version }) => version)).toEqual([3, 2, 1]);
});

it('refuses to restore a version that does not exist', async () => {
  const { member, file } = await createFileFixture(server);

  expect((await member.patch(`/files/${file.id}`, { currentVersion: 2 })).json().code).toBe('unknown_version');
});

it('pages a folder from the latest upload to the earliest', async () => {
  const { room, member } = await createRoomFixture(server);
  for (let number = 1; number <= 52; number++) await uploadTestFile(member, room, { name: `${number}.txt` });

  const { nextCursor } = (await member.get(`/rooms/${room.id}/files`)).json();

  expect(await fetchFiles(member, room, { cursor: nextCursor })).toMatchObject([{ name: '2.txt' }, { name: '1.txt' }]);
});

it('accepts the body that iOS builds, whose filename parameter is not escaped', async () => {
  const { room, member } = await createRoomFixture(server);
  const { body, headers } = await encodeMultipart({ roomId: room.id, name: '27" 計画.txt' });
  const unescapedBody = body.toString().replace('ignored.bin', '27" 計画.txt');

  const response = await member.request({ method: 'POST', url: '/files', headers, body: unescapedBody });

  expect(response.json()).toMatchObject({ name: '27" 計画.txt', sizeBytes: 5 });
});

it('removes the characters that reverse the text direction of a name', async () => {
  const { file } = await createFileFixture(server, { name: 'photo\u202Egpj.exe' });

  expect(file.name).toBe('photogpj.exe');
});
