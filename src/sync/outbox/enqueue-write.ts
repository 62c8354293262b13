import { ApiError } from '../../api/api-error';
import { createUuid } from '../../lib/uuid';
import { removeOutboxItem, updateOutbox, updateOutboxItem, useOutboxStore } from '../../store/outbox-store';
import type { OutboxItem } from '../../types/outbox';
import type { OutboxHandler } from './outbox-handler';

// Android cannot read back a stored value over 2 MB, and a UTF-16 code unit takes up to 3 bytes.
const MAX_OUTBOX_JSON_LENGTH = 600_000;

/** Queues a write and resolves once it is in storage. If it rejects, nothing was queued or sent. */
export async function enqueueWrite<Payload>(
  handler: OutboxHandler<Payload>,
  roomId: string,
  payload: Payload,
): Promise<void> {
  const clientTempId = createUuid();
  const item: OutboxItem<Payload> = {
    clientTempId,
    kind: handler.kind,
    payload,
    roomId,
    entityId: handler.getEntityId(payload, clientTempId),
    createdAt: new Date().toISOString(),
    attempts: 0,
    nextAttemptAt: null,
    errorCode: null,
  };
  const isSuperseded = (earlier: OutboxItem) => handler.supersedesEarlierItems && earlier.entityId === item.entityId;
  const items = [...useOutboxStore.getState().items.filter((earlier) => !isSuperseded(earlier)), item];

  const jsonLength = JSON.stringify(items).length;
  if (jsonLength > MAX_OUTBOX_JSON_LENGTH) {
    throw new ApiError('outbox_full', `Outbox jsonLength is ${jsonLength}, expected at most ${MAX_OUTBOX_JSON_LENGTH}`);
  }

  try {
    await updateOutbox(() => items);
  } catch (error) {
    removeOutboxItem(clientTempId);
    throw error;
  }
  updateOutboxItem(clientTempId, { nextAttemptAt: 0 });
}
