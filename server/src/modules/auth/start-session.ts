import type { Transaction } from '../../db/connection.js';
import type { SessionRow } from '../../db/schema/sessions.js';
import { recordAuditEvent } from '../audit/record-audit-event.js';
import type { ServerContext } from '../context.js';
import type { User } from '../users/schemas.js';
import { insertSession } from './insert-session.js';
import type { SignInResult } from './schemas.js';

/** Where a sign-in comes from, for the device list and the audit log. */
export interface ClientDetails {
  deviceName?: string;
  ipAddress?: string;
}

/** The last step of every sign-in method, once the credential has been verified. */
export async function startSession(
  context: ServerContext,
  transaction: Transaction,
  { user, signInMethod, client }: { user: User; signInMethod: SessionRow['signInMethod']; client: ClientDetails },
): Promise<SignInResult> {
  const deviceName = client.deviceName || undefined;
  const createdAt = context.clock.getCurrentTime();
  const { token, expiresAt } = await insertSession(transaction, {
    userId: user.id,
    signInMethod,
    deviceName,
    createdAt,
  });
  await recordAuditEvent(context, transaction, {
    action: 'user.signedIn',
    actorId: user.id,
    details: { signInMethod, deviceName: deviceName ?? null },
    ipAddress: client.ipAddress,
  });
  return { token, expiresAt: expiresAt.toISOString(), user };
}
