import { createLocalFileName } from './local-file-name';

it.each(['план 計画.txt', 'a%20b.txt', '.env', 'README'])('keeps the name %s', (name) => {
  expect(createLocalFileName(name)).toBe(name);
});

it.each([
  ['Q1/Q2 plan.pdf', 'Q1_Q2 plan.pdf'],
  ['..', '_'],
])('makes %s a single path segment', (name, expectedName) => {
  expect(createLocalFileName(name)).toBe(expectedName);
});

it('cuts a name to 255 bytes and keeps its extension', () => {
  expect(createLocalFileName(`${'計'.repeat(200)}.pdf`)).toBe(`${'計'.repeat(83)}.pdf`);
});
