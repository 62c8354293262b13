import { loadConfig } from '../config.js';
import { createServerContext, startServerContext, stopServerContext } from '../create-context.js';
import type { ServerContext } from '../modules/context.js';

/** Runs a command on the migrated database, whether or not a server is running. */
export async function withServerContext<Result>(
  callback: (context: ServerContext) => Promise<Result>,
): Promise<Result> {
  const context = createServerContext(loadConfig());
  await startServerContext(context);
  try {
    return await callback(context);
  } finally {
    await stopServerContext(context);
  }
}
