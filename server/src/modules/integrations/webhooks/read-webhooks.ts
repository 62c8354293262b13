import { desc, eq, sql, type SQL } from 'drizzle-orm';

import type { Queryable } from '../../../db/connection.js';
import { definePreparedStatement } from '../../../db/prepared-statement.js';
import { webhookDeliveries, webhooks, type WebhookRow } from '../../../db/schema/webhooks.js';
import { NotFoundError } from '../../../lib/errors.js';
import type { List } from '../../../lib/schemas.js';
import { matchAttachedAutomation } from '../../automations/read-room-automations.js';
import type { Actor, ServerContext } from '../../context.js';
import { matchVisibleRooms, requireRoomAccess } from '../../rooms/access.js';
import type { RoomWebhook, Webhook } from './schemas.js';

export const isAttachedWebhook = matchAttachedAutomation(webhooks.id, webhooks.roomId);

const getWebhookStatement = definePreparedStatement((database) =>
  database
    .select()
    .from(webhooks)
    .where(eq(webhooks.id, sql.placeholder('id')))
    .prepare('get_webhook'),
);

/** Checks no access. */
export async function findWebhookRow(database: Queryable, id: string): Promise<WebhookRow | undefined> {
  const [row] = await getWebhookStatement(database).execute({ id });
  return row;
}

/** Checks no access. */
export async function requireWebhookRow(database: Queryable, id: string): Promise<WebhookRow> {
  const row = await findWebhookRow(database, id);
  if (!row) throw new NotFoundError('Webhook', id);
  return row;
}

async function readWebhooks({ database }: ServerContext, actor: Actor, condition?: SQL): Promise<Webhook[]> {
  const lastDelivery = database
    .select({ status: webhookDeliveries.status })
    .from(webhookDeliveries)
    .where(eq(webhookDeliveries.webhookId, webhooks.id))
    .orderBy(desc(webhookDeliveries.position))
    .limit(1)
    .as('last_delivery');
  const rows = await database
    .select({
      webhook: webhooks,
      isAttached: isAttachedWebhook,
      isRoomVisible: matchVisibleRooms(webhooks.roomId, actor).mapWith(Boolean),
      lastDeliveryStatus: lastDelivery.status,
    })
    .from(webhooks)
    .leftJoinLateral(lastDelivery, sql`true`)
    .where(condition)
    .orderBy(webhooks.createdAt, webhooks.name);

  return rows.map(({ webhook, isAttached, isRoomVisible, lastDeliveryStatus }) => {
    const { id, name, direction, roomId, targetUrl, events, enabled, secretSuffix } = webhook;
    const roomFields = isRoomVisible
      ? { roomId, lastDeliveryStatus, lastReceivedAt: webhook.lastReceivedAt?.toISOString() ?? null }
      : { roomId: null, lastDeliveryStatus: null, lastReceivedAt: null };
    const createdAt = webhook.createdAt.toISOString();
    return { id, name, direction, isAttached, targetUrl, events, enabled, secretSuffix, createdAt, ...roomFields };
  });
}

export async function listWebhooks(context: ServerContext, actor: Actor): Promise<List<Webhook>> {
  return { items: await readWebhooks(context, actor), nextCursor: null };
}

export async function getWebhook(context: ServerContext, actor: Actor, id: string): Promise<Webhook> {
  const [webhook] = await readWebhooks(context, actor, eq(webhooks.id, id));
  if (!webhook) throw new NotFoundError('Webhook', id);
  return webhook;
}

export async function listRoomWebhooks(
  context: ServerContext,
  actor: Actor,
  roomId: string,
): Promise<List<RoomWebhook>> {
  await requireRoomAccess(context.database, actor, roomId, 'read');
  const roomWebhooks = await readWebhooks(context, actor, eq(webhooks.roomId, roomId));
  const items = roomWebhooks.map(({ id, name, direction, isAttached, events, enabled, targetUrl }) => {
    return { id, name, direction, isAttached, events, enabled, targetHost: targetUrl && new URL(targetUrl).host };
  });
  return { items, nextCursor: null };
}
