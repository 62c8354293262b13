import type { Queryable } from '../../../db/connection.js';
import { modelProviders } from '../../../db/schema/agents.js';
import { decryptSecret } from '../../../lib/encryption.js';
import { ConflictError } from '../../../lib/errors.js';
import type { ServerContext } from '../../context.js';
import { DEFAULT_CONTEXT_TOKENS, type ModelConnection, type ModelProvider } from './schemas.js';

/** Holds the decrypted key, so it must not reach a response or a log. */
interface ProviderSettings extends ModelConnection {
  maxContextTokens: number;
}

export async function findProviderSettings(
  context: ServerContext,
  database: Queryable = context.database,
): Promise<ProviderSettings | undefined> {
  const [row] = await database.select().from(modelProviders);
  if (!row) return undefined;
  const apiKey = row.encryptedApiKey ? decryptSecret(context.config.encryptionKey, row.encryptedApiKey) : undefined;
  return { baseUrl: row.baseUrl, apiKey, maxContextTokens: row.maxContextTokens };
}

export async function requireProviderSettings(context: ServerContext, database?: Queryable): Promise<ProviderSettings> {
  const settings = await findProviderSettings(context, database);
  if (!settings) throw new ConflictError('model_not_configured', 'The workspace has no model provider');
  return settings;
}

export async function getModelProvider(context: ServerContext): Promise<ModelProvider> {
  const settings = await findProviderSettings(context);
  return {
    baseUrl: settings?.baseUrl ?? null,
    hasApiKey: Boolean(settings?.apiKey),
    maxContextTokens: settings?.maxContextTokens ?? DEFAULT_CONTEXT_TOKENS,
  };
}

/** Falls back to the saved key for its own origin only; otherwise an admin could read it at a server of their own. */
export async function resolveApiKey(
  context: ServerContext,
  { baseUrl, apiKey }: ModelConnection,
): Promise<string | undefined> {
  if (apiKey !== undefined) return apiKey;
  const settings = await findProviderSettings(context);
  return settings && new URL(settings.baseUrl).origin === new URL(baseUrl).origin ? settings.apiKey : undefined;
}
