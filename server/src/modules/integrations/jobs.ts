import { createCronHandler, createJobHandler, type JobHandler } from '../../jobs/handlers.js';
import type { ServerContext } from '../context.js';
import { deliverWebhookJob, runQueuedDelivery } from './outgoing/attempt-delivery.js';
import { deleteExpiredDeliveries } from './outgoing/delivery-log.js';

export function createIntegrationJobHandlers(context: ServerContext): JobHandler[] {
  return [
    createJobHandler(deliverWebhookJob, ({ deliveryId }) => runQueuedDelivery(context, deliveryId)),
    createCronHandler('delete_expired_deliveries', { cron: '41 * * * *' }, () => deleteExpiredDeliveries(context)),
  ];
}
