import type { Image } from 'paddleocr';

import type { Result } from '../../../../src/domain/Result';
import { alignQuad, getAspectRatio, getQuadHeight } from '../geometry';
import type { PageText } from '../PageText';
import { getMedian, getSum } from '../statistics';
import { detectText } from './detectText';
import { estimateTextAngle } from './estimateTextAngle';
import type { OcrModels } from './loadOcrModels';
import { recognizeLine } from './recognizeLine';
import { straightenPage } from './straightenPage';

const FIRST_PASS_SIDE_PX = 960;
const SECOND_PASS_LINE_HEIGHT_PX = 32;
const MARGIN_IN_LINES = 4;

/** Recognition time grows with the summed line lengths, which this states in line heights. */
const MAX_TEXT_LENGTH = 3000;

/**
 * Detects text twice. The first pass finds its angle, size and extent. The second runs on the
 * upright, cropped page, at the text size that suits the detector.
 */
export async function readPage(
  models: OcrModels,
  photo: Image,
): Promise<Result<PageText, 'tooMuchText'>> {
  const firstPassScale = Math.min(1, FIRST_PASS_SIDE_PX / Math.max(photo.width, photo.height));
  const photoQuads = await detectText(models.detector, photo, firstPassScale);
  if (photoQuads.length === 0) {
    return { status: 'ok', value: { lines: [], mapToPhoto: (point) => point } };
  }
  const textAngle = await estimateTextAngle(models, photo, photoQuads);
  const lineHeight = getMedian(photoQuads.map((quad) => getQuadHeight(alignQuad(quad, textAngle))));
  const page = await straightenPage(photo, photoQuads, textAngle, MARGIN_IN_LINES * lineHeight);

  const secondPassScale = SECOND_PASS_LINE_HEIGHT_PX / lineHeight;
  const quads = await detectText(models.detector, page.image, secondPassScale);
  if (getSum(quads.map(getAspectRatio)) > MAX_TEXT_LENGTH) {
    return { status: 'error', code: 'tooMuchText' };
  }
  const lines = [];
  for (const quad of quads) {
    lines.push(await recognizeLine(models.recognizer, page.image, quad));
  }
  return { status: 'ok', value: { lines, mapToPhoto: page.mapToPhoto } };
}
