import { expect, it, onTestFinished } from 'vitest';

import { createTestDatabase } from '../../dev/test-database.js';
import { startTestServer, useTestServer } from '../support/server.js';

const server = useTestServer();

it('is ready while the database answers', async () => {
  expect((await server.anonymous.get('/ready')).json()).toEqual({ ready: true });
});

it('returns 503 once the database is gone', async () => {
  const database = await createTestDatabase();
  const { anonymous, stop } = await startTestServer({
    environment: { DATABASE_URL: database.url, LOG_LEVEL: 'silent' },
  });
  onTestFinished(stop);

  await database.drop();

  expect((await anonymous.get('/ready')).json()).toMatchObject({ status: 503, code: 'database_unavailable' });
});
