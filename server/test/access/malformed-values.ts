export const UNKNOWN_ID = '7d444840-9dc0-41d1-b245-5ffdce74fad2';

export const MALFORMED_VALUES = [
  null,
  true,
  -1,
  1.5,
  2 ** 31,
  1e30,
  '',
  'a\0b',
  '\uD800',
  `'"%_\\`,
  'x'.repeat(20_000),
  '0000-01-01',
  '0000-01-01T00:00:00Z',
  UNKNOWN_ID,
  [],
  [null],
  [UNKNOWN_ID, UNKNOWN_ID],
  {},
];
