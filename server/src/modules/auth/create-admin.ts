import { eq } from 'drizzle-orm';

import { users } from '../../db/schema/users.js';
import { recordAuditEvent } from '../audit/record-audit-event.js';
import type { ServerContext } from '../context.js';
import { insertUser } from '../users/insert-user.js';
import { serializeUser } from '../users/read-users.js';
import type { User } from '../users/schemas.js';
import { resetAccountAttempts } from './account-attempts.js';
import { hashPassword } from './passwords.js';
import { deleteCredentials } from './revoke-credentials.js';

interface CreateAdminInput {
  email: string;
  displayName: string;
  password: string;
}

/** Creates an admin. An existing account with that email becomes an active admin with this password and is signed out. */
export async function createOrResetAdmin(
  context: ServerContext,
  { email, displayName, password }: CreateAdminInput,
): Promise<{ user: User; isCreated: boolean }> {
  const values = { role: 'admin', active: true, claimed: true, passwordHash: await hashPassword(password) } as const;

  const result = await context.database.transaction(async (transaction) => {
    const [existingRow] = await transaction.update(users).set(values).where(eq(users.email, email)).returning();
    const user = existingRow
      ? serializeUser(existingRow)
      : await insertUser(transaction, { ...values, email, displayName, createdAt: context.clock.getCurrentTime() });

    await deleteCredentials(transaction, user.id);
    await resetAccountAttempts(transaction, 'password', email);
    await recordAuditEvent(context, transaction, {
      action: existingRow ? 'admin.passwordReset' : 'admin.created',
      actorId: null,
      targetId: user.id,
      targetName: user.displayName,
    });
    return { user, isCreated: !existingRow };
  });
  await context.realtime.reconcileUsers([result.user.id]);
  context.realtime.publishToWorkspace({ type: 'user.changed', data: { userId: result.user.id } });
  return result;
}
