import { inArray } from 'drizzle-orm';

import { webhookDeliveries } from '../../db/schema/webhooks.js';
import type { RoomTransaction } from '../rooms/change-room.js';

/**
 * Erases the copies of the locked room's `entityIds` in webhook delivery logs, which also ends their retries. A room
 * without an attached webhook has no log.
 */
export async function eraseDeliveryPayloads({ database, room }: RoomTransaction, entityIds: string[]): Promise<void> {
  if (!room.automationKinds.includes('webhook')) return;
  await database.update(webhookDeliveries).set({ payload: null }).where(inArray(webhookDeliveries.entityId, entityIds));
}
