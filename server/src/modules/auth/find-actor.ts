import { and, eq, gt, sql } from 'drizzle-orm';

import { sessions } from '../../db/schema/sessions.js';
import { users } from '../../db/schema/users.js';
import { BatchQueue } from '../../lib/batch-queue.js';
import { hashToken } from '../../lib/tokens.js';
import type { AuthenticatedActor } from '../../plugins/authentication.js';
import type { ServerContext } from '../context.js';
import { findApiTokenActor } from './find-api-token-actor.js';
import { API_TOKEN_PREFIX } from './generate-api-token.js';

type ActorFinder = (token: string) => Promise<AuthenticatedActor | undefined>;

/** Returns the lookup behind every request. It is never cached, so a revocation applies at once in every process. */
export function createActorFinder(context: ServerContext): ActorFinder {
  const { database, clock } = context;
  const statement = database
    .select({ tokenHash: sessions.tokenHash, actor: { id: users.id, role: users.role, credentialId: sessions.id } })
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.userId))
    .where(
      and(
        sql`${sessions.tokenHash} = any(${sql.placeholder('tokenHashes')})`,
        gt(sessions.expiresAt, sql.placeholder('currentTime')),
        eq(users.active, true),
      ),
    )
    .prepare('find_session_actor');

  // Concurrent requests share one statement, which starts after all of them have arrived.
  const lookupQueue = new BatchQueue((tokenHashes: string[]) =>
    statement.execute({ tokenHashes, currentTime: clock.getCurrentTime() }),
  );

  return async (token) => {
    if (token.startsWith(API_TOKEN_PREFIX)) return findApiTokenActor(context, token);
    const tokenHash = hashToken(token);
    const rows = await lookupQueue.add(tokenHash);
    return rows.find((row) => row.tokenHash === tokenHash)?.actor;
  };
}
