import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import type { Logger } from 'pino';

import type { Config } from '../config.js';
import type { Database } from '../db/connection.js';
import type { Clock } from '../lib/clock.js';
import type { Mailer } from '../mail/mailer.js';

/** The dependencies of every service function, route and job. */
export interface ServerContext {
  config: Config;
  database: Database;
  clock: Clock;
  logger: Logger;
  /** Null when `SMTP_URL` is not set. */
  mailer: Mailer | null;
}

/** On whose behalf a service function runs: a route's `request.actor`, or any user that a job or command acts for. */
export interface Actor {
  id: string;
}

/** The type of a module's `routes.ts` export. */
export type RoutePlugin = FastifyPluginAsyncZod<{ context: ServerContext }>;
