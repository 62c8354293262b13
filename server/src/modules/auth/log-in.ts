import { eq } from 'drizzle-orm';

import { users } from '../../db/schema/users.js';
import { UnauthorizedError } from '../../lib/errors.js';
import { recordAuditEvent } from '../audit/record-audit-event.js';
import type { ServerContext } from '../context.js';
import { lockUser, serializeUser } from '../users/read-users.js';
import { countAccountAttempt, resetAccountAttempts } from './account-attempts.js';
import { verifyPassword } from './passwords.js';
import type { LogInInput, SignInResult } from './schemas.js';
import { startSession, type ClientDetails } from './start-session.js';

class InvalidCredentialsError extends UnauthorizedError {
  constructor() {
    super('invalid_credentials', 'email and password do not match an account');
  }
}

export async function logIn(context: ServerContext, input: LogInInput & ClientDetails): Promise<SignInResult> {
  const { email, password, ...client } = input;
  await countAccountAttempt(context, 'password', email);

  const [account] = await context.database.select().from(users).where(eq(users.email, email));
  const isPasswordCorrect = await verifyPassword(account?.passwordHash, password);
  if (!account) throw new InvalidCredentialsError();
  if (!isPasswordCorrect) {
    await recordAuditEvent(context, context.database, {
      action: 'user.signInFailed',
      actorId: null,
      targetId: account.id,
      targetName: account.displayName,
      ipAddress: client.ipAddress,
    });
    throw new InvalidCredentialsError();
  }

  return context.database.transaction(async (transaction) => {
    // Read again under a lock: a password change or deactivation during the hashing must not leave a session behind.
    const lockedAccount = await lockUser(transaction, account.id);
    if (lockedAccount.passwordHash !== account.passwordHash) throw new InvalidCredentialsError();
    if (!lockedAccount.active) throw new UnauthorizedError('account_deactivated', 'The account is deactivated');

    await resetAccountAttempts(transaction, 'password', email);
    return startSession(context, transaction, { user: serializeUser(lockedAccount), signInMethod: 'password', client });
  });
}
