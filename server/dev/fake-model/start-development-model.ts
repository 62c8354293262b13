import { like } from 'drizzle-orm';

import type { Database } from '../../src/db/connection.js';
import { modelProviders } from '../../src/db/schema/agents.js';
import { FAKE_MODEL_PATH, FakeModelServer } from './fake-model-server.js';

/** Slow enough to watch an answer stream, and to cancel it. */
const WORD_DELAY_MS = 80;

/** Starts the fake model on a free port and returns its address. A workspace that used the fake before follows it. */
export async function startDevelopmentModel(database: Database): Promise<string> {
  const model = await new FakeModelServer().start();
  model.setBehavior({ wordDelayMs: WORD_DELAY_MS });
  await database
    .update(modelProviders)
    .set({ baseUrl: model.url })
    .where(like(modelProviders.baseUrl, `http://127.0.0.1:%${FAKE_MODEL_PATH}`));
  return model.url;
}
