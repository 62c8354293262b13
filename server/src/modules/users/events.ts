import { z } from 'zod';

import { defineTransientEvent } from '../../realtime/event-schemas.js';

export const userEventSchemas = [defineTransientEvent('user.changed', z.object({ userId: z.uuid() }))] as const;
