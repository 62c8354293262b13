import { createCronHandler, createJobHandler, type JobHandler } from '../../jobs/handlers.js';
import type { ServerContext } from '../context.js';
import { enqueueUnreadMails, sendUnreadMail, sendUnreadMailJob } from './unread-mail.js';

export function createNotificationJobHandlers(context: ServerContext): JobHandler[] {
  return [
    createCronHandler('enqueue_unread_mails', { cron: '* * * * *' }, () => enqueueUnreadMails(context)),
    createJobHandler(sendUnreadMailJob, ({ userId }) => sendUnreadMail(context, userId)),
  ];
}
