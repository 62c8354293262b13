import { createCronHandler, type JobHandler } from '../../jobs/handlers.js';
import type { ServerContext } from '../context.js';
import { deleteUnsentAttachments } from './attachments.js';
import { deleteExpiredObjects } from './unreferenced-objects.js';

export function createFileJobHandlers(context: ServerContext): JobHandler[] {
  return [
    createCronHandler('delete_unreferenced_objects', { cron: '20 * * * *' }, () => deleteExpiredObjects(context)),
    createCronHandler('delete_unsent_attachments', { cron: '25 * * * *' }, () => deleteUnsentAttachments(context)),
  ];
}
