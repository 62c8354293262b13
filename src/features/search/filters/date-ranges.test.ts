import { createCalendarFilter, createPeriodFilter } from './date-ranges';

const getLocalMidnight = (month: number, day: number) => new Date(2027, month - 1, day).toISOString();

it.each([
  ['today', getLocalMidnight(3, 31)],
  ['pastWeek', getLocalMidnight(3, 24)],
  ['pastMonth', getLocalMidnight(2, 28)],
] as const)('starts the period %s at a local midnight', (period, createdAfter) => {
  expect(createPeriodFilter(period, new Date(2027, 2, 31, 15)).range).toEqual({ createdAfter });
});

it.each([
  ['on', { createdAfter: getLocalMidnight(5, 10), createdBefore: getLocalMidnight(5, 11) }],
  ['before', { createdBefore: getLocalMidnight(5, 10) }],
  ['after', { createdAfter: getLocalMidnight(5, 11) }],
] as const)('covers the local days %s a date', (relation, expectedRange) => {
  expect(createCalendarFilter(relation, '2027-05-10').range).toEqual(expectedRange);
});
