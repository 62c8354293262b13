import { truncate } from 'node:fs/promises';

import { parse as parseContentDisposition } from 'content-disposition';
import { expect, it } from 'vitest';

import { createFileFixture, fetchFiles, listStoredObjects, uploadTestFile } from '../support/files.js';
import { useTestServer } from '../support/server.js';

// A corrupt object is logged as an error.
const server = useTestServer({ environment: { LOG_LEVEL: 'silent' } });

async function downloadDigits(headers: Record<string, string>) {
  const { member, file } = await createFileFixture(server, { content: '0123456789' });
  return member.request({ url: `/files/${file.id}/download`, headers });
}

it.each([
  ['bytes=0-1', 'bytes 0-1/10', '01'],
  ['bytes=7-', 'bytes 7-9/10', '789'],
  ['bytes=-2', 'bytes 8-9/10', '89'],
  ['bytes=8-500', 'bytes 8-9/10', '89'],
])('answers the range %s with 206 and %s', async (range, contentRange, body) => {
  expect(await downloadDigits({ range })).toMatchObject({
    statusCode: 206,
    headers: { 'content-range': contentRange },
    body,
  });
});

it.each(['bytes=10-', 'bytes=5-2', 'bytes=-0'])('answers the range %s with 416 and the size', async (range) => {
  expect(await downloadDigits({ range })).toMatchObject({
    statusCode: 416,
    headers: { 'content-range': 'bytes */10' },
  });
});

it.each([{ range: 'bytes=0-1,4-5' }, { range: 'lines=1-2' }, { range: 'bytes=5-', 'if-range': '"outdated"' }])(
  'sends the whole file for %o',
  async (headers) => {
    expect(await downloadDigits(headers)).toMatchObject({ statusCode: 200, body: '0123456789' });
  },
);

it('sends the version that the query names', async () => {
  const { room, member, file } = await createFileFixture(server, { content: 'first' });
  await uploadTestFile(member, room, { content: 'second' });

  expect((await member.get(`/files/${file.id}/download`, { version: '1' })).body).toBe('first');
});

it.each(['план 計画.txt', 'a%20b.txt', 'say "hi".txt'])(
  'keeps the name %s in the list and on download',
  async (name) => {
    const { room, member, file } = await createFileFixture(server, { name });

    const { headers } = await member.get(`/files/${file.id}/download`);

    expect(await fetchFiles(member, room)).toMatchObject([{ name }]);
    expect(parseContentDisposition(headers['content-disposition']).parameters.filename).toBe(name);
  },
);

it.each([
  ['page.html', '<!doctype html><p>Hello</p>'],
  ['logo.svg', '<?xml version="1.0"?><svg xmlns="http://www.w3.org/2000/svg"/>'],
])('serves %s as a plain text attachment', async (name, content) => {
  const { member, file } = await createFileFixture(server, { name, content });

  expect((await member.get(`/files/${file.id}/download`)).headers).toMatchObject({
    'content-type': 'text/plain',
    'content-disposition': expect.stringMatching(/^attachment/),
    'x-content-type-options': 'nosniff',
  });
});

it('returns 500 if the first segment of the object is corrupt', async () => {
  const { member, file } = await createFileFixture(server);
  await truncate((await listStoredObjects())[0], 18);

  expect((await member.get(`/files/${file.id}/download`)).json().code).toBe('internal_error');
});

it('aborts the response if a later segment is corrupt', async () => {
  const { member, file } = await createFileFixture(server, { content: Buffer.alloc(500_000) });
  await truncate((await listStoredObjects())[0], 400_000);

  const download = fetch(`${server.url}/files/${file.id}/download`, {
    headers: { authorization: `Bearer ${member.token}` },
  });

  await expect(download.then((response) => response.arrayBuffer())).rejects.toThrow();
});

it('serves the viewer page under a policy that allows only its own server', async () => {
  const { statusCode, headers } = await server.anonymous.get('/viewer/page/index.html');

  expect(statusCode).toBe(200);
  expect(headers['content-security-policy']).toMatch(/default-src 'none'.*connect-src 'self'/);
});

it('answers 304 for a viewer asset that has not changed', async () => {
  const url = '/viewer/pdfjs/pdf.min.mjs';
  const { etag } = (await server.anonymous.get(url)).headers;

  expect((await server.anonymous.request({ url, headers: { 'if-none-match': etag } })).statusCode).toBe(304);
});

it('refuses a viewer asset name that contains a path', async () => {
  expect((await server.anonymous.get('/viewer/page/..%2Fpackage.json')).statusCode).toBe(400);
});
