import { addDays } from 'date-fns/addDays';
import { parseISO } from 'date-fns/parseISO';
import { startOfDay } from 'date-fns/startOfDay';
import { sub } from 'date-fns/sub';

import { formatDate } from '../../../lib/format-date';

const PERIOD_DURATIONS = { today: {}, pastWeek: { weeks: 1 }, pastMonth: { months: 1 }, pastYear: { years: 1 } };

type Period = keyof typeof PERIOD_DURATIONS;
type DateRelation = 'on' | 'before' | 'after';

export interface DateFilter {
  kind: Period | DateRelation;
  /** Names the chosen date, if there is one. */
  label?: string;
  /** `createdAfter` is inclusive and `createdBefore` exclusive. Both are midnights in the device's time zone. */
  range: { createdAfter?: string; createdBefore?: string };
}

export function isPeriod(kind: DateFilter['kind']): kind is Period {
  return kind in PERIOD_DURATIONS;
}

export function createPeriodFilter(kind: Period, now = new Date()): DateFilter {
  return { kind, range: { createdAfter: sub(startOfDay(now), PERIOD_DURATIONS[kind]).toISOString() } };
}

/** `date` is YYYY-MM-DD. `before` and `after` leave out that day. */
export function createCalendarFilter(kind: DateRelation, date: string): DateFilter {
  const dayStart = parseISO(date).toISOString();
  const dayEnd = addDays(parseISO(date), 1).toISOString();
  const dateLabel = formatDate(date);
  switch (kind) {
    case 'on':
      return { kind, label: dateLabel, range: { createdAfter: dayStart, createdBefore: dayEnd } };
    case 'before':
      return { kind, label: `Before ${dateLabel}`, range: { createdBefore: dayStart } };
    case 'after':
      return { kind, label: `After ${dateLabel}`, range: { createdAfter: dayEnd } };
  }
}
