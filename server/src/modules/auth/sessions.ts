import { and, desc, eq, gt } from 'drizzle-orm';

import { sessions } from '../../db/schema/sessions.js';
import { addMilliseconds } from '../../lib/clock.js';
import { NotFoundError } from '../../lib/errors.js';
import type { List } from '../../lib/schemas.js';
import type { Actor, ServerContext } from '../context.js';
import { SESSION_LIFETIME_MS } from './insert-session.js';
import type { Session } from './schemas.js';

export interface SessionActor extends Actor {
  /** The session's id. */
  credentialId: string;
}

/** Extends the session and keeps its token, so that a lost response cannot sign the device out. */
export async function refreshSession(context: ServerContext, actor: SessionActor): Promise<{ expiresAt: string }> {
  const refreshedAt = context.clock.getCurrentTime();
  const expiresAt = addMilliseconds(refreshedAt, SESSION_LIFETIME_MS);
  await context.database.update(sessions).set({ refreshedAt, expiresAt }).where(eq(sessions.id, actor.credentialId));
  return { expiresAt: expiresAt.toISOString() };
}

export async function listSessions(context: ServerContext, actor: SessionActor): Promise<List<Session>> {
  const rows = await context.database
    .select()
    .from(sessions)
    .where(and(eq(sessions.userId, actor.id), gt(sessions.expiresAt, context.clock.getCurrentTime())))
    .orderBy(desc(eq(sessions.id, actor.credentialId)), desc(sessions.refreshedAt));
  const items = rows.map((row) => ({
    id: row.id,
    deviceName: row.deviceName,
    signInMethod: row.signInMethod,
    createdAt: row.createdAt.toISOString(),
    lastActiveAt: row.refreshedAt.toISOString(),
    isCurrent: row.id === actor.credentialId,
  }));
  return { items, nextCursor: null };
}

/** Ends one of the actor's own sessions and closes its sockets. */
export async function revokeSession(context: ServerContext, actor: Actor, sessionId: string): Promise<void> {
  const { rowCount } = await context.database
    .delete(sessions)
    .where(and(eq(sessions.id, sessionId), eq(sessions.userId, actor.id)));
  if (!rowCount) throw new NotFoundError('Session', sessionId);
  await context.realtime.reconcileUsers([actor.id]);
}
