import { and, eq, gt, sql } from 'drizzle-orm';

import { sessions } from '../../db/schema/sessions.js';
import { users } from '../../db/schema/users.js';
import { hashToken } from '../../lib/tokens.js';
import type { AuthenticatedActor } from '../../plugins/authentication.js';
import type { ServerContext } from '../context.js';

type ActorFinder = (token: string) => Promise<AuthenticatedActor | undefined>;

/** Returns the lookup behind every request. It is never cached, so a revocation applies at once in every process. */
export function createActorFinder({ database, clock }: ServerContext): ActorFinder {
  const statement = database
    .select({ id: users.id, role: users.role, sessionId: sessions.id })
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.userId))
    .where(
      and(
        eq(sessions.tokenHash, sql.placeholder('tokenHash')),
        gt(sessions.expiresAt, sql.placeholder('currentTime')),
        eq(users.active, true),
      ),
    )
    .prepare('find_session_actor');

  return async (token) => {
    const [actor] = await statement.execute({ tokenHash: hashToken(token), currentTime: clock.getCurrentTime() });
    return actor;
  };
}
