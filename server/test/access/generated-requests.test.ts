import { createServer } from 'node:http';

import fc from 'fast-check';
import { expect, it, onTestFinished } from 'vitest';

import { listenOnFreePort, LOOPBACK_HOST } from '../../dev/loopback.js';
import { ALLOW_LOOPBACK_TARGETS } from '../support/integrations.js';
import { useTestServer } from '../support/server.js';
import { createRouteFixture, resolveSchema, routes, sendRequest, type RouteRequest } from './route-cases.js';
import { createObjectArbitrary, type GenerationOptions } from './schema-arbitraries.js';

// malformed-input.test.ts changes one top-level field at a time. This file generates combinations and nested values.

const REQUEST_COUNT = Number(process.env.GENERATED_REQUEST_COUNT ?? 20);

const server = useTestServer(ALLOW_LOOPBACK_TARGETS);

function getQuerySchema({ parameters = [] }) {
  const queryParameters = parameters.filter((parameter) => parameter.in === 'query');
  return {
    properties: Object.fromEntries(queryParameters.map(({ name, schema }) => [name, schema])),
    required: queryParameters.filter(({ required }) => required).map(({ name }) => name),
  };
}

function getBodySchema({ requestBody }) {
  return resolveSchema(requestBody?.content['application/json']?.schema ?? {});
}

function hasInputFields(route) {
  return [getQuerySchema(route), getBodySchema(route)].some(
    ({ properties = {} }) => Object.keys(properties).length > 0,
  );
}

function encodeQuery(query: object) {
  return Object.fromEntries(Object.entries(query).map(([name, value]) => [name, String(value).toWellFormed()]));
}

/** Generates any subset of the fields. The others keep the values of `validFields`, with which the request succeeds. */
function createFieldsArbitrary(schema, validFields: unknown, options: GenerationOptions) {
  return createObjectArbitrary(schema, options)
    .chain((fields) => fc.subarray(Object.entries(fields)))
    .map((entries) => ({ ...validFields, ...Object.fromEntries(entries) }));
}

function createRequestArbitrary(route, validRequest: RouteRequest, options: GenerationOptions) {
  return fc.record({
    query: createFieldsArbitrary(getQuerySchema(route), validRequest.query, options).map(encodeQuery),
    ...(route.requestBody && { body: createFieldsArbitrary(getBodySchema(route), validRequest.body, options) }),
  });
}

async function startLoopbackServer() {
  const httpServer = createServer((_request, response) => response.end());
  onTestFinished(() => httpServer.close().closeAllConnections());
  return `http://${LOOPBACK_HOST}:${await listenOnFreePort(httpServer)}`;
}

it.each(routes.filter(hasInputFields))('$operationId returns no 5xx for generated requests', async (route) => {
  const fixture = await createRouteFixture(server);
  const caller = (await route.createCaller?.(fixture)) ?? fixture.owner;
  const validRequest = await route.createRequest(fixture);
  const knownIds = [fixture.owner.id, fixture.member.id, fixture.room.id, validRequest.path?.id ?? fixture.room.id];
  const loopbackUrl = await startLoopbackServer();
  const requestArbitraries = [false, true].map((isMalformed) =>
    createRequestArbitrary(route, validRequest, { knownIds, loopbackUrl, isMalformed }),
  );

  const property = fc.asyncProperty(fc.oneof(...requestArbitraries), async (request) => {
    const response = await sendRequest(caller, route, { ...validRequest, ...request });

    expect(response.statusCode).toBeLessThan(500);
  });

  await fc.assert(property, { seed: 1, numRuns: REQUEST_COUNT });
});
