import { z } from 'zod';

import { DELIVERY_ERROR_CODES, webhookDeliveries } from '../../../db/schema/webhooks.js';
import { timestampSchema } from '../../../lib/schemas.js';
import { deliveryStatusSchema } from '../webhooks/schemas.js';

export const webhookDeliverySchema = z
  .object({
    id: z.uuid().describe('The `webhook-id` header of every attempt'),
    webhookId: z.uuid(),
    eventType: z.enum(webhookDeliveries.eventType.enumValues),
    payload: z.string().nullable().describe('The request body; null once its message, task or file is erased'),
    status: deliveryStatusSchema,
    attemptCount: z.int(),
    responseStatus: z.int().nullable().describe("The HTTP status of the last attempt's response"),
    errorCode: z.enum(DELIVERY_ERROR_CODES).nullable(),
    createdAt: timestampSchema,
    nextAttemptAt: timestampSchema.nullable(),
  })
  .meta({ id: 'WebhookDelivery' });

export type WebhookDelivery = z.infer<typeof webhookDeliverySchema>;
