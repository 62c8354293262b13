import { and, eq, gt, type SQL } from 'drizzle-orm';

import { invitations } from '../../db/schema/invitations.js';
import { users } from '../../db/schema/users.js';
import { ValidationError } from '../../lib/errors.js';
import { recordAuditEvent } from '../audit/record-audit-event.js';
import type { ServerContext } from '../context.js';
import { claimUser, findClaimableUser } from '../users/claim-user.js';
import { findDefaultUsername, insertUser } from '../users/insert-user.js';
import { getWorkspace } from '../workspace/read-workspace.js';
import { hashInvitationCode } from './codes.js';
import { hashPassword } from './passwords.js';
import type { AcceptInvitationInput, InvitationPreview, SignInResult } from './schemas.js';
import { startSession, type ClientDetails } from './start-session.js';

class InvalidInvitationError extends ValidationError {
  constructor() {
    super('code', 'invalid_invitation', 'code is unknown, expired, revoked or already used');
  }
}

function matchValidCode({ clock }: ServerContext, code: string): SQL | undefined {
  return and(eq(invitations.codeHash, hashInvitationCode(code)), gt(invitations.expiresAt, clock.getCurrentTime()));
}

/** Describes an invitation to the holder of its code, without consuming it. */
export async function previewInvitation(context: ServerContext, code: string): Promise<InvitationPreview> {
  const [invitation] = await context.database
    .select({
      email: invitations.email,
      inviterName: users.displayName,
      isForImportedUser: invitations.isForImportedUser,
    })
    .from(invitations)
    .leftJoin(users, eq(users.id, invitations.invitedBy))
    .where(matchValidCode(context, code));
  if (!invitation) throw new InvalidInvitationError();

  const { email, inviterName, isForImportedUser } = invitation;
  const importedUser = await findClaimableUser(context.database, email);
  // They differ if the account was imported, or stopped being claimable, after the code was issued.
  if (isForImportedUser !== (importedUser !== undefined)) throw new InvalidInvitationError();

  const workspace = await getWorkspace(context);
  const username = importedUser?.username ?? (await findDefaultUsername(context.database, email));
  return { email, inviterName, username, workspaceName: workspace.name };
}

/**
 * Creates the account, or claims the imported one, and signs it in. A failure, such as a taken username, leaves the
 * invitation usable.
 */
export async function acceptInvitation(
  context: ServerContext,
  { code, displayName, username, password, ...client }: AcceptInvitationInput & ClientDetails,
): Promise<SignInResult> {
  const passwordHash = await hashPassword(password);
  const createdAt = context.clock.getCurrentTime();

  const result = await context.database.transaction(async (transaction) => {
    const [invitation] = await transaction.delete(invitations).where(matchValidCode(context, code)).returning();
    if (!invitation) throw new InvalidInvitationError();

    const { email, role } = invitation;
    const account = { email, role, displayName, username, passwordHash };
    // An admin has seen an ordinary code, so it must not claim an account that was imported since: insertUser throws.
    const user = invitation.isForImportedUser
      ? await claimUser(transaction, account)
      : await insertUser(transaction, { ...account, createdAt });
    if (!user) throw new InvalidInvitationError();

    await recordAuditEvent(context, transaction, { action: 'user.joined', actorId: user.id, details: { role } });
    return startSession(context, transaction, { user, signInMethod: 'invitation', client });
  });
  context.realtime.publishToWorkspace({ type: 'user.changed', data: { userId: result.user.id } });
  return result;
}
