import { addDays } from 'date-fns/addDays';
import { parseISO } from 'date-fns/parseISO';
import { startOfDay } from 'date-fns/startOfDay';
import { sub } from 'date-fns/sub';

import { formatDate } from '../../../lib/format-date';

export interface DateFilter {
  label: string;
  /** `createdAfter` is inclusive and `createdBefore` exclusive. Both are midnights in the device's time zone. */
  range: { createdAfter?: string; createdBefore?: string };
}

const PERIOD_DURATIONS = {
  Today: {},
  'Past week': { weeks: 1 },
  'Past month': { months: 1 },
  'Past year': { years: 1 },
};

export type Period = keyof typeof PERIOD_DURATIONS;
export type DateRelation = 'On' | 'Before' | 'After';

export function createPeriodFilter(period: Period, now = new Date()): DateFilter {
  return { label: period, range: { createdAfter: sub(startOfDay(now), PERIOD_DURATIONS[period]).toISOString() } };
}

/** `date` is YYYY-MM-DD. `Before` and `After` leave out that day. */
export function createCalendarFilter(relation: DateRelation, date: string, now = new Date()): DateFilter {
  const dayStart = parseISO(date).toISOString();
  const dayEnd = addDays(parseISO(date), 1).toISOString();
  const ranges = {
    On: { createdAfter: dayStart, createdBefore: dayEnd },
    Before: { createdBefore: dayStart },
    After: { createdAfter: dayEnd },
  };
  const dateLabel = formatDate(date, now);
  return { label: relation === 'On' ? dateLabel : `${relation} ${dateLabel}`, range: ranges[relation] };
}
