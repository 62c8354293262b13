import { formatBadgeCount, formatCount } from './format-count';

it.each([
  [99, '99'],
  [100, '99+'],
])('formats a badge count of %i as %s', (count, expected) => {
  expect(formatBadgeCount(count)).toBe(expected);
});

it.each([
  [0, '0 replies'],
  [1, '1 reply'],
  [1200, '1,200 replies'],
])('formats a count of %i as %s', (count, expected) => {
  expect(formatCount(count, 'reply', 'replies')).toBe(expected);
});
