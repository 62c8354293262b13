import { eq } from 'drizzle-orm';

import type { Transaction } from '../../db/connection.js';
import { users } from '../../db/schema/users.js';
import { workspaces } from '../../db/schema/workspace.js';
import { enqueueJob } from '../../jobs/queue.js';
import { ConflictError } from '../../lib/errors.js';
import { recordAuditEvent } from '../audit/record-audit-event.js';
import { expireInvitationsFrom } from '../auth/invitations.js';
import { deleteCredentials } from '../auth/revoke-credentials.js';
import type { Actor, ServerContext } from '../context.js';
import { promoteSuccessorsJob } from '../membership/jobs.js';
import { promoteSuccessors } from '../membership/promote-successors.js';
import { isActiveAdmin, lockAdmin, lockUser, serializeUser } from '../users/read-users.js';
import type { User } from '../users/schemas.js';
import type { UpdateUserInput } from './schemas.js';

async function requireActiveAdmin(transaction: Transaction): Promise<void> {
  if ((await transaction.$count(users, isActiveAdmin)) === 0) {
    throw new ConflictError('last_admin', 'Cannot demote or deactivate the only active admin');
  }
}

/** Changes a user's role, or deactivates or reactivates them. Deactivation keeps their content and memberships. */
export async function updateUser(
  context: ServerContext,
  actor: Actor,
  { userId, ...input }: UpdateUserInput & { userId: string },
): Promise<User> {
  const user = await context.database.transaction(async (transaction) => {
    // Locking the workspace row serializes these updates; otherwise the last two admins could demote each other at once.
    await transaction.select({ id: workspaces.id }).from(workspaces).for('no key update');
    await lockAdmin(transaction, actor.id);
    const current = await lockUser(transaction, userId);
    const { role = current.role, active = current.active } = input;

    await transaction.update(users).set({ role, active }).where(eq(users.id, userId));
    await requireActiveAdmin(transaction);
    if (!active) await deleteCredentials(transaction, userId);
    if (!active || role !== 'admin') await expireInvitationsFrom(context, transaction, userId);

    const auditFields = { actorId: actor.id, targetId: userId, targetName: current.displayName };
    if (role !== current.role) {
      await recordAuditEvent(context, transaction, { ...auditFields, action: 'user.roleChanged', details: { role } });
    }
    if (active !== current.active) {
      const action = active ? 'user.reactivated' : 'user.deactivated';
      await recordAuditEvent(context, transaction, { ...auditFields, action });
      await enqueueJob(transaction, promoteSuccessorsJob, { userId });
    }
    return serializeUser({ ...current, role, active });
  });

  await context.realtime.reconcileUsers([userId]);
  context.realtime.publishToWorkspace({ type: 'user.changed', data: { userId } });
  if (input.active !== undefined) await promoteSuccessors(context, userId);
  return user;
}
