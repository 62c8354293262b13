import { eq, type SQL } from 'drizzle-orm';

import { apiTokens, serviceAccounts } from '../../../db/schema/api-tokens.js';
import { NotFoundError } from '../../../lib/errors.js';
import type { List } from '../../../lib/schemas.js';
import { matchAttachedAutomation, selectVisibleRoomIds } from '../../automations/read-room-automations.js';
import type { Actor, ServerContext } from '../../context.js';
import { requireRoomAccess } from '../../rooms/access.js';
import type { RoomServiceAccount, ServiceAccount } from './schemas.js';

async function readServiceAccounts({ database }: ServerContext, actor: Actor, condition?: SQL) {
  const rows = await database
    .select({ account: serviceAccounts, token: apiTokens, roomIds: selectVisibleRoomIds(serviceAccounts.id, actor) })
    .from(serviceAccounts)
    .leftJoin(apiTokens, eq(apiTokens.serviceAccountId, serviceAccounts.id))
    .where(condition)
    .orderBy(serviceAccounts.createdAt, serviceAccounts.name);
  return rows.map(({ account, token, roomIds }): ServiceAccount => ({
    id: account.id,
    name: account.name,
    roomIds,
    tokenSuffix: token?.tokenSuffix ?? null,
    createdAt: account.createdAt.toISOString(),
    lastUsedAt: token?.lastUsedAt?.toISOString() ?? null,
  }));
}

export async function listServiceAccounts(context: ServerContext, actor: Actor): Promise<List<ServiceAccount>> {
  return { items: await readServiceAccounts(context, actor), nextCursor: null };
}

export async function getServiceAccount(context: ServerContext, actor: Actor, id: string): Promise<ServiceAccount> {
  const [account] = await readServiceAccounts(context, actor, eq(serviceAccounts.id, id));
  if (!account) throw new NotFoundError('ServiceAccount', id);
  return account;
}

export async function listRoomServiceAccounts(
  { database }: ServerContext,
  actor: Actor,
  roomId: string,
): Promise<List<RoomServiceAccount>> {
  await requireRoomAccess(database, actor, roomId, 'read');
  const { id, name, createdAt } = serviceAccounts;
  const items = await database
    .select({ id, name, isAttached: matchAttachedAutomation(id, roomId) })
    .from(serviceAccounts)
    .orderBy(createdAt, name);
  return { items, nextCursor: null };
}
