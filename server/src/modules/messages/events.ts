import { z } from 'zod';

import { defineRoomEvent, defineTransientEvent, defineTransientRoomEvent } from '../../realtime/event-schemas.js';
import { messageSchema, readMarkerSchema } from './schemas.js';

export const messageEventSchemas = [
  defineRoomEvent('message.created', messageSchema),
  defineRoomEvent('message.updated', messageSchema),
  defineRoomEvent('message.deleted', messageSchema),
  defineRoomEvent('reaction.changed', messageSchema),
  defineTransientRoomEvent('read.marker.updated', readMarkerSchema),
  defineTransientRoomEvent('typing.started', z.object({ userId: z.uuid(), threadParentId: z.uuid().nullable() })),
  defineTransientEvent('saved.message.changed', z.object({ messageId: z.uuid(), isSaved: z.boolean() })),
] as const;
