import { lte } from 'drizzle-orm';

import { sessions } from '../../db/schema/sessions.js';
import { accountAttempts, magicCodes } from '../../db/schema/sign-in.js';
import { createCronHandler, createJobHandler, type JobHandler } from '../../jobs/handlers.js';
import type { ServerContext } from '../context.js';
import { sendMagicLink, sendMagicLinkJob } from './send-magic-link.js';

async function deleteExpiredCredentials({ database, clock }: ServerContext): Promise<void> {
  for (const table of [sessions, magicCodes, accountAttempts]) {
    await database.delete(table).where(lte(table.expiresAt, clock.getCurrentTime()));
  }
}

export function createAuthJobHandlers(context: ServerContext): JobHandler[] {
  return [
    createJobHandler(sendMagicLinkJob, ({ userId }) => sendMagicLink(context, userId)),
    createCronHandler('delete_expired_credentials', { cron: '17 * * * *' }, () => deleteExpiredCredentials(context)),
  ];
}
