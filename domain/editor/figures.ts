import { boundsOf, centreOf, distance, minus, plus, times, type Rect } from '@/domain/drawing/geometry';
import { ellipsePath, linePath, polygonPath, rectPath } from '@/domain/drawing/paths';
import type { Figure, PathFigure } from '@/domain/drawing/scene';
import { strokeFigure } from '@/domain/drawing/stroke';
import { isBlackout, isUpright, type Mark } from '@/domain/photos/edits';
import { remembered } from '@/utils/remember';

import { layOutLabel } from './label';
import { INKS } from './style';

/** In line widths. */
const EDGED_WIDTH = 1.6;
const HEAD_LENGTH = 5.5;

/** Rounded outwards: a partly covered pixel would keep a trace of what it showed. */
export function blackoutRect({ points }: Mark): Rect {
  const { x, y, width, height } = boundsOf(points);
  return boundsOf([
    { x: Math.floor(x), y: Math.floor(y) },
    { x: Math.ceil(x + width), y: Math.ceil(y + height) },
  ]);
}

/** The line is drawn with a width, so the tip is drawn back by half of it to end where the finger did. */
function arrowPath({ points, size }: Mark): string {
  const [tail, end] = [points[0]!, points[1]!];
  const length = distance(tail, end);
  const back = times(minus(tail, end), 1 / (length || 1));
  const tip = plus(end, times(back, Math.min(size / 2, length)));
  const head = Math.min(HEAD_LENGTH * size, length / 2);
  const neck = plus(tip, times(back, head));
  const wing = times({ x: -back.y, y: back.x }, head * 0.42);
  return linePath([tail, neck]) + polygonPath([tip, plus(neck, wing), minus(neck, wing)]);
}

function lineOf(mark: Mark): PathFigure {
  const { main } = INKS[mark.color];
  if (mark.kind === 'freehand') return strokeFigure(mark.points, main, mark.size);
  const line = { stroke: main, strokeWidth: mark.size };
  if (mark.kind === 'arrow') return { ...line, path: arrowPath(mark), fill: main };
  return { ...line, path: (mark.kind === 'ellipse' ? ellipsePath : rectPath)(boundsOf(mark.points)) };
}

function labelFigures(mark: Mark): Figure[] {
  const { main, edge } = INKS[mark.color];
  const { plate, lines } = layOutLabel(mark);
  const { x } = centreOf(plate);
  const path = (mark.kind === 'marker' ? ellipsePath : rectPath)(plate);
  return [
    { path, stroke: edge, strokeWidth: mark.size / 4 },
    { path, fill: main, stroke: main, strokeWidth: mark.size / 8 },
    ...lines.map(({ text, baseline }) => ({ text, at: { x, y: baseline }, fontSize: mark.size, fill: edge })),
  ];
}

/** The same mark gives the same figures, so that a layer redraws only what changed. */
export const figuresOf = remembered((mark: Mark): Figure[] => {
  if (isBlackout(mark)) return [{ path: rectPath(blackoutRect(mark)), fill: '#000000' }];
  if (isUpright(mark.kind)) return labelFigures(mark);
  const line = lineOf(mark);
  return [{ path: line.path, stroke: INKS[mark.color].edge, strokeWidth: mark.size * EDGED_WIDTH }, line];
});
