import { describe, expect, it } from 'vitest';

import { ALLOW_LOOPBACK_TARGETS } from '../support/integrations.js';
import { useTestServer } from '../support/server.js';
import { createAdmin, createUser } from '../support/users.js';
import { createRouteFixture, operations, routeCases, routes, sendRequest, type RouteFixture } from './route-cases.js';

const server = useTestServer(ALLOW_LOOPBACK_TARGETS);

const FORBIDDEN_BODY = {
  title: 'Forbidden',
  status: 403,
  code: 'forbidden',
  detail: 'The caller has no access to this resource',
};

/** The removed member is the former owner, who created everything in the room and so has the strongest claim to it. */
async function createNonMembers({ room, owner, member }: RouteFixture) {
  await owner.put(`/rooms/${room.id}/members/${member.id}`, { role: 'owner' });
  await member.delete(`/rooms/${room.id}/members/${owner.id}`);
  return Object.entries({ outsider: await createUser(server), admin: await createAdmin(server), removedMember: owner });
}

it('has a case in test/access/cases for exactly the routes in openapi.json', () => {
  expect(Object.keys(routeCases).sort()).toEqual(operations.map((operation) => operation.operationId).sort());
});

describe.each(routes)('$operationId', (route) => {
  async function createRequestFixture() {
    const fixture = await createRouteFixture(server);
    const request = await route.createRequest(fixture);
    return { ...fixture, sendAs: (client) => sendRequest(client, route, request) };
  }

  // Without this control, a request that is refused for another reason would satisfy the tests below.
  it('succeeds for a permitted caller', async () => {
    const fixture = await createRequestFixture();
    const caller = (await route.createCaller?.(fixture)) ?? fixture.owner;

    const response = await fixture.sendAs(route.access === 'public' ? server.anonymous : caller);

    expect(response.statusCode, response.body).toBeLessThan(300);
    if (route.access === 'filtered') expect(response.json().items).not.toHaveLength(0);
  });

  if (route.access !== 'public') {
    it('returns 401 without a token', async () => {
      const { sendAs } = await createRequestFixture();

      expect((await sendAs(server.anonymous)).statusCode).toBe(401);
    });
  }

  if (route.access === 'admin' || route['x-access'] === 'admin') {
    it('returns 403 to a user who is not an admin', async () => {
      const { member, sendAs } = await createRequestFixture();

      expect((await sendAs(member)).json()).toEqual(FORBIDDEN_BODY);
    });
  }

  if (route.access === 'room') {
    it('returns 403 to an outsider, an admin who is no member and a removed member', async () => {
      const fixture = await createRequestFixture();

      for (const [callerName, caller] of await createNonMembers(fixture)) {
        expect((await fixture.sendAs(caller)).json(), callerName).toEqual(FORBIDDEN_BODY);
      }
    });
  }

  if (route.access === 'filtered') {
    it('lists nothing for an outsider, an admin who is no member and a removed member', async () => {
      const fixture = await createRequestFixture();

      for (const [callerName, caller] of await createNonMembers(fixture)) {
        expect((await fixture.sendAs(caller)).json().items, callerName).toEqual([]);
      }
    });
  }
});
