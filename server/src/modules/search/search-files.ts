import { and, eq, isNotNull, sql } from 'drizzle-orm';

import { files, fileVersions } from '../../db/schema/files.js';
import { formatTimeCursor, matchRowsAfterCursor, orderNewestFirst } from '../../db/time-order.js';
import { createPage, type List } from '../../lib/schemas.js';
import { createSnippet } from '../../lib/search/create-snippet.js';
import { formatSearchQuery } from '../../lib/search/search-terms.js';
import type { Actor, ServerContext } from '../context.js';
import { matchOpenableFiles } from '../files/access.js';
import { isCurrentVersion, serializeFile } from '../files/read-files.js';
import { matchVisibleRooms } from '../rooms/access.js';
import { runSearch } from './run-search.js';
import { SEARCH_PAGE_SIZE, type FileSearchResult, type SearchQuery } from './schemas.js';

const orderColumns = { createdAt: fileVersions.createdAt, sequence: fileVersions.version, id: files.id };

/** Finds files by name among those that `actor` may open, newest first. */
export function searchFiles(
  context: ServerContext,
  actor: Actor,
  { query, roomId, cursor }: SearchQuery,
): Promise<List<FileSearchResult>> {
  return runSearch(context, query, async (database, terms) => {
    const rows = await database
      .select({ file: files, version: fileVersions, position: orderColumns })
      .from(files)
      .innerJoin(fileVersions, isCurrentVersion)
      .where(
        and(
          sql`${files.searchVector} @@ ${formatSearchQuery(terms)}::tsquery`,
          isNotNull(files.sequence),
          matchVisibleRooms(files.roomId, actor),
          matchOpenableFiles(actor),
          roomId ? eq(files.roomId, roomId) : undefined,
          matchRowsAfterCursor(orderColumns, cursor),
        ),
      )
      .orderBy(...orderNewestFirst(orderColumns))
      .limit(SEARCH_PAGE_SIZE + 1);

    const { items, nextCursor } = createPage(rows, SEARCH_PAGE_SIZE, (row) => formatTimeCursor(row.position));
    return {
      items: items.map((row) => ({ ...serializeFile(row), ...createSnippet(row.file.name, terms) })),
      nextCursor,
    };
  });
}
