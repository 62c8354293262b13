import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import pg from 'pg';
import type { Logger } from 'pino';

import { SECOND_MS } from '../lib/clock.js';
import { createConnectionError } from './errors.js';

export const POOL_SIZE = 12;
const CONNECTION_TIMEOUT_MS = 15 * SECOND_MS;
const IDLE_TRANSACTION_TIMEOUT_MS = 30 * SECOND_MS;

type QueryMethods = Omit<NodePgDatabase, 'transaction'>;

export type Transaction = QueryMethods & { $client: pg.PoolClient };

export type Database = QueryMethods & {
  $client: pg.Pool;
  transaction<Result>(callback: (transaction: Transaction) => Promise<Result>): Promise<Result>;
};

/** The parameter type of a query that can run inside or outside a transaction. */
export type Queryable = Database | Transaction;

const databasesByClient = new WeakMap<pg.PoolClient, Transaction>();

/**
 * Replaces Drizzle's method, which never returns a connection to the pool if BEGIN fails on it. This one also keeps one
 * Drizzle session per connection, so that prepared statements are reused across transactions, and sends BEGIN
 * together with the first statement.
 */
function createTransactionMethod(pool: pg.Pool): Database['transaction'] {
  return async (callback) => {
    const client = await pool.connect();
    try {
      const clientDatabase = databasesByClient.get(client) ?? drizzle({ client, casing: 'snake_case' });
      databasesByClient.set(client, clientDatabase);
      const [, result] = await Promise.all([client.query('begin'), callback(clientDatabase)]);
      await client.query('commit');
      return result;
    } catch (error) {
      await client.query('rollback');
      throw error;
    } finally {
      client.release();
    }
  };
}

/** Creates the connection pool. It connects on the first query. */
export function createDatabase(databaseUrl: string, logger: Logger): Database {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    max: POOL_SIZE,
    // Statements that a transaction starts together share one round trip. PostgreSQL still runs them in order.
    pipeline: true,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    // A host that loses power or its network closes no connection. Without keepalive, a query to it would wait forever.
    keepAlive: true,
    keepAliveInitialDelayMillis: CONNECTION_TIMEOUT_MS,
    // If that host is this one, PostgreSQL would otherwise keep its transactions' room locks for hours.
    onConnect: (client) => client.query(`set idle_in_transaction_session_timeout = ${IDLE_TRANSACTION_TIMEOUT_MS}`),
  });
  // Without these listeners, a PostgreSQL restart would end the process. The pool replaces a broken connection.
  pool.on('error', (error) => logger.warn({ reason: error.message }, 'Idle database connection closed'));
  pool.on('connect', (client) => {
    client.on('error', (error) => logger.debug({ reason: error.message }, 'Database connection failed'));
  });
  return Object.assign(drizzle({ client: pool, casing: 'snake_case' }), { transaction: createTransactionMethod(pool) });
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
