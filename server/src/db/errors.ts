import pg from 'pg';

import { ConfigError } from '../config.js';

const UNIQUE_VIOLATION = '23505';

/** Drizzle wraps the driver's error, so the SQLSTATE is on `cause`. */
export function isUniqueViolation(error: unknown, constraintName: string): boolean {
  const cause = error instanceof Error ? error.cause : undefined;
  return cause instanceof pg.DatabaseError && cause.code === UNIQUE_VIOLATION && cause.constraint === constraintName;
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
