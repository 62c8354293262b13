import { and, eq, sql, type SQL } from 'drizzle-orm';

import type { Queryable, Transaction } from '../../db/connection.js';
import { roomAutomations } from '../../db/schema/automations.js';
import { roomMembers } from '../../db/schema/rooms.js';
import { users, type UserRow } from '../../db/schema/users.js';
import { ForbiddenError, NotFoundError } from '../../lib/errors.js';
import type { List } from '../../lib/schemas.js';
import type { Actor } from '../context.js';
import type { User } from './schemas.js';

const nameCollator = new Intl.Collator('en');

export const isActiveAdmin = and(eq(users.role, 'admin'), eq(users.active, true), eq(users.claimed, true));

export function serializeUser(row: UserRow): User {
  const { id, displayName, username, email, avatarFileId, role, active, claimed } = row;
  return {
    id,
    displayName,
    username,
    email,
    avatarFileId,
    role,
    active,
    claimed,
    createdAt: row.createdAt.toISOString(),
  };
}

export async function getUser(database: Queryable, userId: string): Promise<User> {
  const [row] = await database.select().from(users).where(eq(users.id, userId));
  if (!row) throw new NotFoundError('User', userId);
  return serializeUser(row);
}

/** Locks the user's row until the transaction ends, which orders sign-ins against changes to the account. */
export async function lockUser(transaction: Transaction, userId: string): Promise<UserRow> {
  const [row] = await transaction.select().from(users).where(eq(users.id, userId)).for('no key update');
  if (!row) throw new NotFoundError('User', userId);
  return row;
}

/** A user sees everyone. A service account sees only the members of its rooms. */
export function matchVisibleUsers(actor: Actor): SQL | undefined {
  if (!actor.serviceAccountName) return undefined;
  return sql`${users.id} in (
    select ${roomMembers.userId} from ${roomMembers} join ${roomAutomations} using (room_id)
    where ${roomAutomations.automationId} = ${actor.id}
  )`;
}

/** Throws unless the user is an active admin, and makes their demotion or deactivation wait for the transaction. */
export async function lockAdmin(transaction: Transaction, userId: string): Promise<void> {
  const { role, active } = await lockUser(transaction, userId);
  if (role !== 'admin' || !active) throw new ForbiddenError();
}

/** Returns the whole directory in one page. It includes deactivated users, whose messages still show their names. */
export async function listUsers(database: Queryable, condition?: SQL): Promise<List<User>> {
  const rows = await database.select().from(users).where(condition).orderBy(users.normalizedUsername);
  // Sorted here because the cluster's collation may be C, which puts "Åsa" and "bo" after "Zoe".
  rows.sort((first, second) => nameCollator.compare(first.displayName, second.displayName));
  return { items: rows.map(serializeUser), nextCursor: null };
}

export async function isAdmin(database: Queryable, userId: string): Promise<boolean> {
  return (await database.$count(users, and(eq(users.id, userId), isActiveAdmin))) > 0;
}
