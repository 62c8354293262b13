import { sql } from 'drizzle-orm';

import type { Transaction } from '../../db/connection.js';
import { isStatementTimeout } from '../../db/errors.js';
import { SECOND_MS } from '../../lib/clock.js';
import { ValidationError } from '../../lib/errors.js';
import type { List } from '../../lib/schemas.js';
import { parseSearchTerms, type SearchTerm } from '../../lib/search/search-terms.js';
import type { ServerContext } from '../context.js';

const STATEMENT_TIMEOUT_MS = 5 * SECOND_MS;

/**
 * Calls `findResults` with the terms of `query`, under a statement timeout. Its queries must not be prepared
 * statements, because a generic plan cannot tell a rare word from a common one.
 */
export async function runSearch<Result>(
  context: ServerContext,
  query: string,
  findResults: (database: Transaction, terms: SearchTerm[]) => Promise<List<Result>>,
): Promise<List<Result>> {
  const terms = parseSearchTerms(query);
  if (terms.length === 0) return { items: [], nextCursor: null };
  try {
    return await context.database.transaction(async (database) => {
      // JIT compilation takes longer than a search does.
      await database.execute(sql.raw(`set local statement_timeout = ${STATEMENT_TIMEOUT_MS}; set local jit = off`));
      return findResults(database, terms);
    });
  } catch (error) {
    if (!isStatementTimeout(error)) throw error;
    throw new ValidationError(
      'query',
      'search_too_broad',
      `The search did not finish within ${STATEMENT_TIMEOUT_MS} ms`,
    );
  }
}
