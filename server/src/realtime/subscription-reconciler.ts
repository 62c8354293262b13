import { and, eq, gt, inArray } from 'drizzle-orm';

import type { Database } from '../db/connection.js';
import { roomMembers, rooms } from '../db/schema/rooms.js';
import { sessions } from '../db/schema/sessions.js';
import { users } from '../db/schema/users.js';
import type { ConnectionRegistry, Subscription } from './connection-registry.js';
import { CloseCode, encodeFrame, type Connection } from './connection.js';

interface Membership extends Subscription {
  lastSequence: number;
}

type MembershipsByRoomId = Map<string, Membership>;

/** Reads in one snapshot. A session that has expired or been revoked, or whose user is deactivated, has no entry. */
async function readMembershipsBySessionId(
  database: Database,
  sessionIds: string[],
  currentTime: Date,
): Promise<Map<string, MembershipsByRoomId>> {
  const rows = await database
    .select({
      sessionId: sessions.id,
      subscription: { roomId: roomMembers.roomId, joinedSequence: roomMembers.joinedSequence },
      room: { lastSequence: rooms.lastSequence },
    })
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.userId))
    .leftJoin(roomMembers, eq(roomMembers.userId, sessions.userId))
    .leftJoin(rooms, eq(rooms.id, roomMembers.roomId))
    .where(and(inArray(sessions.id, sessionIds), gt(sessions.expiresAt, currentTime), eq(users.active, true)));

  const membershipsBySessionId = new Map<string, MembershipsByRoomId>();
  for (const { sessionId, subscription, room } of rows) {
    const memberships: MembershipsByRoomId = membershipsBySessionId.get(sessionId) ?? new Map();
    if (subscription && room) memberships.set(subscription.roomId, { ...subscription, ...room });
    membershipsBySessionId.set(sessionId, memberships);
  }
  return membershipsBySessionId;
}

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

  /** Makes `connections` match the database. Calls must not overlap, or an older snapshot could undo a newer one. */
  async reconcileSubscriptions(connections: readonly Connection[], currentTime: Date): Promise<void> {
    this.#concurrentCommits = new Map();
    try {
      const sessionIds = connections.map((connection) => connection.sessionId);
      const membershipsBySessionId = await readMembershipsBySessionId(this.#database, sessionIds, currentTime);
      for (const connection of connections) {
        const memberships = membershipsBySessionId.get(connection.sessionId);
        if (!memberships) {
          connection.close(CloseCode.sessionEnded);
          continue;
        }
        await this.#removeEndedSubscriptions(connection, memberships);
        if (connection.isOpen) this.#addMissingSubscriptions(connection, memberships, currentTime);
      }
    } finally {
      this.#concurrentCommits = undefined;
    }
  }

  async #removeEndedSubscriptions(connection: Connection, memberships: MembershipsByRoomId): Promise<void> {
    for (const { roomId, joinedSequence } of this.#registry.listSubscriptions(connection)) {
      if (memberships.get(roomId)?.joinedSequence === joinedSequence) continue;
      // The socket is still due the events up to its removal.
      await this.#registry.findFanOut(roomId)?.deliverKnownEvents();
      this.#registry.removeSubscription(connection, roomId);
      connection.sendFrame(encodeFrame({ type: 'room.left', roomId, data: {} }));
    }
  }

  #addMissingSubscriptions(connection: Connection, memberships: MembershipsByRoomId, currentTime: Date): void {
    const isNewConnection = !connection.isReady;
    if (isNewConnection) {
      connection.sendFrame(encodeFrame({ type: 'connection.ready', data: { serverTime: currentTime.toISOString() } }));
    }
    connection.isReady = true;

    for (const { roomId, joinedSequence, lastSequence } of memberships.values()) {
      if (!this.#registry.hasSubscription(connection, roomId)) {
        // A new socket's client fetches the current state; an established socket is due every event since the join.
        const afterSequence = isNewConnection ? lastSequence : Math.max(joinedSequence - 1, 0);
        this.#registry.addSubscription(connection, { roomId, joinedSequence }, afterSequence);
        if (!isNewConnection) connection.sendFrame(encodeFrame({ type: 'room.joined', roomId, data: {} }));
      }
      this.#registry
        .findFanOut(roomId)
        ?.announceSequence(Math.max(lastSequence, this.#concurrentCommits?.get(roomId) ?? 0));
    }
  }
}
