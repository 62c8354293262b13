import { inject } from 'vitest';

import type { Database } from '../../src/db/connection.js';

export function getWorkerDatabaseUrl() {
  return inject('databaseUrls')[Number(process.env.VITEST_POOL_ID) - 1];
}

/** Empties every table and the job queue. One DELETE statement satisfies all foreign keys and is much faster than TRUNCATE. */
export async function deleteAllRows({ $client: pool }: Database) {
  const { rows } = await pool.query("SELECT quote_ident(tablename) AS name FROM pg_tables WHERE schemaname = 'public'");
  const deletions = rows.map(({ name }, index) => `deletion_${index} AS (DELETE FROM ${name})`);
  await pool.query(`WITH ${deletions.join(', ')} SELECT`);
  await pool.query('SELECT FROM graphile_worker.complete_jobs(ARRAY(SELECT id FROM graphile_worker.jobs))');
}
