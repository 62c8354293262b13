import { expect, it } from 'vitest';

import { OPERATIONS_BY_TOKEN_KIND } from '../../src/plugins/api-token-policy.js';
import { createTestApiToken, createTestServiceAccount } from '../support/integrations.js';
import { useTestServer } from '../support/server.js';
import { createRouteFixture, operations, routes, sendRequest } from './route-cases.js';

const server = useTestServer();

const acceptsToken = (kind: string) => (operation) => operation['x-api-tokens'].includes(kind);

/** Authentication precedes validation, so these requests need no valid input. */
async function listUnrefusedOperationIds(client, candidates) {
  const operationIds = [];
  for (const { method, pathTemplate, operationId } of candidates) {
    const response = await client.request({ method, url: pathTemplate.replace(/{\w+}/g, 'x') });
    if (response.statusCode !== 403) operationIds.push(operationId);
  }
  return operationIds.sort();
}

const authenticatedOperations = operations.filter((operation) => operation['x-access'] !== 'public');

it("admits an admin's personal token to the listed operations only", async () => {
  const { owner } = await createRouteFixture(server);
  const token = await createTestApiToken(server, owner);

  const operationIds = await listUnrefusedOperationIds(token, authenticatedOperations);

  expect(operationIds).toEqual([...OPERATIONS_BY_TOKEN_KIND.personal].sort());
});

it("admits a service account's token to the listed operations only", async () => {
  const { owner } = await createRouteFixture(server);
  const account = await createTestServiceAccount(server, owner);

  const operationIds = await listUnrefusedOperationIds(account, authenticatedOperations);

  expect(operationIds).toEqual([...OPERATIONS_BY_TOKEN_KIND.serviceAccount].sort());
});

it('refuses a read token on every method but GET, except for MCP', async () => {
  const { owner } = await createRouteFixture(server);
  const token = await createTestApiToken(server, owner, 'read');
  const writeOperations = authenticatedOperations.filter((operation) => operation.method !== 'get');

  expect(await listUnrefusedOperationIds(token, writeOperations)).toEqual(['handleMcpRequest']);
});

const serviceAccountRoutes = routes.filter(acceptsToken('serviceAccount'));

// Only the author or an owner may make these cases' requests, and the fixture's content belongs to its owner.
const AUTHOR_ONLY_OPERATIONS = ['editMessage', 'deleteMessage', 'updateFile', 'deleteFile'];

it.each(serviceAccountRoutes)('$operationId treats a service account in the room as a member', async (route) => {
  const fixture = await createRouteFixture(server);
  const account = await createTestServiceAccount(server, fixture.owner, [fixture.room]);

  const response = await sendRequest(account, route, await route.createRequest(fixture));

  const expectedStatuses = AUTHOR_ONLY_OPERATIONS.includes(route.operationId) ? [403] : [200, 201, 204];
  expect(expectedStatuses, response.body).toContain(response.statusCode);
});

it.each(serviceAccountRoutes.filter((route) => route.access !== 'user'))(
  '$operationId returns nothing to a service account outside the room',
  async (route) => {
    const fixture = await createRouteFixture(server);
    const account = await createTestServiceAccount(server, fixture.owner);

    const response = await sendRequest(account, route, await route.createRequest(fixture));

    expect(response.json()).toMatchObject(route.access === 'room' ? { status: 403 } : { items: [] });
  },
);
