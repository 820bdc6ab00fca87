import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat, type ImageResult } from 'expo-image-manipulator';

import type { Photo } from '../services/Photo';

/** The size at which the backend reads an image. */
const MAX_SIDE_PIXELS = 2000;
const JPEG_QUALITY = 0.8;

/** Each bitmap is released at once, because it holds tens of megabytes of native memory. */
async function saveDownscaledJpeg(uri: string): Promise<ImageResult> {
  const context = ImageManipulator.manipulate(uri);
  try {
    const original = await context.renderAsync();
    const longerSide = original.width > original.height ? 'width' : 'height';
    if (original[longerSide] > MAX_SIDE_PIXELS) {
      context.resize({ [longerSide]: MAX_SIDE_PIXELS });
    }
    original.release();
    const image = await context.renderAsync();
    return await image
      .saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY, base64: true })
      .finally(() => image.release());
  } finally {
    context.release();
  }
}

/** Re-encodes the image at `uri`, which applies its orientation and drops its location data. */
export async function downscalePhoto(uri: string): Promise<Photo> {
  const { uri: jpegUri, base64 = '', width, height } = await saveDownscaledJpeg(uri);
  new File(jpegUri).delete();
  return { base64, width, height };
}
