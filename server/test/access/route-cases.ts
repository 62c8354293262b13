import { readFileSync } from 'node:fs';

import type { InjectOptions } from 'fastify';

import { createUserWithPassword } from '../support/accounts.js';
import type { TestClient } from '../support/client.js';
import { createTestRoom } from '../support/rooms.js';
import type { TestServer } from '../support/server.js';
import { createUser } from '../support/users.js';

export interface RouteRequest extends Pick<InjectOptions, 'query' | 'body' | 'headers'> {
  /** Values of the path's `{parameters}`. */
  path?: Record<string, string>;
}

export type RouteFixture = Awaited<ReturnType<typeof createRouteFixture>>;

export interface RouteCase {
  /**
   * - `public`: needs no token.
   * - `user`: open to every signed-in user, and returns nothing from a private room.
   * - `admin`: returns 403 to a member.
   * - `room`: returns 403 to anyone outside the fixture's room, whether or not it is also limited to admins.
   * - `filtered`: lists across rooms, and is empty for anyone outside the fixture's room.
   */
  access: 'public' | 'user' | 'admin' | 'room' | 'filtered';
  /** Returns a request that succeeds for the fixture's `owner`. A route without input needs none. */
  createRequest?(fixture: RouteFixture): RouteRequest | Promise<RouteRequest>;
  /** For a route that no user may call: returns the caller for whom the request succeeds. */
  createCaller?(fixture: RouteFixture): Promise<TestClient>;
}

/** By operationId. Each file in `cases/` exports one of these as `cases`. */
export type RouteCases = Record<string, RouteCase>;

const openApiDocument = JSON.parse(readFileSync(new URL('../../openapi.json', import.meta.url), 'utf8'));

export function resolveSchema(schema) {
  return schema.$ref ? openApiDocument.components.schemas[schema.$ref.split('/').at(-1)] : schema;
}

export const operations = Object.entries(openApiDocument.paths).flatMap(([pathTemplate, operationsByMethod]) =>
  Object.entries(operationsByMethod).map(([method, operation]) => ({ ...operation, method, pathTemplate })),
);

export const routeCases: RouteCases = Object.assign(
  {},
  ...Object.values(import.meta.glob('./cases/*.ts', { eager: true, import: 'cases' })),
);

/** The documented operations that have a case, each merged with it. */
export const routes = operations
  .filter(({ operationId }) => operationId in routeCases)
  .map((operation) => ({ createRequest: () => ({}), ...operation, ...routeCases[operation.operationId] }));

/** Creates a private group. Its `owner` is also an admin, and so may call every route. */
export async function createRouteFixture(server: TestServer) {
  const owner = await createUserWithPassword(server, { role: 'admin' });
  const member = await createUser(server);
  const room = await createTestRoom(server, owner, { memberIds: [member.id] });
  return { server, room, owner, member };
}

export function sendRequest(client: TestClient, { method, pathTemplate }, { path, ...options }: RouteRequest) {
  const url = pathTemplate.replace(/{(\w+)}/g, (_match, name) => encodeURIComponent(path[name]));
  return client.request({ method, url, ...options });
}
