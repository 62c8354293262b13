import { z } from 'zod';

import { getMessageForErrorCode } from '../../../api/error-messages';
import { nameSchema } from '../../../lib/account-schemas';
import type { WebhookEventType } from '../../../types/integrations';

const eventsSchema = z.array(z.custom<WebhookEventType>());

/** Assumes https for an address without a scheme. The server decides whether the host is permitted. */
const targetUrlSchema = z
  .string()
  .trim()
  .overwrite((address) => (address.includes('://') ? address : `https://${address}`))
  .regex(/^https?:\/\/\S+$/i, getMessageForErrorCode('invalid_target'));

const incomingSchema = z.object({
  name: nameSchema,
  roomId: z.string().min(1, 'Choose a room').nullable(),
  targetUrl: z.string(),
  events: eventsSchema,
});

/** By direction. `roomId` is null when editing, because a webhook's room never changes. */
export const WEBHOOK_FORM_SCHEMAS = {
  in: incomingSchema,
  out: incomingSchema.extend({ targetUrl: targetUrlSchema, events: eventsSchema.min(1, 'Choose at least one event') }),
};

export type WebhookFormValues = z.infer<typeof incomingSchema>;
