import type { QueryClient } from '@tanstack/react-query';

import type { IssuedInvitation } from '../../types/accounts';
import type { User } from '../../types/users';
import { api } from '../client';
import { refreshQueries } from '../query-cache';
import { getInvitationsQuery } from './invitation-queries';

export interface InvitationResults {
  invitations: IssuedInvitation[];
  failures: { email: string; error: unknown }[];
}

/** Invites each of `emails`; one address failing does not affect the others. Never rejects. */
export async function createInvitations(
  queryClient: QueryClient,
  emails: string[],
  role: User['role'],
): Promise<InvitationResults> {
  const results: InvitationResults = { invitations: [], failures: [] };
  // Sequential, because the server may open an SMTP connection for each.
  for (const email of emails) {
    try {
      results.invitations.push(await api.post('/invitations', { body: { email, role } }));
    } catch (error) {
      results.failures.push({ email, error });
    }
  }
  void refreshQueries(queryClient, getInvitationsQuery().queryKey);
  return results;
}

/** Issues a new code and link, which replace the previous ones. */
export async function resendInvitation(queryClient: QueryClient, invitationId: string): Promise<IssuedInvitation> {
  const invitation = await api.post('/invitations/{id}/resend', { path: { id: invitationId } });
  await refreshQueries(queryClient, getInvitationsQuery().queryKey);
  return invitation;
}

export async function revokeInvitation(queryClient: QueryClient, invitationId: string): Promise<void> {
  await api.delete('/invitations/{id}', { path: { id: invitationId } });
  await refreshQueries(queryClient, getInvitationsQuery().queryKey);
}
