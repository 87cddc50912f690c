import { boundsOf, withMargin, type Rect } from '@/domain/drawing/geometry';
import { isBlackout, type Mark } from '@/domain/photos/edits';

import { layOutLabel } from './label';

const overlap = (a: Rect, b: Rect): boolean =>
  a.x < b.x + b.width && b.x < a.x + a.width && a.y < b.y + b.height && b.y < a.y + a.height;

/** Only a label or a freehand line can spell something. */
function hasWritingIn(area: Rect, mark: Mark): boolean {
  if (mark.kind === 'label') return overlap(area, layOutLabel(mark).plate);
  if (mark.kind !== 'freehand') return false;
  const { points, size } = mark;
  return points.some((point, at) => overlap(area, withMargin(boundsOf([point, points[at + 1] ?? point]), size / 2)));
}

/**
 * The marks that saving makes part of the picture, bottom first: the black-outs, and the writing that they were drawn
 * over. Kept as a mark, that writing would show through, and its text would travel in every backup.
 */
export function burntMarks(marks: readonly Mark[]): Mark[] {
  const covers = marks.flatMap((mark, at) => (isBlackout(mark) ? [{ at, area: boundsOf(mark.points) }] : []));
  return marks.filter(
    (mark, at) => isBlackout(mark) || covers.some((cover) => cover.at > at && hasWritingIn(cover.area, mark)),
  );
}

/** As they will lie after saving. */
export function inPaintOrder(marks: readonly Mark[]): Mark[] {
  const burnt = burntMarks(marks);
  return [...burnt, ...marks.filter((mark) => !burnt.includes(mark))];
}
