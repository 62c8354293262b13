import type { TestProject } from 'vitest/node';

import { createTemporaryDatabase } from '../../dev/database.js';

declare module 'vitest' {
  interface ProvidedContext {
    databaseUrls: string[];
  }
}

/** Creates one database per worker and drops them after the run. */
export default async function setUpDatabases(project: TestProject) {
  const databases = await Promise.all(
    Array.from({ length: project.globalConfig.maxWorkers }, () => createTemporaryDatabase('roomstead_test')),
  );
  // Test data need not survive a crash, so commits do not wait for the disk.
  const databaseUrls = databases.map((database) => {
    const url = new URL(database.url);
    url.searchParams.set('options', '--synchronous_commit=off');
    return url.href;
  });
  project.provide('databaseUrls', databaseUrls);

  return async () => {
    await Promise.all(databases.map((database) => database.drop()));
  };
}
