import { z } from 'zod';

import { defineTransientEvent } from '../../realtime/event-schemas.js';

export const teamEventSchemas = [defineTransientEvent('team.changed', z.object({ teamId: z.uuid() }))] as const;
