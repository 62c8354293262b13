import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import type pg from 'pg';

import type { Database, Queryable, Transaction } from './connection.js';

const databasesByClient = new WeakMap<pg.PoolClient, NodePgDatabase>();

/**
 * Returns a getter that builds a prepared statement once per Drizzle session. A statement is bound to the session that
 * built it, and building one costs more CPU time than running it.
 */
export function definePreparedStatement<Statement>(
  buildStatement: (database: Queryable) => Statement,
): (database: Queryable) => Statement {
  const statementsBySession = new WeakMap<object, Statement>();
  return (database) => {
    const statement = statementsBySession.get(database._.session) ?? buildStatement(database);
    statementsBySession.set(database._.session, statement);
    return statement;
  };
}

/** Like `database.transaction`, but with one session per pooled connection, so that prepared statements are reused. */
export async function runPreparedTransaction<Result>(
  database: Database,
  callback: (transaction: Transaction) => Promise<Result>,
): Promise<Result> {
  const client = await database.$client.connect();
  try {
    const clientDatabase = databasesByClient.get(client) ?? drizzle({ client, casing: 'snake_case' });
    databasesByClient.set(client, clientDatabase);
    return await clientDatabase.transaction(callback);
  } finally {
    client.release();
  }
}
