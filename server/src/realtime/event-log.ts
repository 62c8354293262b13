import { and, eq, gt, gte, inArray, lt, sql } from 'drizzle-orm';

import type { Queryable, Transaction } from '../db/connection.js';
import { definePreparedStatement } from '../db/prepared-statement.js';
import { roomEvents, rooms } from '../db/schema/rooms.js';

const READ_BATCH_SIZE = 200;

export interface LogEntry {
  sequence: number;
  entityId: string | null;
  removedUserId: string | null;
  frame: string;
}

const getAppendStatement = definePreparedStatement((database) => {
  const updatedRoom = database.$with('updated_room').as(
    database
      .update(rooms)
      .set({ lastSequence: sql`${sql.placeholder('sequence')}` })
      .where(eq(rooms.id, sql.placeholder('roomId'))),
  );
  return database
    .with(updatedRoom)
    .insert(roomEvents)
    .values({
      roomId: sql.placeholder('roomId'),
      sequence: sql.placeholder('sequence'),
      entityId: sql.placeholder('entityId'),
      removedUserId: sql.placeholder('removedUserId'),
      frame: sql.placeholder('frame'),
      createdAt: sql.placeholder('createdAt'),
    })
    .prepare('append_room_event');
});

const getReadStatement = definePreparedStatement((database) =>
  database
    .select({
      sequence: roomEvents.sequence,
      entityId: roomEvents.entityId,
      removedUserId: roomEvents.removedUserId,
      frame: roomEvents.frame,
    })
    .from(roomEvents)
    .where(
      and(eq(roomEvents.roomId, sql.placeholder('roomId')), gt(roomEvents.sequence, sql.placeholder('afterSequence'))),
    )
    .orderBy(roomEvents.sequence)
    .limit(READ_BATCH_SIZE)
    .prepare('read_room_events'),
);

/** Stores `entry` and makes its sequence the room's `lastSequence`. The caller holds the room's lock. */
export async function appendLogEntry(
  transaction: Transaction,
  roomId: string,
  entry: LogEntry,
  createdAt: Date,
): Promise<void> {
  await getAppendStatement(transaction).execute({ roomId, createdAt, ...entry });
}

export function readLogEntries(database: Queryable, roomId: string, afterSequence: number): Promise<LogEntry[]> {
  return getReadStatement(database).execute({ roomId, afterSequence });
}

interface LoggedEntities {
  roomId: string;
  entityIds: string[];
  /** No entity has an event before this sequence. */
  fromSequence: number;
}

/** Overwrites `fields` in each logged copy of the entities. The entries stay, so the log has no gap. */
export async function overwriteLoggedEntities(
  transaction: Transaction,
  { roomId, entityIds, fromSequence }: LoggedEntities,
  fields: object,
): Promise<void> {
  const event = sql`${roomEvents.frame}::jsonb`;
  await transaction
    .update(roomEvents)
    .set({ frame: sql`jsonb_set(${event}, '{data}', (${event} -> 'data') || ${JSON.stringify(fields)}::jsonb)::text` })
    .where(
      and(
        eq(roomEvents.roomId, roomId),
        gte(roomEvents.sequence, fromSequence),
        inArray(roomEvents.entityId, entityIds),
      ),
    );
}

export async function deleteLogEntriesBefore(database: Queryable, cutoff: Date): Promise<void> {
  await database.delete(roomEvents).where(lt(roomEvents.createdAt, cutoff));
}
