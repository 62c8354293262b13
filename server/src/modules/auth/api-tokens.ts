import { and, desc, eq } from 'drizzle-orm';

import { getSingleRow } from '../../db/rows.js';
import { apiTokens, type ApiTokenRow } from '../../db/schema/api-tokens.js';
import { ConflictError, NotFoundError, UnauthorizedError } from '../../lib/errors.js';
import type { List } from '../../lib/schemas.js';
import { recordAuditEvent } from '../audit/record-audit-event.js';
import type { Actor, ServerContext } from '../context.js';
import { lockUser } from '../users/read-users.js';
import type { ApiToken, CreateApiTokenInput, IssuedApiToken } from './api-token-schemas.js';
import { generateApiToken } from './generate-api-token.js';

export const MAX_API_TOKENS_PER_USER = 20;

function serializeApiToken({ id, name, scope, tokenSuffix, createdAt, lastUsedAt }: ApiTokenRow): ApiToken {
  return {
    id,
    name,
    scope,
    tokenSuffix,
    createdAt: createdAt.toISOString(),
    lastUsedAt: lastUsedAt?.toISOString() ?? null,
  };
}

export async function listApiTokens({ database }: ServerContext, actor: Actor): Promise<List<ApiToken>> {
  const rows = await database
    .select()
    .from(apiTokens)
    .where(eq(apiTokens.userId, actor.id))
    .orderBy(desc(apiTokens.createdAt));
  return { items: rows.map(serializeApiToken), nextCursor: null };
}

export function createApiToken(
  context: ServerContext,
  actor: Actor,
  { name, scope }: CreateApiTokenInput,
): Promise<IssuedApiToken> {
  return context.database.transaction(async (transaction) => {
    // Without the lock, a token created during a deactivation would work again after a reactivation.
    const { active } = await lockUser(transaction, actor.id);
    if (!active) throw new UnauthorizedError();
    const tokenCount = await transaction.$count(apiTokens, eq(apiTokens.userId, actor.id));
    if (tokenCount >= MAX_API_TOKENS_PER_USER) {
      const detail = `tokenCount is ${tokenCount}, expected less than ${MAX_API_TOKENS_PER_USER}`;
      throw new ConflictError('too_many_api_tokens', detail);
    }

    const { token, columns } = generateApiToken(context.clock.getCurrentTime());
    const rows = await transaction
      .insert(apiTokens)
      .values({ ...columns, userId: actor.id, name, scope })
      .returning();
    await recordAuditEvent(context, transaction, { action: 'apiToken.created', actorId: actor.id, details: { scope } });
    return { ...serializeApiToken(getSingleRow(rows)), token };
  });
}

export function revokeApiToken(context: ServerContext, actor: Actor, tokenId: string): Promise<void> {
  return context.database.transaction(async (transaction) => {
    const { rowCount } = await transaction
      .delete(apiTokens)
      .where(and(eq(apiTokens.id, tokenId), eq(apiTokens.userId, actor.id)));
    if (!rowCount) throw new NotFoundError('ApiToken', tokenId);
    await recordAuditEvent(context, transaction, { action: 'apiToken.revoked', actorId: actor.id });
  });
}
