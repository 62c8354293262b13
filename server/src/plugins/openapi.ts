import swagger, { type SwaggerTransform } from '@fastify/swagger';
import fastifyPlugin from 'fastify-plugin';
import { jsonSchemaTransform, jsonSchemaTransformObject } from 'fastify-type-provider-zod';

import { SERVER_VERSION } from '../lib/version.js';
import { listAcceptedTokenKinds } from './api-token-policy.js';
import { PROBLEM_CONTENT_TYPE, problemSchema } from './errors.js';

const problemResponse = { description: 'Failure', content: { [PROBLEM_CONTENT_TYPE]: { schema: problemSchema } } };

// Adds what no route declares in its own schema: the error response and the access level.
const transformRoute: SwaggerTransform = (document) => {
  const access = document.route.config?.access ?? 'user';
  const schema = {
    ...document.schema,
    response: Object.assign({ default: problemResponse }, document.schema?.response),
    security: access === 'public' ? [] : undefined,
    'x-access': access,
    'x-api-tokens': listAcceptedTokenKinds(document.schema?.operationId),
  };
  return jsonSchemaTransform({ ...document, schema });
};

/** Makes `app.swagger()` return the OpenAPI document. A schema with `.meta({ id })` becomes a named component. */
export const openApiPlugin = fastifyPlugin(async (app) => {
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Roomstead API', version: SERVER_VERSION },
      components: { securitySchemes: { bearerToken: { type: 'http', scheme: 'bearer' } } },
      security: [{ bearerToken: [] }],
    },
    transform: transformRoute,
    transformObject: jsonSchemaTransformObject,
  });
});
