import { expect, it } from 'vitest';

import { ALLOW_LOOPBACK_TARGETS } from '../support/integrations.js';
import { useTestServer } from '../support/server.js';
import { createRouteFixture, openApiDocument, routes, sendRequest } from './route-cases.js';

const server = useTestServer(ALLOW_LOOPBACK_TARGETS);

const UNKNOWN_ID = '7d444840-9dc0-41d1-b245-5ffdce74fad2';

const MALFORMED_VALUES = [
  null,
  true,
  -1,
  1.5,
  2 ** 31,
  1e30,
  '',
  'a\0b',
  '\uD800',
  `'"%_\\`,
  'x'.repeat(20_000),
  '0000-01-01',
  '0000-01-01T00:00:00Z',
  UNKNOWN_ID,
  [],
  [null],
  [UNKNOWN_ID, UNKNOWN_ID],
  {},
];

function listBodyFields(route) {
  const schema = route.requestBody?.content['application/json']?.schema ?? {};
  const { properties = {} } = schema.$ref ? openApiDocument.components.schemas[schema.$ref.split('/').at(-1)] : schema;
  return Object.keys(properties);
}

const inputs = routes.flatMap((route) => [
  ...(route.parameters ?? []).map((parameter) => ({ route, location: parameter.in, name: parameter.name })),
  ...listBodyFields(route).map((name) => ({ route, location: 'body', name })),
]);

it.each(inputs)(
  '$route.operationId never returns 500 for its $location field $name',
  async ({ route, location, name }) => {
    const fixture = await createRouteFixture(server);
    const request = await route.createRequest(fixture);

    for (const value of MALFORMED_VALUES) {
      const fields = { ...request[location], [name]: location === 'body' ? value : String(value).toWellFormed() };

      const response = await sendRequest(fixture.owner, route, { ...request, [location]: fields });

      expect(response.statusCode, JSON.stringify(value).slice(0, 50)).toBeLessThan(500);
    }
  },
);
