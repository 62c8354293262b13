import { and, eq, sql } from 'drizzle-orm';

import type { Queryable } from '../../../db/connection.js';
import { definePreparedStatement } from '../../../db/prepared-statement.js';
import { getSingleRow } from '../../../db/rows.js';
import {
  WEBHOOK_EVENT_TYPES,
  webhookDeliveries,
  webhooks,
  type WebhookDeliveryRow,
} from '../../../db/schema/webhooks.js';
import { findUnrestrictedFile } from '../../files/read-files.js';
import type { RoomEventListener } from '../../rooms/change-room.js';
import { isAttachedWebhook } from '../webhooks/read-webhooks.js';
import { enqueueAttempt } from './attempt-delivery.js';

/** The request body of a delivery. */
interface DeliveryEvent {
  type: WebhookDeliveryRow['eventType'];
  timestamp: Date;
  roomId: string;
  data: object;
}

const getSubscribersStatement = definePreparedStatement((database) =>
  database
    .select({ id: webhooks.id })
    .from(webhooks)
    .where(
      and(
        eq(webhooks.roomId, sql.placeholder('roomId')),
        eq(webhooks.enabled, true),
        sql`${sql.placeholder('type')} = any(${webhooks.events})`,
        isAttachedWebhook,
      ),
    )
    .prepare('get_subscribed_webhooks'),
);

export async function insertDelivery(
  database: Queryable,
  references: { webhookId: string; entityId?: string },
  event: DeliveryEvent,
): Promise<WebhookDeliveryRow> {
  const values = { ...references, eventType: event.type, payload: JSON.stringify(event), createdAt: event.timestamp };
  return getSingleRow(await database.insert(webhookDeliveries).values(values).returning());
}

/** Stores a delivery for each subscribed webhook, in the event's transaction. A room without webhooks costs no query. */
export const queueWebhookDeliveries: RoomEventListener = async ({ database, room, currentTime }, event) => {
  if (!room.automationKinds.includes('webhook')) return;
  const type = WEBHOOK_EVENT_TYPES.find((subscribableType) => subscribableType === event.type);
  if (!type) return;
  const subscribers = await getSubscribersStatement(database).execute({ roomId: room.id, type });
  if (subscribers.length === 0) return;
  const data = event.type === 'file.uploaded' ? await findUnrestrictedFile(database, event.data.id) : event.data;
  if (!data) return;

  const deliveryEvent = { type, timestamp: currentTime, roomId: room.id, data };
  const entityId = 'id' in data ? data.id : undefined;
  for (const { id: webhookId } of subscribers) {
    const delivery = await insertDelivery(database, { webhookId, entityId }, deliveryEvent);
    await enqueueAttempt(database, delivery);
  }
};
