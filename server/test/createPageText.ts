import type { Quad } from '../src/ocr/geometry';
import type { PageText, TextLine } from '../src/ocr/PageText';

const PAGE_SIZE_PX = 1000;
const CHARACTER_WIDTH_PX = 10;
const ROW_HEIGHT_PX = 20;

function createLine(text: string, columnIndex: number, rowIndex: number): TextLine {
  const left = columnIndex * CHARACTER_WIDTH_PX;
  const right = left + text.length * CHARACTER_WIDTH_PX;
  const top = rowIndex * ROW_HEIGHT_PX;
  const bottom = top + ROW_HEIGHT_PX;
  const quad: Quad = [
    { x: left, y: top },
    { x: right, y: top },
    { x: right, y: bottom },
    { x: left, y: bottom },
  ];
  const characters = [...text.matchAll(/\S/g)].map(({ 0: character, index }) => ({
    text: character,
    confidence: 1,
    offset: (index + 0.5) / text.length,
    spaceProbability: text[index - 1] === ' ' ? 1 : 0,
  }));
  return { quad, characters };
}

/** Returns a perfect reading of monospaced `rows`. Three spaces separate the lines of a row. */
export function createPageText(rows: string[]): PageText {
  return {
    lines: rows.flatMap((row, rowIndex) =>
      [...row.matchAll(/\S+(?: {1,2}\S+)*/g)].map((match) =>
        createLine(match[0], match.index, rowIndex),
      ),
    ),
    mapToPhoto: ({ x, y }) => ({ x: x / PAGE_SIZE_PX, y: y / PAGE_SIZE_PX }),
  };
}
