import { formatDateWithWeekday, formatRelativeTime, formatTime } from '../../../lib/format-date';
import type { Bot } from '../../../types/bots';

export function formatRunTime(timestamp: string): string {
  return `${formatDateWithWeekday(timestamp)} ${formatTime(timestamp)}`;
}

/** "Next run: Mon 11 Jan 9:30", "Last ran 4 minutes ago" */
export function describeActivity({ lastRunAt, nextRunAt }: Bot): string {
  if (nextRunAt) return `Next run: ${formatRunTime(nextRunAt)}`;
  return lastRunAt ? `Last ran ${formatRelativeTime(lastRunAt)}` : 'No recent runs';
}
