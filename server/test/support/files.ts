import { readdir } from 'node:fs/promises';
import path from 'node:path';

import sharp from 'sharp';
import { expect } from 'vitest';

import type { FileEntry, Folder, RoomFile, UploadFields } from '../../src/modules/files/schemas.js';
import type { TestClient } from './client.js';
import { createRoomFixture } from './rooms.js';
import type { TestServer } from './server.js';
import { getWorkerStorageDirectory } from './storage.js';

export type TestUpload = Partial<UploadFields> & { content?: string | Buffer };

/** Encodes `fields` and then the file as the `body` and `headers` of a request. */
export async function encodeMultipart({ content = 'Hello', ...fields }: TestUpload) {
  const form = new FormData();
  for (const [name, value] of Object.entries(fields)) form.append(name, value);
  form.append('file', new Blob([content]), 'ignored.bin');
  const encodedForm = new Response(form);
  return { body: Buffer.from(await encodedForm.arrayBuffer()), headers: Object.fromEntries(encodedForm.headers) };
}

export async function postFile(uploader: TestClient, room: { id: string }, upload: TestUpload = {}) {
  const multipart = await encodeMultipart({ roomId: room.id, name: 'notes.txt', ...upload });
  return uploader.request({ method: 'POST', url: '/files', ...multipart });
}

export async function uploadTestFile(
  uploader: TestClient,
  room: { id: string },
  upload?: TestUpload,
): Promise<RoomFile> {
  const response = await postFile(uploader, room, upload);
  expect(response.statusCode, response.body).toBe(201);
  return response.json();
}

export async function putAvatar(user: TestClient, content: Buffer | string) {
  return user.request({ method: 'PUT', url: '/me/avatar', ...(await encodeMultipart({ content })) });
}

export async function createTestFolder(client: TestClient, room: { id: string }, fields: object = {}): Promise<Folder> {
  return (await client.post(`/rooms/${room.id}/folders`, { name: 'Brand', ...fields })).json();
}

export async function fetchFiles(
  client: TestClient,
  room: { id: string },
  query?: Record<string, string>,
): Promise<FileEntry[]> {
  return (await client.get(`/rooms/${room.id}/files`, query)).json().items;
}

/** Creates a room with one file from its ordinary member. */
export async function createFileFixture(server: TestServer, upload?: TestUpload) {
  const roomFixture = await createRoomFixture(server);
  return { ...roomFixture, file: await uploadTestFile(roomFixture.member, roomFixture.room, upload) };
}

/** Returns a JPEG whose stored size is 400×200. */
export function createJpeg(exifOrientation = 1) {
  return sharp({ create: { width: 400, height: 200, channels: 3, background: 'teal' } })
    .withMetadata({ orientation: exifOrientation })
    .jpeg()
    .toBuffer();
}

/** Returns the paths of the objects in the disk store. */
export async function listStoredObjects() {
  const entries = await readdir(getWorkerStorageDirectory(), { recursive: true, withFileTypes: true });
  return entries.filter((entry) => entry.isFile()).map((entry) => path.join(entry.parentPath, entry.name));
}
