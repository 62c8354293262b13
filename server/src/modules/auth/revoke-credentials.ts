import { eq, isNotNull } from 'drizzle-orm';

import type { Transaction } from '../../db/connection.js';
import { apiTokens } from '../../db/schema/api-tokens.js';
import { sessions } from '../../db/schema/sessions.js';
import { magicCodes } from '../../db/schema/sign-in.js';
import { recordAuditEvent } from '../audit/record-audit-event.js';
import type { Actor, ServerContext } from '../context.js';
import { lockUser } from '../users/read-users.js';

/** Deletes every credential of a user except the password. After commit, the caller closes the user's sockets. */
export async function deleteCredentials(transaction: Transaction, userId: string): Promise<void> {
  // Codes go first: this waits for a redemption in progress, whose new session the next statement then deletes.
  await transaction.delete(magicCodes).where(eq(magicCodes.userId, userId));
  await transaction.delete(sessions).where(eq(sessions.userId, userId));
  await transaction.delete(apiTokens).where(eq(apiTokens.userId, userId));
}

/** Signs one user out on every device. */
export async function revokeUserSessions(context: ServerContext, actor: Actor, userId: string): Promise<void> {
  await context.database.transaction(async (transaction) => {
    const user = await lockUser(transaction, userId);
    await deleteCredentials(transaction, userId);
    await recordAuditEvent(context, transaction, {
      action: 'user.sessionsRevoked',
      actorId: actor.id,
      targetId: userId,
      targetName: user.displayName,
    });
  });
  await context.realtime.reconcileUsers([userId]);
}

/** Signs every user out and returns the number of sessions ended. */
export async function revokeAllSessions(context: ServerContext): Promise<number> {
  const deletedSessions = await context.database.transaction(async (transaction) => {
    await recordAuditEvent(context, transaction, { action: 'workspace.sessionsRevoked', actorId: null });
    await transaction.delete(magicCodes);
    // A stolen session could have created a personal token.
    await transaction.delete(apiTokens).where(isNotNull(apiTokens.userId));
    return transaction.delete(sessions).returning({ userId: sessions.userId });
  });
  await context.realtime.reconcileUsers([...new Set(deletedSessions.map((session) => session.userId))]);
  return deletedSessions.length;
}
