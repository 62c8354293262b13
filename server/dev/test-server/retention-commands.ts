import { runRetention as runRetentionNow } from '../../src/modules/retention/run-retention.js';
import type { RetentionRun } from '../../src/modules/retention/schemas.js';
import type { TestWorkspace } from './workspace.js';

export function runRetention({ context }: TestWorkspace): Promise<RetentionRun> {
  return runRetentionNow(context);
}
