import type { Point, Quad } from './geometry';

/** A visible character. */
export interface RecognizedCharacter {
  /** One UTF-16 code unit, so that string indexes equal character indexes. */
  text: string;
  /** The model's probability, from 0 to 1. */
  confidence: number;
  /** The character's centre, as a fraction of the line's width. */
  offset: number;
  /** The probability that a space precedes it. */
  spaceProbability: number;
}

/** A run of text on the upright page. A table row is usually several lines. */
export interface TextLine {
  quad: Quad;
  characters: RecognizedCharacter[];
}

export interface PageText {
  lines: TextLine[];
  /** Maps a point of the page to fractions of the photo's width and height. */
  mapToPhoto: (point: Point) => Point;
}
