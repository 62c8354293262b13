import { expect, it } from 'vitest';

import { createFileFixture, createTestFolder, fetchFiles, postFile, uploadTestFile } from '../support/files.js';
import { createTestRoom } from '../support/rooms.js';
import { useTestServer } from '../support/server.js';

const server = useTestServer();

async function createFolderFixture() {
  const fixture = await createFileFixture(server);
  const fetchFolders = async () => (await fixture.member.get(`/rooms/${fixture.room.id}/folders`)).json().items;
  return { ...fixture, fetchFolders, folder: await createTestFolder(fixture.member, fixture.room, { name: 'Brand' }) };
}

it('lists and counts a moved file in its new folder', async () => {
  const { room, member, file, folder, fetchFolders } = await createFolderFixture();

  await member.patch(`/files/${file.id}`, { folderId: folder.id });

  expect(await fetchFiles(member, room)).toEqual([]);
  expect(await fetchFiles(member, room, { folderId: folder.id })).toMatchObject([{ id: file.id }]);
  expect(await fetchFolders()).toMatchObject([{ fileCount: 1 }]);
});

it('refuses to move a file onto another of the same name', async () => {
  const { room, member, file, folder } = await createFolderFixture();
  await uploadTestFile(member, room, { folderId: folder.id, name: file.name.toUpperCase() });

  expect((await member.patch(`/files/${file.id}`, { folderId: folder.id })).json().code).toBe('file_name_taken');
});

it('finds a renamed file by its new name', async () => {
  const { member, file } = await createFolderFixture();

  await member.patch(`/files/${file.id}`, { name: 'Q3_budget.txt' });

  expect((await member.get('/search/files', { query: 'budget' })).json().items).toMatchObject([{ id: file.id }]);
});

it("refuses another room's folder as a destination", async () => {
  const { room, member, file } = await createFolderFixture();
  const { id: folderId } = await createTestFolder(member, await createTestRoom(server, member));

  expect((await member.patch(`/files/${file.id}`, { folderId })).json().code).toBe('unknown_folder');
  expect((await postFile(member, room, { folderId })).json().code).toBe('unknown_folder');
});

it("refuses a folder whose name differs from a sibling's only by case", async () => {
  const { room, member } = await createFolderFixture();

  expect((await member.post(`/rooms/${room.id}/folders`, { name: 'BRAND' })).json().code).toBe('folder_name_taken');
});

it('renames and moves a folder', async () => {
  const { room, member, folder } = await createFolderFixture();
  const changes = { name: 'Logos', parentId: (await createTestFolder(member, room, { name: 'Launch' })).id };

  expect((await member.patch(`/folders/${folder.id}`, changes)).json()).toMatchObject(changes);
});

it('refuses to move a folder into itself or its descendant', async () => {
  const { room, member, folder } = await createFolderFixture();
  const child = await createTestFolder(member, room, { parentId: folder.id });

  for (const parentId of [folder.id, child.id]) {
    expect((await member.patch(`/folders/${folder.id}`, { parentId })).json().code).toBe('folder_cycle');
  }
});

it('deletes an empty folder', async () => {
  const { member, folder, fetchFolders } = await createFolderFixture();

  await member.delete(`/folders/${folder.id}`);

  expect(await fetchFolders()).toEqual([]);
});

it('refuses to delete a folder that holds a file', async () => {
  const { room, member, folder } = await createFolderFixture();
  await uploadTestFile(member, room, { folderId: folder.id });

  expect((await member.delete(`/folders/${folder.id}`)).json().code).toBe('folder_not_empty');
});

it('refuses to delete a folder that holds a folder', async () => {
  const { room, member, folder } = await createFolderFixture();
  await createTestFolder(member, room, { parentId: folder.id });

  expect((await member.delete(`/folders/${folder.id}`)).json().code).toBe('folder_not_empty');
});
