import { loadConfig } from './config.js';
import { createServerContext } from './create-context.js';
import { exitWithError, stopOnSignal } from './lib/process.js';
import { startServer } from './start-server.js';

try {
  const server = await startServer(createServerContext(loadConfig()));
  stopOnSignal(server.stop);
} catch (error) {
  exitWithError(error);
}
