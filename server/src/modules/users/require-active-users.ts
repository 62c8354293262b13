import { and, eq, inArray } from 'drizzle-orm';

import type { Queryable } from '../../db/connection.js';
import { users } from '../../db/schema/users.js';
import { ValidationError } from '../../lib/errors.js';

/** `field` is the input field that the error names. */
export async function requireActiveUsers(database: Queryable, userIds: string[], field: string): Promise<void> {
  const rows = await database
    .select({ id: users.id })
    .from(users)
    .where(and(inArray(users.id, userIds), eq(users.active, true)));
  const activeUserIds = new Set(rows.map((row) => row.id));
  const unknownUserId = userIds.find((userId) => !activeUserIds.has(userId));
  if (unknownUserId)
    throw new ValidationError(field, 'unknown_user', `${field}: "${unknownUserId}" is not an active user`);
}
