export interface Point {
  x: number;
  y: number;
}

/** Corners in clockwise order, from the top left. */
export type Quad = [Point, Point, Point, Point];

export interface Rectangle extends Point {
  width: number;
  height: number;
}

function getDistance(start: Point, end: Point): number {
  return Math.hypot(end.x - start.x, end.y - start.y);
}

/** Rotates `point` clockwise about the origin, in image coordinates. `angle` is in radians. */
export function rotatePoint({ x, y }: Point, angle: number): Point {
  const [cosine, sine] = [Math.cos(angle), Math.sin(angle)];
  return { x: x * cosine - y * sine, y: x * sine + y * cosine };
}

export function getBoundingRectangle(points: Point[]): Rectangle {
  const xValues = points.map(({ x }) => x);
  const yValues = points.map(({ y }) => y);
  const [x, y] = [Math.min(...xValues), Math.min(...yValues)];
  return { x, y, width: Math.max(...xValues) - x, height: Math.max(...yValues) - y };
}

export function getQuadWidth([topLeft, topRight]: Quad): number {
  return getDistance(topLeft, topRight);
}

export function getQuadHeight([topLeft, , , bottomLeft]: Quad): number {
  return getDistance(topLeft, bottomLeft);
}

export function getAspectRatio(quad: Quad): number {
  return getQuadWidth(quad) / getQuadHeight(quad);
}

export function interpolatePoint(start: Point, end: Point, fraction: number): Point {
  return { x: start.x + (end.x - start.x) * fraction, y: start.y + (end.y - start.y) * fraction };
}

/** Returns the part of `quad` between two fractions of its width. */
export function sliceQuad(quad: Quad, startFraction: number, endFraction: number): Quad {
  const [topLeft, topRight, bottomRight, bottomLeft] = quad;
  return [
    interpolatePoint(topLeft, topRight, startFraction),
    interpolatePoint(topLeft, topRight, endFraction),
    interpolatePoint(bottomLeft, bottomRight, endFraction),
    interpolatePoint(bottomLeft, bottomRight, startFraction),
  ];
}

/** Returns the clockwise angle of the top edge, in radians. */
export function getQuadAngle([topLeft, topRight]: Quad): number {
  return Math.atan2(topRight.y - topLeft.y, topRight.x - topLeft.x);
}

/** Reorders the corners of `quad` so that its top edge is the one nearest to `angle`. */
export function alignQuad(quad: Quad, angle: number): Quad {
  const [first, second, third, fourth] = quad;
  const otherOrderings: Quad[] = [
    [second, third, fourth, first],
    [third, fourth, first, second],
    [fourth, first, second, third],
  ];
  const getAlignment = (ordering: Quad) => Math.cos(getQuadAngle(ordering) - angle);
  return otherOrderings.reduce(
    (best, ordering) => (getAlignment(ordering) > getAlignment(best) ? ordering : best),
    quad,
  );
}
