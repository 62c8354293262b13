import type { TestProject } from 'vitest/node';

import { createTestDatabase } from '../../dev/test-database.js';

declare module 'vitest' {
  interface ProvidedContext {
    databaseUrls: string[];
  }
}

/** Creates one database per worker and drops them after the run. */
export default async function setUpDatabases(project: TestProject) {
  const databases = await Promise.all(Array.from({ length: project.globalConfig.maxWorkers }, createTestDatabase));
  project.provide(
    'databaseUrls',
    databases.map((database) => database.url),
  );

  return async () => {
    await Promise.all(databases.map((database) => database.drop()));
  };
}
