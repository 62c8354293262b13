import { randomUUID } from 'node:crypto';

import { desc, eq } from 'drizzle-orm';

import type { Queryable, Transaction } from '../../db/connection.js';
import { getSingleRow } from '../../db/rows.js';
import { invitations, type InvitationRow } from '../../db/schema/invitations.js';
import { users } from '../../db/schema/users.js';
import { addMilliseconds, DAY_MS } from '../../lib/clock.js';
import { NotFoundError } from '../../lib/errors.js';
import type { List } from '../../lib/schemas.js';
import { recordAuditEvent } from '../audit/record-audit-event.js';
import type { Actor, ServerContext } from '../context.js';
import { findClaimableUser } from '../users/claim-user.js';
import { EmailTakenError } from '../users/conflicts.js';
import { lockAdmin } from '../users/read-users.js';
import { createInvitationUrl } from '../workspace/link-urls.js';
import { generateInvitationCode, hashInvitationCode } from './codes.js';
import type { CreateInvitationInput, Invitation, IssuedInvitation } from './schemas.js';
import { INVITATION_LIFETIME_DAYS, sendInvitationMail } from './send-invitation-mail.js';

function serializeInvitation({ id, email, role, invitedBy, createdAt, expiresAt }: InvitationRow): Invitation {
  return { id, email, role, invitedBy, createdAt: createdAt.toISOString(), expiresAt: expiresAt.toISOString() };
}

export async function listInvitations(database: Queryable): Promise<List<Invitation>> {
  const rows = await database.select().from(invitations).orderBy(desc(invitations.createdAt), invitations.email);
  return { items: rows.map(serializeInvitation), nextCursor: null };
}

/** Invites `email`. If it is already invited, that invitation gets a new code, because only a hash of the old one is kept. */
export async function createInvitation(
  context: ServerContext,
  actor: Actor,
  { email, role }: CreateInvitationInput,
): Promise<{ invitation: IssuedInvitation; isCreated: boolean }> {
  const newId = randomUUID();
  const code = generateInvitationCode();
  const createdAt = context.clock.getCurrentTime();
  const expiresAt = addMilliseconds(createdAt, INVITATION_LIFETIME_DAYS * DAY_MS);
  const values = { role, codeHash: hashInvitationCode(code), invitedBy: actor.id, expiresAt };

  const invitation = await context.database.transaction(async (transaction) => {
    await lockAdmin(transaction, actor.id);
    const hasAccount = (await transaction.$count(users, eq(users.email, email))) > 0;
    if (hasAccount && !(await findClaimableUser(transaction, email))) throw new EmailTakenError();
    const row = await transaction
      .insert(invitations)
      .values({ id: newId, email, createdAt, ...values })
      .onConflictDoUpdate({ target: invitations.email, set: values })
      .returning()
      .then(getSingleRow);
    await recordAuditEvent(context, transaction, {
      action: row.id === newId ? 'invitation.created' : 'invitation.resent',
      actorId: actor.id,
      targetId: row.id,
      targetName: email,
      details: { role },
    });
    return { ...serializeInvitation(row), code, url: createInvitationUrl(context.config, code) };
  });

  const isMailed = await sendInvitationMail(context, invitation);
  return { invitation: { ...invitation, isMailed }, isCreated: invitation.id === newId };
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
