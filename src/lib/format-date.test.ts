import {
  formatDate,
  formatDateTime,
  formatDateWithWeekday,
  formatListTimestamp,
  formatRelativeTime,
} from './format-date';

// Timestamps without an offset are local, so these cases hold in every time zone.
const NOW = new Date(2027, 0, 9, 12, 0);

describe('formatDate', () => {
  it.each([
    ['2027-01-09T00:01', 'Today'],
    ['2027-01-08T23:59', 'Yesterday'],
    ['2027-01-10', 'Tomorrow'],
    ['2027-05-10', '10 May'],
    ['2026-12-18T09:00', '18 Dec 2026'],
  ])('formats %s as %s', (timestamp, expected) => {
    expect(formatDate(timestamp, NOW)).toBe(expected);
  });
});

describe('formatListTimestamp', () => {
  it.each([
    ['2027-01-09T09:05', '9:05'],
    ['2027-01-03T09:05', 'Sun'],
    ['2027-01-02T09:05', '2 Jan'],
  ])('formats %s as %s', (timestamp, expected) => {
    expect(formatListTimestamp(timestamp, NOW)).toBe(expected);
  });
});

describe('formatRelativeTime', () => {
  it.each([
    ['2027-01-09T11:59:30', 'just now'],
    ['2027-01-09T12:00:30', 'just now'],
    ['2027-01-09T11:56', '4 minutes ago'],
    ['2027-01-12T12:00', 'in 3 days'],
  ])('formats %s as %s', (timestamp, expected) => {
    expect(formatRelativeTime(timestamp, NOW)).toBe(expected);
  });
});

it('puts the weekday before the date in formatDateWithWeekday', () => {
  expect(formatDateWithWeekday('2027-01-14', NOW)).toBe('Thu 14 Jan');
});

it('puts the time after the date in formatDateTime', () => {
  expect(formatDateTime('2027-01-06T16:10', NOW)).toBe('6 Jan 16:10');
});
