import sharp from 'sharp';
import { expect, it } from 'vitest';

import { detectMime } from '../../src/modules/files/detect-mime.js';
import { createFileFixture, createJpeg, listStoredObjects, putAvatar } from '../support/files.js';
import { useTestServer } from '../support/server.js';
import { createUser } from '../support/users.js';

const server = useTestServer();

// The file type box with which an iPhone's photo starts.
const HEIC_HEADER = Buffer.from('\0\0\0\x18ftypheic\0\0\0\0mif1heic', 'latin1');

it('stores a 400×200 JPEG with EXIF orientation 6 as 200×400, with an upright thumbnail', async () => {
  const { member, file } = await createFileFixture(server, { content: await createJpeg(6) });

  const thumbnail = await member.get(`/files/${file.id}/thumbnail`);

  expect(file.imageSize).toEqual({ width: 200, height: 400 });
  expect(await sharp(thumbnail.rawPayload).metadata()).toMatchObject({ width: 200, height: 400 });
});

it('treats a JPEG named x.HEIC as a JPEG', async () => {
  const { file } = await createFileFixture(server, { name: 'x.HEIC', content: await createJpeg() });

  expect(file).toMatchObject({ mime: 'image/jpeg', imageSize: { width: 400, height: 200 } });
});

it('stores a HEIC photo that it cannot decode without a thumbnail', async () => {
  const { member, file } = await createFileFixture(server, { name: 'photo.heic', content: HEIC_HEADER });

  expect(file).toMatchObject({ mime: 'image/heic', imageSize: null });
  expect((await member.get(`/files/${file.id}/thumbnail`)).statusCode).toBe(404);
});

it.each([
  ['text that starts with the bitmap signature', Buffer.from('BMW fleet costs'), 'text/plain'],
  ['UTF-16 text', Buffer.from('\uFEFFName,Total', 'utf16le'), 'text/plain'],
  ['Latin-1 text', Buffer.from('crème brûlée', 'latin1'), 'text/plain'],
  ['a PDF without binary data', Buffer.from('%PDF-1.4\n'), 'application/pdf'],
  ['unknown binary data', Buffer.from([1, 2, 3, 4]), 'application/octet-stream'],
])('detects the type of %s', async (_description, sample, expectedMime) => {
  expect(await detectMime(sample)).toBe(expectedMime);
});

it('serves an avatar as a square to any signed-in user', async () => {
  const [user, viewer] = [await createUser(server), await createUser(server)];
  await putAvatar(user, await createJpeg());

  const response = await viewer.get(`/users/${user.id}/avatar`);

  expect(await sharp(response.rawPayload).metadata()).toMatchObject({ width: 384, height: 384 });
});

it('replaces the id and the object of the previous avatar', async () => {
  const user = await createUser(server);
  const { avatarFileId } = (await putAvatar(user, await createJpeg())).json();

  const response = await putAvatar(user, await createJpeg());

  expect(response.json().avatarFileId).not.toBe(avatarFileId);
  expect(await listStoredObjects()).toHaveLength(1);
});

it('deletes the object of a removed avatar', async () => {
  const user = await createUser(server);
  await putAvatar(user, await createJpeg());

  await user.delete('/me/avatar');

  expect((await user.get('/me')).json().avatarFileId).toBeNull();
  expect(await listStoredObjects()).toEqual([]);
});

it('refuses an SVG as an avatar', async () => {
  const svg = '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>';

  expect((await putAvatar(await createUser(server), svg)).json().code).toBe('invalid_image');
});
