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

/** The server's S3 variables from `TEST_S3_URL`, which is `http://<key id>:<secret>@<host>:<port>/<bucket>`. */
export function getTestS3Environment() {
  if (!process.env.TEST_S3_URL) return undefined;
  const { origin, pathname, username, password } = new URL(process.env.TEST_S3_URL);
  return {
    S3_ENDPOINT: origin,
    S3_BUCKET: pathname.slice(1),
    S3_REGION: 'us-east-1',
    S3_ACCESS_KEY_ID: decodeURIComponent(username),
    S3_SECRET_ACCESS_KEY: decodeURIComponent(password),
  };
}
