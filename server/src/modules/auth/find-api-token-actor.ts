import { and, eq, sql } from 'drizzle-orm';

import { definePreparedStatement } from '../../db/prepared-statement.js';
import { apiTokens, serviceAccounts } from '../../db/schema/api-tokens.js';
import { users } from '../../db/schema/users.js';
import { MINUTE_MS } from '../../lib/clock.js';
import { hashToken } from '../../lib/tokens.js';
import type { AuthenticatedActor } from '../../plugins/authentication.js';
import type { ServerContext } from '../context.js';

// Keeps a busy token from causing a write per request.
const LAST_USED_RESOLUTION_MS = MINUTE_MS;

const getTokenStatement = definePreparedStatement((database) =>
  database
    .select({
      credentialId: apiTokens.id,
      scope: apiTokens.scope,
      lastUsedAt: apiTokens.lastUsedAt,
      user: { id: users.id, role: users.role },
      serviceAccount: { id: serviceAccounts.id, serviceAccountName: serviceAccounts.name },
    })
    .from(apiTokens)
    .leftJoin(users, and(eq(users.id, apiTokens.userId), eq(users.active, true)))
    .leftJoin(serviceAccounts, eq(serviceAccounts.id, apiTokens.serviceAccountId))
    .where(eq(apiTokens.tokenHash, sql.placeholder('tokenHash')))
    .prepare('find_api_token_actor'),
);

/** Returns the user or service account that owns `token`, and records the use. */
export async function findApiTokenActor(
  { database, clock }: ServerContext,
  token: string,
): Promise<AuthenticatedActor | undefined> {
  const [row] = await getTokenStatement(database).execute({ tokenHash: hashToken(token) });
  if (!row) return undefined;
  const { credentialId, scope, lastUsedAt, user, serviceAccount } = row;

  const currentTime = clock.getCurrentTime();
  if (!lastUsedAt || currentTime.getTime() - lastUsedAt.getTime() >= LAST_USED_RESOLUTION_MS) {
    await database.update(apiTokens).set({ lastUsedAt: currentTime }).where(eq(apiTokens.id, credentialId));
  }

  if (user) return { ...user, credentialId, grant: { kind: 'personal', scope } };
  if (!serviceAccount) return undefined;
  return { ...serviceAccount, role: 'member', credentialId, grant: { kind: 'serviceAccount', scope } };
}
