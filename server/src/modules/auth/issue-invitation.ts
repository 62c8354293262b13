import { randomUUID } from 'node:crypto';

import type { Transaction } from '../../db/connection.js';
import { getSingleRow } from '../../db/rows.js';
import { invitations, type InvitationRow } from '../../db/schema/invitations.js';
import { addMilliseconds, DAY_MS } from '../../lib/clock.js';
import { recordAuditEvent } from '../audit/record-audit-event.js';
import type { ServerContext } from '../context.js';
import { createInvitationUrl } from '../workspace/link-urls.js';
import { generateInvitationCode, hashInvitationCode } from './codes.js';

export const INVITATION_LIFETIME_DAYS = 7;

/** Invites `email`. If it is already invited, that invitation gets a new code, because only a hash of the old one is kept. */
export async function issueInvitation(
  context: ServerContext,
  transaction: Transaction,
  { email, ...fields }: Pick<InvitationRow, 'email' | 'role' | 'invitedBy' | 'isForImportedUser'>,
): Promise<{ row: InvitationRow; code: string; url: string; isCreated: boolean }> {
  const newId = randomUUID();
  const code = generateInvitationCode();
  const createdAt = context.clock.getCurrentTime();
  const expiresAt = addMilliseconds(createdAt, INVITATION_LIFETIME_DAYS * DAY_MS);
  const values = { ...fields, codeHash: hashInvitationCode(code), expiresAt };

  const row = await transaction
    .insert(invitations)
    .values({ id: newId, email, createdAt, ...values })
    .onConflictDoUpdate({ target: invitations.email, set: values })
    .returning()
    .then(getSingleRow);
  const isCreated = row.id === newId;
  await recordAuditEvent(context, transaction, {
    action: isCreated ? 'invitation.created' : 'invitation.resent',
    actorId: row.invitedBy,
    targetId: row.id,
    targetName: email,
    details: { role: row.role },
  });
  return { row, code, url: createInvitationUrl(context.config, code), isCreated };
}
