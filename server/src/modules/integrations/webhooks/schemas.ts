import { z } from 'zod';

import { deliveryStatus, WEBHOOK_EVENT_TYPES, webhookDirection } from '../../../db/schema/webhooks.js';
import { idParamsSchema, idSchema, timestampSchema } from '../../../lib/schemas.js';
import { createTextSchema, nameSchema } from '../../../lib/text.js';

const directionSchema = z.enum(webhookDirection.enumValues);
const eventTypeSchema = z.enum(WEBHOOK_EVENT_TYPES).meta({ id: 'WebhookEventType' });

export const deliveryStatusSchema = z.enum(deliveryStatus.enumValues).meta({ id: 'WebhookDeliveryStatus' });

export const webhookSchema = z
  .object({
    id: z.uuid(),
    name: z.string(),
    direction: directionSchema,
    roomId: z.uuid().nullable().describe('Null for a private room that the caller is not in, as is its activity'),
    isAttached: z.boolean().describe('False after it was removed from its room, where it then does nothing'),
    targetUrl: z.string().nullable(),
    events: z.array(eventTypeSchema),
    enabled: z.boolean(),
    secretSuffix: z.string().describe("The secret's last four characters"),
    createdAt: timestampSchema,
    lastReceivedAt: timestampSchema.nullable().describe('When an incoming webhook last accepted a request'),
    lastDeliveryStatus: deliveryStatusSchema.nullable(),
  })
  .meta({ id: 'Webhook' });

export const issuedWebhookSchema = webhookSchema
  .extend({
    secret: z.string().describe('Returned only this once'),
    url: z.string().optional().describe('Where an incoming webhook receives requests'),
  })
  .meta({ id: 'IssuedWebhook' });

export const roomWebhookSchema = webhookSchema
  .pick({ id: true, name: true, direction: true, isAttached: true, events: true, enabled: true })
  .extend({ targetHost: z.string().nullable().describe("The target's path is omitted, as it can hold a secret") })
  .meta({ id: 'RoomWebhook' });

const webhookFieldsSchema = z.object({
  name: nameSchema,
  targetUrl: createTextSchema({ max: 2000 }).nullish().describe('An http or https URL. Required if outgoing.'),
  events: z
    .array(eventTypeSchema)
    .overwrite((events) => [...new Set(events)].sort())
    .optional()
    .describe('At least one is required if outgoing'),
});

export const createWebhookSchema = webhookFieldsSchema.extend({ direction: directionSchema, roomId: idSchema });

export const updateWebhookSchema = webhookFieldsSchema.extend({ enabled: z.boolean() }).partial();

export const roomWebhookParamsSchema = idParamsSchema.extend({ webhookId: idSchema });

export type Webhook = z.infer<typeof webhookSchema>;
export type IssuedWebhook = z.infer<typeof issuedWebhookSchema>;
export type RoomWebhook = z.infer<typeof roomWebhookSchema>;
export type CreateWebhookInput = z.infer<typeof createWebhookSchema>;
export type UpdateWebhookInput = z.infer<typeof updateWebhookSchema>;
