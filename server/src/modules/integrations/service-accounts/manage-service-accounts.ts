import { eq } from 'drizzle-orm';

import type { Queryable } from '../../../db/connection.js';
import { getSingleRow } from '../../../db/rows.js';
import { apiTokens, serviceAccounts } from '../../../db/schema/api-tokens.js';
import { generateApiToken } from '../../auth/generate-api-token.js';
import { deleteDefinition } from '../../automations/delete-definition.js';
import { detachFromUnownedPrivateRooms } from '../../automations/detach-from-rooms.js';
import { createDefinitionWriter } from '../../automations/write-definition.js';
import { setAutomationAttached } from '../../automations/write-room-automations.js';
import type { Actor, ServerContext } from '../../context.js';
import { getServiceAccount } from './read-service-accounts.js';
import type { IssuedServiceAccount, ServiceAccount } from './schemas.js';

const kind = 'serviceAccount';
const writeServiceAccount = createDefinitionWriter(kind);

async function replaceToken({ clock }: ServerContext, database: Queryable, serviceAccountId: string): Promise<string> {
  const { token, columns } = generateApiToken(clock.getCurrentTime());
  await database
    .insert(apiTokens)
    .values({ ...columns, serviceAccountId, scope: 'write' })
    .onConflictDoUpdate({ target: apiTokens.serviceAccountId, set: columns });
  return token;
}

export async function createServiceAccount(
  context: ServerContext,
  actor: Actor,
  { name }: { name: string },
): Promise<IssuedServiceAccount> {
  const createdAt = context.clock.getCurrentTime();
  const { id, token } = await writeServiceAccount(context, actor, 'serviceAccount.created', async (database) => {
    const account = getSingleRow(await database.insert(serviceAccounts).values({ name, createdAt }).returning());
    return { ...account, token: await replaceToken(context, database, account.id) };
  });
  return { ...(await getServiceAccount(context, actor, id)), token };
}

export async function renameServiceAccount(
  context: ServerContext,
  actor: Actor,
  { id, name }: { id: string; name: string },
): Promise<ServiceAccount> {
  const account = await getServiceAccount(context, actor, id);
  return writeServiceAccount(context, actor, 'serviceAccount.renamed', async (database) => {
    await database.update(serviceAccounts).set({ name }).where(eq(serviceAccounts.id, id));
    return { ...account, name };
  });
}

/** The new token would let `actor` read every room that the account is in, so it first leaves others' private rooms. */
export async function issueServiceAccountToken(
  context: ServerContext,
  actor: Actor,
  id: string,
): Promise<IssuedServiceAccount> {
  const { name } = await getServiceAccount(context, actor, id);
  await detachFromUnownedPrivateRooms(context, actor, { kind, id, name });
  const { token } = await writeServiceAccount(context, actor, 'serviceAccount.tokenIssued', async (database) => ({
    id,
    name,
    token: await replaceToken(context, database, id),
  }));
  return { ...(await getServiceAccount(context, actor, id)), token };
}

export async function revokeServiceAccountToken(context: ServerContext, actor: Actor, id: string): Promise<void> {
  const account = await getServiceAccount(context, actor, id);
  await writeServiceAccount(context, actor, 'serviceAccount.tokenRevoked', async (database) => {
    await database.delete(apiTokens).where(eq(apiTokens.serviceAccountId, id));
    return account;
  });
}

/** Its messages, tasks and files stay. */
export async function deleteServiceAccount(context: ServerContext, actor: Actor, id: string): Promise<void> {
  const account = await getServiceAccount(context, actor, id);
  await deleteDefinition(context, actor, kind, account);
}

export async function setServiceAccountAttached(
  context: ServerContext,
  actor: Actor,
  input: { roomId: string; id: string; isAttached: boolean },
): Promise<void> {
  await getServiceAccount(context, actor, input.id);
  await setAutomationAttached(context, actor, { ...input, kind });
}
