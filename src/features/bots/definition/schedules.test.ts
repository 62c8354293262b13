import { describeCron, formatCron, parseCron } from './schedules';

const DESCRIPTIONS = [
  ['0 * * * *', 'Every hour'],
  ['5 8 * * *', 'Every day at 8:05'],
  ['30 9 * * 1-5', 'Every weekday at 9:30'],
  ['0 16 * * 5', 'Every Friday at 16:00'],
  ['0 10 * * 0,1,3', 'Every Mon, Wed, Sun at 10:00'],
  ['0 9 15 * *', 'Day 15 of every month at 9:00'],
  ['0 9 L * *', 'Last day of every month at 9:00'],
  ['*/15 9-17 * * *', '*/15 9-17 * * *'],
  ['0 9 1 * 1', '0 9 1 * 1'],
];

it.each(DESCRIPTIONS)('describes %s as "%s"', (cron, description) => {
  expect(describeCron(cron)).toBe(description);
});

it.each(DESCRIPTIONS)('keeps %s unchanged through the editor', (cron) => {
  expect(formatCron(parseCron(cron))).toBe(cron);
});
