import { spawn } from 'node:child_process';
import { once } from 'node:events';

import { onTestFinished } from 'vitest';

import type { Environment } from '../../src/config.js';
import { createTestEnvironment } from './server.js';

/** Runs a TypeScript entry point, given relative to `server/`, on this worker's database. */
export function startProcess(commandLine: string[], environment?: Environment) {
  const child = spawn(process.execPath, ['--import', 'tsx', ...commandLine], {
    cwd: new URL('../..', import.meta.url),
    env: createTestEnvironment(environment),
  });
  onTestFinished(() => void child.kill('SIGKILL'));

  let output = '';
  for (const stream of [child.stdout, child.stderr]) stream.on('data', (chunk) => (output += chunk));
  const result = once(child, 'close').then(([exitCode]) => ({ exitCode, output }));
  return { child, result, getOutput: () => output };
}

export function runCli(commandArguments: string[], input = '') {
  const { child, result } = startProcess(['src/cli/main.ts', ...commandArguments]);
  child.stdin.end(input);
  return result;
}
