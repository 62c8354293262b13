import { inArray } from 'drizzle-orm';

import type { Queryable } from '../../db/connection.js';
import { users } from '../../db/schema/users.js';

const MAX_NAME_COUNT = 5;
const nameListFormat = new Intl.ListFormat('en-GB');

/** Returns display names for a notice, such as "Priya Nair and Tom Reyes". A long list ends with "and 12 more". */
export async function formatUserNames(database: Queryable, userIds: string[]): Promise<string> {
  const rows = await database
    .select({ displayName: users.displayName })
    .from(users)
    .where(inArray(users.id, userIds))
    .orderBy(users.displayName)
    .limit(MAX_NAME_COUNT);
  const names = rows.map((row) => row.displayName);
  const omittedCount = userIds.length - names.length;
  return nameListFormat.format(omittedCount > 0 ? [...names, `${omittedCount} more`] : names);
}
