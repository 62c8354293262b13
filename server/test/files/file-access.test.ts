import { expect, it } from 'vitest';

import { createFileFixture, createJpeg, fetchFiles, postFile, uploadTestFile } from '../support/files.js';
import { createRoomFixture, createTestRoom } from '../support/rooms.js';
import { useTestServer } from '../support/server.js';

const server = useTestServer();

async function createOwnersOnlyFixture(roomFields = {}) {
  const fixture = await createRoomFixture(server, roomFields);
  const upload = { name: 'contract.jpg', content: await createJpeg(), access: 'owners' } as const;
  return { ...fixture, file: await uploadTestFile(fixture.owner, fixture.room, upload) };
}

const getDownloadStatus = async (user, file) => (await user.get(`/files/${file.id}/download`)).statusCode;

it.each(['', '/versions', '/download', '/download?version=1', '/thumbnail'])(
  'answers GET /files/:id%s of an owners-only file only for an owner',
  async (suffix) => {
    const { owner, member, file } = await createOwnersOnlyFixture();

    expect((await owner.get(`/files/${file.id}${suffix}`)).statusCode).toBe(200);
    expect((await member.get(`/files/${file.id}${suffix}`)).statusCode).toBe(403);
  },
);

it('lists a restricted file with its name and nothing about its content', async () => {
  const { room, member, file } = await createOwnersOnlyFixture();

  expect(await fetchFiles(member, room)).toEqual([
    { id: file.id, roomId: room.id, folderId: null, name: 'contract.jpg', access: 'owners', isLocked: true },
  ]);
});

it('finds a restricted file only for those who may open it', async () => {
  const { owner, member, file } = await createOwnersOnlyFixture();

  expect((await owner.get('/search/files', { query: 'contr' })).json().items).toMatchObject([{ id: file.id }]);
  expect((await member.get('/search/files', { query: 'contr' })).json().items).toEqual([]);
});

it('opens a members file only for allowedUserIds', async () => {
  const { owner, member, file } = await createOwnersOnlyFixture();

  await owner.patch(`/files/${file.id}`, { access: 'members', allowedUserIds: [member.id] });

  expect(await getDownloadStatus(member, file)).toBe(200);
  expect(await getDownloadStatus(owner, file)).toBe(403);
});

it('closes a members file to an allowed user who has left the channel', async () => {
  const { room, owner, member, file } = await createOwnersOnlyFixture({ type: 'channel' });
  await owner.patch(`/files/${file.id}`, { access: 'members', allowedUserIds: [member.id] });

  await member.delete(`/rooms/${room.id}/members/${member.id}`);

  expect(await getDownloadStatus(member, file)).toBe(403);
});

it("opens a channel's unrestricted file for a user who has not joined", async () => {
  const { room, owner, outsider } = await createRoomFixture(server, { type: 'channel' });

  expect(await getDownloadStatus(outsider, await uploadTestFile(owner, room))).toBe(200);
});

it('lets an owner change the access of a file that excludes them', async () => {
  const { owner, file } = await createFileFixture(server, { access: 'members' });

  await owner.patch(`/files/${file.id}`, { access: 'room' });

  expect(await getDownloadStatus(owner, file)).toBe(200);
});

it("does not let the uploader lift an owner's restriction", async () => {
  const { owner, member, file } = await createFileFixture(server);
  await owner.patch(`/files/${file.id}`, { access: 'owners' });

  expect((await member.patch(`/files/${file.id}`, { access: 'room' })).statusCode).toBe(403);
});

it('does not let the author of a later version delete or restrict the file', async () => {
  const { room, owner, member } = await createRoomFixture(server);
  const file = await uploadTestFile(owner, room);
  await uploadTestFile(member, room);

  expect((await member.delete(`/files/${file.id}`)).statusCode).toBe(403);
  expect((await member.patch(`/files/${file.id}`, { access: 'members' })).statusCode).toBe(403);
});

it.each([{ name: 'other.jpg' }, { folderId: null }, { currentVersion: 1 }, {}])(
  'refuses the change %o to a file that the caller may not open',
  async (changes) => {
    const { member, file } = await createOwnersOnlyFixture();

    expect((await member.patch(`/files/${file.id}`, changes)).statusCode).toBe(403);
  },
);

it('refuses a new version of a file that the uploader may not open', async () => {
  const { room, member, file } = await createOwnersOnlyFixture();

  expect((await postFile(member, room, { name: file.name })).statusCode).toBe(403);
});

it('returns 409 for an upload that asks for other access than the existing file has', async () => {
  const { room, owner } = await createFileFixture(server);

  expect((await postFile(owner, room, { access: 'owners' })).json()).toMatchObject({
    status: 409,
    code: 'file_access_mismatch',
  });
});

it('refuses allowedUserIds outside the room', async () => {
  const { owner, outsider, file } = await createFileFixture(server);

  const response = await owner.patch(`/files/${file.id}`, { access: 'members', allowedUserIds: [outsider.id] });

  expect(response.json().code).toBe('allowed_user_not_member');
});

it('refuses owners-only access in a direct room, which has no owner', async () => {
  const { owner, member } = await createRoomFixture(server);
  const room = await createTestRoom(server, owner, { type: 'direct', name: undefined, memberIds: [member.id] });

  expect((await postFile(member, room, { access: 'owners' })).json().code).toBe('uploader_excluded');
});

it("keeps an archived room's files readable", async () => {
  const { room, owner, member, file } = await createFileFixture(server);

  await owner.patch(`/rooms/${room.id}`, { archived: true });

  expect(await getDownloadStatus(member, file)).toBe(200);
});

it('refuses an upload to an archived room', async () => {
  const { room, owner, member } = await createRoomFixture(server);

  await owner.patch(`/rooms/${room.id}`, { archived: true });

  expect((await postFile(member, room)).json().code).toBe('room_archived');
});
