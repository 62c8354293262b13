import { sql } from 'drizzle-orm';
import { z } from 'zod';

import { agents, modelProviders } from '../../../db/schema/agents.js';
import { bots } from '../../../db/schema/bots.js';
import { defineJob, enqueueJob } from '../../../jobs/queue.js';
import { encryptSecret } from '../../../lib/encryption.js';
import { recordAuditEvent } from '../../audit/record-audit-event.js';
import { detachFromUnownedPrivateRooms } from '../../automations/detach-from-rooms.js';
import { announceAutomationChange } from '../../automations/write-room-automations.js';
import type { Actor, ServerContext } from '../../context.js';
import { getModelProvider, resolveApiKey } from './read-provider.js';
import { DEFAULT_CONTEXT_TOKENS, type ModelProvider, type SaveModelProviderInput } from './schemas.js';

export const testSavedProviderJob = defineJob({
  name: 'test_saved_model_provider',
  payloadSchema: z.object({ actorId: z.uuid() }),
  maxAttempts: 3,
});

/** A bot asks its agent unattended, so no member would see the new host before a private room's messages went there. */
async function detachBotsThatAskAgents(context: ServerContext, actor: Actor): Promise<void> {
  const askingBots = await context.database
    .select({ id: bots.id, name: bots.name })
    .from(bots)
    .where(sql`${bots.actions} @> '[{"kind": "runAgent"}]'`);
  for (const bot of askingBots) {
    await detachFromUnownedPrivateRooms(context, actor, { kind: 'bot', ...bot }, 'changed the model that it asks');
  }
}

export async function saveModelProvider(
  context: ServerContext,
  actor: Actor,
  input: SaveModelProviderInput,
): Promise<ModelProvider> {
  const { baseUrl, maxContextTokens = DEFAULT_CONTEXT_TOKENS } = input;
  const apiKey = await resolveApiKey(context, input);
  const encryptedApiKey = apiKey ? encryptSecret(context.config.encryptionKey, apiKey) : null;
  const fields = { baseUrl, encryptedApiKey, maxContextTokens };
  const previousProvider = await getModelProvider(context);
  if (baseUrl !== previousProvider.baseUrl) await detachBotsThatAskAgents(context, actor);

  await context.database.transaction(async (database) => {
    await database.insert(modelProviders).values(fields).onConflictDoUpdate({ target: modelProviders.id, set: fields });
    await recordAuditEvent(context, database, {
      action: 'modelProvider.updated',
      actorId: actor.id,
      targetName: baseUrl,
    });
    // The test that creates the default agent is a job, because loading a model can take minutes.
    if ((await database.$count(agents)) === 0) await enqueueJob(database, testSavedProviderJob, { actorId: actor.id });
  });
  announceAutomationChange(context, 'agent');
  return getModelProvider(context);
}

/** Agents stay in their rooms, and cannot be asked until a provider is saved again. */
export async function deleteModelProvider(context: ServerContext, actor: Actor): Promise<void> {
  await context.database.transaction(async (database) => {
    const [provider] = await database.delete(modelProviders).returning();
    if (!provider) return;
    await recordAuditEvent(context, database, {
      action: 'modelProvider.deleted',
      actorId: actor.id,
      targetName: provider.baseUrl,
    });
  });
  announceAutomationChange(context, 'agent');
}
