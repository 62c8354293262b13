import { calculateBackoffMs } from './backoff';

it('doubles from 2 seconds up to 60', () => {
  const delays = [1, 2, 3, 4, 5, 6, 2000].map(calculateBackoffMs);

  expect(delays).toEqual([2_000, 4_000, 8_000, 16_000, 32_000, 60_000, 60_000]);
});
