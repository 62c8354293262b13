import { ConflictError } from '../../../lib/errors.js';
import type { List } from '../../../lib/schemas.js';
import type { ServerContext } from '../../context.js';
import { MODEL_LIST_TIMEOUT_MS, requestModelNames } from './model-client.js';
import { requireProviderSettings } from './read-provider.js';

export async function listModels(context: ServerContext): Promise<List<string>> {
  const settings = await requireProviderSettings(context);
  const items = await requestModelNames(settings, AbortSignal.timeout(MODEL_LIST_TIMEOUT_MS)).catch((error: Error) => {
    throw new ConflictError('model_unavailable', error.message);
  });
  return { items, nextCursor: null };
}
