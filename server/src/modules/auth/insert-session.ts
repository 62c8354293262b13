import type { Queryable } from '../../db/connection.js';
import { getSingleRow } from '../../db/rows.js';
import { sessions, type SessionRow } from '../../db/schema/sessions.js';
import { addMilliseconds, DAY_MS } from '../../lib/clock.js';
import { generateToken, hashToken } from '../../lib/tokens.js';

export const SESSION_LIFETIME_MS = 30 * DAY_MS;

interface NewSession extends Pick<SessionRow, 'userId' | 'signInMethod' | 'createdAt'> {
  deviceName?: string;
}

/** Returns the only copy of the token; the row holds its hash. */
export async function insertSession(
  database: Queryable,
  session: NewSession,
): Promise<{ id: string; token: string; expiresAt: Date }> {
  const token = generateToken();
  const expiresAt = addMilliseconds(session.createdAt, SESSION_LIFETIME_MS);
  const { id } = await database
    .insert(sessions)
    .values({ ...session, tokenHash: hashToken(token), refreshedAt: session.createdAt, expiresAt })
    .returning({ id: sessions.id })
    .then(getSingleRow);
  return { id, token, expiresAt };
}
