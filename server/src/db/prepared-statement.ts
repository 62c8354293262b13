import type { Queryable } from './connection.js';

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
