import { createCronHandler, createJobHandler, type JobHandler } from '../../jobs/handlers.js';
import { HOUR_MS } from '../../lib/clock.js';
import type { ServerContext } from '../context.js';
import { testSavedProvider } from './model/test-provider.js';
import { testSavedProviderJob } from './model/write-provider.js';
import { executeAgentRun } from './runs/execute-run.js';
import { deleteOldAgentRuns, expireAgentRun } from './runs/finish-runs.js';
import { executeAgentRunJob, expireAgentRunJob } from './runs/start-run.js';

export function createAgentJobHandlers(context: ServerContext): JobHandler[] {
  const modelHandlers = [
    createJobHandler(executeAgentRunJob, ({ runId }, { signal }) => executeAgentRun(context, runId, signal)),
    createJobHandler(testSavedProviderJob, ({ actorId }, { signal }) =>
      testSavedProvider(context, { id: actorId }, signal),
    ),
  ];
  return [
    ...modelHandlers.map((handler) => ({ ...handler, isLongRunning: true })),
    createJobHandler(expireAgentRunJob, ({ runId }) => expireAgentRun(context, runId)),
    createCronHandler('delete_old_agent_runs', { cron: '20 * * * *', backfillPeriodMs: HOUR_MS }, () =>
      deleteOldAgentRuns(context),
    ),
  ];
}
