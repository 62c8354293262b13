import { cancelRevokedAgentRuns } from './agents/runs/finish-runs.js';
import { cancelRunsOfDetachedBot } from './bots/cancel-runs.js';
import { triggerBots } from './bots/trigger-bots.js';
import { pruneDeliveryLogs } from './integrations/outgoing/prune-delivery-logs.js';
import { queueWebhookDeliveries } from './integrations/outgoing/queue-deliveries.js';
import type { RoomEventListener } from './rooms/change-room.js';

/** How a module reacts to the events of earlier modules, typically by enqueuing a job. */
export const roomEventListeners: RoomEventListener[] = [
  // In module order.
  cancelRevokedAgentRuns,
  triggerBots,
  cancelRunsOfDetachedBot,
  pruneDeliveryLogs,
  queueWebhookDeliveries,
];
