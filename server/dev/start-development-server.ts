import { loadConfig, type Environment } from '../src/config.js';
import { createServerContext, type ContextOverrides } from '../src/create-context.js';
import { startServer, type RunningServer } from '../src/start-server.js';
import { createDatabaseIfMissing } from './database.js';
import { DEVELOPMENT_ENVIRONMENT } from './environment.js';
import { fakeWebhookTargetPlugin } from './fake-webhook-target.js';
import { previewPlugin } from './preview-plugin.js';

export const DEVELOPMENT_PLUGINS = [previewPlugin, fakeWebhookTargetPlugin];

/** Starts the real server with the preview's hooks. `environment` needs only `DATABASE_URL`. */
export async function startDevelopmentServer(
  environment: Environment,
  overrides: ContextOverrides,
): Promise<RunningServer> {
  const config = loadConfig({ ...DEVELOPMENT_ENVIRONMENT, ...environment });
  await createDatabaseIfMissing(config.databaseUrl);
  return startServer(createServerContext(config, overrides), DEVELOPMENT_PLUGINS);
}
