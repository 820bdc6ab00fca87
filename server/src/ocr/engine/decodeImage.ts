import type { Image } from 'paddleocr';
import sharp from 'sharp';

import type { Result } from '../../../../src/domain/Result';
import { MAX_IMAGE_PIXELS } from '../../limits';
import { convertToImage } from './sharpConversion';

type ImageErrorCode = 'invalidImage' | 'tooManyPixels';

const MAX_SIDE_PX = 2000;

/** A progressive file cannot be reduced while it is decoded, and takes up to 8 bytes a pixel. */
const LARGE_PROGRESSIVE_PIXELS = 12_000_000;

// libvips would otherwise keep recent uploads in memory, and parse formats such as SVG.
sharp.cache(false);
sharp.block({ operation: ['VipsForeignLoad'] });
sharp.unblock({
  operation: ['VipsForeignLoadJpegBuffer', 'VipsForeignLoadPngBuffer', 'VipsForeignLoadWebpBuffer'],
});

/**
 * Decodes a JPEG, PNG or WebP file as a viewer displays it, reduced to fit `MAX_SIDE_PX`. Calls
 * `freeMemory` before it decodes a large progressive file.
 */
export async function decodeImage(
  file: Uint8Array,
  freeMemory: () => Promise<void>,
): Promise<Result<Image, ImageErrorCode>> {
  try {
    const pipeline = sharp(file, { failOn: 'error', limitInputPixels: false });
    const { width, height, isProgressive } = await pipeline.metadata();
    if (width * height > MAX_IMAGE_PIXELS) {
      return { status: 'error', code: 'tooManyPixels' };
    }
    if (isProgressive && width * height > LARGE_PROGRESSIVE_PIXELS) {
      await freeMemory();
    }
    pipeline
      .autoOrient()
      .resize(MAX_SIDE_PX, MAX_SIDE_PX, { fit: 'inside', withoutEnlargement: true })
      .flatten({ background: 'white' });
    return { status: 'ok', value: await convertToImage(pipeline) };
  } catch {
    return { status: 'error', code: 'invalidImage' };
  }
}
