import { z } from 'zod';

import { defineTransientEvent } from '../../realtime/event-schemas.js';

export const workspaceEventSchemas = [defineTransientEvent('workspace.changed', z.object({}))] as const;
