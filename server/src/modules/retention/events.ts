import { z } from 'zod';

import { timestampSchema } from '../../lib/schemas.js';
import { defineRoomEvent } from '../../realtime/event-schemas.js';

export const retentionEventSchemas = [
  // Sent once per batch, in place of a `message.deleted` for each message.
  defineRoomEvent('messages.expired', z.object({ createdBefore: timestampSchema })),
] as const;
