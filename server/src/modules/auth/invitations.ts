import { desc, eq } from 'drizzle-orm';

import type { Queryable, Transaction } from '../../db/connection.js';
import { invitations, type InvitationRow } from '../../db/schema/invitations.js';
import { users } from '../../db/schema/users.js';
import { NotFoundError } from '../../lib/errors.js';
import type { List } from '../../lib/schemas.js';
import { recordAuditEvent } from '../audit/record-audit-event.js';
import type { Actor, ServerContext } from '../context.js';
import { findClaimableUser } from '../users/claim-user.js';
import { EmailTakenError } from '../users/conflicts.js';
import { lockAdmin } from '../users/read-users.js';
import { issueInvitation } from './issue-invitation.js';
import type { CreateInvitationInput, Invitation, IssuedInvitation } from './schemas.js';
import { sendInvitationMail } from './send-invitation-mail.js';

function serializeInvitation({ id, email, role, invitedBy, createdAt, expiresAt }: InvitationRow): Invitation {
  return { id, email, role, invitedBy, createdAt: createdAt.toISOString(), expiresAt: expiresAt.toISOString() };
}

export async function listInvitations(database: Queryable): Promise<List<Invitation>> {
  const rows = await database.select().from(invitations).orderBy(desc(invitations.createdAt), invitations.email);
  return { items: rows.map(serializeInvitation), nextCursor: null };
}

/**
 * Issues and mails an invitation. For an imported account, `code` and `url` are null, because the admin could accept
 * the invitation and read that user's private rooms.
 */
export async function createInvitation(
  context: ServerContext,
  actor: Actor,
  { email, role }: CreateInvitationInput,
): Promise<{ invitation: IssuedInvitation; isCreated: boolean }> {
  const { row, code, url, isCreated } = await context.database.transaction(async (transaction) => {
    await lockAdmin(transaction, actor.id);
    const hasAccount = (await transaction.$count(users, eq(users.email, email))) > 0;
    const isForImportedUser = (await findClaimableUser(transaction, email)) !== undefined;
    if (hasAccount && !isForImportedUser) throw new EmailTakenError();
    return issueInvitation(context, transaction, { email, role, invitedBy: actor.id, isForImportedUser });
  });

  const isMailed = await sendInvitationMail(context, actor, { id: row.id, email, code, url });
  const credentials = row.isForImportedUser ? { code: null, url: null } : { code, url };
  return { invitation: { ...serializeInvitation(row), ...credentials, isMailed }, isCreated };
}

export async function resendInvitation(
  context: ServerContext,
  actor: Actor,
  invitationId: string,
): Promise<IssuedInvitation> {
  const [row] = await context.database.select().from(invitations).where(eq(invitations.id, invitationId));
  if (!row) throw new NotFoundError('Invitation', invitationId);
  const { invitation } = await createInvitation(context, actor, row);
  return invitation;
}

export async function revokeInvitation(context: ServerContext, actor: Actor, invitationId: string): Promise<void> {
  await context.database.transaction(async (transaction) => {
    const [row] = await transaction.delete(invitations).where(eq(invitations.id, invitationId)).returning();
    if (!row) throw new NotFoundError('Invitation', invitationId);
    await recordAuditEvent(context, transaction, {
      action: 'invitation.revoked',
      actorId: actor.id,
      targetId: row.id,
      targetName: row.email,
    });
  });
}

/** A former admin has seen these codes and could use one to get back in. Another admin can resend the invitations. */
export async function expireInvitationsFrom(
  context: ServerContext,
  transaction: Transaction,
  inviterId: string,
): Promise<void> {
  await transaction
    .update(invitations)
    .set({ expiresAt: context.clock.getCurrentTime() })
    .where(eq(invitations.invitedBy, inviterId));
}
