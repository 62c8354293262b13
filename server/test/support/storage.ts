import { mkdir, rm } from 'node:fs/promises';
import path from 'node:path';

import { inject } from 'vitest';

export function getWorkerStorageDirectory() {
  return path.join(inject('storageRootDirectory'), `worker-${process.env.VITEST_POOL_ID}`);
}

export async function emptyStorageDirectory() {
  await rm(getWorkerStorageDirectory(), { recursive: true, force: true });
  await mkdir(getWorkerStorageDirectory());
}
