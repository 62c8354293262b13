import { defineRoomEvent } from '../../realtime/event-schemas.js';
import { roomMemberSchema } from '../rooms/schemas.js';

export const membershipEventSchemas = [
  defineRoomEvent('room.member.added', roomMemberSchema),
  defineRoomEvent('room.member.updated', roomMemberSchema),
  defineRoomEvent('room.member.removed', roomMemberSchema),
] as const;
