import { defineRoomEvent } from '../../realtime/event-schemas.js';
import { approvalSchema } from './approvals/schemas.js';

export const botEventSchemas = [defineRoomEvent('approval.changed', approvalSchema)] as const;
