import { z } from 'zod';

import { defineRoomEvent } from '../../realtime/event-schemas.js';

// Access differs by member, so an event carries only the id and each client fetches what it may see.
const referenceSchema = z.object({ id: z.uuid() });

export const fileEventSchemas = [
  // A new file or a new version. For an attachment it follows the message that sends it.
  defineRoomEvent('file.uploaded', referenceSchema),
  defineRoomEvent('file.updated', referenceSchema),
  defineRoomEvent('file.deleted', referenceSchema),
  defineRoomEvent('folder.changed', referenceSchema),
] as const;
