import type { ImageSize } from '../../../types/files';

export const PHOTO_GAP = 4;

const PHOTOS_PER_ROW = 2;
const MAX_ROW_HEIGHT = 320;
// A thinner photo, such as a scrolling screenshot, is cropped so that it stays large enough to tap.
const MAX_SIDE_RATIO = 4;

function getAspectRatio({ width, height }: ImageSize): number {
  return Math.min(Math.max(width / height, 1 / MAX_SIDE_RATIO), MAX_SIDE_RATIO);
}

function fitRow<Photo extends ImageSize>(photos: Photo[], maxWidth: number): Photo[] {
  const aspectRatioSum = photos.reduce((sum, photo) => sum + getAspectRatio(photo), 0);
  const height = Math.min((maxWidth - PHOTO_GAP * (photos.length - 1)) / aspectRatioSum, MAX_ROW_HEIGHT);
  return photos.map((photo) => ({ ...photo, width: height * getAspectRatio(photo), height }));
}

/** Converts pixel sizes to rows of display sizes. Each photo keeps its aspect ratio, and a row shares one height. */
export function layOutPhotos<Photo extends ImageSize>(photos: Photo[], maxWidth: number): Photo[][] {
  return Array.from({ length: Math.ceil(photos.length / PHOTOS_PER_ROW) }, (_, rowIndex) =>
    fitRow(photos.slice(rowIndex * PHOTOS_PER_ROW, (rowIndex + 1) * PHOTOS_PER_ROW), maxWidth),
  );
}
