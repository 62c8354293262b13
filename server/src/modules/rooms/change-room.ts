import { eq, sql } from 'drizzle-orm';

import type { Transaction } from '../../db/connection.js';
import { definePreparedStatement } from '../../db/prepared-statement.js';
import { rooms, type RoomRow } from '../../db/schema/rooms.js';
import { NotFoundError } from '../../lib/errors.js';
import { appendLogEntry, type LogEntry } from '../../realtime/event-log.js';
import type { Actor, ServerContext } from '../context.js';
import type { RoomEvent } from '../events.js';
import { requireRoomAccess, type RoomAccess, type RoomPermission } from './access.js';

type OmitPosition<Event> = Event extends RoomEvent ? Pick<Event, 'type' | 'data'> : never;

/** Runs inside the transaction that appended `event`, while the room is locked, so it must be quick. */
export type RoomEventListener = (transaction: RoomTransaction, event: RoomEvent) => Promise<void>;

export interface RoomTransaction {
  context: ServerContext;
  /** Use it for every query. Taking a second connection from `context.database` can exhaust the pool. */
  database: Transaction;
  /** The row as it was when locked. */
  room: RoomRow;
  currentTime: Date;
  /** Returns the sequence that the next `appendEvent` assigns, which an entity stores as its `updatedSequence`. */
  getNextSequence(): number;
  /** `event.data` reaches every member as it is, so it must be the API entity and not a database row. */
  appendEvent(event: OmitPosition<RoomEvent>): Promise<void>;
  /** Defers `callback` until the transaction has committed and its events are published. */
  runAfterCommit(callback: () => void | Promise<void>): void;
}

const getLockStatement = definePreparedStatement((database) =>
  database
    .select()
    .from(rooms)
    .where(eq(rooms.id, sql.placeholder('roomId')))
    .for('no key update')
    .prepare('lock_room'),
);

function createLogEntry(event: RoomEvent): LogEntry {
  return {
    sequence: event.sequence,
    entityId: 'id' in event.data ? event.data.id : null,
    removedUserId: event.type === 'room.member.removed' ? event.data.userId : null,
    frame: JSON.stringify(event),
  };
}

async function runRoomTransaction<Access, Result>(
  context: ServerContext,
  roomId: string,
  checkAccess: (database: Transaction) => Promise<Access>,
  change: (transaction: RoomTransaction, access: Access) => Promise<Result>,
): Promise<Result> {
  const logEntries: LogEntry[] = [];
  const commitCallbacks: (() => void | Promise<void>)[] = [];

  async function lockAndChangeRoom(database: Transaction): Promise<Result> {
    // Sent together. The check is a statement of its own, so it reads the memberships as they are once the lock is held.
    const [[room], access] = await Promise.all([getLockStatement(database).execute({ roomId }), checkAccess(database)]);
    if (!room) throw new NotFoundError('Room', roomId);

    const transaction: RoomTransaction = {
      context,
      database,
      room,
      currentTime: context.clock.getCurrentTime(),
      getNextSequence: () => room.lastSequence + logEntries.length + 1,
      async appendEvent(newEvent) {
        const event = { roomId, sequence: transaction.getNextSequence(), ...newEvent };
        const logEntry = createLogEntry(event);
        logEntries.push(logEntry);
        await appendLogEntry(database, roomId, logEntry, transaction.currentTime);
        for (const listener of context.roomEventListeners) await listener(transaction, event);
      },
      runAfterCommit: (callback) => commitCallbacks.push(callback),
    };
    return change(transaction, access);
  }

  // A busy room's writes wait here rather than on the row lock, where each would hold a pooled connection.
  const result = await context.roomWriteQueue.run(roomId, async () => {
    const committedResult = await context.database.transaction(lockAndChangeRoom);
    context.realtime.publishLogEntries(roomId, logEntries, context.roomWriteQueue.countOperations(roomId) > 1);
    return committedResult;
  });
  for (const callback of commitCallbacks) await callback();
  return result;
}

/**
 * Runs `change` in a transaction that holds the room's lock, and publishes its events after the commit. It checks no
 * access; see `changeRoomAs`. Never call it from inside `change`: pass the `RoomTransaction` on instead.
 */
export function changeRoom<Result>(
  context: ServerContext,
  roomId: string,
  change: (transaction: RoomTransaction) => Promise<Result>,
): Promise<Result> {
  return runRoomTransaction(context, roomId, async () => {}, change);
}

/** Applies `change` to each room in a transaction of its own. Skips a room that has been deleted since it was listed. */
export async function changeRooms(
  context: ServerContext,
  listedRooms: readonly { id: string }[],
  change: (transaction: RoomTransaction) => Promise<void>,
): Promise<void> {
  for (const room of listedRooms) {
    await changeRoom(context, room.id, change).catch((error: unknown) => {
      if (!(error instanceof NotFoundError)) throw error;
    });
  }
}

/** `changeRoom` on behalf of `actor`. Access is checked after the lock is held, so a removal cannot commit in between. */
export function changeRoomAs<Result>(
  context: ServerContext,
  actor: Actor,
  { roomId, permission }: { roomId: string; permission: RoomPermission },
  change: (transaction: RoomTransaction, access: RoomAccess) => Promise<Result>,
): Promise<Result> {
  const checkAccess = (database: Transaction) => requireRoomAccess(database, actor, roomId, permission);
  return runRoomTransaction(context, roomId, checkAccess, change);
}
