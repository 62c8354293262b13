import { z } from 'zod';

import { defineTransientEvent } from '../../realtime/event-schemas.js';

export const notificationEventSchemas = [
  // Sent to one user when any of their notifications is created, changed or deleted.
  defineTransientEvent('notification.changed', z.object({})),
  defineTransientEvent('notification.preferences.updated', z.object({})),
] as const;
