import { and, eq, gt, sql, type SQL } from 'drizzle-orm';

import type { Database } from '../db/connection.js';
import { roomMembers, rooms } from '../db/schema/rooms.js';
import { sessions } from '../db/schema/sessions.js';
import { users } from '../db/schema/users.js';
import type { Connection } from './connection.js';

export interface Membership {
  roomId: string;
  /** A user who leaves and rejoins a room has a new one. */
  joinedSequence: number;
  lastSequence: number;
}

interface MembershipSnapshot {
  digest: string;
  memberships: Membership[];
}

/** Changes whenever the session's user joins, leaves or rejoins a room. */
const membershipDigest = sql<string>`(
  select coalesce(sum(uuid_hash_extended(${roomMembers.roomId}, ${roomMembers.joinedSequence})), 0)::text
  from ${roomMembers} where ${roomMembers.userId} = ${sessions.userId}
)`;

const membershipSnapshot = sql<MembershipSnapshot>`json_build_object('digest', ${membershipDigest}, 'memberships', array(
  select json_build_object(
    'roomId', ${rooms.id}, 'joinedSequence', ${roomMembers.joinedSequence}, 'lastSequence', ${rooms.lastSequence}
  )
  from ${roomMembers} join ${rooms} on ${rooms.id} = ${roomMembers.roomId}
  where ${roomMembers.userId} = ${sessions.userId}
))`;

/** Reads in one snapshot. A session that has expired or been revoked, or whose user is deactivated, has no entry. */
function defineSessionQuery<Value>(value: SQL<Value>) {
  return async (database: Database, connections: readonly Connection[], currentTime: Date) => {
    const sessionIds = sql.param(connections.map((connection) => connection.sessionId));
    const rows = await database
      .select({ sessionId: sessions.id, value })
      .from(sessions)
      .innerJoin(users, eq(users.id, sessions.userId))
      .where(
        and(sql`${sessions.id} = any(${sessionIds})`, gt(sessions.expiresAt, currentTime), eq(users.active, true)),
      );
    return new Map(rows.map((row) => [row.sessionId, row.value]));
  };
}

export const readDigestsBySessionId = defineSessionQuery(membershipDigest);

export const readSnapshotsBySessionId = defineSessionQuery(membershipSnapshot);

export function readLastSequences(
  database: Database,
  roomIds: string[],
): Promise<{ roomId: string; lastSequence: number }[]> {
  return database
    .select({ roomId: rooms.id, lastSequence: rooms.lastSequence })
    .from(rooms)
    .where(sql`${rooms.id} = any(${sql.param(roomIds)})`);
}
