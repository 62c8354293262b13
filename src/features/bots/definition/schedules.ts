/** A schedule as the editor shows it. Only the `custom` frequency exposes the cron expression. */
export interface ScheduleRule {
  frequency: 'hourly' | 'daily' | 'monthly' | 'custom';
  hour: number;
  minute: number;
  /** For `daily`. 0 is Sunday. */
  weekdays: number[];
  /** For `monthly`: a number, or `L` for the last day. */
  dayOfMonth: string;
  /** For `custom`. */
  cron: string;
}

export const WEEKDAYS = ['Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday', 'Sunday'].map(
  (name, index) => ({ name, value: (index + 1) % 7 }),
);

const ALL_DAYS = WEEKDAYS.map((day) => day.value);
const WORKING_DAYS = [1, 2, 3, 4, 5];

function formatWeekdayField(weekdays: number[]): string {
  const field = [...weekdays].sort().join(',');
  if (weekdays.length === ALL_DAYS.length) return '*';
  return field === WORKING_DAYS.join(',') ? '1-5' : field;
}

function parseWeekdayField(field: string): number[] {
  if (field === '1-5') return WORKING_DAYS;
  const weekdays = ALL_DAYS.filter((day) => field.split(',').includes(String(day)));
  return weekdays.length > 0 ? weekdays : ALL_DAYS;
}

export function formatCron({ frequency, hour, minute, weekdays, dayOfMonth, cron }: ScheduleRule): string {
  if (frequency === 'hourly') return '0 * * * *';
  if (frequency === 'daily') return `${minute} ${hour} * * ${formatWeekdayField(weekdays)}`;
  return frequency === 'monthly' ? `${minute} ${hour} ${dayOfMonth} * *` : cron;
}

/** Returns the preset from which `formatCron` makes `cron`, or else a custom rule. */
export function parseCron(cron: string): ScheduleRule {
  const [, minute = '0', hour = '9', dayOfMonth = '1', weekdayField = '*'] =
    /^(\d+) (\d+) (?:(\d+|L)|\*) \* (\S+)$/.exec(cron) ?? [];
  const fields = {
    hour: Number(hour),
    minute: Number(minute),
    weekdays: parseWeekdayField(weekdayField),
    dayOfMonth,
    cron,
  };
  const presets = (['hourly', 'daily', 'monthly'] as const).map((frequency) => ({ ...fields, frequency }));
  return presets.find((rule) => formatCron(rule) === cron) ?? { ...fields, frequency: 'custom' };
}

export function formatTimeOfDay({ hour, minute }: ScheduleRule): string {
  return `${hour}:${String(minute).padStart(2, '0')}`;
}

export function formatDayOfMonth(dayOfMonth: string): string {
  return dayOfMonth === 'L' ? 'Last day' : `Day ${dayOfMonth}`;
}

function describeWeekdays(weekdays: number[]): string {
  const field = formatWeekdayField(weekdays);
  if (field === '*') return 'day';
  if (field === '1-5') return 'weekday';
  const names = WEEKDAYS.filter((day) => weekdays.includes(day.value)).map((day) => day.name);
  return (names.length > 1 ? names.map((name) => name.slice(0, 3)) : names).join(', ');
}

/** "Every weekday at 9:30". A custom schedule is returned as it is. */
export function describeCron(cron: string): string {
  const rule = parseCron(cron);
  if (rule.frequency === 'hourly') return 'Every hour';
  if (rule.frequency === 'daily') return `Every ${describeWeekdays(rule.weekdays)} at ${formatTimeOfDay(rule)}`;
  if (rule.frequency === 'custom') return cron;
  return `${formatDayOfMonth(rule.dayOfMonth)} of every month at ${formatTimeOfDay(rule)}`;
}
