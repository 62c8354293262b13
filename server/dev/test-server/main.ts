// The server process of the app's Jest and Playwright tests, which fork it and send it commands over IPC.
import { inspect } from 'node:util';

import { createDatabase } from '../../src/db/connection.js';
import { migrateDatabase } from '../../src/db/migrate.js';
import { createLogger } from '../../src/lib/logger.js';
import { createTestDatabase } from '../test-database.js';
import { commands } from './commands.js';
import { startWorkspace, type TestWorkspace } from './workspace.js';

interface CommandRequest {
  id: number;
  name: string;
  /** Each command declares its own input type. */
  input: never;
}

// Node buffers the parent's messages until the listener below is added.
const temporaryDatabase = await createTestDatabase();
await migrateDatabase(temporaryDatabase.url);
// All workspaces share one pool, because opening its connections costs more than starting the server.
const database = createDatabase(temporaryDatabase.url, createLogger('error'));
let workspace: TestWorkspace | undefined;
// Commands run one at a time, so that one left over from a failed test cannot write to the next test's workspace.
let commandQueue = Promise.resolve();

async function stopWorkspace(): Promise<void> {
  const previousWorkspace = workspace;
  workspace = undefined;
  await previousWorkspace?.stop();
}

async function runCommand({ name, input }: CommandRequest): Promise<unknown> {
  if (name === 'startWorkspace') {
    await stopWorkspace();
    workspace = await startWorkspace(database, temporaryDatabase.url, input);
    return workspace.url;
  }
  const command = commands[name];
  if (!command) throw new Error(`Unknown command, expected one of: ${Object.keys(commands).join(', ')}`);
  if (!workspace) throw new Error('No workspace is running');
  return command(workspace, input);
}

async function answerRequest(request: CommandRequest): Promise<void> {
  const response = await runCommand(request).then(
    (result) => ({ result }),
    (error: unknown) => ({ error: inspect(error) }),
  );
  if (process.connected) process.send?.({ id: request.id, ...response });
}

async function shutDown(): Promise<void> {
  await stopWorkspace().finally(temporaryDatabase.drop);
  process.exit();
}

process.on('message', (request: CommandRequest) => (commandQueue = commandQueue.then(() => answerRequest(request))));
for (const eventName of ['disconnect', 'SIGINT', 'SIGTERM']) {
  process.on(eventName, () => (commandQueue = commandQueue.then(shutDown)));
}
// The parent can exit while this process is still starting.
if (!process.connected) await shutDown();
