import { inject } from 'vitest';

export function getWorkerDatabaseUrl() {
  return inject('databaseUrls')[Number(process.env.VITEST_POOL_ID) - 1];
}
