import type { JobHandler } from '../jobs/handlers.js';
import { createAuthJobHandlers } from './auth/jobs.js';
import type { ServerContext } from './context.js';

export function createJobHandlers(context: ServerContext): JobHandler[] {
  return [
    // In module order.
    ...createAuthJobHandlers(context),
  ];
}
