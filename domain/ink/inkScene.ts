import { boundsOf, longSide, withMargin, type Size } from '@/domain/drawing/geometry';
import type { PathFigure, Scene } from '@/domain/drawing/scene';
import { strokeFigure, type Stroke } from '@/domain/drawing/stroke';

const PEN = { color: '#000000', width: 4.5 };
const MARGIN = 20;
const PIXELS_PER_POINT = 1.5;
const MOST_PIXELS = 1400;

export const inkFigure = (stroke: Stroke): PathFigure => strokeFigure(stroke, PEN.color, PEN.width);

/** The writing alone, black on white with a margin, as the recognisers want it. Needs at least one stroke. */
export function inkScene(strokes: readonly Stroke[]): Scene {
  const area = withMargin(boundsOf(strokes.flat()), MARGIN);
  return { area, scale: Math.min(PIXELS_PER_POINT, MOST_PIXELS / longSide(area)), figures: strokes.map(inkFigure) };
}

/** Below 1 once the pad has become too small for its writing, as when the tablet is turned. */
export function padScale(strokes: readonly Stroke[], pad: Size): number {
  if (strokes.length === 0) return 1;
  const { x, y, width, height } = boundsOf(strokes.flat());
  return Math.min(1, pad.width / Math.max(1, x + width), pad.height / Math.max(1, y + height));
}
