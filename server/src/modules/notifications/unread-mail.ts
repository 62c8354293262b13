import { and, eq, gt, inArray, lte, not, sql, type AnyColumn, type SQL } from 'drizzle-orm';
import { z } from 'zod';

import { messages } from '../../db/schema/messages.js';
import { notificationKind, notificationPreferences, notifications } from '../../db/schema/notifications.js';
import { roomMembers, rooms } from '../../db/schema/rooms.js';
import { defineJob, enqueueJob } from '../../jobs/queue.js';
import { addMilliseconds, MINUTE_MS } from '../../lib/clock.js';
import type { ServerContext } from '../context.js';
import { getUser } from '../users/read-users.js';
import { getWorkspace } from '../workspace/read-workspace.js';
import { ALERT_KINDS } from './alert-kinds.js';
import { ALERT_LIFETIME_MS } from './list-alerts.js';
import { findNotifications } from './list-notifications.js';
import { isQuietTime, loadPreferences, storePreferences } from './preferences.js';
import { renderUnreadMail } from './render-unread-mail.js';
import { MAX_UNREAD_COUNT } from './schemas.js';
import { findMessageAlerts, mergeAlerts } from './unread-messages.js';

/** How long something stays unread before it is mailed, and the shortest interval between two mails to one user. */
const MAIL_DELAY_MS = 10 * MINUTE_MS;
const MAILED_NOTIFICATION_KINDS = notificationKind.enumValues.filter((kind) => ALERT_KINDS[kind].isMailed);

export const sendUnreadMailJob = defineJob({
  name: 'send_unread_mail',
  payloadSchema: z.object({ userId: z.uuid() }),
  maxAttempts: 3,
});

/** True for a row that is old enough to be mailed, and that no earlier mail to its user has covered. */
function matchMailWindow(userId: AnyColumn, createdAt: AnyColumn, createdUntil: Date): SQL | undefined {
  const mailedUntil = sql`(
    select ${notificationPreferences.mailedUntil} from ${notificationPreferences}
    where ${notificationPreferences.userId} = ${userId}
  )`;
  const createdAfter = sql`greatest(${mailedUntil}, ${addMilliseconds(createdUntil, -ALERT_LIFETIME_MS)})`;
  return and(lte(createdAt, createdUntil), gt(createdAt, createdAfter));
}

function getDueConditions(currentTime: Date) {
  const createdUntil = addMilliseconds(currentTime, -MAIL_DELAY_MS);
  return {
    createdUntil,
    isDueNotification: and(
      not(notifications.isRead),
      inArray(notifications.kind, MAILED_NOTIFICATION_KINDS),
      matchMailWindow(notifications.userId, notifications.createdAt, createdUntil),
    ),
    isDueMessage: and(eq(rooms.type, 'direct'), matchMailWindow(roomMembers.userId, messages.createdAt, createdUntil)),
  };
}

/** Enqueues `sendUnreadMailJob` for each user who has something due. */
export async function enqueueUnreadMails({ database, clock, mailer }: ServerContext): Promise<void> {
  if (!mailer) return;
  const { createdUntil, isDueNotification, isDueMessage } = getDueConditions(clock.getCurrentTime());
  const rows = [
    ...(await database.selectDistinct({ userId: notifications.userId }).from(notifications).where(isDueNotification)),
    ...(await findMessageAlerts(database, isDueMessage, createdUntil)),
  ];
  for (const userId of new Set(rows.map((row) => row.userId))) {
    // One queue, so that a slow mail server occupies one worker and two jobs never mail the same user at once.
    await enqueueJob(database, sendUnreadMailJob, { userId }, { key: userId, queueName: sendUnreadMailJob.name });
  }
}

/** Sends one mail about everything that is due. Quiet hours and a recent mail postpone it. */
export async function sendUnreadMail(context: ServerContext, userId: string): Promise<void> {
  const { database, config } = context;
  const currentTime = context.clock.getCurrentTime();
  const { createdUntil, isDueNotification, isDueMessage } = getDueConditions(currentTime);
  const { mailEnabled, quietHours, mailedUntil } = await loadPreferences(database, userId);
  const isRecentlyMailed = mailedUntil !== null && addMilliseconds(mailedUntil, MAIL_DELAY_MS) > createdUntil;
  if (isRecentlyMailed || isQuietTime(quietHours, currentTime)) return;

  const user = await getUser(database, userId);
  const alerts = mergeAlerts(
    await findNotifications(database, and(eq(notifications.userId, userId), isDueNotification), MAX_UNREAD_COUNT),
    await findMessageAlerts(database, and(eq(roomMembers.userId, userId), isDueMessage), createdUntil),
  );
  if (mailEnabled && user.active && user.claimed && alerts.length > 0) {
    await context.mailer?.sendMail(renderUnreadMail(config, await getWorkspace(context), user.email, alerts));
  }
  await storePreferences(database, userId, { mailedUntil: createdUntil });
}
