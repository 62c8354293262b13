import { agentEventHandlers } from './agents/agent-events';
import { automationEventHandlers } from './automations/automation-events';
import { approvalEventHandlers } from './bots/approval-events';
import { fileEventHandlers } from './files/file-events';
import { collectionEventHandlers } from './messages/collection-events';
import { messageEventHandlers } from './messages/message-events';
import { typingEventHandlers } from './messages/typing-events';
import { notificationEventHandlers } from './notifications/notification-events';
import type { EventHandlers } from './realtime/event-handler';
import { retentionEventHandlers } from './retention/retention-events';
import { roomEventHandlers } from './rooms/room-events';
import { searchEventHandlers } from './search/search-events';
import { taskEventHandlers } from './tasks/task-events';
import { workspaceEventHandlers } from './workspace/workspace-events';

/** Several domains may handle the same event type; they run in this order. */
export const EVENT_HANDLERS: EventHandlers[] = [
  workspaceEventHandlers,
  roomEventHandlers,
  messageEventHandlers,
  collectionEventHandlers,
  typingEventHandlers,
  notificationEventHandlers,
  taskEventHandlers,
  fileEventHandlers,
  searchEventHandlers,
  automationEventHandlers,
  agentEventHandlers,
  approvalEventHandlers,
  retentionEventHandlers,
];
