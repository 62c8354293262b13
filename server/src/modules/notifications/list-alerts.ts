import { and, eq, gt } from 'drizzle-orm';

import { messages } from '../../db/schema/messages.js';
import { notifications } from '../../db/schema/notifications.js';
import { roomMembers, rooms } from '../../db/schema/rooms.js';
import { addMilliseconds, DAY_MS } from '../../lib/clock.js';
import type { Actor, ServerContext } from '../context.js';
import { getWorkspace } from '../workspace/read-workspace.js';
import { applyPreviewSetting } from './alert-kinds.js';
import { countUnreadNotifications, findNotifications, matchUnreadNotifications } from './list-notifications.js';
import { getNotificationPreferences, isQuietTime } from './preferences.js';
import { MAX_UNREAD_COUNT, type Alert, type AlertList, type NotificationPreferences } from './schemas.js';
import { findMessageAlerts, mergeAlerts } from './unread-messages.js';

/** Anything older is no longer news, on a phone or by mail. */
export const ALERT_LIFETIME_MS = 2 * DAY_MS;

async function findAlerts(
  { database, clock }: ServerContext,
  actor: Actor,
  level: NotificationPreferences['level'],
): Promise<Alert[]> {
  if (level === 'none') return [];
  const createdAfter = addMilliseconds(clock.getCurrentTime(), -ALERT_LIFETIME_MS);
  const notificationCondition = and(matchUnreadNotifications(actor.id), gt(notifications.createdAt, createdAfter));
  const messageCondition = and(
    eq(roomMembers.userId, actor.id),
    level === 'all' ? undefined : eq(rooms.type, 'direct'),
    gt(messages.createdAt, createdAfter),
  );
  const [notificationAlerts, messageAlerts] = await Promise.all([
    findNotifications(database, notificationCondition, MAX_UNREAD_COUNT),
    findMessageAlerts(database, messageCondition),
  ]);
  return mergeAlerts(notificationAlerts, messageAlerts);
}

/** Lists what `actor`'s phone should be showing now. The phone adds what is new and dismisses what is gone. */
export async function listAlerts(context: ServerContext, actor: Actor): Promise<AlertList> {
  const [{ level, quietHours }, workspace, unreadCount] = await Promise.all([
    getNotificationPreferences(context, actor),
    getWorkspace(context),
    countUnreadNotifications(context, actor),
  ]);
  const alerts = await findAlerts(context, actor, level);
  return {
    items: alerts.map((alert) => applyPreviewSetting(alert, workspace)),
    nextCursor: null,
    unreadCount,
    isQuietTime: isQuietTime(quietHours, context.clock.getCurrentTime()),
  };
}
