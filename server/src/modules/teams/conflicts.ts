import { isUniqueViolation } from '../../db/errors.js';
import { TEAM_NAME_CONSTRAINT } from '../../db/schema/teams.js';
import { ConflictError } from '../../lib/errors.js';

/** Converts a unique violation on `teams` to a 409, and rethrows any other error unchanged. */
export function rethrowTeamConflict(error: unknown): never {
  if (isUniqueViolation(error, TEAM_NAME_CONSTRAINT)) {
    throw new ConflictError('team_name_taken', 'A team with this name already exists');
  }
  throw error;
}
