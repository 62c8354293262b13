import { findOrInsertRetentionRun, finishRetentionRun } from '../../src/modules/retention/retention-runs.js';
import { runRetention as runRetentionNow } from '../../src/modules/retention/run-retention.js';
import type { RetentionRun } from '../../src/modules/retention/schemas.js';
import type { TestWorkspace } from './workspace.js';

export function runRetention({ context }: TestWorkspace): Promise<RetentionRun> {
  return runRetentionNow(context);
}

export async function insertFailedRetentionRun({ context }: TestWorkspace): Promise<RetentionRun> {
  const { id } = await findOrInsertRetentionRun(context.database, context.clock.getCurrentTime());
  return finishRetentionRun(context, id, 'failed');
}
