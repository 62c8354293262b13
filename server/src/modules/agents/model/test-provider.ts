import { and, eq, not } from 'drizzle-orm';

import { agentCapability, agents, modelProviders } from '../../../db/schema/agents.js';
import { SECOND_MS } from '../../../lib/clock.js';
import type { Actor, ServerContext } from '../../context.js';
import { createAgent } from '../manage-agents.js';
import { requestCompletion, requestModelNames } from './model-client.js';
import { convertToModelError, ModelError } from './model-error.js';
import { findProviderSettings, resolveApiKey } from './read-provider.js';
import type { ConnectionTest, ModelConnection } from './schemas.js';
import { runWithTimeout } from './run-with-timeout.js';

// Ollama abandons loading a model when the client disconnects, so a short timeout would never succeed.
// This one ends just before the HTTP server would close the admin's inactive connection.
const MODEL_LOAD_TIMEOUT_MS = 170 * SECOND_MS;

export const DEFAULT_AGENT = {
  name: 'Assistant',
  description: 'Summarises, answers and adds tasks',
  systemPrompt: 'You help a team keep track of its work. Be brief and specific.',
  capabilities: agentCapability.enumValues,
};

/** Skips the models that refuse a chat request, such as embedding models. */
async function findRespondingModel(
  connection: ModelConnection,
  models: string[],
  signal: AbortSignal,
): Promise<string> {
  let lastError: unknown = new ModelError('emptyAnswer');
  for (const model of models) {
    try {
      await requestCompletion({ connection, model, prompt: 'Reply with OK.', maxOutputTokens: 8, signal });
      return model;
    } catch (error) {
      lastError = error;
    }
  }
  throw lastError;
}

/** Acts once per provider, so an "Assistant" that an admin deleted does not come back. */
async function createDefaultAgent(context: ServerContext, actor: Actor, baseUrl: string, model: string): Promise<void> {
  const { rowCount } = await context.database
    .update(modelProviders)
    .set({ hasPassedTest: true })
    .where(and(eq(modelProviders.baseUrl, baseUrl), not(modelProviders.hasPassedTest)));
  if (!rowCount || (await context.database.$count(agents)) > 0) return;
  await createAgent(context, actor, { ...DEFAULT_AGENT, model });
}

/** Lists the models at an address and prompts one. The saved address's first success creates the default agent. */
export async function testModelProvider(
  context: ServerContext,
  actor: Actor,
  input: ModelConnection,
  shutdownSignal?: AbortSignal,
): Promise<ConnectionTest> {
  const connection = { baseUrl: input.baseUrl, apiKey: await resolveApiKey(context, input) };
  const result: ConnectionTest = { models: [], respondingModel: null, failureReason: null };
  await runWithTimeout(MODEL_LOAD_TIMEOUT_MS, shutdownSignal, async (signal) => {
    try {
      result.models = await requestModelNames(connection, signal);
      result.respondingModel = await findRespondingModel(connection, result.models, signal);
    } catch (error) {
      result.failureReason = convertToModelError(error, signal).reason;
    }
  });
  if (result.respondingModel) await createDefaultAgent(context, actor, input.baseUrl, result.respondingModel);
  return result;
}

export async function testSavedProvider(context: ServerContext, actor: Actor, signal: AbortSignal): Promise<void> {
  const settings = await findProviderSettings(context);
  if (settings) await testModelProvider(context, actor, settings, signal);
}
