import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import pg from 'pg';
import type { Logger } from 'pino';

import { SECOND_MS } from '../lib/clock.js';
import { createConnectionError } from './errors.js';

export const POOL_SIZE = 12;
const CONNECTION_TIMEOUT_MS = 15 * SECOND_MS;

export type Database = NodePgDatabase & { $client: pg.Pool };

export type Transaction = Parameters<Parameters<Database['transaction']>[0]>[0];

/** The parameter type of a query that can run inside or outside a transaction. */
export type Queryable = Database | Transaction;

/** Creates the connection pool. It connects on the first query. */
export function createDatabase(databaseUrl: string, logger: Logger): Database {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    max: POOL_SIZE,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  // Without these listeners, a PostgreSQL restart would end the process. The pool replaces a broken connection.
  pool.on('error', (error) => logger.warn({ reason: error.message }, 'Idle database connection closed'));
  pool.on('connect', (client) => {
    client.on('error', (error) => logger.debug({ reason: error.message }, 'Database connection failed'));
  });
  return drizzle({ client: pool, casing: 'snake_case' });
}

/** Runs `callback` on a connection of its own, outside the pool, and closes that connection afterwards. */
export async function withClient<Result>(
  databaseUrl: string,
  callback: (client: pg.Client) => Promise<Result>,
): Promise<Result> {
  const client = new pg.Client({ connectionString: databaseUrl, connectionTimeoutMillis: CONNECTION_TIMEOUT_MS });
  await client.connect().catch((error) => {
    throw createConnectionError(client, error);
  });
  try {
    return await callback(client);
  } finally {
    await client.end();
  }
}
