import { ConfigError } from '../config.js';
import { SECOND_MS } from './clock.js';

const SHUTDOWN_TIMEOUT_MS = 20 * SECOND_MS;

/** Ends the process after a fatal error. Only an unexpected error is printed with its stack trace. */
export function exitWithError(error: unknown): never {
  console.error(error instanceof ConfigError ? error.message : error);
  process.exit(1);
}

/** Calls `stop` once on SIGINT or SIGTERM and then exits. npm forwards a terminal's signal, so it can arrive twice. */
export function stopOnSignal(stop: () => Promise<void>): void {
  let isStopping = false;

  function handleSignal(): void {
    if (isStopping) return;
    isStopping = true;
    setTimeout(() => exitWithError(`Shutdown did not finish within ${SHUTDOWN_TIMEOUT_MS} ms`), SHUTDOWN_TIMEOUT_MS);
    stop().then(() => process.exit(0), exitWithError);
  }

  process.on('SIGINT', handleSignal);
  process.on('SIGTERM', handleSignal);
}
