import { execFile } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { truncate } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';

import { expect, it, onTestFinished } from 'vitest';

import { createTestDatabase } from '../../dev/test-database.js';
import type { Environment } from '../../src/config.js';
import { createClient } from '../support/client.js';
import { createFileFixture } from '../support/files.js';
import { fetchMessagePage, sendNumberedMessages } from '../support/messages.js';
import { startProcess } from '../support/processes.js';
import { createTestEnvironment, startTestServer, useTestServer } from '../support/server.js';
import { createTemporaryDirectory } from '../support/temporary-directory.js';
import { createSession, createUser } from '../support/users.js';

const DEPLOY_DIRECTORY = path.join(import.meta.dirname, '../../../deploy');

const server = useTestServer();

function runScript(fileName: string, backupDirectory: string, environment?: Environment) {
  const env = { PATH: process.env.PATH, ...createTestEnvironment(environment) };
  return promisify(execFile)(path.join(DEPLOY_DIRECTORY, fileName), [backupDirectory], { env });
}

async function createBackup() {
  const backupDirectory = path.join(await createTemporaryDirectory(), 'backup');
  await runScript('backup.sh', backupDirectory);
  return backupDirectory;
}

/** Follows "Restore" in docs/operations.md, with an empty database and an empty directory. */
async function startRestoredServer(backupDirectory: string) {
  const database = await createTestDatabase();
  onTestFinished(database.drop);
  const environment = { DATABASE_URL: database.url, STORAGE_DIRECTORY: await createTemporaryDirectory() };

  await runScript('restore.sh', backupDirectory, environment);
  await startProcess(['src/cli/main.ts', 'revoke-sessions'], environment).result;
  const restoredServer = await startTestServer({ environment });
  onTestFinished(restoredServer.stop);
  return restoredServer;
}

it('restores the same messages and file bytes', async () => {
  const content = randomBytes(200_000);
  const { room, member, file } = await createFileFixture(server, { content });
  await sendNumberedMessages(member, room, 3);

  const restoredServer = await startRestoredServer(await createBackup());

  const restoredMember = await createSession(restoredServer, member);
  expect(await fetchMessagePage(restoredMember, room)).toEqual(await fetchMessagePage(member, room));
  expect((await restoredMember.get(`/files/${file.id}/download`)).rawPayload.equals(content)).toBe(true);
});

it('signs every device out, so that it drops its cache', async () => {
  const { token } = await createUser(server);

  const restoredServer = await startRestoredServer(await createBackup());

  expect((await createClient(restoredServer.app, token).get('/me')).statusCode).toBe(401);
});

it('refuses to restore over an existing database', async () => {
  await expect(runScript('restore.sh', await createBackup())).rejects.toThrow(/has \d+ tables, expected 0/);
});

it('refuses a damaged backup', async () => {
  const backupDirectory = await createBackup();
  await truncate(path.join(backupDirectory, 'objects.tar'), 100);

  await expect(runScript('restore.sh', backupDirectory)).rejects.toThrow('is incomplete or damaged');
});
