import { and, eq, isNotNull, isNull, lte, type SQL } from 'drizzle-orm';

import { notifications } from '../../db/schema/notifications.js';
import { ForbiddenError } from '../../lib/errors.js';
import type { Actor, ServerContext } from '../context.js';
import { findNotifications, matchUnreadNotifications } from './list-notifications.js';
import type { Notification, ReadAllNotificationsInput } from './schemas.js';

async function markNotificationsRead(
  { database, realtime }: ServerContext,
  actor: Actor,
  condition: SQL | undefined,
): Promise<void> {
  const { rowCount } = await database
    .update(notifications)
    .set({ isRead: true })
    .where(and(matchUnreadNotifications(actor.id), condition));
  if (rowCount) realtime.publishToUser(actor.id, { type: 'notification.changed', data: {} });
}

export function markAllNotificationsRead(
  context: ServerContext,
  actor: Actor,
  { kind, createdUntil }: ReadAllNotificationsInput,
): Promise<void> {
  const condition = and(lte(notifications.createdAt, createdUntil), kind && eq(notifications.kind, kind));
  return markNotificationsRead(context, actor, condition);
}

/** Marks the notifications about a room's or a thread's messages as read, up to `sequence`. */
export function applyReadMarkerToNotifications(
  context: ServerContext,
  actor: Actor,
  { roomId, threadParentId, sequence }: { roomId: string; threadParentId: string | null; sequence: number },
): Promise<void> {
  const isBeforeMarker = and(
    eq(notifications.roomId, roomId),
    isNotNull(notifications.messageId),
    threadParentId ? eq(notifications.threadParentId, threadParentId) : isNull(notifications.threadParentId),
    lte(notifications.sequence, sequence),
  );
  return markNotificationsRead(context, actor, isBeforeMarker);
}

/** Another user's notification and one that no longer exists get the same refusal. */
export async function updateNotification(
  { database, realtime }: ServerContext,
  actor: Actor,
  { notificationId, isRead }: { notificationId: string; isRead: boolean },
): Promise<Notification> {
  const isTarget = and(eq(notifications.id, notificationId), eq(notifications.userId, actor.id));
  await database.update(notifications).set({ isRead }).where(isTarget);
  const [notification] = await findNotifications(database, isTarget, 1);
  if (!notification) throw new ForbiddenError();
  realtime.publishToUser(actor.id, { type: 'notification.changed', data: {} });
  return notification;
}
