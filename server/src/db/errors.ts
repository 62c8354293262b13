import pg from 'pg';

import { ConfigError } from '../config.js';

const UNIQUE_VIOLATION = '23505';
const QUERY_CANCELED = '57014';

/** Drizzle wraps the driver's error, so the SQLSTATE is on `cause`. */
function findDatabaseError(error: unknown): pg.DatabaseError | undefined {
  return error instanceof Error && error.cause instanceof pg.DatabaseError ? error.cause : undefined;
}

export function isUniqueViolation(error: unknown, constraintName: string): boolean {
  const cause = findDatabaseError(error);
  return cause?.code === UNIQUE_VIOLATION && cause.constraint === constraintName;
}

export function isStatementTimeout(error: unknown): boolean {
  return findDatabaseError(error)?.code === QUERY_CANCELED;
}

/** Tells a PostgreSQL server that is down from one that refuses the connection. The message omits the password. */
export function createConnectionError(client: pg.Client, error: NodeJS.ErrnoException): ConfigError {
  const address = `${client.host}:${client.port}`;
  const message =
    error instanceof pg.DatabaseError
      ? `PostgreSQL at ${address} refused the connection: ${error.message}.\n` +
        'Check the user, password and database name in DATABASE_URL.'
      : `Cannot reach PostgreSQL at ${address}: ${error.code ?? error.message}.\n` +
        'Start PostgreSQL, or set DATABASE_URL to the address of a running server.';
  return new ConfigError(message, { cause: error });
}
