import { eq } from 'drizzle-orm';

import { webhookDeliveries } from '../../../db/schema/webhooks.js';
import { findUnrestrictedFile } from '../../files/read-files.js';
import { eraseDeliveryPayloads } from '../../messages/erase-delivery-payloads.js';
import type { RoomEventListener, RoomTransaction } from '../../rooms/change-room.js';

async function eraseRestrictedFile(transaction: RoomTransaction, fileId: string): Promise<void> {
  if (!(await findUnrestrictedFile(transaction.database, fileId))) await eraseDeliveryPayloads(transaction, [fileId]);
}

/** Removes from delivery logs what a webhook may no longer send. `eraseMessageContent` does this for messages. */
export const pruneDeliveryLogs: RoomEventListener = async (transaction, { type, data }) => {
  if (!transaction.room.automationKinds.includes('webhook')) return;
  if (type === 'task.deleted' || type === 'file.deleted') await eraseDeliveryPayloads(transaction, [data.id]);
  if (type === 'file.updated') await eraseRestrictedFile(transaction, data.id);
  if (type === 'room.automation.detached' && data.kind === 'webhook') {
    await transaction.database.delete(webhookDeliveries).where(eq(webhookDeliveries.webhookId, data.id));
  }
};
