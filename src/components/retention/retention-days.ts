import { z } from 'zod';

import { formatCount } from '../../lib/format-count';
import type { RetentionDays } from '../../types/retention';

const MAX_RETENTION_DAYS = 36_500;
const RANGE_MESSAGE = `Enter a whole number from 1 to ${MAX_RETENTION_DAYS}`;

export const retentionDaysTextSchema = z
  .string()
  .trim()
  .regex(/^\d+$/, RANGE_MESSAGE)
  .refine((text) => Number(text) >= 1 && Number(text) <= MAX_RETENTION_DAYS, RANGE_MESSAGE);

/** "1 day", "365 days", "Forever" */
export function formatRetentionDays(retentionDays: RetentionDays): string {
  return retentionDays === null ? 'Forever' : formatCount(retentionDays, 'day');
}
