import { and, eq, gte, inArray, lt, max, min, sql, type SQL } from 'drizzle-orm';

import type { Transaction } from '../../db/connection.js';
import { getSingleRow } from '../../db/rows.js';
import { messages, messageSearchScope } from '../../db/schema/messages.js';
import { rooms } from '../../db/schema/rooms.js';
import { formatTimeCursor, matchRowsAfterCursor, orderNewestFirst } from '../../db/time-order.js';
import { createPage, type List } from '../../lib/schemas.js';
import { createSnippet } from '../../lib/search/create-snippet.js';
import { formatSearchQuery, type SearchTerm } from '../../lib/search/search-terms.js';
import type { Actor, ServerContext } from '../context.js';
import { messageColumns, serializeMessage } from '../messages/message-columns.js';
import { formatLexemePrefix, getSearchBucket } from '../messages/search-vector.js';
import { matchVisibleRooms } from '../rooms/access.js';
import { matchRareQuery, selectRareTerms } from './rare-terms.js';
import { runSearch } from './run-search.js';
import { SEARCH_PAGE_SIZE, type MessageSearchQuery, type MessageSearchResult } from './schemas.js';

/** With more rooms than this, discarding rows costs less than looking up every room in the index. */
const MAX_INDEXED_ROOM_COUNT = 32;

/** Returns the buckets that can hold a result, newest first. */
async function listBuckets(
  database: Transaction,
  { createdAfter, createdBefore, cursor }: MessageSearchQuery,
): Promise<number[]> {
  const { oldestTime, newestTime } = getSingleRow(
    await database.select({ oldestTime: min(messages.createdAt), newestTime: max(messages.createdAt) }).from(messages),
  );
  if (!oldestTime || !newestTime) return [];

  const getBuckets = (...times: (Date | undefined)[]) =>
    times.filter((time) => time !== undefined).map(getSearchBucket);
  const oldestBucket = Math.max(...getBuckets(oldestTime, createdAfter));
  const newestBucket = Math.min(...getBuckets(newestTime, createdBefore, cursor?.createdAt));
  return Array.from({ length: newestBucket - oldestBucket + 1 }, (_, index) => newestBucket - index);
}

/** Lets the search index skip other senders and, where few rooms are searched, other rooms. It grants no access. */
async function matchSearchScope(
  database: Transaction,
  actor: Actor,
  { roomId, senderId }: MessageSearchQuery,
): Promise<SQL | undefined> {
  const searchedRooms = await database
    .select({ id: rooms.id })
    .from(rooms)
    .where(and(matchVisibleRooms(rooms.id, actor), roomId ? eq(rooms.id, roomId) : undefined))
    .limit(MAX_INDEXED_ROOM_COUNT + 1);
  const matchAnyId = (ids: string[]) => sql`${messageSearchScope} && ${sql.param(ids)}::uuid[]`;
  return and(
    searchedRooms.length <= MAX_INDEXED_ROOM_COUNT ? matchAnyId(searchedRooms.map((room) => room.id)) : undefined,
    senderId ? matchAnyId([senderId]) : undefined,
  );
}

// A term that is rare in the sample can be common in another bucket.
const cheaperQuery = sql`(select case when ${matchRareQuery(sql`rare_query`)} then rare_query else bucket_query end)`;

/** Finds messages in the rooms that `actor` may read, newest first. */
export function searchMessages(
  context: ServerContext,
  actor: Actor,
  input: MessageSearchQuery,
): Promise<List<MessageSearchResult>> {
  return runSearch(context, input.query, async (database, terms) => {
    const buckets = await listBuckets(database, input);
    const formatBucketQueries = (queryTerms: SearchTerm[]) =>
      sql`${sql.param(buckets.map((bucket) => formatSearchQuery(queryTerms, formatLexemePrefix(bucket))))}::tsquery[]`;
    // The newest bucket is a poor sample, because its week may have just begun.
    const rareTerms = await selectRareTerms(database, terms, buckets[1]);
    const indexQuery = rareTerms.length < terms.length ? cheaperQuery : sql`bucket_query`;
    const indexCondition = and(
      sql`${messages.searchVector} @@ ${indexQuery}`,
      await matchSearchScope(database, actor, input),
    );
    const rowCondition = and(
      sql`${messages.searchVector} @@ bucket_query`,
      matchVisibleRooms(messages.roomId, actor),
      input.createdAfter && gte(messages.createdAt, input.createdAfter),
      input.createdBefore && lt(messages.createdAt, input.createdBefore),
      matchRowsAfterCursor(messages, input.cursor),
    );

    // The lateral join visits the buckets in order and stops at the outer limit. `offset 0` keeps the planner from
    // using another index for `rowCondition`, and `is true` makes it compute the visible rooms once, not per bucket.
    const resultIds = sql`(
      select bucket_results.id
      from unnest(${formatBucketQueries(terms)}, ${formatBucketQueries(rareTerms)})
        as bucket_queries (bucket_query, rare_query)
      cross join lateral (
        select id
        from (
          select id, room_id, sequence, created_at, search_vector from ${messages} where ${indexCondition} offset 0
        ) as messages
        where (${rowCondition}) is true
        order by ${sql.join(orderNewestFirst(messages), sql`, `)}
        limit ${SEARCH_PAGE_SIZE + 1}
      ) as bucket_results
      limit ${SEARCH_PAGE_SIZE + 1}
    )`;
    const rows = await database
      .select(messageColumns)
      .from(messages)
      .where(inArray(messages.id, resultIds))
      .orderBy(...orderNewestFirst(messages));

    const { items, nextCursor } = createPage(rows, SEARCH_PAGE_SIZE, formatTimeCursor);
    return {
      items: items.map((row) => ({ ...serializeMessage(row), ...createSnippet(row.plainText, terms) })),
      nextCursor,
    };
  });
}
