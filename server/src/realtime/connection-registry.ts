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
  readonly #subscriptionsByConnection = new Map<Connection, Map<string, Subscription>>();
  readonly #fanOutsByRoomId = new Map<string, RoomFanOut>();

  constructor(database: Database, logger: Logger) {
    this.#database = database;
    this.#logger = logger;
  }

  addConnection(connection: Connection): void {
    this.#connectionsByUserId.set(connection.userId, [...this.listUserConnections(connection.userId), connection]);
    this.#subscriptionsByConnection.set(connection, new Map());
  }

  removeConnection(connection: Connection): void {
    for (const { roomId } of this.listSubscriptions(connection)) this.removeSubscription(connection, roomId);
    this.#subscriptionsByConnection.delete(connection);
    const otherConnections = this.listUserConnections(connection.userId).filter((other) => other !== connection);
    if (otherConnections.length > 0) this.#connectionsByUserId.set(connection.userId, otherConnections);
    else this.#connectionsByUserId.delete(connection.userId);
  }

  listConnections(): Connection[] {
    return [...this.#subscriptionsByConnection.keys()];
  }

  listUserConnections(userId: string): Connection[] {
    return this.#connectionsByUserId.get(userId) ?? [];
  }

  addSubscription(connection: Connection, subscription: Subscription, afterSequence: number): void {
    const { roomId } = subscription;
    const fanOut = this.findFanOut(roomId) ?? new RoomFanOut(roomId, this.#database, this.#logger);
    this.#fanOutsByRoomId.set(roomId, fanOut);
    fanOut.addConnection(connection, afterSequence);
    this.#subscriptionsByConnection.get(connection)?.set(roomId, subscription);
  }

  removeSubscription(connection: Connection, roomId: string): void {
    this.#subscriptionsByConnection.get(connection)?.delete(roomId);
    const fanOut = this.findFanOut(roomId);
    fanOut?.removeConnection(connection);
    if (fanOut?.isEmpty) this.#fanOutsByRoomId.delete(roomId);
  }

  hasSubscription(connection: Connection, roomId: string): boolean {
    return this.#subscriptionsByConnection.get(connection)?.has(roomId) ?? false;
  }

  listSubscriptions(connection: Connection): Subscription[] {
    return [...(this.#subscriptionsByConnection.get(connection)?.values() ?? [])];
  }

  /** Returns undefined if no socket of this process is subscribed to the room. */
  findFanOut(roomId: string): RoomFanOut | undefined {
    return this.#fanOutsByRoomId.get(roomId);
  }
}
