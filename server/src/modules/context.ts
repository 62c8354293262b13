import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import type { Logger } from 'pino';

import type { Config } from '../config.js';
import type { Database } from '../db/connection.js';
import type { Clock } from '../lib/clock.js';
import type { KeyedQueue } from '../lib/keyed-queue.js';
import type { Mailer } from '../mail/mailer.js';
import type { RealtimeHub } from '../realtime/realtime-hub.js';
import type { ObjectStore } from '../storage/object-store.js';
import type { UnloggedEvent } from './events.js';
import type { RoomEventListener } from './rooms/change-room.js';

/** The dependencies of every service function, route and job. */
export interface ServerContext {
  config: Config;
  database: Database;
  clock: Clock;
  logger: Logger;
  /** Null when `SMTP_URL` is not set. */
  mailer: Mailer | null;
  realtime: RealtimeHub<UnloggedEvent>;
  /** Holds ciphertext. Read and write it through `storage/encrypted-objects.ts`. */
  objectStore: ObjectStore;
  thumbnailQueue: KeyedQueue;
  roomWriteQueue: KeyedQueue;
  roomEventListeners: readonly RoomEventListener[];
}

/** On whose behalf a service function runs: a route's `request.actor`, or any user that a job or command acts for. */
export interface Actor {
  id: string;
  /** Set if `id` names a service account, which reaches only the rooms that it was added to and posts as a bot. */
  serviceAccountName?: string;
}

/** The type of a module's `routes.ts` export. */
export type RoutePlugin = FastifyPluginAsyncZod<{ context: ServerContext }>;
