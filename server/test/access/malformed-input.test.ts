import { expect, it } from 'vitest';

import { ALLOW_LOOPBACK_TARGETS } from '../support/integrations.js';
import { useTestServer } from '../support/server.js';
import { MALFORMED_VALUES } from './malformed-values.js';
import { createRouteFixture, resolveSchema, routes, sendRequest } from './route-cases.js';

const server = useTestServer(ALLOW_LOOPBACK_TARGETS);

function listBodyFields(route) {
  const schema = route.requestBody?.content['application/json']?.schema ?? {};
  return Object.keys(resolveSchema(schema).properties ?? {});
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
