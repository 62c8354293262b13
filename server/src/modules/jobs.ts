import type { JobHandler } from '../jobs/handlers.js';
import { createAgentJobHandlers } from './agents/jobs.js';
import { createAuthJobHandlers } from './auth/jobs.js';
import { createBotJobHandlers } from './bots/jobs.js';
import type { ServerContext } from './context.js';
import { createFileJobHandlers } from './files/jobs.js';
import { createIntegrationJobHandlers } from './integrations/jobs.js';
import { createMembershipJobHandlers } from './membership/jobs.js';
import { createNotificationJobHandlers } from './notifications/jobs.js';
import { createRetentionJobHandlers } from './retention/jobs.js';
import { createRoomJobHandlers } from './rooms/jobs.js';

export function createJobHandlers(context: ServerContext): JobHandler[] {
  return [
    // In module order.
    ...createAuthJobHandlers(context),
    ...createRoomJobHandlers(context),
    ...createNotificationJobHandlers(context),
    ...createFileJobHandlers(context),
    ...createMembershipJobHandlers(context),
    ...createAgentJobHandlers(context),
    ...createBotJobHandlers(context),
    ...createIntegrationJobHandlers(context),
    ...createRetentionJobHandlers(context),
  ];
}
