import type { Image } from 'paddleocr';

import {
  alignQuad,
  getAspectRatio,
  getQuadAngle,
  getQuadHeight,
  getQuadWidth,
  type Quad,
  sliceQuad,
} from '../geometry';
import { getMean, getSum } from '../statistics';
import type { OcrModels } from './loadOcrModels';
import { recognizeLine } from './recognizeLine';

const QUARTER_TURN = Math.PI / 2;
const SAMPLE_ASPECT_RATIO = 4;
const CLASSIFIER_SAMPLE_COUNT = 12;
const RECOGNIZER_SAMPLE_COUNT = 4;
const MIN_CLASSIFIER_AGREEMENT = 0.8;

/** A narrower outline may be one upright character as well as a sideways word. */
const MIN_WORD_ASPECT_RATIO = 2;

/** "906" and "99" are legible either way up, so a tie goes to the photo's own orientation. */
const UPRIGHT_CONFIDENCE_BONUS = 0.03;

/** The mean direction of the long edges. Doubling each angle makes opposite directions agree. */
function getAxisAngle(quads: Quad[]): number {
  // The weight is negative for a tall quad, which turns its doubled angle by 180 degrees.
  const getWeight = (quad: Quad) => getQuadWidth(quad) - getQuadHeight(quad);
  const sine = getSum(quads.map((quad) => getWeight(quad) * Math.sin(2 * getQuadAngle(quad))));
  const cosine = getSum(quads.map((quad) => getWeight(quad) * Math.cos(2 * getQuadAngle(quad))));
  return Math.atan2(sine, cosine) / 2;
}

/** Returns the starts of the `count` longest lines, when read in the direction `angle`. */
function selectSamples(quads: Quad[], angle: number, count: number): Quad[] {
  return quads
    .map((quad) => alignQuad(quad, angle))
    .sort((first, second) => getQuadWidth(second) - getQuadWidth(first))
    .slice(0, count)
    .map((quad) => sliceQuad(quad, 0, Math.min(1, SAMPLE_ASPECT_RATIO / getAspectRatio(quad))));
}

/** Returns the reading directions that the outlines and the classifier leave possible. */
async function findCandidateAngles(models: OcrModels, image: Image, quads: Quad[]) {
  const axisAngle = getAxisAngle(quads);
  const samples = selectSamples(quads, axisAngle, CLASSIFIER_SAMPLE_COUNT).filter(
    (quad) => getAspectRatio(quad) >= MIN_WORD_ASPECT_RATIO,
  );
  if (samples.length < RECOGNIZER_SAMPLE_COUNT) {
    return [0, 1, 2, 3].map((turnCount) => axisAngle + turnCount * QUARTER_TURN);
  }
  const uprightScores = [];
  for (const quad of samples) {
    const [result] = await models.orientationClassifier.run(image.cropRotated(quad));
    uprightScores.push(result?.label === 'upright' ? 1 : 0);
  }
  const uprightShare = getMean(uprightScores);
  if (Math.max(uprightShare, 1 - uprightShare) < MIN_CLASSIFIER_AGREEMENT) {
    return [axisAngle, axisAngle + Math.PI];
  }
  return [uprightShare > 0.5 ? axisAngle : axisAngle + Math.PI];
}

async function measureLegibility(models: OcrModels, image: Image, quads: Quad[], angle: number) {
  const lineConfidences = [];
  for (const quad of selectSamples(quads, angle, RECOGNIZER_SAMPLE_COUNT)) {
    const { characters } = await recognizeLine(models.recognizer, image, quad);
    lineConfidences.push(getMean(characters.map(({ confidence }) => confidence)));
  }
  return getMean(lineConfidences) + UPRIGHT_CONFIDENCE_BONUS * Math.cos(angle);
}

/** Returns the clockwise angle of the reading direction of `quads`, in radians. */
export async function estimateTextAngle(
  models: OcrModels,
  image: Image,
  quads: Quad[],
): Promise<number> {
  const angles = await findCandidateAngles(models, image, quads);
  let best = { angle: 0, legibility: -Infinity };
  for (const angle of angles) {
    const legibility = angles.length > 1 ? await measureLegibility(models, image, quads, angle) : 1;
    if (legibility > best.legibility) {
      best = { angle, legibility };
    }
  }
  return best.angle;
}
