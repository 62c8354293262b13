import pg from 'pg';

const UNIQUE_VIOLATION = '23505';

/** Drizzle wraps the driver's error, so the SQLSTATE is on `cause`. */
export function isUniqueViolation(error: unknown, constraintName: string): boolean {
  const cause = error instanceof Error ? error.cause : undefined;
  return cause instanceof pg.DatabaseError && cause.code === UNIQUE_VIOLATION && cause.constraint === constraintName;
}
