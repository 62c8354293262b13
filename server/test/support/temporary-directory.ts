import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { onTestFinished } from 'vitest';

/** It is deleted with the test. */
export async function createTemporaryDirectory() {
  const directory = await mkdtemp(path.join(tmpdir(), 'roomstead-test-'));
  onTestFinished(() => rm(directory, { recursive: true }));
  return directory;
}
