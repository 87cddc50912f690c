import { limits } from '@/config/limits';
import {
  boundsOf,
  centreOf,
  clamp,
  cornersOf,
  distance,
  distanceToRect,
  minus,
  nearestIn,
  plus,
  rounded,
  tenth,
  withMargin,
  type Point,
  type Rect,
  type Size,
} from '@/domain/drawing/geometry';
import { distanceToStroke } from '@/domain/drawing/stroke';
import { isBlackout, isUpright, keptRect, type Mark, type PhotoEdits } from '@/domain/photos/edits';

import { layOutLabel } from './label';
import { burntMarks, isCroppedAway } from './layers';

const ELLIPSE_SIDES = 48;
const LEAST_FONT_SHARE = 0.012;

export const markBounds = (mark: Mark): Rect =>
  isUpright(mark.kind) ? layOutLabel(mark).plate : boundsOf(mark.points);

export const mapPoints = (mark: Mark, change: (point: Point) => Point): Mark => ({
  ...mark,
  points: mark.points.map((point) => rounded(change(point))),
});

/** Moves as far as it can with all its points in `area`. */
export function moveMark(mark: Mark, by: Point, area: Rect): Mark {
  const { x, y, width, height } = boundsOf(mark.points);
  const room = { x: area.x - x, y: area.y - y, width: area.width - width, height: area.height - height };
  return mapPoints(mark, (point) => plus(point, nearestIn(room, by)));
}

/** A label or marker whose spot is kept is shown whole: pushed in from the edge that would cut it, or even shrunk. */
export function shownMark(mark: Mark, kept: Rect): Mark {
  if (!isUpright(mark.kind) || isCroppedAway(mark, kept)) return mark;
  const spot = mark.points[0]!;
  const plate = withMargin(markBounds(mark), mark.size / 8);
  const shrink = Math.min(1, kept.width / plate.width, kept.height / plate.height);
  const [width, height] = [plate.width * shrink, plate.height * shrink];
  const room = {
    x: kept.x + width / 2,
    y: kept.y + height / 2,
    width: kept.width - width,
    height: kept.height - height,
  };
  const centre = nearestIn(room, spot);
  if (shrink === 1 && distance(centre, spot) === 0) return mark;
  return { ...mark, size: Math.max(1, mark.size * shrink), points: [centre] };
}

export function shownMarks(edits: PhotoEdits, base: Size): Mark[] {
  const kept = keptRect(edits, base);
  return edits.marks.map((mark) => shownMark(mark, kept));
}

/** Where a selected mark can be resized. */
export function handlesOf(mark: Mark): readonly Point[] {
  if (mark.kind === 'arrow') return mark.points;
  const corners = cornersOf(markBounds(mark));
  return isUpright(mark.kind) ? [corners[2]] : corners;
}

/** Drags a handle. The other end or the opposite corner stays; a label grows about its centre. */
export function resizeMark(mark: Mark, handle: number, by: Point, picture: Rect): Mark {
  const handles = handlesOf(mark);
  const from = handles[handle]!;
  if (isUpright(mark.kind)) {
    const centre = mark.points[0]!;
    const size = (mark.size * distance(centre, plus(from, by))) / distance(centre, from);
    return { ...mark, size: tenth(clamp(size, Math.max(1, LEAST_FONT_SHARE * picture.width), limits.photoLongSide)) };
  }
  const to = nearestIn(picture, plus(from, by));
  if (mark.kind === 'arrow') {
    return { ...mark, points: handles.map((end, index) => (index === handle ? rounded(to) : end)) };
  }
  const anchor = handles[(handle + 2) % 4]!;
  const [before, after] = [minus(from, anchor), minus(to, anchor)];
  return mapPoints(mark, ({ x, y }) => ({
    x: anchor.x + ((x - anchor.x) * after.x) / (before.x || 1),
    y: anchor.y + ((y - anchor.y) * after.y) / (before.y || 1),
  }));
}

function outlineOf(mark: Mark): readonly Point[] {
  if (mark.kind === 'arrow' || mark.kind === 'freehand') return mark.points;
  const box = markBounds(mark);
  if (mark.kind === 'rectangle') return [...cornersOf(box), box];
  return Array.from({ length: ELLIPSE_SIDES + 1 }, (_, side) => {
    const angle = (2 * Math.PI * side) / ELLIPSE_SIDES;
    return plus(centreOf(box), { x: (Math.cos(angle) * box.width) / 2, y: (Math.sin(angle) * box.height) / 2 });
  });
}

/** How far a point is from what the mark paints. */
function distanceToMark(point: Point, mark: Mark, reach: number): number {
  const toBounds = distanceToRect(point, markBounds(mark));
  if (isUpright(mark.kind)) return toBounds;
  // The marks that lie on a black-out are picked before it.
  if (isBlackout(mark)) return toBounds <= reach ? reach : Infinity;
  if (toBounds > reach + mark.size) return Infinity;
  return Math.max(0, distanceToStroke(point, outlineOf(mark)) - mark.size / 2);
}

function indexOfLeast(scores: number[], most: number): number | null {
  const least = Math.min(...scores);
  return least <= most ? scores.lastIndexOf(least) : null;
}

/** The index of the nearest mark within reach, the top one among equals; or else of the smallest around the point. */
export function markAt(marks: readonly Mark[], point: Point, reach: number): number | null {
  const areaAround = (mark: Mark): number => {
    const box = markBounds(mark);
    return mark.kind !== 'arrow' && distanceToRect(point, box) === 0 ? box.width * box.height : Infinity;
  };
  const burnt = burntMarks(marks);
  const cover = burnt.filter((mark) => isBlackout(mark) && distanceToRect(point, markBounds(mark)) === 0).at(-1);
  const hidden = cover ? burnt.slice(0, burnt.indexOf(cover)) : [];
  const distances = marks.map((mark) => (hidden.includes(mark) ? Infinity : distanceToMark(point, mark, reach)));
  return indexOfLeast(distances, reach) ?? indexOfLeast(marks.map(areaAround), Number.MAX_VALUE);
}

/** The index of the handle to take. The middle of a small shape is left for moving it. */
export function handleAt(handles: readonly Point[], middle: Point, point: Point, reach: number): number | null {
  const distances = handles.map((handle) => distance(handle, point));
  return indexOfLeast(distances, Math.min(reach, distance(middle, point)));
}
