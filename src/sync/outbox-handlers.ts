import {
  deleteMessageHandler,
  editMessageHandler,
  sendMessageHandler,
  setReactionHandler,
} from './messages/message-outbox';
import type { OutboxHandler } from './outbox/outbox-handler';
import { advanceReadMarkerHandler, markUnreadHandler } from './rooms/read-marker-outbox';
import { createTaskHandler, deleteTaskHandler, moveTaskHandler, updateTaskHandler } from './tasks/task-outbox';

export const OUTBOX_HANDLERS: OutboxHandler[] = [
  sendMessageHandler,
  editMessageHandler,
  deleteMessageHandler,
  setReactionHandler,
  advanceReadMarkerHandler,
  markUnreadHandler,
  createTaskHandler,
  updateTaskHandler,
  moveTaskHandler,
  deleteTaskHandler,
];
