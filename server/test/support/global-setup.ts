import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import type { TestProject } from 'vitest/node';

import { createTestDatabase } from '../../dev/test-database.js';

declare module 'vitest' {
  interface ProvidedContext {
    databaseUrls: string[];
    storageRootDirectory: string;
  }
}

/** Creates one database per worker and a directory for their objects, and deletes them after the run. */
export default async function setUpWorkerStorage(project: TestProject) {
  const databases = await Promise.all(Array.from({ length: project.globalConfig.maxWorkers }, createTestDatabase));
  project.provide(
    'databaseUrls',
    databases.map((database) => database.url),
  );
  const storageRootDirectory = await mkdtemp(path.join(tmpdir(), 'roomstead-test-'));
  project.provide('storageRootDirectory', storageRootDirectory);

  return async () => {
    await Promise.all(databases.map((database) => database.drop()));
    await rm(storageRootDirectory, { recursive: true });
  };
}
