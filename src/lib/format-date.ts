import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { format } from 'date-fns/format';
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import { isSameDay } from 'date-fns/isSameDay';
import { isSameYear } from 'date-fns/isSameYear';
import { parseISO } from 'date-fns/parseISO';

// Every function takes an ISO 8601 timestamp or date. parseISO reads `YYYY-MM-DD` as local midnight, so a calendar
// date is the same day in every time zone.

const RELATIVE_DAY_NAMES: Record<number, string> = { [-1]: 'Yesterday', 0: 'Today', 1: 'Tomorrow' };
const DAYS_PER_WEEK = 7;

/** "9:05", "16:10" */
export function formatTime(timestamp: string): string {
  return format(parseISO(timestamp), 'H:mm');
}

/** "Today", "Yesterday", "Tomorrow", "4 Jan", "18 Dec 2025" */
export function formatDate(timestamp: string, now = new Date()): string {
  return formatDay(parseISO(timestamp), 'd MMM', now);
}

/** Like `formatDate`, with the weekday: "Thu 14 Jan" */
export function formatDateWithWeekday(timestamp: string, now = new Date()): string {
  return formatDay(parseISO(timestamp), 'EEE d MMM', now);
}

/** "Today 9:14", "6 Jan 16:10" */
export function formatDateTime(timestamp: string, now = new Date()): string {
  return `${formatDate(timestamp, now)} ${formatTime(timestamp)}`;
}

/** The shortest form, for list rows: "9:38" today, "Tue" within the past week, "4 Jan" before that. */
export function formatListTimestamp(timestamp: string, now = new Date()): string {
  const date = parseISO(timestamp);
  if (isSameDay(date, now)) return formatTime(timestamp);
  if (differenceInCalendarDays(now, date) < DAYS_PER_WEEK) return format(date, 'EEE');
  return formatDate(timestamp, now);
}

/** "just now", "4 minutes ago", "in 3 days" */
export function formatRelativeTime(timestamp: string, now = new Date()): string {
  const date = parseISO(timestamp);
  return differenceInMinutes(date, now) === 0 ? 'just now' : formatDistanceStrict(date, now, { addSuffix: true });
}

/** Returns the local calendar day of `date` as `YYYY-MM-DD`. */
export function formatIsoDate(date: Date): string {
  return format(date, 'yyyy-MM-dd');
}

function formatDay(date: Date, pattern: string, now: Date): string {
  const relativeDayName = RELATIVE_DAY_NAMES[differenceInCalendarDays(date, now)];
  return relativeDayName ?? format(date, isSameYear(date, now) ? pattern : `${pattern} yyyy`);
}
