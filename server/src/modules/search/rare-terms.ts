import { sql, type SQL } from 'drizzle-orm';

import type { Transaction } from '../../db/connection.js';
import { messages } from '../../db/schema/messages.js';
import { formatSearchQuery, type SearchTerm } from '../../lib/search/search-terms.js';
import { formatLexemePrefix } from '../messages/search-vector.js';

// The index reads every entry of a prefix term, even where the other terms match almost nothing. Testing up to this
// many rows for that term costs less.
export const MAX_RARE_MATCH_COUNT = 200;

/** True if at most `MAX_RARE_MATCH_COUNT` messages match `query`, a `tsquery` for one bucket. */
export function matchRareQuery(query: SQL): SQL {
  // `materialized` keeps the planner on the index; it would otherwise scan the table, expecting early matches.
  return sql`not exists (
    with matches as materialized (select from ${messages} where ${messages.searchVector} @@ ${query})
    select from matches offset ${MAX_RARE_MATCH_COUNT}
  )`;
}

/** Returns the terms that are rare in `sampleBucket`, or all of them if none is. It affects only a search's speed. */
export async function selectRareTerms(
  database: Transaction,
  terms: SearchTerm[],
  sampleBucket: number | undefined,
): Promise<SearchTerm[]> {
  if (terms.length === 1 || sampleBucket === undefined) return terms;
  const termQueries = terms.map((term) => formatSearchQuery([term], formatLexemePrefix(sampleBucket)));
  const rows = await database
    .select({ isRare: sql<boolean>`${matchRareQuery(sql`term_query`)}` })
    .from(sql`unnest(${sql.param(termQueries)}::tsquery[]) as term_query`);
  const rareTerms = terms.filter((_, index) => rows[index]?.isRare);
  return rareTerms.length > 0 ? rareTerms : terms;
}
