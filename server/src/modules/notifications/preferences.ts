import { eq } from 'drizzle-orm';

import type { Queryable } from '../../db/connection.js';
import { notificationPreferences } from '../../db/schema/notifications.js';
import { formatTimeOfDay } from '../../lib/time-zone.js';
import type { Actor, ServerContext } from '../context.js';
import type { NotificationPreferences, PreferenceFields, QuietHours } from './schemas.js';

type StoredPreferences = PreferenceFields & { mailedUntil: Date | null };

const DEFAULT_PREFERENCES: StoredPreferences = {
  level: 'mentions',
  quietHours: null,
  mailEnabled: true,
  mailedUntil: null,
};

export async function loadPreferences(database: Queryable, userId: string): Promise<StoredPreferences> {
  const [row] = await database.select().from(notificationPreferences).where(eq(notificationPreferences.userId, userId));
  return row ?? DEFAULT_PREFERENCES;
}

export async function storePreferences(
  database: Queryable,
  userId: string,
  changes: Partial<StoredPreferences>,
): Promise<void> {
  await database
    .insert(notificationPreferences)
    .values({ ...DEFAULT_PREFERENCES, ...changes, userId })
    .onConflictDoUpdate({ target: notificationPreferences.userId, set: { ...changes, userId } });
}

export async function getNotificationPreferences(
  { database, mailer }: ServerContext,
  actor: Actor,
): Promise<NotificationPreferences> {
  const { level, quietHours, mailEnabled } = await loadPreferences(database, actor.id);
  return { level, quietHours, mailEnabled, isMailAvailable: mailer !== null };
}

export async function updateNotificationPreferences(
  context: ServerContext,
  actor: Actor,
  changes: Partial<PreferenceFields>,
): Promise<NotificationPreferences> {
  await storePreferences(context.database, actor.id, changes);
  context.realtime.publishToUser(actor.id, { type: 'notification.preferences.updated', data: {} });
  return getNotificationPreferences(context, actor);
}

/** `start` is inclusive and `end` exclusive. A period whose `end` is before its `start` spans midnight. */
export function isQuietTime(quietHours: QuietHours | null, time: Date): boolean {
  if (!quietHours) return false;
  const { start, end, timeZone } = quietHours;
  const timeOfDay = formatTimeOfDay(time, timeZone);
  return start < end ? timeOfDay >= start && timeOfDay < end : timeOfDay >= start || timeOfDay < end;
}
