import { and, eq, sql } from 'drizzle-orm';

import { tasks, type TaskRow } from '../../db/schema/tasks.js';
import { formatTimeCursor, matchRowsAfterCursor, orderNewestFirst } from '../../db/time-order.js';
import { createPage, type List } from '../../lib/schemas.js';
import { createSnippet, type Snippet } from '../../lib/search/create-snippet.js';
import { formatSearchQuery, type SearchTerm } from '../../lib/search/search-terms.js';
import type { Actor, ServerContext } from '../context.js';
import { matchVisibleRooms } from '../rooms/access.js';
import { serializeTask, taskColumns } from '../tasks/task-columns.js';
import { runSearch } from './run-search.js';
import { SEARCH_PAGE_SIZE, type SearchQuery, type TaskSearchResult } from './schemas.js';

/** Quotes the title if any term matches it, and otherwise the description. */
function createTaskSnippet({ title, description }: TaskRow, terms: SearchTerm[]): Snippet {
  const titleSnippet = createSnippet(title, terms);
  return titleSnippet.highlights.length > 0 ? titleSnippet : createSnippet(description, terms);
}

/** Finds tasks by title and description in the rooms that `actor` may read, newest first. */
export function searchTasks(
  context: ServerContext,
  actor: Actor,
  { query, roomId, cursor }: SearchQuery,
): Promise<List<TaskSearchResult>> {
  return runSearch(context, query, async (database, terms) => {
    const rows = await database
      .select(taskColumns)
      .from(tasks)
      .where(
        and(
          sql`${tasks.searchVector} @@ ${formatSearchQuery(terms)}::tsquery`,
          matchVisibleRooms(tasks.roomId, actor),
          roomId ? eq(tasks.roomId, roomId) : undefined,
          matchRowsAfterCursor(tasks, cursor),
        ),
      )
      .orderBy(...orderNewestFirst(tasks))
      .limit(SEARCH_PAGE_SIZE + 1);

    const { items, nextCursor } = createPage(rows, SEARCH_PAGE_SIZE, formatTimeCursor);
    return {
      items: items.map((row) => ({ ...serializeTask(row), ...createTaskSnippet(row, terms) })),
      nextCursor,
    };
  });
}
