import { eq, inArray } from 'drizzle-orm';

import type { Transaction } from '../../db/connection.js';
import { teamMembers } from '../../db/schema/teams.js';
import { users } from '../../db/schema/users.js';
import { ValidationError } from '../../lib/errors.js';
import { MAX_TEAM_SIZE } from './schemas.js';

/** `memberIds` has no duplicates. Deactivated users are accepted, so that they keep their teams until reactivated. */
export async function replaceTeamMembers(transaction: Transaction, teamId: string, memberIds: string[]): Promise<void> {
  if (memberIds.length > MAX_TEAM_SIZE) {
    const detail = `memberCount is ${memberIds.length}, expected at most ${MAX_TEAM_SIZE}`;
    throw new ValidationError('memberIds', 'invalid_input', detail);
  }
  const unknownIdCount = memberIds.length - (await transaction.$count(users, inArray(users.id, memberIds)));
  if (unknownIdCount > 0) {
    throw new ValidationError('memberIds', 'unknown_user', `${unknownIdCount} of memberIds do not identify a user`);
  }

  await transaction.delete(teamMembers).where(eq(teamMembers.teamId, teamId));
  if (memberIds.length === 0) return;
  await transaction.insert(teamMembers).values(memberIds.map((userId) => ({ teamId, userId })));
}
