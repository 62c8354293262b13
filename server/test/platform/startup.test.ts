import { once } from 'node:events';
import { createServer } from 'node:net';

import { describe, expect, it, onTestFinished } from 'vitest';

import { createTemporaryDatabase, replaceDatabaseName } from '../../dev/database.js';
import { migrateDatabase } from '../../src/db/migrate.js';
import { getWorkerDatabaseUrl } from '../support/database.js';
import { startProcess } from '../support/processes.js';

describe('the server process', () => {
  it('serves requests and exits with 0 on SIGTERM', async () => {
    const { child, result, getOutput } = startProcess(['src/server.ts'], { PORT: '0', LOG_LEVEL: 'info' });
    await expect.poll(getOutput).toContain('Server listening at');
    const [url] = getOutput().match(/http:\/\/127\.0\.0\.1:\d+/);

    expect((await fetch(`${url}/health`)).status).toBe(200);
    child.kill('SIGTERM');

    expect((await result).exitCode).toBe(0);
  });

  it('names a missing setting and prints no stack trace', async () => {
    const { result } = startProcess(['src/server.ts'], { ENCRYPTION_KEY: '' });

    expect(await result).toEqual({ exitCode: 1, output: 'Invalid configuration:\n  ENCRYPTION_KEY is required\n' });
  });

  it('refuses a STORAGE_DIRECTORY that it cannot create', async () => {
    const { result } = startProcess(['src/server.ts'], { PORT: '0', STORAGE_DIRECTORY: 'package.json/objects' });

    expect(await result).toEqual({ exitCode: 1, output: expect.stringMatching(/^Cannot write to STORAGE_DIRECTORY/) });
  });
});

describe('migrateDatabase', () => {
  it('succeeds in each of three processes that start together on an empty database', async () => {
    const database = await createTemporaryDatabase('roomstead_test');
    onTestFinished(database.drop);

    const migrations = Array.from({ length: 3 }, () => migrateDatabase(database.url));

    await expect(Promise.all(migrations)).resolves.toHaveLength(3);
  });

  it('says that PostgreSQL refused the connection, and why', async () => {
    const databaseUrl = replaceDatabaseName(getWorkerDatabaseUrl(), 'roomstead_nonexistent');

    await expect(migrateDatabase(databaseUrl)).rejects.toThrow(/refused the connection: .*roomstead_nonexistent/);
  });

  it('says that PostgreSQL is unreachable', async () => {
    const listener = createServer((socket) => socket.destroy()).listen(0, '127.0.0.1');
    onTestFinished(() => void listener.close());
    await once(listener, 'listening');
    const address = `127.0.0.1:${listener.address().port}`;

    await expect(migrateDatabase(`postgres://user@${address}/roomstead`)).rejects.toThrow(
      `Cannot reach PostgreSQL at ${address}`,
    );
  });
});
