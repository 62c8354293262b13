import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';

import { onTestFinished } from 'vitest';

import { listenOnFreePort } from '../../dev/loopback.js';

/** Starts a loopback server that records requests until the test ends. Set `status` or `headers` to change its reply. */
export async function startWebhookTarget() {
  const server = createServer(async (request, response) => {
    const body = await text(request);
    target.requests.push({ headers: request.headers, body, event: JSON.parse(body) });
    await target.beforeResponse();
    response.writeHead(target.status, target.headers).end();
  });
  const port = await listenOnFreePort(server);
  onTestFinished(() => server.close().closeAllConnections());

  const target = {
    port,
    url: `http://127.0.0.1:${port}/events`,
    requests: [],
    status: 204,
    headers: {},
    beforeResponse: (): unknown => undefined,
    dropConnections: () => server.closeAllConnections(),
  };
  return target;
}
