import { once } from 'node:events';
import { Agent, request } from 'node:http';
import { connect } from 'node:net';

import { describe, expect, it, onTestFinished } from 'vitest';

import { startTestServer } from '../support/server.js';

/** Stops a server while it is reading a request from a client that keeps its connection, as a reverse proxy does. */
async function stopDuringRequest() {
  const server = await startTestServer();
  // Disables the keep-alive timeout, so that only the shutdown can end the connection.
  server.app.server.keepAliveTimeout = 0;
  const agent = new Agent({ keepAlive: true });
  onTestFinished(() => agent.destroy());
  const signInRequest = request(`${server.url}/auth/login`, {
    agent,
    method: 'POST',
    headers: { 'content-type': 'application/json' },
  });
  signInRequest.flushHeaders();
  await once(server.app.server, 'request');

  const shutdown = server.stop();
  await expect.poll(() => server.app.server.listening).toBe(false);
  signInRequest.end(JSON.stringify({ email: 'ada@work.test', password: 'incorrect password' }));
  const [response] = await once(signInRequest, 'response');
  return { response: response.resume(), shutdown };
}

describe('a server that stops during a request', () => {
  it('answers it', async () => {
    const { response } = await stopDuringRequest();

    expect(response.statusCode).toBe(401);
  });

  it('does not wait for the client to close the connection', async () => {
    const { shutdown } = await stopDuringRequest();

    await expect(shutdown).resolves.toBeUndefined();
  });
});

it('stops although a client has connected without sending a request', async () => {
  const server = await startTestServer();
  const socket = connect(Number(new URL(server.url).port), '127.0.0.1');
  onTestFinished(() => void socket.destroy());
  await once(server.app.server, 'connection');

  await expect(server.stop()).resolves.toBeUndefined();
});
