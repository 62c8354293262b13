import type { Logger } from 'pino';

import type { Database } from '../db/connection.js';
import type { Connection } from './connection.js';
import { RoomFanOut } from './room-fan-out.js';

/** Identifies one membership: a user who leaves and rejoins a room has a new `joinedSequence`. */
export interface Subscription {
  roomId: string;
  joinedSequence: number;
}

/** This process's sockets, indexed by user and by room. */
export class ConnectionRegistry {
  readonly #database: Database;
  readonly #logger: Logger;
  readonly #connectionsByUserId = new Map<string, Connection[]>();
  readonly #joinedSequencesByConnection = new Map<Connection, Map<string, number>>();
  readonly #fanOutsByRoomId = new Map<string, RoomFanOut>();

  constructor(database: Database, logger: Logger) {
    this.#database = database;
    this.#logger = logger;
  }

  addConnection(connection: Connection): void {
    this.#connectionsByUserId.set(connection.userId, [...this.listUserConnections(connection.userId), connection]);
    this.#joinedSequencesByConnection.set(connection, new Map());
  }

  removeConnection(connection: Connection): void {
    for (const { roomId } of this.listSubscriptions(connection)) this.removeSubscription(connection, roomId);
    this.#joinedSequencesByConnection.delete(connection);
    const otherConnections = this.listUserConnections(connection.userId).filter((other) => other !== connection);
    if (otherConnections.length > 0) this.#connectionsByUserId.set(connection.userId, otherConnections);
    else this.#connectionsByUserId.delete(connection.userId);
  }

  listConnections(): Connection[] {
    return [...this.#joinedSequencesByConnection.keys()];
  }

  listUserConnections(userId: string): Connection[] {
    return this.#connectionsByUserId.get(userId) ?? [];
  }

  addSubscription(connection: Connection, { roomId, joinedSequence }: Subscription, afterSequence: number): void {
    const fanOut = this.findFanOut(roomId) ?? new RoomFanOut(roomId, this.#database, this.#logger);
    this.#fanOutsByRoomId.set(roomId, fanOut);
    fanOut.addConnection(connection, afterSequence);
    // The fan-out's copy of the id is shared by all of the room's sockets; `roomId` would be one more string for each.
    this.#joinedSequencesByConnection.get(connection)?.set(fanOut.roomId, joinedSequence);
  }

  removeSubscription(connection: Connection, roomId: string): void {
    this.#joinedSequencesByConnection.get(connection)?.delete(roomId);
    const fanOut = this.findFanOut(roomId);
    fanOut?.removeConnection(connection);
    if (fanOut?.isEmpty) this.#fanOutsByRoomId.delete(roomId);
  }

  hasSubscription(connection: Connection, roomId: string): boolean {
    return this.#joinedSequencesByConnection.get(connection)?.has(roomId) ?? false;
  }

  listSubscriptions(connection: Connection): Subscription[] {
    const joinedSequencesByRoomId = this.#joinedSequencesByConnection.get(connection) ?? [];
    return Array.from(joinedSequencesByRoomId, ([roomId, joinedSequence]) => ({ roomId, joinedSequence }));
  }

  listSubscribedRoomIds(): string[] {
    return [...this.#fanOutsByRoomId.keys()];
  }

  /** Returns undefined if no socket of this process is subscribed to the room. */
  findFanOut(roomId: string): RoomFanOut | undefined {
    return this.#fanOutsByRoomId.get(roomId);
  }
}
