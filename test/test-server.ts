import { fork } from 'node:child_process';
import { once } from 'node:events';
import { Socket } from 'node:net';
import path from 'node:path';

const SERVER_DIRECTORY = path.join(__dirname, '../server');

export interface WorkspaceOptions {
  /** Server settings, such as `{ AGENT_RUN_TIMEOUT_SECONDS: '1' }`. */
  environment?: Record<string, string>;
  /** `false` starts a server that cannot send mail. */
  hasMailer?: boolean;
}

export interface TestServer {
  url: string;
  /** Runs a command of server/dev/test-server/ in the server process. */
  runCommand<Result = void>(name: string, input?: object): Promise<Result>;
}

export interface ServerProcess {
  /** Replaces the previous workspace with an empty one. */
  startWorkspace(options?: WorkspaceOptions): Promise<TestServer>;
  /** Resolves after the process has dropped its database, which it also does when its parent exits. */
  stop(): Promise<void>;
}

interface CommandResponse {
  id: number;
  result?: unknown;
  error?: string;
}

/** Starts the real server in a child process, on a database of its own. */
export function forkServerProcess(): ServerProcess {
  const child = fork('dev/test-server/main.ts', { cwd: SERVER_DIRECTORY, execArgv: ['--import', 'tsx'], silent: true });
  // Jest has no hook for the end of a worker, so the child must not keep its parent running.
  child.unref();
  child.channel?.unref();
  // Jest waits for a worker's output to close, which a child that inherited it delays while it drops its database.
  for (const output of [child.stdout, child.stderr]) {
    if (output instanceof Socket) output.unref().pipe(process.stderr);
  }

  const exit = once(child, 'exit');
  const responseListeners = new Map<number, (response: CommandResponse) => void>();
  let nextCommandId = 0;
  child.on('message', (response: CommandResponse) => responseListeners.get(response.id)?.(response));
  child.on('exit', (exitCode) => {
    for (const [id, listener] of responseListeners) listener({ id, error: `the process exited with code ${exitCode}` });
  });

  async function runCommand<Result>(name: string, input: object = {}): Promise<Result> {
    const id = nextCommandId++;
    const { result, error } = await new Promise<CommandResponse>((resolve) => {
      responseListeners.set(id, resolve);
      child.send({ id, name, input }, (sendError) => sendError && resolve({ id, error: sendError.message }));
    });
    responseListeners.delete(id);
    if (error) throw new Error(`Test server command ${name} failed: ${error}`);
    // The two packages share no source, so the caller states the command's result type.
    return result as Result;
  }

  return {
    startWorkspace: async (options) => ({ url: await runCommand<string>('startWorkspace', options), runCommand }),
    async stop() {
      child.ref();
      child.kill('SIGTERM');
      await exit;
    },
  };
}
