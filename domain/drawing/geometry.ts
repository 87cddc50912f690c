export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

export interface Rect extends Point, Size {}

export const clamp = (value: number, least: number, most: number): number => Math.min(Math.max(value, least), most);

/** Tenths of a unit are finer than any screen shows, and keep stored drawings short. Adding 0 avoids -0. */
export const tenth = (value: number): number => Math.round(value * 10) / 10 + 0;

export const rounded = ({ x, y }: Point): Point => ({ x: tenth(x), y: tenth(y) });
export const plus = (a: Point, b: Point): Point => ({ x: a.x + b.x, y: a.y + b.y });
export const minus = (a: Point, b: Point): Point => ({ x: a.x - b.x, y: a.y - b.y });
export const times = ({ x, y }: Point, factor: number): Point => ({ x: x * factor, y: y * factor });
export const midpoint = (a: Point, b: Point): Point => times(plus(a, b), 0.5);
export const distance = (a: Point, b: Point): number => Math.hypot(a.x - b.x, a.y - b.y);

export function distanceToSegment(point: Point, from: Point, to: Point): number {
  const along = minus(to, from);
  const share = ((point.x - from.x) * along.x + (point.y - from.y) * along.y) / (along.x ** 2 + along.y ** 2 || 1);
  return distance(point, plus(from, times(along, clamp(share, 0, 1))));
}

export const wholeOf = ({ width, height }: Size): Rect => ({ x: 0, y: 0, width, height });
export const centreOf = ({ x, y, width, height }: Rect): Point => ({ x: x + width / 2, y: y + height / 2 });
export const longSide = ({ width, height }: Size): number => Math.max(width, height);

export function rectAround(centre: Point, { width, height }: Size): Rect {
  return { x: centre.x - width / 2, y: centre.y - height / 2, width, height };
}

/** Clockwise from the top left. */
export function cornersOf({ x, y, width, height }: Rect): [Point, Point, Point, Point] {
  return [
    { x, y },
    { x: x + width, y },
    { x: x + width, y: y + height },
    { x, y: y + height },
  ];
}

/** The smallest rectangle around at least one point. */
export function boundsOf(points: readonly Point[]): Rect {
  let [left, top, right, bottom] = [Infinity, Infinity, -Infinity, -Infinity];
  for (const { x, y } of points) {
    left = Math.min(left, x);
    top = Math.min(top, y);
    right = Math.max(right, x);
    bottom = Math.max(bottom, y);
  }
  return { x: left, y: top, width: right - left, height: bottom - top };
}

export function withMargin({ x, y, width, height }: Rect, margin: number): Rect {
  return { x: x - margin, y: y - margin, width: width + 2 * margin, height: height + 2 * margin };
}

export function nearestIn(rect: Rect, { x, y }: Point): Point {
  return { x: clamp(x, rect.x, rect.x + rect.width), y: clamp(y, rect.y, rect.y + rect.height) };
}

export const distanceToRect = (point: Point, rect: Rect): number => distance(point, nearestIn(rect, point));

/** A size after clockwise quarter turns. */
export function turnSize({ width, height }: Size, quarterTurns: number): Size {
  return quarterTurns % 2 === 0 ? { width, height } : { width: height, height: width };
}

/** Where a point of a picture lies after 0 or more clockwise quarter turns, the top left being the origin again. */
export function turnPoint(point: Point, picture: Size, quarterTurns: number): Point {
  if (quarterTurns === 0) return point;
  return turnPoint({ x: picture.height - point.y, y: point.x }, turnSize(picture, 1), quarterTurns - 1);
}

export function turnRect(rect: Rect, picture: Size, quarterTurns: number): Rect {
  return boundsOf(cornersOf(rect).map((corner) => turnPoint(corner, picture, quarterTurns)));
}
