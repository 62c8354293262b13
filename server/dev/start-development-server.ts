import { loadConfig, type Environment } from '../src/config.js';
import { createServerContext, type ContextOverrides } from '../src/create-context.js';
import { startServer, type RunningServer } from '../src/start-server.js';
import { createDatabaseIfMissing } from './database.js';
import { previewPlugin } from './preview-plugin.js';

const DEFAULT_ENVIRONMENT: Environment = {
  ENCRYPTION_KEY: Buffer.alloc(32, 'development').toString('base64'),
  LOG_LEVEL: 'warn',
};

/** Starts the real server with the preview's hooks. `environment` needs `DATABASE_URL` and `PUBLIC_URL`. */
export async function startDevelopmentServer(
  environment: Environment,
  overrides: ContextOverrides,
): Promise<RunningServer> {
  const config = loadConfig({ ...DEFAULT_ENVIRONMENT, ...environment });
  await createDatabaseIfMissing(config.databaseUrl);
  return startServer(createServerContext(config, overrides), [previewPlugin]);
}
