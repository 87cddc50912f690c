import { cornersOf, tenth, type Point, type Rect } from './geometry';

export const pair = ({ x, y }: Point): string => `${tenth(x)} ${tenth(y)}`;

export const linePath = (points: readonly Point[]): string => `M${points.map(pair).join('L')}`;
export const polygonPath = (points: readonly Point[]): string => `${linePath(points)}Z`;
export const rectPath = (rect: Rect): string => polygonPath(cornersOf(rect));

/** Filled, it covers `outer` except for `hole`. */
export const framePath = (outer: Rect, hole: Rect): string => rectPath(outer) + polygonPath(cornersOf(hole).reverse());

export function ellipsePath({ x, y, width, height }: Rect): string {
  const [left, right] = [x, x + width].map((side) => pair({ x: side, y: y + height / 2 }));
  const arc = `A${pair({ x: width / 2, y: height / 2 })} 0 0 1 `;
  return `M${left}${arc}${right}${arc}${left}Z`;
}
