import type { Logger } from 'pino';

import type { Database } from '../db/connection.js';
import type { Connection } from './connection.js';
import { RoomFanOut } from './room-fan-out.js';

/** This process's sockets, indexed by user and by room. */
export class ConnectionRegistry {
  readonly #database: Database;
  readonly #logger: Logger;
  readonly #connectionsByUserId = new Map<string, Connection[]>();
  /** Arrays, because a `Set` for each socket takes twice the memory. */
  readonly #roomIdsByConnection = new Map<Connection, string[]>();
  readonly #fanOutsByRoomId = new Map<string, RoomFanOut>();

  constructor(database: Database, logger: Logger) {
    this.#database = database;
    this.#logger = logger;
  }

  addConnection(connection: Connection): void {
    this.#connectionsByUserId.set(connection.userId, [...this.listUserConnections(connection.userId), connection]);
    this.#roomIdsByConnection.set(connection, []);
  }

  removeConnection(connection: Connection): void {
    for (const roomId of this.listRoomIds(connection)) this.#removeFromFanOut(connection, roomId);
    this.#roomIdsByConnection.delete(connection);
    const otherConnections = this.listUserConnections(connection.userId).filter((other) => other !== connection);
    if (otherConnections.length > 0) this.#connectionsByUserId.set(connection.userId, otherConnections);
    else this.#connectionsByUserId.delete(connection.userId);
  }

  listConnections(): Connection[] {
    return [...this.#roomIdsByConnection.keys()];
  }

  listUserConnections(userId: string): Connection[] {
    return this.#connectionsByUserId.get(userId) ?? [];
  }

  addSubscription(connection: Connection, roomId: string, afterSequence: number): void {
    const fanOut = this.findFanOut(roomId) ?? new RoomFanOut(roomId, this.#database, this.#logger);
    this.#fanOutsByRoomId.set(roomId, fanOut);
    fanOut.addConnection(connection, afterSequence);
    // The fan-out's copy of the id is shared by all of the room's sockets; `roomId` would be one more string for each.
    this.#roomIdsByConnection.get(connection)?.push(fanOut.roomId);
  }

  removeSubscription(connection: Connection, roomId: string): void {
    const otherRoomIds = this.#roomIdsByConnection.get(connection)?.filter((otherRoomId) => otherRoomId !== roomId);
    if (otherRoomIds) this.#roomIdsByConnection.set(connection, otherRoomIds);
    this.#removeFromFanOut(connection, roomId);
  }

  listRoomIds(connection: Connection): readonly string[] {
    return this.#roomIdsByConnection.get(connection) ?? [];
  }

  listSubscribedRoomIds(): string[] {
    return [...this.#fanOutsByRoomId.keys()];
  }

  /** Returns undefined if no socket of this process is subscribed to the room. */
  findFanOut(roomId: string): RoomFanOut | undefined {
    return this.#fanOutsByRoomId.get(roomId);
  }

  #removeFromFanOut(connection: Connection, roomId: string): void {
    const fanOut = this.findFanOut(roomId);
    fanOut?.removeConnection(connection);
    if (fanOut?.isEmpty) this.#fanOutsByRoomId.delete(roomId);
  }
}
