import { normalizeDigits } from '../../../../src/domain/numbers/normalizeDigits';
import { getAspectRatio, getQuadWidth, type Quad, sliceQuad } from '../geometry';
import type { TextLine } from '../PageText';
import { getMean, getMedian } from '../statistics';

export interface LocatedCharacter {
  text: string;
  confidence: number;
  quad: Quad;
  centerX: number;
  /** The usual distance between characters in its line, in pixels. */
  pitch: number;
}

/** A row of the page. `text[index]` is `characters[index].text`. */
export interface TextRow {
  text: string;
  characters: LocatedCharacter[];
}

/** Stands for a gap that is wider than one space, as between the columns of a table. */
const COLUMN_GAP = '\t';

// Distances between the centres of neighbouring characters, in pitches.
const MAX_DUPLICATE_DISTANCE = 0.3;
const MAX_REGULAR_DISTANCE = 1.6;
const MIN_SPACE_DISTANCE = 1.75;
const MIN_COLUMN_GAP_DISTANCE = 2.6;

/** The model's positions are approximate, so an outline extends past half a pitch. */
const OUTLINE_RADIUS = 0.8;

const isVisible = ({ text }: { text: string }) => text.trim() !== '';

/** Returns a fraction of the line's width. A lone character counts as half as wide as high. */
function estimatePitch({ characters, quad }: TextLine): number {
  const offsets = characters.filter(isVisible).map(({ offset }) => offset);
  const distances = offsets.slice(1).map((offset, index) => offset - (offsets[index] ?? 0));
  const maxDistance = MAX_REGULAR_DISTANCE * getMedian(distances);
  const regularDistances = distances.filter((distance) => distance <= maxDistance);
  return distances.length === 0 ? 0.5 / getAspectRatio(quad) : getMean(regularDistances);
}

function locateCharacters(line: TextLine): LocatedCharacter[] {
  const pitch = estimatePitch(line);
  const radius = OUTLINE_RADIUS * pitch;
  const lineWidth = getQuadWidth(line.quad);
  return line.characters.map(({ text, confidence, offset }) => ({
    text: normalizeDigits(text).replace(/[！-～]/, (fullWidthForm) =>
      fullWidthForm.normalize('NFKC'),
    ),
    confidence,
    quad: sliceQuad(line.quad, Math.max(0, offset - radius), Math.min(1, offset + radius)),
    centerX: line.quad[0].x + offset * lineWidth,
    pitch: pitch * lineWidth,
  }));
}

function getGapText(distance: number, hasRecognizedSpace: boolean): string {
  if (distance >= MIN_COLUMN_GAP_DISTANCE) {
    return COLUMN_GAP;
  }
  // Overlapping lines read a character twice, and joining them would repeat a digit.
  const isOverlap = distance <= MAX_DUPLICATE_DISTANCE;
  return hasRecognizedSpace || isOverlap || distance >= MIN_SPACE_DISTANCE ? ' ' : '';
}

/**
 * Joins the lines of one row, spaced by the positions of their characters. The model omits many
 * spaces, without which "2  5.90" would read as 25.90.
 */
export function joinLines(lines: TextLine[]): TextRow {
  const recognizedCharacters = lines
    .toSorted((first, second) => first.quad[0].x - second.quad[0].x)
    .flatMap(locateCharacters);

  const characters: LocatedCharacter[] = [];
  for (const [index, character] of recognizedCharacters.entries()) {
    if (!isVisible(character)) {
      continue;
    }
    const previous = characters.at(-1);
    if (previous !== undefined) {
      const distance =
        (character.centerX - previous.centerX) / Math.min(character.pitch, previous.pitch);
      const gapText = getGapText(distance, recognizedCharacters[index - 1] !== previous);
      if (gapText !== '') {
        characters.push({ ...character, text: gapText, confidence: 1 });
      }
    }
    characters.push(character);
  }
  return { text: characters.map(({ text }) => text).join(''), characters };
}
