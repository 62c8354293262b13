import { afterEach, expect, it, vi } from 'vitest';

import { fileVersions, unreferencedObjects } from '../../src/db/schema/files.js';
import { DAY_MS } from '../../src/lib/clock.js';
import { createFileFixture, encodeMultipart, listStoredObjects, postFile } from '../support/files.js';
import { runCronJob } from '../support/jobs.js';
import { createRoomFixture } from '../support/rooms.js';
import { useTestServer } from '../support/server.js';
import { startStreamedUpload } from '../support/streamed-upload.js';
import { createAdmin } from '../support/users.js';

// Storage failures are logged as errors, and these tests cause them on purpose.
const server = useTestServer({ environment: { LOG_LEVEL: 'silent' } });
afterEach(() => vi.restoreAllMocks());

async function expectNothingStored() {
  expect(await listStoredObjects()).toEqual([]);
  expect(await server.database.$count(fileVersions)).toBe(0);
  expect(await server.database.$count(unreferencedObjects)).toBe(0);
}

async function createLimitFixture(maxUploadBytes: number) {
  await (await createAdmin(server)).patch('/workspace', { maxUploadBytes });
  return createRoomFixture(server);
}

async function createRunningUploadFixture() {
  const fixture = await createRoomFixture(server);
  const upload = await startStreamedUpload(server, fixture.member, { roomId: fixture.room.id });
  await expect.poll(listStoredObjects).toHaveLength(1);
  return { ...fixture, ...upload };
}

it('accepts a file of exactly maxUploadBytes', async () => {
  const { room, member } = await createLimitFixture(200_000);

  expect((await postFile(member, room, { content: Buffer.alloc(200_000) })).statusCode).toBe(201);
});

it('returns 413 and keeps nothing of a file one byte over maxUploadBytes', async () => {
  const { room, member } = await createLimitFixture(200_000);

  const response = await postFile(member, room, { content: Buffer.alloc(200_001) });

  expect(response.json()).toMatchObject({ status: 413, code: 'file_too_large' });
  await expectNothingStored();
});

it('answers an oversized upload early and still lets the client finish sending', async () => {
  const { room, member } = await createLimitFixture(1000);

  const upload = await startStreamedUpload(server, member, { roomId: room.id, content: Buffer.alloc(30_000_000) });

  expect(await upload.statusCode).toBe(413);
  await upload.finishUpload();
});

it('refuses an outsider before the file has arrived', async () => {
  const { room, outsider } = await createRoomFixture(server);

  const { statusCode } = await startStreamedUpload(server, outsider, { roomId: room.id });

  expect(await statusCode).toBe(403);
});

it('keeps nothing if the uploader is removed from the room during the transfer', async () => {
  const { room, owner, member, finishUpload, statusCode } = await createRunningUploadFixture();

  await owner.delete(`/rooms/${room.id}/members/${member.id}`);
  await finishUpload();

  expect(await statusCode).toBe(403);
  await expectNothingStored();
});

it('returns 507 and keeps nothing when the disk fills during a write', async () => {
  const { room, member } = await createRoomFixture(server);
  const { writeObject } = server.context.objectStore;
  vi.spyOn(server.context.objectStore, 'writeObject').mockImplementation(async (objectKey) => {
    await writeObject(objectKey, [Buffer.alloc(100)]);
    throw Object.assign(new Error('no space left on device'), { code: 'ENOSPC' });
  });

  expect((await postFile(member, room)).json()).toMatchObject({ status: 507, code: 'storage_full' });
  await expectNothingStored();
});

it('returns 400 and keeps nothing if the body lacks its closing boundary', async () => {
  const { room, member } = await createRoomFixture(server);
  const { body, headers } = await encodeMultipart({ roomId: room.id, name: 'cut.bin', content: Buffer.alloc(1000) });

  const response = await member.request({ method: 'POST', url: '/files', headers, body: body.subarray(0, -200) });

  expect(response.json().code).toBe('invalid_multipart');
  await expectNothingStored();
});

it('names the missing file part', async () => {
  const { room, member } = await createRoomFixture(server);

  const response = await member.post('/files', { roomId: room.id, name: 'notes.txt' });

  expect(response.json().errors).toMatchObject([{ field: 'file' }]);
});

it('leaves a running upload to finish when the job runs', async () => {
  const { finishUpload, statusCode } = await createRunningUploadFixture();

  await runCronJob(server, 'delete_unreferenced_objects');
  await finishUpload();

  expect(await statusCode).toBe(201);
  expect(await listStoredObjects()).toHaveLength(1);
});

it('deletes the object of an upload that is still unfinished after a day', async () => {
  await createRunningUploadFixture();
  server.clock.advanceTime(DAY_MS);

  await runCronJob(server, 'delete_unreferenced_objects');

  await expectNothingStored();
});

it('adds no version for an upload that finishes after its object was deleted', async () => {
  const { finishUpload, statusCode } = await createRunningUploadFixture();
  server.clock.advanceTime(DAY_MS);
  await runCronJob(server, 'delete_unreferenced_objects');

  await finishUpload();

  expect(await statusCode).toBe(408);
  await expectNothingStored();
});

it('never deletes an object that the database does not record', async () => {
  await server.context.objectStore.writeObject('from-a-newer-backup', [Buffer.alloc(1)]);
  server.clock.advanceTime(30 * DAY_MS);

  await runCronJob(server, 'delete_unreferenced_objects');

  expect(await listStoredObjects()).toHaveLength(1);
});

it('retries a deletion that the store refused', async () => {
  const { member, file } = await createFileFixture(server);
  vi.spyOn(server.context.objectStore, 'deleteObject').mockRejectedValueOnce(new Error('store unavailable'));
  await member.delete(`/files/${file.id}`);
  expect(await listStoredObjects()).toHaveLength(1);

  await runCronJob(server, 'delete_unreferenced_objects');

  await expectNothingStored();
});
