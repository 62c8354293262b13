import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { parseISO } from 'date-fns/parseISO';

import type { Tone } from '../../theme/tones';

/** Earliest first. */
export const DUE_GROUPS = [
  { value: 'overdue', label: 'Overdue' },
  { value: 'today', label: 'Today' },
  { value: 'nextWeek', label: 'Next 7 days' },
  { value: 'later', label: 'Later' },
  { value: 'none', label: 'No due date' },
] as const;

export type DueGroup = (typeof DUE_GROUPS)[number]['value'];

/** `dueAt` is a calendar date, and is compared with the device's calendar day. */
export function getDueGroup(dueAt: string | null, now = new Date()): DueGroup {
  if (dueAt === null) return 'none';
  const dayCount = differenceInCalendarDays(parseISO(dueAt), now);
  if (dayCount < 0) return 'overdue';
  if (dayCount === 0) return 'today';
  return dayCount <= 7 ? 'nextWeek' : 'later';
}

/** A task that is done is never late. */
export function getDueTone(dueAt: string | null, isDone: boolean): Tone {
  const dueGroup = isDone ? 'none' : getDueGroup(dueAt);
  if (dueGroup === 'overdue') return 'danger';
  return dueGroup === 'today' ? 'warning' : 'neutral';
}
