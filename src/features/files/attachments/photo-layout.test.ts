import { layOutPhotos, PHOTO_GAP } from './photo-layout';

const LANDSCAPE = { width: 400, height: 200 };
const PORTRAIT = { width: 200, height: 400 };

it('gives a landscape photo the full width', () => {
  expect(layOutPhotos([LANDSCAPE], 260)).toEqual([[{ width: 260, height: 130 }]]);
});

it('limits the height of a portrait photo and keeps its aspect ratio', () => {
  expect(layOutPhotos([PORTRAIT], 260)).toEqual([[{ width: 160, height: 320 }]]);
});

it('fills a row with two photos of equal height', () => {
  expect(layOutPhotos([LANDSCAPE, PORTRAIT], 250 + PHOTO_GAP)).toEqual([
    [
      { width: 200, height: 100 },
      { width: 50, height: 100 },
    ],
  ]);
});

it('keeps a scrolling screenshot wide enough to tap', () => {
  expect(layOutPhotos([{ width: 400, height: 20_000 }], 260)).toEqual([[{ width: 80, height: 320 }]]);
});
