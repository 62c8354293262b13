import { z } from 'zod';

import { connectionEventSchemas } from '../realtime/event-schemas.js';
import { agentEventSchemas } from './agents/events.js';
import { automationEventSchemas } from './automations/events.js';
import { botEventSchemas } from './bots/events.js';
import { fileEventSchemas } from './files/events.js';
import { membershipEventSchemas } from './membership/events.js';
import { messageEventSchemas } from './messages/events.js';
import { notificationEventSchemas } from './notifications/events.js';
import { retentionEventSchemas } from './retention/events.js';
import { roomEventSchemas } from './rooms/events.js';
import { taskEventSchemas } from './tasks/events.js';
import { teamEventSchemas } from './teams/events.js';
import { userEventSchemas } from './users/events.js';
import { workspaceEventSchemas } from './workspace/events.js';

export const realtimeEventSchema = z
  .discriminatedUnion('type', [
    ...connectionEventSchemas,
    // In module order.
    ...workspaceEventSchemas,
    ...userEventSchemas,
    ...teamEventSchemas,
    ...roomEventSchemas,
    ...notificationEventSchemas,
    ...fileEventSchemas,
    ...messageEventSchemas,
    ...taskEventSchemas,
    ...membershipEventSchemas,
    ...automationEventSchemas,
    ...agentEventSchemas,
    ...botEventSchemas,
    ...retentionEventSchemas,
  ])
  .meta({ id: 'RealtimeEvent', description: 'One frame of the WebSocket at `GET /realtime`' });

export type RealtimeEvent = z.infer<typeof realtimeEventSchema>;

/** An event in a room's log. */
export type RoomEvent = Extract<RealtimeEvent, { sequence: number }>;

export type UnloggedEvent = Exclude<RealtimeEvent, RoomEvent>;
