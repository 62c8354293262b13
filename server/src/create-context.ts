import type { Config } from './config.js';
import { createDatabase } from './db/connection.js';
import { migrateDatabase } from './db/migrate.js';
import { systemClock } from './lib/clock.js';
import { KeyedQueue } from './lib/keyed-queue.js';
import { createLogger } from './lib/logger.js';
import { createSmtpMailer } from './mail/mailer.js';
import type { ServerContext } from './modules/context.js';
import { roomEventListeners } from './modules/room-event-listeners.js';
import { initializeWorkspace } from './modules/workspace/initialize-workspace.js';
import { RealtimeHub } from './realtime/realtime-hub.js';
import { createObjectStore } from './storage/create-object-store.js';

/** The dependencies that an entry point may replace. */
export type ContextOverrides = Partial<Pick<ServerContext, 'clock' | 'database' | 'logger' | 'mailer'>>;

/** Wires the dependencies together without opening a connection. */
export function createServerContext(config: Config, overrides: ContextOverrides = {}): ServerContext {
  const {
    clock = systemClock,
    logger = createLogger(config.logLevel),
    mailer = config.smtp && createSmtpMailer(config.smtp),
    database = createDatabase(config.databaseUrl, logger),
  } = overrides;
  return {
    config,
    database,
    clock,
    logger,
    mailer,
    realtime: new RealtimeHub({ config, database, clock, logger }),
    objectStore: createObjectStore(config.storage),
    thumbnailQueue: new KeyedQueue(),
    roomWriteQueue: new KeyedQueue(),
    roomEventListeners,
  };
}

/** Brings the database up to date and opens the long-lived connections. */
export async function startServerContext(context: ServerContext): Promise<void> {
  await migrateDatabase(context.config.databaseUrl);
  await initializeWorkspace(context);
}

/** Ends the context's background work and leaves its connection pool open. */
export async function drainServerContext(context: ServerContext): Promise<void> {
  // A write whose client has disconnected can still be queued after the HTTP server has closed.
  await context.roomWriteQueue.drain();
  await context.realtime.close();
}

export async function stopServerContext(context: ServerContext): Promise<void> {
  await drainServerContext(context);
  await context.database.$client.end();
}
