import { and, desc, eq, lt } from 'drizzle-orm';

import { TEST_EVENT_TYPE, webhookDeliveries, type WebhookDeliveryRow } from '../../../db/schema/webhooks.js';
import { addMilliseconds, DAY_MS } from '../../../lib/clock.js';
import { ConflictError, NotFoundError } from '../../../lib/errors.js';
import { createPage, type List } from '../../../lib/schemas.js';
import type { Actor, ServerContext } from '../../context.js';
import { requireRoomAccess } from '../../rooms/access.js';
import { requireWebhookRow } from '../webhooks/read-webhooks.js';
import { attemptDelivery, findDelivery } from './attempt-delivery.js';
import { insertDelivery } from './queue-deliveries.js';
import type { WebhookDelivery } from './schemas.js';

// The log copies a room's content, so every function here also requires read access to that room.

const PAGE_SIZE = 30;
const LOG_RETENTION_MS = 7 * DAY_MS;

function serializeDelivery(row: WebhookDeliveryRow): WebhookDelivery {
  const { id, webhookId, eventType, payload, status, attemptCount, responseStatus, errorCode } = row;
  const times = { createdAt: row.createdAt.toISOString(), nextAttemptAt: row.nextAttemptAt?.toISOString() ?? null };
  return { id, webhookId, eventType, payload, status, attemptCount, responseStatus, errorCode, ...times };
}

export async function listDeliveries(
  { database }: ServerContext,
  actor: Actor,
  { webhookId, cursor = Number.MAX_SAFE_INTEGER }: { webhookId: string; cursor?: number },
): Promise<List<WebhookDelivery>> {
  const { roomId } = await requireWebhookRow(database, webhookId);
  await requireRoomAccess(database, actor, roomId, 'read');
  const rows = await database
    .select()
    .from(webhookDeliveries)
    .where(and(eq(webhookDeliveries.webhookId, webhookId), lt(webhookDeliveries.position, cursor)))
    .orderBy(desc(webhookDeliveries.position))
    .limit(PAGE_SIZE + 1);
  const { items, nextCursor } = createPage(rows, PAGE_SIZE, (row) => row.position);
  return { items: items.map(serializeDelivery), nextCursor };
}

/** Makes one attempt, also for a disabled webhook, so that a target can be checked before it is enabled. */
export async function sendTestDelivery(
  context: ServerContext,
  actor: Actor,
  webhookId: string,
): Promise<WebhookDelivery> {
  const { database, clock } = context;
  const webhook = await requireWebhookRow(database, webhookId);
  await requireRoomAccess(database, actor, webhook.roomId, 'read');
  if (webhook.direction === 'in') {
    throw new ConflictError('webhook_not_outgoing', `Webhook "${webhookId}" has direction "in", expected "out"`);
  }
  const delivery = await insertDelivery(
    database,
    { webhookId },
    { type: TEST_EVENT_TYPE, timestamp: clock.getCurrentTime(), roomId: webhook.roomId, data: { webhookId } },
  );
  return serializeDelivery(await attemptDelivery(context, { delivery, webhook }, null));
}

/** Makes one more attempt with the same `webhook-id`. If it fails, a retry that is already scheduled still runs. */
export async function repeatDelivery(
  context: ServerContext,
  actor: Actor,
  deliveryId: string,
): Promise<WebhookDelivery> {
  const row = await findDelivery(context.database, deliveryId);
  if (!row) throw new NotFoundError('WebhookDelivery', deliveryId);
  await requireRoomAccess(context.database, actor, row.webhook.roomId, 'read');
  if (!row.delivery.payload) throw new ConflictError('content_erased', `Delivery "${deliveryId}" has no payload`);
  return serializeDelivery(await attemptDelivery(context, row, row.delivery.nextAttemptAt));
}

export async function deleteExpiredDeliveries({ database, clock }: ServerContext): Promise<void> {
  const cutoff = addMilliseconds(clock.getCurrentTime(), -LOG_RETENTION_MS);
  await database.delete(webhookDeliveries).where(lt(webhookDeliveries.createdAt, cutoff));
}
