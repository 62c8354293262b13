import { and, eq, ne } from 'drizzle-orm';

import { sessions } from '../../db/schema/sessions.js';
import { users, type UserRow } from '../../db/schema/users.js';
import { UnauthorizedError, ValidationError } from '../../lib/errors.js';
import { recordAuditEvent } from '../audit/record-audit-event.js';
import type { ServerContext } from '../context.js';
import { lockUser } from '../users/read-users.js';
import { countAccountAttempt, resetAccountAttempts } from './account-attempts.js';
import { hashPassword, verifyPassword } from './passwords.js';
import type { ChangePasswordInput } from './schemas.js';
import type { SessionActor } from './sessions.js';

async function requireCurrentPassword(context: ServerContext, user: UserRow, currentPassword = ''): Promise<void> {
  await countAccountAttempt(context, 'password', user.email);
  if (await verifyPassword(user.passwordHash, currentPassword)) return;
  // Not a 401, which would make the app sign out.
  throw new ValidationError('currentPassword', 'incorrect_password', 'currentPassword is missing or incorrect');
}

/** Sets the actor's password and signs out their other devices. */
export async function changePassword(
  context: ServerContext,
  actor: SessionActor,
  input: ChangePasswordInput,
): Promise<void> {
  const [session] = await context.database
    .select({ signInMethod: sessions.signInMethod, user: users })
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.userId))
    .where(eq(sessions.id, actor.credentialId));
  if (!session) throw new UnauthorizedError();
  // A magic link proves control of the mailbox, and is how a forgotten password is reset.
  if (session.signInMethod !== 'magicLink') await requireCurrentPassword(context, session.user, input.currentPassword);

  const passwordHash = await hashPassword(input.newPassword);
  await context.database.transaction(async (transaction) => {
    // A revocation during the hashing must win, or a stolen session could lock the account's owner out.
    await lockUser(transaction, actor.id);
    if (!(await transaction.$count(sessions, eq(sessions.id, actor.credentialId)))) throw new UnauthorizedError();

    await transaction.update(users).set({ passwordHash }).where(eq(users.id, actor.id));
    await transaction.delete(sessions).where(and(eq(sessions.userId, actor.id), ne(sessions.id, actor.credentialId)));
    await resetAccountAttempts(transaction, 'password', session.user.email);
    await recordAuditEvent(context, transaction, { action: 'user.passwordChanged', actorId: actor.id });
  });
  await context.realtime.reconcileUsers([actor.id]);
}
