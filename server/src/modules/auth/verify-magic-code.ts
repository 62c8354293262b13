import { and, eq, gt, lt } from 'drizzle-orm';

import { magicCodes } from '../../db/schema/sign-in.js';
import { users } from '../../db/schema/users.js';
import { UnauthorizedError } from '../../lib/errors.js';
import type { ServerContext } from '../context.js';
import { serializeUser } from '../users/read-users.js';
import { resetAccountAttempts } from './account-attempts.js';
import { hashMagicCode } from './codes.js';
import type { SignInResult, VerifyMagicCodeInput } from './schemas.js';
import { startSession, type ClientDetails } from './start-session.js';

const MAX_GUESSES = 5;

export async function verifyMagicCode(
  context: ServerContext,
  { email, code, ...client }: VerifyMagicCodeInput & ClientDetails,
): Promise<SignInResult> {
  // A wrong guess returns null instead of throwing, which would roll back the incremented guessCount.
  const result = await context.database.transaction(async (transaction) => {
    const [pending] = await transaction
      .select({ user: users, codeHash: magicCodes.codeHash, guessCount: magicCodes.guessCount })
      .from(magicCodes)
      .innerJoin(users, eq(users.id, magicCodes.userId))
      .where(
        and(
          eq(users.email, email),
          eq(users.active, true),
          gt(magicCodes.expiresAt, context.clock.getCurrentTime()),
          lt(magicCodes.guessCount, MAX_GUESSES),
        ),
      )
      .for('update', { of: magicCodes });
    if (!pending) return null;

    const codeCondition = eq(magicCodes.userId, pending.user.id);
    if (pending.codeHash !== hashMagicCode(context.config.encryptionKey, code)) {
      await transaction
        .update(magicCodes)
        .set({ guessCount: pending.guessCount + 1 })
        .where(codeCondition);
      return null;
    }

    await transaction.delete(magicCodes).where(codeCondition);
    await resetAccountAttempts(transaction, 'magicLink', email);
    return startSession(context, transaction, { user: serializeUser(pending.user), signInMethod: 'magicLink', client });
  });

  if (!result) throw new UnauthorizedError('invalid_code', 'code is incorrect, expired or already used');
  return result;
}
