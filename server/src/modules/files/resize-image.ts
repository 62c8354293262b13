import sharp, { type ResizeOptions } from 'sharp';

import type { Thumbnail } from '../../db/schema/files.js';

export const RESIZED_IMAGE_MIME = 'image/webp';

/** sharp holds its whole input in memory. */
export const MAX_IMAGE_BYTES = 32 * 1024 * 1024;
const MAX_IMAGE_PIXELS = 120_000_000;

interface ResizedImage {
  content: Buffer;
  originalSize: Thumbnail['imageSize'];
}

/** Returns an upright copy without metadata, or null if `image` is corrupt, too large or in an unsupported format. */
export async function resizeImage(image: Buffer, options: ResizeOptions): Promise<ResizedImage | null> {
  try {
    // Phone cameras write JPEGs that decode with warnings, which the default `failOn` rejects.
    const pipeline = sharp(image, { autoOrient: true, limitInputPixels: MAX_IMAGE_PIXELS, failOn: 'error' });
    const { autoOrient: originalSize } = await pipeline.metadata();
    return { content: await pipeline.resize(options).webp().toBuffer(), originalSize };
  } catch {
    return null;
  }
}
