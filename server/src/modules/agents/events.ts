import { z } from 'zod';

import { defineTransientRoomEvent } from '../../realtime/event-schemas.js';
import { agentRunSchema } from './runs/schemas.js';

// Only the requester receives these.
export const agentEventSchemas = [
  defineTransientRoomEvent('agent.run.updated', agentRunSchema.omit({ prompt: true })),
  defineTransientRoomEvent(
    'agent.run.progress',
    z.object({
      runId: z.uuid(),
      offset: z.int().describe('The number of code points that precede `delta`'),
      delta: z.string(),
    }),
  ),
] as const;
