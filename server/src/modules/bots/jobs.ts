import { createCronHandler, createJobHandler, type JobHandler } from '../../jobs/handlers.js';
import type { ServerContext } from '../context.js';
import { cancelBotRunJob, eraseRoutedMessageJob } from '../messages/erase-bot-copies.js';
import {
  escalateApproval,
  escalateApprovalJob,
  expireApproval,
  expireApprovalJob,
} from './approvals/approval-deadlines.js';
import { cancelBotRun } from './cancel-runs.js';
import { eraseRoutedMessage } from './erase-routed-message.js';
import { executeBotRun } from './execute-run.js';
import { startScheduledRuns } from './start-scheduled-runs.js';
import { updateStatusNotifications, updateStatusNotificationsJob } from './status-notifications.js';
import { deleteOldBotRuns, executeBotRunJob } from './write-runs.js';

export function createBotJobHandlers(context: ServerContext): JobHandler[] {
  return [
    createJobHandler(executeBotRunJob, ({ runId }, attempt) => executeBotRun(context, runId, attempt)),
    createJobHandler(cancelBotRunJob, ({ runId }) => cancelBotRun(context, runId)),
    createJobHandler(eraseRoutedMessageJob, ({ messageId }) => eraseRoutedMessage(context, messageId)),
    createJobHandler(updateStatusNotificationsJob, ({ botId }) => updateStatusNotifications(context, botId)),
    createJobHandler(escalateApprovalJob, ({ approvalId }) => escalateApproval(context, approvalId)),
    createJobHandler(expireApprovalJob, ({ approvalId }) => expireApproval(context, approvalId)),
    createCronHandler('start_scheduled_bot_runs', { cron: '* * * * *' }, () => startScheduledRuns(context)),
    createCronHandler('delete_old_bot_runs', { cron: '40 3 * * *' }, () => deleteOldBotRuns(context)),
  ];
}
