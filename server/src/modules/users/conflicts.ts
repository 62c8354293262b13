import { isUniqueViolation } from '../../db/errors.js';
import { USER_EMAIL_CONSTRAINT, USERNAME_CONSTRAINT } from '../../db/schema/users.js';
import { ConflictError } from '../../lib/errors.js';

export class EmailTakenError extends ConflictError {
  constructor() {
    super('email_taken', 'A user with this email already exists');
  }
}

/** Converts a unique violation on `users` to a 409, and rethrows any other error unchanged. */
export function rethrowUserConflict(error: unknown): never {
  if (isUniqueViolation(error, USER_EMAIL_CONSTRAINT)) throw new EmailTakenError();
  if (isUniqueViolation(error, USERNAME_CONSTRAINT)) {
    throw new ConflictError('username_taken', 'A user with this username already exists');
  }
  throw error;
}
