import type { Database } from '../db/connection.js';
import type { ConnectionRegistry } from './connection-registry.js';
import { CloseCode, encodeFrame, type Connection } from './connection.js';
import {
  readDigestsBySessionId,
  readLastSequences,
  readSnapshotsBySessionId,
  type Membership,
} from './read-subscriptions.js';

/** The only code that decides which sockets stay open and which rooms they receive. */
export class SubscriptionReconciler {
  readonly #database: Database;
  readonly #registry: ConnectionRegistry;
  /** Defined during a reconciliation: the commits that its snapshot may lack, as the last sequence by room id. */
  #concurrentCommits: Map<string, number> | undefined;

  constructor(database: Database, registry: ConnectionRegistry) {
    this.#database = database;
    this.#registry = registry;
  }

  recordCommit(roomId: string, sequence: number): void {
    this.#concurrentCommits?.set(roomId, Math.max(sequence, this.#concurrentCommits.get(roomId) ?? 0));
  }

  /** Starts delivering each commit that no process has announced. */
  async announceLastSequences(): Promise<void> {
    const rows = await readLastSequences(this.#database, this.#registry.listSubscribedRoomIds());
    for (const { roomId, lastSequence } of rows) this.#registry.findFanOut(roomId)?.announceSequence(lastSequence);
  }

  /** Returns the connections whose session has ended or whose memberships have changed, reading one row for each. */
  async findStaleConnections(connections: readonly Connection[], currentTime: Date): Promise<Connection[]> {
    const digestsBySessionId = await readDigestsBySessionId(this.#database, connections, currentTime);
    return connections.filter(
      ({ sessionId, membershipDigest }) => digestsBySessionId.get(sessionId) !== membershipDigest,
    );
  }

  /** Makes `connections` match the database. Calls must not overlap, or an older snapshot could undo a newer one. */
  async reconcileSubscriptions(connections: readonly Connection[], currentTime: Date): Promise<void> {
    this.#concurrentCommits = new Map();
    try {
      const snapshotsBySessionId = await readSnapshotsBySessionId(this.#database, connections, currentTime);
      for (const connection of connections) {
        const snapshot = snapshotsBySessionId.get(connection.sessionId);
        if (!snapshot) {
          connection.close(CloseCode.sessionEnded);
          continue;
        }
        connection.membershipDigest = snapshot.digest;
        await this.#removeEndedSubscriptions(connection, snapshot.memberships);
        if (connection.isOpen) this.#addMissingSubscriptions(connection, snapshot.memberships, currentTime);
      }
    } finally {
      this.#concurrentCommits = undefined;
    }
  }

  async #removeEndedSubscriptions(connection: Connection, memberships: Membership[]): Promise<void> {
    const membershipsByRoomId = new Map(memberships.map((membership) => [membership.roomId, membership]));
    for (const roomId of this.#registry.listRoomIds(connection)) {
      const membership = membershipsByRoomId.get(roomId);
      const fanOut = this.#registry.findFanOut(roomId);
      if (membership && !fanOut?.hasEarlierMembership(connection, membership.joinedSequence)) continue;
      // The socket is still due the events up to its removal.
      await fanOut?.deliverKnownEvents();
      this.#registry.removeSubscription(connection, roomId);
      connection.sendFrame(encodeFrame({ type: 'room.left', roomId, data: {} }));
    }
  }

  #addMissingSubscriptions(connection: Connection, memberships: Membership[], currentTime: Date): void {
    const isNewConnection = !connection.isReady;
    if (isNewConnection) {
      connection.sendFrame(encodeFrame({ type: 'connection.ready', data: { serverTime: currentTime.toISOString() } }));
    }
    connection.isReady = true;

    const subscribedRoomIds = new Set(this.#registry.listRoomIds(connection));
    for (const { roomId, joinedSequence, lastSequence } of memberships) {
      if (!subscribedRoomIds.has(roomId)) {
        // A new socket's client fetches the current state; an established socket is due every event since the join.
        const afterSequence = isNewConnection ? lastSequence : Math.max(joinedSequence - 1, 0);
        this.#registry.addSubscription(connection, roomId, afterSequence);
        if (!isNewConnection) connection.sendFrame(encodeFrame({ type: 'room.joined', roomId, data: {} }));
      }
      this.#registry
        .findFanOut(roomId)
        ?.announceSequence(Math.max(lastSequence, this.#concurrentCommits?.get(roomId) ?? 0));
    }
  }
}
