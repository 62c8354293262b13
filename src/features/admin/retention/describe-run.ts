import { formatCount } from '../../../lib/format-count';
import { formatDateTime } from '../../../lib/format-date';
import type { RetentionRun } from '../../../types/retention';

export function describeRun(run: RetentionRun | null): string {
  if (!run) return "Hasn't run yet";
  const deletion = `${formatCount(run.messageCount, 'message')} deleted`;
  if (run.finishedAt === null) return run.messageCount > 0 ? `Running · ${deletion}` : 'Running…';

  const time = formatDateTime(run.finishedAt);
  if (run.status === 'failed') return `${time} · Didn't finish. Run it again, or check the server's log.`;
  return `${time} · ${run.messageCount > 0 ? deletion : 'Nothing to delete'}`;
}
