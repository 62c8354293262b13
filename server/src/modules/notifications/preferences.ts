import { eq } from 'drizzle-orm';

import type { Queryable } from '../../db/connection.js';
import { getSingleRow } from '../../db/rows.js';
import { notificationPreferences } from '../../db/schema/notifications.js';
import { formatTimeOfDay } from '../../lib/time-zone.js';
import type { Actor, ServerContext } from '../context.js';
import type { NotificationPreferences, QuietHours } from './schemas.js';

type StoredPreferences = NotificationPreferences & { mailedUntil: Date | null };

const DEFAULT_PREFERENCES: StoredPreferences = {
  level: 'mentions',
  quietHours: null,
  mailEnabled: true,
  mailedUntil: null,
};

export async function getNotificationPreferences(
  { database }: ServerContext,
  actor: Actor,
): Promise<StoredPreferences> {
  const [row] = await database
    .select()
    .from(notificationPreferences)
    .where(eq(notificationPreferences.userId, actor.id));
  return row ?? DEFAULT_PREFERENCES;
}

export async function storePreferences(
  database: Queryable,
  userId: string,
  changes: Partial<StoredPreferences>,
): Promise<StoredPreferences> {
  const rows = await database
    .insert(notificationPreferences)
    .values({ ...DEFAULT_PREFERENCES, ...changes, userId })
    .onConflictDoUpdate({ target: notificationPreferences.userId, set: { ...changes, userId } })
    .returning();
  return getSingleRow(rows);
}

export async function updateNotificationPreferences(
  { database, realtime }: ServerContext,
  actor: Actor,
  changes: Partial<NotificationPreferences>,
): Promise<NotificationPreferences> {
  const preferences = await storePreferences(database, actor.id, changes);
  realtime.publishToUser(actor.id, { type: 'notification.preferences.updated', data: {} });
  return preferences;
}

/** `start` is inclusive and `end` exclusive. A period whose `end` is before its `start` spans midnight. */
export function isQuietTime(quietHours: QuietHours | null, time: Date): boolean {
  if (!quietHours) return false;
  const { start, end, timeZone } = quietHours;
  const timeOfDay = formatTimeOfDay(time, timeZone);
  return start < end ? timeOfDay >= start && timeOfDay < end : timeOfDay >= start || timeOfDay < end;
}
