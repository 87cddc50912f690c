import { limits } from '@/config/limits';
import {
  boundsOf,
  centreOf,
  cornersOf,
  distance,
  distanceToRect,
  longSide,
  minus,
  nearestIn,
  rectAround,
  type Point,
} from '@/domain/drawing/geometry';
import { extendStroke } from '@/domain/drawing/stroke';
import { isUpright, keptRect, pictureRect, type Mark } from '@/domain/photos/edits';

import { cropHandles, drawCrop, moveCrop, resizeCrop } from './crop';
import { isCroppedAway } from './layers';
import { aimLens, toPicture, type Lens } from './lens';
import { handleAt, handlesOf, markAt, markBounds, moveMark, resizeMark, shownMarks } from './marks';
import {
  addMark,
  addMarker,
  newMark,
  replaceMark,
  requireRoomForMark,
  retypeSelected,
  setCrop,
  type Drag,
  type Grip,
  type Session,
} from './session';

// In points on the screen, so that they fit a finger at any zoom.
const HANDLE_REACH = 24;
const MARK_REACH = 16;
const TAP_SLACK = 6;
const LEAST_SIDE = 3;
const BAR_WIDTH = 20;
const STROKE_STEP = 1.5;

function cropGrip({ edits, base, lens }: Session, spot: Point): Grip {
  const crop = keptRect(edits, base);
  const handle = handleAt(cropHandles(crop), centreOf(crop), spot, (1.5 * HANDLE_REACH) / lens.scale);
  return handle !== null || distanceToRect(spot, crop) === 0 ? { on: 'crop', handle } : { on: 'blank', draws: null };
}

/** The index of the mark at a spot, among those in view that `accepts` lets through. */
function pick(marks: Mark[], spot: Point, lens: Lens, accepts: (mark: Mark) => boolean = () => true): number | null {
  const takeable = marks.filter((mark) => accepts(mark) && !isCroppedAway(mark, lens.subject));
  const mark = takeable[markAt(takeable, spot, MARK_REACH / lens.scale) ?? -1];
  return mark ? marks.indexOf(mark) : null;
}

/** The selected mark can be taken with any tool. Select takes any mark, Text any label, and Number any marker. */
function gripAt(session: Session, spot: Point): Grip {
  const { tool, selected, lens } = session;
  if (tool === 'crop') return cropGrip(session, spot);
  const marks = shownMarks(session.edits, session.base);
  const held = marks[selected ?? -1];
  const handle = held ? handleAt(handlesOf(held), centreOf(markBounds(held)), spot, HANDLE_REACH / lens.scale) : null;
  if (held && handle !== null) return { on: 'mark', index: selected!, mark: held, handle };

  const isTakeable = (mark: Mark): boolean =>
    mark === held || tool === 'select' || (isUpright(tool) && mark.kind === tool);
  const index = pick(marks, spot, lens, isTakeable);
  if (index !== null) return { on: 'mark', index, mark: marks[index]!, handle: null };
  return { on: 'blank', draws: tool === 'select' || isUpright(tool) ? null : tool };
}

export function press(session: Session, point: Point): Session {
  const start = toPicture(session.lens, point);
  const grip = gripAt(session, start);
  const drag = { grip, start, moved: false };
  if (grip.on !== 'blank' || !grip.draws) return { ...session, drag };
  const first = nearestIn(session.lens.subject, start);
  // A freehand stroke shows at once, and a tap is a dot.
  const dot = grip.draws === 'freehand' && { moved: true, mark: newMark(session, 'freehand', [first]) };
  return { ...session, drag: { ...drag, ...dot } };
}

/** A stroke that reaches the limit keeps every second point, and goes on. */
function extendFreehand(mark: Mark, spot: Point, leastStep: number): Mark {
  const isFull = mark.points.length >= limits.pointsPerMark;
  const points = extendStroke(
    isFull ? mark.points.filter((_, index) => index % 2 === 0) : mark.points,
    spot,
    leastStep,
  );
  return points === mark.points ? mark : { ...mark, points };
}

/** A straight swipe spans no area, so it blacks out a bar as wide as a fingertip. */
function blackoutCorners(from: Point, to: Point, { scale, subject }: Lens): Point[] {
  const box = boundsOf([from, to]);
  const least = BAR_WIDTH / scale;
  if (longSide(box) < least || Math.min(box.width, box.height) >= least) return [from, to];
  const bar = rectAround(centreOf(box), { width: Math.max(box.width, least), height: Math.max(box.height, least) });
  const [topLeft, , bottomRight] = cornersOf(bar);
  return [nearestIn(subject, topLeft), nearestIn(subject, bottomRight)];
}

function preview(session: Session, drag: Drag, spot: Point): Pick<Drag, 'mark' | 'crop'> {
  const { edits, base, lens, ratio } = session;
  const { grip, start } = drag;
  const picture = pictureRect(edits, base);
  if (grip.on === 'crop') {
    const [crop, by] = [keptRect(edits, base), minus(spot, start)];
    if (grip.handle !== null) return { crop: resizeCrop(crop, grip.handle, by, ratio, picture) };
    // A frame around the whole picture has nowhere to move to.
    return { crop: edits.crop ? moveCrop(crop, by, picture) : drawCrop(start, by, ratio, picture) };
  }
  const [from, to] = [nearestIn(lens.subject, start), nearestIn(lens.subject, spot)];
  if (grip.on === 'mark') {
    const { mark, handle } = grip;
    if (handle !== null) return { mark: resizeMark(mark, handle, minus(spot, start), picture) };
    return { mark: moveMark(mark, minus(to, from), isUpright(mark.kind) ? lens.subject : picture) };
  }
  if (drag.mark?.kind === 'freehand') return { mark: extendFreehand(drag.mark, to, STROKE_STEP / lens.scale) };
  if (grip.draws === 'blackout') return { mark: newMark(session, 'blackout', blackoutCorners(from, to, lens)) };
  return grip.draws ? { mark: newMark(session, grip.draws, [from, to]) } : {};
}

export function dragTo(session: Session, point: Point): Session {
  const { drag, lens, selected } = session;
  const spot = toPicture(lens, point);
  if (!drag || (!drag.moved && distance(spot, drag.start) * lens.scale < TAP_SLACK)) return session;
  const { grip } = drag;
  const pans = grip.on === 'blank' && !grip.draws;
  return {
    ...session,
    selected: grip.on === 'mark' ? grip.index : pans ? selected : null,
    lens: pans ? aimLens(lens, lens.zoom, drag.start, point) : lens,
    drag: { ...drag, moved: true, ...preview(session, drag, spot) },
  };
}

export const cancelDrag = (session: Session): Session => (session.drag ? { ...session, drag: null } : session);

/** A slip of the finger leaves no sliver that could not be seen or picked again. */
function isSliver(mark: Mark, scale: number): boolean {
  if (mark.kind === 'freehand' || isUpright(mark.kind)) return false;
  const { width, height } = boundsOf(mark.points);
  return (mark.kind === 'arrow' ? Math.hypot(width, height) : Math.min(width, height)) * scale < LEAST_SIDE;
}

/** A tap selects what it hits. On a selected label, or with Text, it asks for the text. Number sets a marker. */
function tap(session: Session, { grip, start }: Drag): Session {
  const { tool, lens, edits, base } = session;
  if (tool === 'crop') return session;
  if (grip.on === 'mark') {
    const taken = { ...session, selected: grip.index };
    return tool === 'label' || grip.index === session.selected ? retypeSelected(taken) : taken;
  }
  if (!isUpright(tool)) return { ...session, selected: pick(shownMarks(edits, base), start, lens) };
  const unselected = { ...session, selected: null };
  if (distanceToRect(start, lens.subject) > MARK_REACH / lens.scale) return unselected;
  requireRoomForMark(session);
  const mark = newMark(session, tool, [nearestIn(lens.subject, start)]);
  return tool === 'marker' ? addMarker(unselected, mark) : { ...unselected, typing: { mark, index: null } };
}

export function release(pressed: Session): Session {
  const { drag, lens } = pressed;
  const session = cancelDrag(pressed);
  if (!drag) return session;
  if (!drag.moved) return tap(session, drag);
  if (drag.crop) return setCrop(session, drag.crop);
  const { grip, mark } = drag;
  if (!mark) return session;
  if (grip.on === 'mark') {
    return grip.handle !== null && isSliver(mark, lens.scale) ? session : replaceMark(session, grip.index, mark);
  }
  const isStrayDot = mark.points.length === 1 && distanceToRect(drag.start, lens.subject) > 0;
  if (isStrayDot || isSliver(mark, lens.scale)) return session;
  requireRoomForMark(session);
  return addMark(session, mark);
}
