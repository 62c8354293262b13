import { expect, it } from 'vitest';

import { createPatternMatcher, extractCommand } from '../../src/modules/bots/patterns.js';

it.each([
  ['/purchase (.+)', 'purchase'],
  ['^/Deploy$', 'deploy'],
  ['/time-off\\s*(.*)', 'time-off'],
  ['/ask(?:\\s+(.*))?', 'ask'],
  ['/issues/(\\d+)', null],
  ['see /docs', null],
])('reads the command of %s as %s', (pattern, expectedCommand) => {
  expect(extractCommand(pattern)).toBe(expectedCommand);
});

it.each(['use /deploy now', '/deployment now'])('does not match the command /deploy in "%s"', (text) => {
  expect(createPatternMatcher('/deploy\\s*(.*)')(text)).toBeNull();
});

it('captures an argument that spans several lines', () => {
  expect(createPatternMatcher('/note (.+)')('/note one\ntwo')?.[1]).toBe('one\ntwo');
});

it('matches an accent in either Unicode form', () => {
  expect(createPatternMatcher('caf\u00e9')('CAFE\u0301')).not.toBeNull();
});

it('finishes on a pattern that takes a backtracking engine exponential time', () => {
  expect(createPatternMatcher('^(a+)+$')(`${'a'.repeat(9999)}!`)).toBeNull();
});
