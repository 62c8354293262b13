import { sql } from 'drizzle-orm';

import type { Queryable } from '../../db/connection.js';
import { getSingleRow } from '../../db/rows.js';
import { users } from '../../db/schema/users.js';
import { foldCase } from '../../lib/text.js';
import { rethrowUserConflict } from './conflicts.js';
import { serializeUser } from './read-users.js';
import type { User } from './schemas.js';
import { deriveUsername, findAvailableUsername } from './username.js';

export interface NewUser extends Omit<typeof users.$inferInsert, 'username' | 'normalizedUsername'> {
  /** Defaults to the local part of `email`, with a numeric suffix if that is taken. */
  username?: string;
}

export async function findDefaultUsername(database: Queryable, emailOrHandle: string): Promise<string> {
  const baseUsername = deriveUsername(emailOrHandle);
  const rows = await database
    .select({ normalizedUsername: users.normalizedUsername })
    .from(users)
    .where(sql`starts_with(${users.normalizedUsername}, ${foldCase(baseUsername)})`);
  return findAvailableUsername(baseUsername, new Set(rows.map((row) => row.normalizedUsername)));
}

export async function insertUser(database: Queryable, user: NewUser): Promise<User> {
  const username = user.username ?? (await findDefaultUsername(database, user.email));
  const rows = await database
    .insert(users)
    .values({ ...user, username, normalizedUsername: foldCase(username) })
    .returning()
    .catch(rethrowUserConflict);
  return serializeUser(getSingleRow(rows));
}
