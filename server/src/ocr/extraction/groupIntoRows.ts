import {
  getQuadAngle,
  getQuadHeight,
  getQuadWidth,
  interpolatePoint,
  type Point,
} from '../geometry';
import { getMean, getSum } from '../statistics';
import type { TextLine } from '../PageText';
import { joinLines, type TextRow } from './joinLines';

/** The distance, in line heights, at which a line has half its influence on the local slope. */
const SLOPE_RADIUS = 4;

function getCenter({ quad }: TextLine): Point {
  return interpolatePoint(quad[0], quad[2], 0.5);
}

/** Perspective and curled paper give each part of the page its own slope. Long lines show it best. */
function estimateSlopeAt(y: number, lines: TextLine[]): number {
  const getWeight = (line: TextLine) => {
    const distance = (getCenter(line).y - y) / (SLOPE_RADIUS * getQuadHeight(line.quad));
    return getQuadWidth(line.quad) ** 2 / (1 + distance ** 2);
  };
  const weightedSlopes = lines.map((line) => getWeight(line) * Math.tan(getQuadAngle(line.quad)));
  return getSum(weightedSlopes) / getSum(lines.map(getWeight));
}

/** Returns the rows from top to bottom, so that a label and its amount are in the same text. */
export function groupIntoRows(lines: TextLine[]): TextRow[] {
  const pageCenterX = getMean(lines.map((line) => getCenter(line).x));
  const projectedLines = lines
    .map((line) => {
      const { x, y } = getCenter(line);
      return { line, y: y - estimateSlopeAt(y, lines) * (x - pageCenterX) };
    })
    .sort((first, second) => first.y - second.y);

  const rows: { y: number; lines: TextLine[] }[] = [];
  for (const { line, y } of projectedLines) {
    const row = rows.at(-1);
    if (row !== undefined && y - row.y < getQuadHeight(line.quad) / 2) {
      row.lines.push(line);
    } else {
      rows.push({ y, lines: [line] });
    }
  }
  return rows.map((row) => joinLines(row.lines));
}
