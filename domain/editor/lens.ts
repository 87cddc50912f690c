import { centreOf, clamp, minus, plus, times, type Point, type Rect, type Size } from '@/domain/drawing/geometry';

export const MOST_ZOOM = 8;

/** Points kept free around the picture, for its handles and the system's edge gestures. */
export const LENS_MARGIN = 20;

/** How the picture is seen through a frame on the screen. */
export interface Lens {
  frame: Size;
  /** The part of the picture that can be looked at. */
  subject: Rect;
  /** At 1 the whole subject fits. */
  zoom: number;
  /** What the frame covers, in pixels of the picture. */
  area: Rect;
  /** Points to a pixel. */
  scale: number;
}

export const toPicture = ({ area, scale }: Lens, point: Point): Point => plus(area, times(point, 1 / scale));
export const toScreen = ({ area, scale }: Lens, spot: Point): Point => times(minus(spot, area), scale);

/** Puts a spot of the picture at a point of the frame, as nearly as can be without the subject drifting away. */
export function aimLens(
  { frame, subject }: Pick<Lens, 'frame' | 'subject'>,
  wantedZoom: number,
  spot: Point,
  at: Point,
): Lens {
  const zoom = clamp(wantedZoom, 1, MOST_ZOOM);
  const fit = (room: number, length: number): number => Math.max(1, room - 2 * LENS_MARGIN) / length;
  const scale = zoom * Math.min(fit(frame.width, subject.width), fit(frame.height, subject.height));
  const [width, height] = [frame.width / scale, frame.height / scale];

  function place(wanted: number, seen: number, start: number, length: number): number {
    const centred = start + (length - seen) / 2;
    const slack = Math.max(0, (length - seen) / 2 + LENS_MARGIN / scale);
    return clamp(wanted, centred - slack, centred + slack);
  }

  const x = place(spot.x - at.x / scale, width, subject.x, subject.width);
  const y = place(spot.y - at.y / scale, height, subject.y, subject.height);
  return { frame, subject, zoom, scale, area: { x, y, width, height } };
}

const middleOf = (frame: Size): Point => ({ x: frame.width / 2, y: frame.height / 2 });

export const fitLens = (frame: Size, subject: Rect): Lens =>
  aimLens({ frame, subject }, 1, centreOf(subject), middleOf(frame));

/** The spot under `from` goes to `to`. */
export const zoomLens = (lens: Lens, factor: number, from: Point = middleOf(lens.frame), to = from): Lens =>
  aimLens(lens, lens.zoom * factor, toPicture(lens, from), to);

/** Keeps zoom and centre when the device is turned. */
export const reframeLens = (lens: Lens, frame: Size): Lens =>
  aimLens({ frame, subject: lens.subject }, lens.zoom, centreOf(lens.area), middleOf(frame));
