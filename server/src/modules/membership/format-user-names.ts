import type { Queryable } from '../../db/connection.js';
import { getUser } from '../users/read-users.js';

const MAX_NAME_COUNT = 5;
const nameListFormat = new Intl.ListFormat('en-GB');

/** Returns display names for a notice, such as "Priya Nair and Tom Reyes". A long list ends with "and 12 more". */
export async function formatUserNames(database: Queryable, userIds: string[]): Promise<string> {
  const names: string[] = [];
  for (const userId of userIds.slice(0, MAX_NAME_COUNT)) names.push((await getUser(database, userId)).displayName);
  const omittedCount = userIds.length - names.length;
  return nameListFormat.format(omittedCount > 0 ? [...names, `${omittedCount} more`] : names);
}
