import { boundsOf, distanceToRect, withMargin, type Rect } from '@/domain/drawing/geometry';
import { isBlackout, isUpright, type Mark } from '@/domain/photos/edits';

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

/** A label or marker goes with its spot: what would still reach into the picture would name the wrong part. */
export const isCroppedAway = ({ kind, points }: Mark, area: Rect): boolean =>
  isUpright(kind) && distanceToRect(points[0]!, area) > 0;

/** Those that show in `area`, as they will lie after saving. */
export function inPaintOrder(marks: readonly Mark[], area?: Rect): Mark[] {
  const burnt = burntMarks(marks);
  return [...burnt, ...marks.filter((mark) => !burnt.includes(mark) && !(area && isCroppedAway(mark, area)))];
}
