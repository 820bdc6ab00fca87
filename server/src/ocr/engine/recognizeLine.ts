import { type InferenceSession, Tensor } from 'onnxruntime-node';
import type { Image } from 'paddleocr';

import { getAspectRatio, type Quad } from '../geometry';
import type { RecognizedCharacter, TextLine } from '../PageText';
import { decodeCtc } from './decodeCtc';

export interface RecognitionModel {
  session: InferenceSession;
  /** The model's classes: the CTC blank, its characters, then the space. */
  alphabet: string[];
}

type ChannelValues = [number, number, number];

export const LINE_HEIGHT_PX = 48;
export const PIXEL_MEAN: ChannelValues = [127.5, 127.5, 127.5];
export const PIXEL_SCALE: ChannelValues = [1 / 127.5, 1 / 127.5, 1 / 127.5];

const MIN_INPUT_WIDTH_PX = 160;
const MAX_INPUT_WIDTH_PX = 3200;

const MIN_FIRST_READING_CONFIDENCE = 0.9;
const SECOND_READING_STRETCH = 1.5;

/** `cropRotated` takes a tall quad for vertical text and turns it. Here it is a single digit. */
function cropLine(image: Image, quad: Quad): Image {
  const crop = image.cropRotated(quad);
  return getAspectRatio(quad) < 1 && crop.width >= 1.5 * crop.height
    ? crop.rotateClockwise()
    : crop;
}

/** Extends each row of `pixels` with zeros, from `width` to `paddedWidth`. */
function createPaddedTensor(pixels: Float32Array, width: number, paddedWidth: number): Tensor {
  const rowCount = pixels.length / width;
  const paddedPixels = new Float32Array(rowCount * paddedWidth);
  for (let rowIndex = 0; rowIndex < rowCount; rowIndex += 1) {
    const row = pixels.subarray(rowIndex * width, (rowIndex + 1) * width);
    paddedPixels.set(row, rowIndex * paddedWidth);
  }
  return new Tensor('float32', paddedPixels, [1, 3, LINE_HEIGHT_PX, paddedWidth]);
}

/** Replaces paddleocr's `RecognitionService`, which has no position or confidence per character. */
async function runModel(
  { session, alphabet }: RecognitionModel,
  crop: Image,
  stretch: number,
): Promise<RecognizedCharacter[]> {
  const scaledWidth = Math.ceil((stretch * LINE_HEIGHT_PX * crop.width) / crop.height);
  const textWidth = Math.min(scaledWidth, MAX_INPUT_WIDTH_PX);
  const inputWidth = Math.max(textWidth, MIN_INPUT_WIDTH_PX);
  const pixels = crop
    .resize({ width: textWidth, height: LINE_HEIGHT_PX })
    .tensor({ mean_values: PIXEL_MEAN, norm_values: PIXEL_SCALE });

  const input = createPaddedTensor(pixels, textWidth, inputWidth);
  const [output] = Object.values(await session.run({ x: input }));
  if (!(output?.data instanceof Float32Array)) {
    throw new Error('The recognition model returned no float32 tensor');
  }
  return decodeCtc(output.data, alphabet).map((character) => ({
    ...character,
    offset: (character.offset * inputWidth) / textWidth,
  }));
}

function getDigitConfidences(characters: RecognizedCharacter[]): number[] {
  return characters.filter(({ text }) => /\d/.test(text)).map(({ confidence }) => confidence);
}

/** Reads the text inside `quad`. A line with a doubtful digit is read again at a greater width. */
export async function recognizeLine(
  model: RecognitionModel,
  image: Image,
  quad: Quad,
): Promise<TextLine> {
  const crop = cropLine(image, quad);
  const firstReading = await runModel(model, crop, 1);
  const firstConfidences = getDigitConfidences(firstReading);
  const isConfident = Math.min(...firstConfidences) >= MIN_FIRST_READING_CONFIDENCE;
  // A lone doubtful digit is usually a misread letter or a quantity, and not worth the time.
  if (isConfident || firstConfidences.length === 1) {
    return { quad, characters: firstReading };
  }
  const secondReading = await runModel(model, crop, SECOND_READING_STRETCH);
  const secondConfidences = getDigitConfidences(secondReading);
  // A reading must not become more confident by losing its doubtful digit.
  const isBetter =
    secondConfidences.length === firstConfidences.length &&
    Math.min(...secondConfidences) > Math.min(...firstConfidences);
  return { quad, characters: isBetter ? secondReading : firstReading };
}
