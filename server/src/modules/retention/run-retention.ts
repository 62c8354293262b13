import { and, eq, gt, lt } from 'drizzle-orm';

import type { Queryable } from '../../db/connection.js';
import { messages } from '../../db/schema/messages.js';
import { rooms } from '../../db/schema/rooms.js';
import { NotFoundError } from '../../lib/errors.js';
import type { ServerContext } from '../context.js';
import { changeRoom } from '../rooms/change-room.js';
import { getWorkspace } from '../workspace/read-workspace.js';
import { deleteExpiredMessages } from './delete-expired-messages.js';
import { findRoomCutoff } from './expiry-rules.js';
import { addToRunCounts, findOrInsertRetentionRun, finishRetentionRun } from './retention-runs.js';
import type { RetentionRun } from './schemas.js';

/** Bounds both the memory in use and the time for which a room is locked. */
export const RETENTION_BATCH_SIZE = 500;

interface RoomExpiry {
  runId: number;
  roomId: string;
  cutoff: Date;
  signal?: AbortSignal;
}

/** Yields the ids of the room's expired messages, oldest first. It reads without the room's lock. */
async function* readExpiredBatches(database: Queryable, { roomId, cutoff }: RoomExpiry): AsyncGenerator<string[]> {
  let lastSequence = 0;
  for (;;) {
    const rows = await database
      .select({ id: messages.id, sequence: messages.sequence })
      .from(messages)
      .where(and(eq(messages.roomId, roomId), gt(messages.sequence, lastSequence), lt(messages.createdAt, cutoff)))
      .orderBy(messages.sequence)
      .limit(RETENTION_BATCH_SIZE);
    const lastRow = rows.at(-1);
    if (!lastRow) return;
    yield rows.map((row) => row.id);
    lastSequence = lastRow.sequence;
  }
}

async function expireRoom(context: ServerContext, expiry: RoomExpiry): Promise<void> {
  let isRoomCounted = false;
  for await (const messageIds of readExpiredBatches(context.database, expiry)) {
    expiry.signal?.throwIfAborted();
    await changeRoom(context, expiry.roomId, async (transaction) => {
      const messageCount = await deleteExpiredMessages(transaction, messageIds);
      if (messageCount === 0) return;
      await addToRunCounts(transaction.database, expiry.runId, { messageCount, roomCount: isRoomCounted ? 0 : 1 });
      isRoomCounted = true;
    });
  }
}

/**
 * Deletes every room's expired messages. A room that fails does not stop the others, and makes the run `failed`.
 * Aborting `signal` rejects and leaves the run unfinished, for the next call to continue.
 */
export async function runRetention(context: ServerContext, signal?: AbortSignal): Promise<RetentionRun> {
  const { database, clock, logger } = context;
  const { id: runId } = await findOrInsertRetentionRun(database, clock.getCurrentTime());
  const { retentionDefaults } = await getWorkspace(context);
  let hasFailed = false;

  for (const room of await database.select().from(rooms)) {
    const cutoff = findRoomCutoff(room, retentionDefaults, clock.getCurrentTime());
    if (!cutoff) continue;
    try {
      await expireRoom(context, { runId, roomId: room.id, cutoff, signal });
    } catch (error) {
      if (signal?.aborted) throw error;
      // The room was deleted during the run.
      if (error instanceof NotFoundError) continue;
      logger.error({ err: error, roomId: room.id }, 'Retention failed for a room');
      hasFailed = true;
    }
  }
  return finishRetentionRun(context, runId, hasFailed ? 'failed' : 'succeeded');
}
