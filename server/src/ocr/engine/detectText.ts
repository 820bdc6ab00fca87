import type { DetectionService, Image } from 'paddleocr';

import type { Quad } from '../geometry';

/** Bounds the detector's time and memory, which grow with the pixel count. */
const MAX_INPUT_PIXELS = 1_000_000;
const SIDE_MULTIPLE_PX = 32;

/** Returns the outline of each run of text, detected on `image` resized by up to `scale`. */
export async function detectText(
  detector: DetectionService,
  image: Image,
  scale: number,
): Promise<Quad[]> {
  const maxScale = Math.sqrt(MAX_INPUT_PIXELS / (image.width * image.height));
  const scaleSide = (side: number) =>
    SIDE_MULTIPLE_PX *
    Math.max(1, Math.round((side * Math.min(scale, maxScale)) / SIDE_MULTIPLE_PX));
  const boxes = await detector.run(image, {
    inputShape: [image.channels, scaleSide(image.height), scaleSide(image.width)],
    // More lenient than the defaults, for faded print.
    boxScoreThreshold: 0.5,
    unclipRatio: 1.6,
  });
  return boxes.flatMap(({ points }) => (points === undefined ? [] : [points]));
}
