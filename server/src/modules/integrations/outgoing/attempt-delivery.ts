import { eq } from 'drizzle-orm';
import { z } from 'zod';

import type { Queryable } from '../../../db/connection.js';
import { webhookDeliveries, webhooks, type WebhookDeliveryRow, type WebhookRow } from '../../../db/schema/webhooks.js';
import { defineJob, enqueueJob } from '../../../jobs/queue.js';
import { addMilliseconds, HOUR_MS, MINUTE_MS, SECOND_MS } from '../../../lib/clock.js';
import { decryptSecret } from '../../../lib/encryption.js';
import { announceAutomationChange } from '../../automations/write-room-automations.js';
import type { ServerContext } from '../../context.js';
import { sendSignedRequest, type AttemptResult } from './send-signed-request.js';

export const RETRY_DELAYS_MS = [
  5 * SECOND_MS,
  30 * SECOND_MS,
  5 * MINUTE_MS,
  30 * MINUTE_MS,
  2 * HOUR_MS,
  8 * HOUR_MS,
  14 * HOUR_MS,
];

const REQUEST_TIMEOUT_MS = 10 * SECOND_MS;
const HTTP_STATUS_GONE = 410;

export const deliverWebhookJob = defineJob({
  name: 'deliver_webhook',
  payloadSchema: z.object({ deliveryId: z.uuid() }),
  // These attempts cover our own errors. A failed request schedules a new job, by `RETRY_DELAYS_MS`.
  maxAttempts: 5,
});

interface DeliveryWithWebhook {
  delivery: WebhookDeliveryRow;
  webhook: WebhookRow;
}

/** A webhook has its own queue, so a slow target occupies one worker and delays no other job. */
export function enqueueAttempt(
  database: Queryable,
  { id, webhookId }: Pick<WebhookDeliveryRow, 'id' | 'webhookId'>,
  runAt?: Date,
): Promise<void> {
  return enqueueJob(database, deliverWebhookJob, { deliveryId: id }, { runAt, queueName: `webhook:${webhookId}` });
}

/** Checks no access. */
export async function findDelivery(database: Queryable, deliveryId: string): Promise<DeliveryWithWebhook | undefined> {
  const [row] = await database
    .select({ delivery: webhookDeliveries, webhook: webhooks })
    .from(webhookDeliveries)
    .innerJoin(webhooks, eq(webhooks.id, webhookDeliveries.webhookId))
    .where(eq(webhookDeliveries.id, deliveryId));
  return row;
}

async function updateDelivery(database: Queryable, id: string, changes: Partial<WebhookDeliveryRow>): Promise<void> {
  await database.update(webhookDeliveries).set(changes).where(eq(webhookDeliveries.id, id));
}

function getStatusAfterAttempt({ errorCode }: AttemptResult, retryAt: Date | null) {
  if (!errorCode) return { status: 'delivered', nextAttemptAt: null } as const;
  return { status: retryAt ? 'retrying' : 'failed', nextAttemptAt: retryAt } as const;
}

/** Sends the delivery once and stores the result. `retryAt` is the time of the next attempt, should this one fail. */
export async function attemptDelivery(
  context: ServerContext,
  { delivery, webhook }: DeliveryWithWebhook,
  retryAt: Date | null,
): Promise<WebhookDeliveryRow> {
  const { id: deliveryId, payload } = delivery;
  const { targetUrl } = webhook;
  if (!payload || !targetUrl) throw new Error(`Cannot send delivery "${deliveryId}": payload or targetUrl is null`);
  const secret = decryptSecret(context.config.encryptionKey, webhook.encryptedSecret);
  const request = { targetUrl, secret, deliveryId, payload };
  const result = await sendSignedRequest(context, request, AbortSignal.timeout(REQUEST_TIMEOUT_MS));

  const isTargetGone = result.responseStatus === HTTP_STATUS_GONE;
  const statusFields = getStatusAfterAttempt(result, isTargetGone ? null : retryAt);
  const changes = { ...result, ...statusFields, attemptCount: delivery.attemptCount + 1 };
  await updateDelivery(context.database, deliveryId, changes);
  if (isTargetGone) {
    await context.database.update(webhooks).set({ enabled: false }).where(eq(webhooks.id, webhook.id));
    announceAutomationChange(context, 'webhook');
  }
  return { ...delivery, ...changes };
}

/** Makes a queued delivery's next attempt, and schedules the one after it if that fails. */
export async function runQueuedDelivery(context: ServerContext, deliveryId: string): Promise<void> {
  const { database, clock } = context;
  const row = await findDelivery(database, deliveryId);
  if (!row || row.delivery.status === 'delivered' || row.delivery.status === 'failed') return;
  if (!row.delivery.payload || !row.webhook.enabled) {
    const errorCode = row.webhook.enabled ? 'content_erased' : 'webhook_disabled';
    return updateDelivery(database, deliveryId, { status: 'failed', errorCode, nextAttemptAt: null });
  }

  const retryDelayMs = RETRY_DELAYS_MS[row.delivery.attemptCount];
  const retryAt = retryDelayMs ? addMilliseconds(clock.getCurrentTime(), retryDelayMs) : null;
  const delivery = await attemptDelivery(context, row, retryAt);
  if (delivery.nextAttemptAt) await enqueueAttempt(database, delivery, delivery.nextAttemptAt);
}
