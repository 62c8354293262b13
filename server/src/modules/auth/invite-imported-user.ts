import { eq } from 'drizzle-orm';

import { invitations } from '../../db/schema/invitations.js';
import type { ServerContext } from '../context.js';
import { findClaimableUser } from '../users/claim-user.js';
import { issueInvitation } from './issue-invitation.js';

/** For the operator only: returns a new invitation URL, or undefined if `email` has no claimable account. Sends no mail. */
export function inviteImportedUser(context: ServerContext, email: string): Promise<string | undefined> {
  return context.database.transaction(async (transaction) => {
    const user = await findClaimableUser(transaction, email);
    if (!user) return undefined;

    const [previousInvitation] = await transaction.select().from(invitations).where(eq(invitations.email, email));
    const role = previousInvitation?.role ?? user.role;
    const { url } = await issueInvitation(context, transaction, {
      email,
      role,
      invitedBy: null,
      isForImportedUser: true,
    });
    return url;
  });
}
