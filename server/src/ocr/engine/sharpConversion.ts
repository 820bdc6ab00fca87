import { Image } from 'paddleocr';
import sharp, { type Sharp } from 'sharp';

const CHANNEL_COUNT = 3;

/** Runs `pipeline`, which must have no alpha channel, and returns its RGB pixels. */
export async function convertToImage(pipeline: Sharp): Promise<Image> {
  const { data, info } = await pipeline.raw().toBuffer({ resolveWithObject: true });
  return new Image(info.width, info.height, CHANNEL_COUNT, data);
}

export function convertToPipeline({ data, width, height }: Image): Sharp {
  return sharp(data, { raw: { width, height, channels: CHANNEL_COUNT } });
}
