import type { Image } from 'paddleocr';

import { getBoundingRectangle, type Point, type Quad, rotatePoint } from '../geometry';
import type { PageText } from '../PageText';
import { convertToImage, convertToPipeline } from './sharpConversion';

interface Page {
  image: Image;
  mapToPhoto: PageText['mapToPhoto'];
}

/** Maps a point of `source` to `target`, which is `source` rotated by `angle` about its centre. */
function mapRotatedPoint(point: Point, source: Image, target: Image, angle: number): Point {
  const centeredPoint = { x: point.x - source.width / 2, y: point.y - source.height / 2 };
  const { x, y } = rotatePoint(centeredPoint, angle);
  return { x: x + target.width / 2, y: y + target.height / 2 };
}

/** Rotates `photo` so that text at `textAngle` is upright, and crops it to `quads` and a margin. */
export async function straightenPage(
  photo: Image,
  quads: Quad[],
  textAngle: number,
  marginPx: number,
): Promise<Page> {
  const degrees = (-textAngle * 180) / Math.PI;
  const rotated = await convertToImage(
    convertToPipeline(photo).rotate(degrees, { background: 'white' }),
  );
  const { x, y, width, height } = getBoundingRectangle(
    quads.flat().map((point) => mapRotatedPoint(point, photo, rotated, -textAngle)),
  );
  const left = Math.max(0, Math.floor(x - marginPx));
  const top = Math.max(0, Math.floor(y - marginPx));
  const right = Math.min(rotated.width, Math.ceil(x + width + marginPx));
  const bottom = Math.min(rotated.height, Math.ceil(y + height + marginPx));
  const cropArea = { left, top, width: right - left, height: bottom - top };
  return {
    image: await convertToImage(convertToPipeline(rotated).extract(cropArea)),
    mapToPhoto: (point) => {
      const rotatedPoint = { x: point.x + left, y: point.y + top };
      const photoPoint = mapRotatedPoint(rotatedPoint, rotated, photo, textAngle);
      return { x: photoPoint.x / photo.width, y: photoPoint.y / photo.height };
    },
  };
}
