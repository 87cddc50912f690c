import {
  clamp,
  distanceToRect,
  longSide,
  minus,
  nearestIn,
  plus,
  rounded,
  times,
  turnPoint,
  turnRect,
  type Point,
  type Rect,
  type Size,
} from '@/domain/drawing/geometry';
import { distanceToStroke } from '@/domain/drawing/stroke';
import { keptRect, pictureRect, type Mark, type PhotoEdits } from '@/domain/photos/edits';

import { burntMarks, isCroppedAway } from './layers';
import { mapPoints, markBounds, shownMark, shownMarks } from './marks';

const ARROW_STEPS = 32;
/** In font sizes. A label this near to an arrow belongs to it. */
const ARROW_REACH = 1.5;
/** In plate heights. Where the edge of the picture leaves no room beside its arrow, a label moves up or down. */
const DODGES = [0, -0.75, 0.75, -1.5, 1.5];

const spotsAlong = ({ points: [tail, tip] }: Mark): Point[] =>
  Array.from({ length: ARROW_STEPS + 1 }, (_, step) => plus(tail!, times(minus(tip!, tail!), step / ARROW_STEPS)));

/** How far a plate's centre must move from a spot to keep its gap, when its length that way goes `from` → `to`. */
const giveWay = (offset: number, from: number, to: number): number => clamp(offset / from, -0.5, 0.5) * (to - from);

/** A label stays upright, so on its own spot it could come to lie across its arrow. It keeps its gap to it instead. */
function turnLabel(label: Mark, arrows: Mark[], kept: Rect, picture: Size): Mark {
  const turn = (point: Point): Point => turnPoint(point, picture, 1);
  const onItsSpot = mapPoints(label, turn);
  const shown = shownMark(label, kept);
  const plate = markBounds(shown);
  const gapTo = (spot: Point): number => distanceToRect(spot, plate);
  const visible = arrows
    .filter(({ points }) => distanceToStroke(shown.points[0]!, points) < 2 * longSide(plate))
    .flatMap(spotsAlong)
    .filter((spot) => gapTo(spot) > 0);
  if (visible.length === 0 || isCroppedAway(label, kept)) return onItsSpot;

  const area = turnRect(kept, picture, 1);
  function coveredBy(mark: Mark): Point[] {
    const turnedBack = turnRect(markBounds(shownMark(mark, area)), { width: picture.height, height: picture.width }, 3);
    return visible.filter((spot) => distanceToRect(spot, turnedBack) === 0);
  }

  const near = visible.filter((spot) => gapTo(spot) <= ARROW_REACH * shown.size);
  const anchors = near.length > 0 ? near : coveredBy(onItsSpot);
  if (anchors.length === 0) return onItsSpot;
  const anchor = anchors.reduce((best, spot) => (gapTo(spot) < gapTo(best) ? spot : best));
  const centre = turn(shown.points[0]!);
  const offset = minus(centre, turn(anchor));
  const x = centre.x + giveWay(offset.x, plate.height, plate.width);
  const y = centre.y + giveWay(offset.y, plate.width, plate.height);
  const places = DODGES.map((dodge) => ({
    ...label,
    points: [rounded(nearestIn(area, { x, y: y + dodge * plate.height }))],
  }));
  return places.find((place) => coveredBy(place).length === 0) ?? places[0]!;
}

/** One quarter turn clockwise. Crop and marks keep their spot. */
export function turnEdits(edits: PhotoEdits, base: Size): PhotoEdits {
  const [picture, kept] = [pictureRect(edits, base), keptRect(edits, base)];
  const arrows = edits.marks.filter(({ kind }) => kind === 'arrow');
  const shown = shownMarks(edits, base);
  // A label must not slip out from under a black-out.
  const burnt = burntMarks(shown);
  return {
    quarterTurns: (edits.quarterTurns + 1) % 4,
    crop: edits.crop && turnRect(edits.crop, picture, 1),
    marks: edits.marks.map((mark, at) =>
      mark.kind === 'label' && !burnt.includes(shown[at]!)
        ? turnLabel(mark, arrows, kept, picture)
        : mapPoints(mark, (point) => turnPoint(point, picture, 1)),
    ),
  };
}
