import { createInterface } from 'node:readline/promises';
import { text } from 'node:stream/consumers';

import type { Command } from 'commander';

async function readHiddenLine(prompt: string): Promise<string> {
  // In terminal mode readline does the echoing, so without an output stream nothing is echoed.
  const readline = createInterface({ input: process.stdin, terminal: true });
  readline.on('SIGINT', () => process.kill(process.pid, 'SIGINT'));
  process.stderr.write(prompt);
  const line = await readline.question('');
  readline.close();
  process.stderr.write('\n');
  return line;
}

/** Removes only the final line break, which `echo` and secret files add. */
export async function readPasswordFromStdin(): Promise<string> {
  return (await text(process.stdin)).replace(/\r?\n$/, '');
}

export async function promptForPassword(command: Command): Promise<string> {
  if (!process.stdin.isTTY) command.error('error: standard input is not a terminal; pass --password-stdin');
  const password = await readHiddenLine('Password: ');
  if (password !== (await readHiddenLine('Repeat password: '))) command.error('error: the passwords differ');
  return password;
}
