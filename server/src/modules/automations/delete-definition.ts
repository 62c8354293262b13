import { eq } from 'drizzle-orm';

import { agents } from '../../db/schema/agents.js';
import { serviceAccounts } from '../../db/schema/api-tokens.js';
import type { AutomationKind } from '../../db/schema/automations.js';
import { bots } from '../../db/schema/bots.js';
import { webhooks } from '../../db/schema/webhooks.js';
import type { Actor, ServerContext } from '../context.js';
import { detachFromAllRooms } from './detach-from-rooms.js';
import { createDefinitionWriter } from './write-definition.js';

const TABLES_BY_KIND = { agent: agents, bot: bots, serviceAccount: serviceAccounts, webhook: webhooks };

/** Detaches an automation from every room, which cancels its runs there, and then deletes it. */
export async function deleteDefinition(
  context: ServerContext,
  actor: Actor,
  kind: AutomationKind,
  { id, name }: { id: string; name: string },
): Promise<void> {
  const table = TABLES_BY_KIND[kind];
  const writeDefinition = createDefinitionWriter(kind);
  await detachFromAllRooms(context, { kind, id });
  await writeDefinition(context, actor, `${kind}.deleted`, async (database) => {
    await database.delete(table).where(eq(table.id, id));
    return { id, name };
  });
}
