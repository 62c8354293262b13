import { formatBytes } from './format-bytes';

it.each([
  [0, '0 B'],
  [49_152, '48 KB'],
  [1_048_500, '1 MB'],
  [2_516_582, '2.4 MB'],
  [104_857_600, '100 MB'],
])('formats %i bytes as %s', (sizeBytes, expectedText) => {
  expect(formatBytes(sizeBytes)).toBe(expectedText);
});
