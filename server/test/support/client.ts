import type { FastifyInstance, InjectOptions } from 'fastify';
import { expect } from 'vitest';

export type TestClient = ReturnType<typeof createClient>;

/** Calls the app in-process, with `token` as the Bearer token if given. */
export function createClient(app: FastifyInstance, token?: string) {
  const authorizationHeaders = token ? { authorization: `Bearer ${token}` } : {};
  const request = (options: InjectOptions) =>
    app.inject({ ...options, headers: { ...authorizationHeaders, ...options.headers } });

  return {
    request,
    get: (url: string, query?: Record<string, string>) => request({ method: 'GET', url, query }),
    post: (url: string, body?: object) => request({ method: 'POST', url, body }),
    put: (url: string, body?: object) => request({ method: 'PUT', url, body }),
    patch: (url: string, body?: object) => request({ method: 'PATCH', url, body }),
    delete: (url: string, body?: object) => request({ method: 'DELETE', url, body }),
  };
}

/** Posts `body`, expects 201 and returns the entity. */
export async function createEntity(client: TestClient, path: string, body: object) {
  const response = await client.post(path, body);
  expect(response.statusCode, response.body).toBe(201);
  return response.json();
}
