import { countGroups, formatPattern, parsePattern, type PatternRule } from './patterns';

it.each<[PatternRule, string]>([
  [{ mode: 'contains', text: 'C++ (beta)?' }, String.raw`C\+\+ \(beta\)\?`],
  [{ mode: 'startsWith', text: 'Bug:' }, String.raw`^Bug:\s*(.*)`],
  [{ mode: 'command', text: '/purchase', requiresArgument: true }, String.raw`/purchase\s+(.+)`],
  [{ mode: 'command', text: '/wifi', requiresArgument: false }, String.raw`/wifi\s*(.*)`],
  [{ mode: 'expression', text: String.raw`ticket (\d+)` }, String.raw`ticket (\d+)`],
])('converts %j to %s and back', (rule, pattern) => {
  expect(formatPattern(rule)).toBe(pattern);
  expect(parsePattern(pattern)).toEqual(rule);
});

it('accepts a command without its slash', () => {
  expect(formatPattern({ mode: 'command', text: ' wifi ' })).toBe(String.raw`/wifi\s*(.*)`);
});

it('keeps contained text that starts with a slash from becoming a command', () => {
  const pattern = formatPattern({ mode: 'contains', text: '/tmp dir' });

  expect(pattern).toBe(String.raw`\/tmp dir`);
});

it('counts only the capturing groups', () => {
  expect(countGroups(String.raw`(a)(?:b)\(c\)[(](?P<name>d)`)).toBe(2);
});
