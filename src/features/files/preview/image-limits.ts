import type { ImageSize } from '../../../types/files';

// Android crashes when it draws a bitmap above 100 MB, at 4 bytes per pixel.
const MAX_PIXEL_COUNT = 25_000_000;

/** Returns whether an image can be decoded at its full size, at which it stays sharp when zoomed. */
export function canShowFullSize(imageSize: ImageSize | null): boolean {
  return imageSize !== null && imageSize.width * imageSize.height <= MAX_PIXEL_COUNT;
}
