import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';

import { startSession, useSessionStore } from '../store/session-store';
import { api, createPublicApi } from './client';

const handleRequest = jest.fn<void, Parameters<RequestListener>>();
const proxy = createServer(handleRequest);
const UNAUTHORIZED_PROBLEM = JSON.stringify({ code: 'unauthorized', detail: '' });
let serverUrl: string;

beforeAll(async () => {
  await once(proxy.listen(0, '127.0.0.1'), 'listening');
  // A TCP server's address is an object.
  serverUrl = `http://127.0.0.1:${(proxy.address() as AddressInfo).port}/Crew`;
});
afterAll(() => proxy.close().closeAllConnections());
beforeEach(() => startSession(serverUrl, { token: 'token', user: { id: 'user' } }));

function respondWith(status: number, contentType: string, body: string) {
  handleRequest.mockImplementation((_request, response) =>
    response.writeHead(status, { 'content-type': contentType }).end(body),
  );
}

const getLastRequest = () => handleRequest.mock.lastCall?.[0];
const getToken = () => useSessionStore.getState().session?.token;

it("keeps the server's sub-path", async () => {
  respondWith(200, 'application/json', '{}');

  await api.get('/rooms');

  expect(getLastRequest()?.url).toBe('/Crew/rooms');
});

it('encodes path parameters', async () => {
  respondWith(200, 'application/json', '{}');

  await api.get('/rooms/{id}', { path: { id: '../me?#' } });

  expect(getLastRequest()?.url).toBe('/Crew/rooms/..%2Fme%3F%23');
});

it('sends no token through the public client', async () => {
  respondWith(200, 'application/json', '{}');

  await createPublicApi(serverUrl).get('/health');

  expect(getLastRequest()?.headers).not.toHaveProperty('authorization');
});

it("ends the session on the API's own 401", async () => {
  respondWith(401, 'application/problem+json', UNAUTHORIZED_PROBLEM);

  await expect(api.get('/me')).rejects.toMatchObject({ status: 401 });

  expect(getToken()).toBeUndefined();
});

it('keeps a new session when the 401 is for the previous token', async () => {
  respondWith(401, 'application/problem+json', UNAUTHORIZED_PROBLEM);

  const request = api.get('/me');
  await startSession(serverUrl, { token: 'new-token', user: { id: 'user' } });
  await expect(request).rejects.toMatchObject({ status: 401 });

  expect(getToken()).toBe('new-token');
});

it.each([200, 401, 502])("rejects a proxy's page with status %i and keeps the session", async (status) => {
  respondWith(status, 'text/html', '<html>');

  await expect(api.get('/me')).rejects.toMatchObject({ code: 'unexpected_response' });

  expect(getToken()).toBe('token');
});

it('reports a timeout', async () => {
  handleRequest.mockImplementation(() => {});

  await expect(api.get('/me', { timeoutMs: 1 })).rejects.toMatchObject({ code: 'timeout' });
});
