import { eq } from 'drizzle-orm';

import { getSingleRow } from '../../db/rows.js';
import { users } from '../../db/schema/users.js';
import { foldCase } from '../../lib/text.js';
import type { Actor, ServerContext } from '../context.js';
import { rethrowUserConflict } from './conflicts.js';
import { getUser, serializeUser } from './read-users.js';
import type { UpdateProfileInput, User } from './schemas.js';

export async function updateProfile(context: ServerContext, actor: Actor, input: UpdateProfileInput): Promise<User> {
  const { displayName, username } = input;
  if (!displayName && !username) return getUser(context.database, actor.id);

  const rows = await context.database
    .update(users)
    .set({ displayName, username, normalizedUsername: username && foldCase(username) })
    .where(eq(users.id, actor.id))
    .returning()
    .catch(rethrowUserConflict);
  context.realtime.publishToWorkspace({ type: 'user.changed', data: { userId: actor.id } });
  return serializeUser(getSingleRow(rows));
}
