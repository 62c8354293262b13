// The server process of the app's Jest and Playwright tests, which fork it and send it commands over IPC.
import { inspect } from 'node:util';

import { createTestDatabase } from '../test-database.js';
import { commands } from './commands.js';
import { startWorkspace, type TestWorkspace } from './workspace.js';

interface CommandRequest {
  id: number;
  name: string;
  /** Each command declares its own input type. */
  input: never;
}

const database = createTestDatabase();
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
    workspace = await startWorkspace((await database).url, input);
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
  await stopWorkspace().finally(async () => (await database).drop());
  process.exit();
}

process.on('message', (request: CommandRequest) => (commandQueue = commandQueue.then(() => answerRequest(request))));
for (const eventName of ['disconnect', 'SIGINT', 'SIGTERM']) {
  process.on(eventName, () => (commandQueue = commandQueue.then(shutDown)));
}
// The parent can exit while this process is still loading its modules.
if (!process.connected) await shutDown();
