import { z } from 'zod';

import { createJobHandler, type JobHandler } from '../../jobs/handlers.js';
import { defineJob } from '../../jobs/queue.js';
import { idSchema } from '../../lib/schemas.js';
import type { ServerContext } from '../context.js';
import { promoteSuccessors } from './promote-successors.js';
import { reconcileTeamRooms } from './team-changes.js';

// A request that changes a user or a team updates the rooms itself, after its commit and one room at a time. It also
// enqueues one of these jobs, which completes the work if the request's process dies first.

export const promoteSuccessorsJob = defineJob({
  name: 'promote_successors',
  payloadSchema: z.object({ userId: idSchema }),
  maxAttempts: 10,
});

export const reconcileTeamRoomsJob = defineJob({
  name: 'reconcile_team_rooms',
  payloadSchema: z.object({ teamId: idSchema }),
  maxAttempts: 10,
});

export function createMembershipJobHandlers(context: ServerContext): JobHandler[] {
  return [
    createJobHandler(promoteSuccessorsJob, ({ userId }) => promoteSuccessors(context, userId)),
    createJobHandler(reconcileTeamRoomsJob, ({ teamId }) => reconcileTeamRooms(context, teamId)),
  ];
}
