import { z } from 'zod';

import { automationKind } from '../../db/schema/rooms.js';
import { defineRoomEvent, defineTransientEvent } from '../../realtime/event-schemas.js';

const automationReferenceSchema = z
  .object({ kind: z.enum(automationKind.enumValues).meta({ id: 'AutomationKind' }), id: z.uuid() })
  .meta({ id: 'AutomationReference', description: 'An agent, bot, service account or webhook' });

export type AutomationReference = z.infer<typeof automationReferenceSchema>;

export const automationEventSchemas = [
  defineRoomEvent('room.automation.attached', automationReferenceSchema),
  defineRoomEvent('room.automation.detached', automationReferenceSchema),
  // Sent to every user when an automation is created, edited or deleted.
  defineTransientEvent('automation.changed', automationReferenceSchema.pick({ kind: true })),
] as const;
