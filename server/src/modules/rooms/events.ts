import { z } from 'zod';

import { defineRoomEvent, defineTransientRoomEvent } from '../../realtime/event-schemas.js';
import { roomPreferencesSchema, roomSchema } from './schemas.js';

export const roomEventSchemas = [
  defineRoomEvent('room.updated', roomSchema),
  defineTransientRoomEvent('room.preferences.updated', roomPreferencesSchema),
  // Sent to every user when a channel is created, edited or deleted.
  defineTransientRoomEvent('channel.changed', z.object({})),
] as const;
