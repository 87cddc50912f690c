import { distance, distanceToSegment, minus, plus, rounded, times, type Point } from './geometry';
import { pair } from './paths';
import type { PathFigure } from './scene';

/** The points that a pen passed, in order. One point is a dot. */
export type Stroke = readonly Point[];

/** Adds a point, unless it is within `leastStep` of the last: the same stroke then comes back, and needs no redraw. */
export function extendStroke(stroke: Stroke, point: Point, leastStep = 1): Stroke {
  const last = stroke.at(-1);
  return last && distance(last, point) < leastStep ? stroke : [...stroke, rounded(point)];
}

/** The point at `reach` on the way, but no further than half way. */
function towards(from: Point, to: Point, reach: number): Point {
  return plus(from, times(minus(to, from), Math.min(0.5, reach / (distance(from, to) || 1))));
}

/** A smooth line from the first point to the last. Each corner is rounded from at most `reach` before it. */
export function strokePath(stroke: Stroke, reach = Infinity): string {
  const [first, last] = [stroke[0], stroke.at(-1)];
  if (!first || !last) return '';
  // Android draws nothing for a line of no length.
  if (stroke.length === 1) return `M${pair(first)}h0.1`;
  let path = `M${pair(first)}`;
  let pen = pair(first);
  for (let index = 1; index < stroke.length - 1; index++) {
    const corner = stroke[index]!;
    const entry = pair(towards(corner, stroke[index - 1]!, reach));
    if (entry !== pen) path += `L${entry}`;
    pen = pair(towards(corner, stroke[index + 1]!, reach));
    path += `Q${pair(corner)} ${pen}`;
  }
  return `${path}L${pair(last)}`;
}

/** Corners are rounded over a few line widths, which hides the steps between a pen's samples. */
export function strokeFigure(stroke: Stroke, color: string, strokeWidth: number): PathFigure {
  return { path: strokePath(stroke, 4 * strokeWidth), stroke: color, strokeWidth };
}

export function distanceToStroke(point: Point, stroke: Stroke): number {
  return stroke.reduce(
    (least, to, index) => Math.min(least, distanceToSegment(point, stroke[index - 1] ?? to, to)),
    Infinity,
  );
}
