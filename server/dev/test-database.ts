import type pg from 'pg';

import { createTemporaryDatabase, type TemporaryDatabase } from './database.js';

export async function createTestDatabase(): Promise<TemporaryDatabase> {
  const database = await createTemporaryDatabase('roomstead_test');
  const url = new URL(database.url);
  // Test data need not survive a crash, so commits do not wait for the disk.
  url.searchParams.set('options', '--synchronous_commit=off');
  return { ...database, url: url.href };
}

/** Empties every table and the job queue. One DELETE statement satisfies all foreign keys and is faster than TRUNCATE. */
export async function deleteAllRows(client: Pick<pg.Pool, 'query'>): Promise<void> {
  const { rows } = await client.query<{ name: string }>(
    "SELECT quote_ident(tablename) AS name FROM pg_tables WHERE schemaname = 'public'",
  );
  const deletions = rows.map(({ name }, index) => `deletion_${index} AS (DELETE FROM ${name})`);
  await client.query(`WITH ${deletions.join(', ')} SELECT`);
  // complete_jobs skips a locked job, which a killed process leaves behind.
  await client.query('SELECT graphile_worker.force_unlock_workers(array_agg(locked_by)) FROM graphile_worker.jobs');
  await client.query('SELECT FROM graphile_worker.complete_jobs(ARRAY(SELECT id FROM graphile_worker.jobs))');
}
