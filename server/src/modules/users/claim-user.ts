import { and, eq, type SQL } from 'drizzle-orm';

import type { Queryable } from '../../db/connection.js';
import { users } from '../../db/schema/users.js';
import { foldCase } from '../../lib/text.js';
import { rethrowUserConflict } from './conflicts.js';
import type { NewUser } from './insert-user.js';
import { serializeUser } from './read-users.js';
import type { User } from './schemas.js';

function matchClaimableUser(email: string): SQL | undefined {
  return and(eq(users.email, email), eq(users.claimed, false), eq(users.active, true));
}

/** Returns the imported account that an invitation to `email` hands over. */
export async function findClaimableUser(database: Queryable, email: string): Promise<User | undefined> {
  const [row] = await database.select().from(users).where(matchClaimableUser(email));
  return row && serializeUser(row);
}

/** Makes the imported account of `email` an ordinary one. Returns undefined if there is none. */
export async function claimUser(
  database: Queryable,
  { email, username, ...fields }: Omit<NewUser, 'createdAt'>,
): Promise<User | undefined> {
  const [row] = await database
    .update(users)
    .set({ ...fields, username, normalizedUsername: username && foldCase(username), claimed: true })
    .where(matchClaimableUser(email))
    .returning()
    .catch(rethrowUserConflict);
  return row && serializeUser(row);
}
