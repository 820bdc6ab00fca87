import { getBoundingRectangle, type Point } from '../geometry';
import type { OcrResult } from '../OcrEngine';
import type { PageText } from '../PageText';
import { findLikelyTotal } from './findLikelyTotal';
import { groupIntoRows } from './groupIntoRows';
import { readPrintedNumbers } from './readPrintedNumbers';

function clampToPhoto({ x, y }: Point): Point {
  return { x: Math.min(Math.max(x, 0), 1), y: Math.min(Math.max(y, 0), 1) };
}

/** Lists the likely total, then the other amounts, then the remaining numbers, in reading order. */
export function extractNumbers({ lines, mapToPhoto }: PageText): OcrResult {
  const printedNumbers = readPrintedNumbers(groupIntoRows(lines));
  const total = findLikelyTotal(printedNumbers);
  const orderedNumbers = [
    ...printedNumbers.filter(({ value }) => value === total),
    ...printedNumbers.filter(({ kind }) => kind === 'amount'),
    ...printedNumbers,
  ];
  return {
    numbers: [...new Set(orderedNumbers.map(({ value }) => value))],
    regions: printedNumbers.map(({ value, outline }) => ({
      number: value,
      ...getBoundingRectangle(outline.map(mapToPhoto).map(clampToPhoto)),
    })),
  };
}
