import { createReadStream } from 'node:fs';
import { mkdir, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';

import type { ObjectStore } from './object-store.js';

// Keys start with random hex digits, so this spreads the objects over 256 directories.
const SHARD_PREFIX_LENGTH = 2;

export function createDiskObjectStore(storageDirectory: string): ObjectStore {
  const getObjectPath = (objectKey: string) =>
    path.join(storageDirectory, objectKey.slice(0, SHARD_PREFIX_LENGTH), objectKey);

  return {
    async writeObject(objectKey, content) {
      const objectPath = getObjectPath(objectKey);
      await mkdir(path.dirname(objectPath), { recursive: true, mode: 0o700 });
      await writeFile(objectPath, content, { flag: 'wx', mode: 0o600, flush: true });
    },
    readObject: (objectKey, range) => createReadStream(getObjectPath(objectKey), range),
    deleteObject: (objectKey) => rm(getObjectPath(objectKey), { force: true }),
  };
}
