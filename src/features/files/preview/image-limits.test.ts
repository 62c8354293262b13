import { canShowFullSize } from './image-limits';

it('shows a 12-megapixel photo at full size', () => {
  expect(canShowFullSize({ width: 4032, height: 3024 })).toBe(true);
});

it('downscales a 50-megapixel photo', () => {
  expect(canShowFullSize({ width: 8160, height: 6120 })).toBe(false);
});

it('downscales an image of unknown size', () => {
  expect(canShowFullSize(null)).toBe(false);
});
