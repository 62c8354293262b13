import { sql } from 'drizzle-orm';
import { beforeEach, describe, expect, it, vi } from 'vitest';

import { createLogger } from '../../src/lib/logger.js';
import { useTestServer } from '../support/server.js';
import { createUser } from '../support/users.js';

let logOutput = '';
const logger = createLogger('info', { write: (line) => (logOutput += line) });
const server = useTestServer({ overrides: { logger } });

beforeEach(() => {
  logOutput = '';
});

function postLogInBody(body: string, contentType = 'application/json') {
  return server.anonymous.request({
    method: 'POST',
    url: '/auth/login',
    body,
    headers: { 'content-type': contentType },
  });
}

describe('error responses', () => {
  it('are problem details that list each invalid field', async () => {
    const response = await server.anonymous.post('/auth/login', { email: 'kit' });

    expect(response.headers['content-type']).toContain('application/problem+json');
    expect(response.json()).toMatchObject({
      title: 'Bad Request',
      status: 400,
      code: 'invalid_input',
      errors: [
        { field: 'email', code: 'invalid_format' },
        { field: 'password', code: 'invalid_type' },
      ],
    });
  });

  it.each(['{"email":', '', '{"__proto__":{"role":"admin"}}'])('are 400 for the JSON body %j', async (body) => {
    expect((await postLogInBody(body)).json().status).toBe(400);
  });

  it('are 413 for a body over 1 MiB', async () => {
    const response = await postLogInBody(JSON.stringify({ email: 'a'.repeat(1024 * 1024) }));

    expect(response.json()).toMatchObject({ status: 413, code: 'payload_too_large' });
  });

  it('are 415 for an unknown content type', async () => {
    const response = await postLogInBody('<email/>', 'application/xml');

    expect(response.json()).toMatchObject({ status: 415, code: 'unsupported_media_type' });
  });

  it('are 400 for invalid percent-encoding in the path', async () => {
    expect((await server.anonymous.get('/links/messages/%E0%A4')).json()).toMatchObject({
      status: 400,
      code: 'invalid_request',
    });
  });

  it('are 404 for an unknown route', async () => {
    expect((await server.anonymous.get('/unknown')).json()).toMatchObject({ status: 404, code: 'not_found' });
  });

  it('hide the cause of an unexpected failure, which is logged', async () => {
    vi.spyOn(server.database, '$count').mockRejectedValueOnce(new Error('disk full'));

    const response = await server.anonymous.get('/health');

    expect(response.json()).toMatchObject({ status: 500, code: 'internal_error' });
    expect(response.body).not.toContain('disk full');
    expect(logOutput).toContain('disk full');
  });
});

describe('response headers', () => {
  it.each(['/health', '/me', '/unknown'])('forbid caching and content sniffing on %s', async (path) => {
    const { headers } = await server.anonymous.get(path);

    expect(headers).toMatchObject({ 'cache-control': 'no-store', 'x-content-type-options': 'nosniff' });
  });
});

describe('the log', () => {
  it('holds the route of a request but not its query or token', async () => {
    const user = await createUser(server);

    await user.get('/users', { query: 'salaries' });

    expect(logOutput).toContain('"route":"/users"');
    expect(logOutput).not.toContain('salaries');
    expect(logOutput).not.toContain(user.token);
  });

  it('holds the SQL of a failed query but not its parameters', async () => {
    const error = await server.database.execute(sql`SELECT ${'salaries'} FROM unknown_table`).catch((error) => error);

    logger.error({ err: new Error('Job failed', { cause: error }) }, 'Job failed');

    expect(logOutput).toContain('FROM unknown_table');
    expect(logOutput).not.toContain('salaries');
  });
});
