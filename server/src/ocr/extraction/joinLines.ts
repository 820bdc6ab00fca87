import { normalizeDigits } from '../../../../src/domain/numbers/normalizeDigits';
import { getAspectRatio, getQuadWidth, type Quad, sliceQuad } from '../geometry';
import type { RecognizedCharacter, TextLine } from '../PageText';
import { getMean, getMedian } from '../statistics';

export interface LocatedCharacter extends RecognizedCharacter {
  quad: Quad;
  centerX: number;
  /** The usual distance between characters in its line, in pixels. */
  pitch: number;
  startsLine: boolean;
}

/** A row of the page. `text[index]` is `characters[index].text`. */
export interface TextRow {
  text: string;
  characters: LocatedCharacter[];
}

/** Stands for a gap that is wider than one space, as between the columns of a table. */
const COLUMN_GAP = '\t';

// Distances between the centres of neighbouring characters, in pitches.
const MAX_DUPLICATE_DISTANCE = 0.5;
const MAX_REGULAR_DISTANCE = 1.6;
const MIN_SPACE_DISTANCE = 1.75;
const MIN_COLUMN_GAP_DISTANCE = 2.6;

/** The model's positions are approximate, so an outline extends past half a pitch. */
const OUTLINE_RADIUS = 0.8;

// The model underestimates a space between digits, and overestimates one after a mark.
const MIN_DIGIT_SPACE_PROBABILITY = 0.12;
const MIN_SPACE_PROBABILITY = 0.7;

/** Positions are coarse, so a wide distance alone does not prove a space. */
const MIN_WIDE_SPACE_PROBABILITY = 0.02;

/** Returns a fraction of the line's width. A lone character counts as half as wide as high. */
function estimatePitch({ characters, quad }: TextLine): number {
  const offsets = characters.map(({ offset }) => offset);
  const distances = offsets.slice(1).map((offset, index) => offset - (offsets[index] ?? 0));
  const maxDistance = MAX_REGULAR_DISTANCE * getMedian(distances);
  const regularDistances = distances.filter((distance) => distance <= maxDistance);
  return distances.length === 0 ? 0.5 / getAspectRatio(quad) : getMean(regularDistances);
}

function locateCharacters(line: TextLine): LocatedCharacter[] {
  const pitch = estimatePitch(line);
  const radius = OUTLINE_RADIUS * pitch;
  const lineWidth = getQuadWidth(line.quad);
  return line.characters.map(({ text, offset, ...probabilities }, index) => ({
    ...probabilities,
    text: normalizeDigits(text).replace(/[！-～]/, (fullWidthForm) =>
      fullWidthForm.normalize('NFKC'),
    ),
    offset,
    quad: sliceQuad(line.quad, Math.max(0, offset - radius), Math.min(1, offset + radius)),
    centerX: line.quad[0].x + offset * lineWidth,
    pitch: pitch * lineWidth,
    startsLine: index === 0,
  }));
}

function getDistanceInPitches(previous: LocatedCharacter, next: LocatedCharacter): number {
  return Math.abs(next.centerX - previous.centerX) / Math.min(previous.pitch, next.pitch);
}

/** Overlapping lines read one character twice. The more confident reading is kept. */
function appendLine(row: LocatedCharacter[], line: LocatedCharacter[]): LocatedCharacter[] {
  const [last, first] = [row.at(-1), line[0]];
  if (!last || !first || getDistanceInPitches(last, first) > MAX_DUPLICATE_DISTANCE) {
    return [...row, ...line];
  }
  return [...row.slice(0, -1), last.confidence > first.confidence ? last : first, ...line.slice(1)];
}

function getGapText(previous: LocatedCharacter, next: LocatedCharacter): string {
  const distance = getDistanceInPitches(previous, next);
  if (distance >= MIN_COLUMN_GAP_DISTANCE || next.centerX < previous.centerX) {
    return COLUMN_GAP;
  }
  const isBetweenDigits = /\d\d/.test(previous.text + next.text);
  const minProbability = isBetweenDigits ? MIN_DIGIT_SPACE_PROBABILITY : MIN_SPACE_PROBABILITY;
  const isWideSpace =
    distance >= MIN_SPACE_DISTANCE &&
    (next.startsLine || next.spaceProbability >= MIN_WIDE_SPACE_PROBABILITY);
  return isWideSpace || next.spaceProbability >= minProbability ? ' ' : '';
}

/** Joins the lines of one row, and spaces its characters so that "2 5.90" is not read as 25.90. */
export function joinLines(lines: TextLine[]): TextRow {
  const visibleCharacters = lines
    .toSorted((first, second) => first.quad[0].x - second.quad[0].x)
    .map(locateCharacters)
    .reduce(appendLine, []);

  const characters = visibleCharacters.flatMap((character, index) => {
    const previous = visibleCharacters[index - 1];
    const gapText = previous === undefined ? '' : getGapText(previous, character);
    return gapText === '' ? [character] : [{ ...character, text: gapText }, character];
  });
  return { text: characters.map(({ text }) => text).join(''), characters };
}
