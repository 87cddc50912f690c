import { limits } from '@/config/limits';
import { turnSize, wholeOf, type Point, type Rect, type Size } from '@/domain/drawing/geometry';

/** The fewest and most points of each kind of mark. */
const POINT_COUNTS = {
  /** Tail, then tip. */
  arrow: [2, 2],
  /** Opposite corners. */
  rectangle: [2, 2],
  ellipse: [2, 2],
  blackout: [2, 2],
  freehand: [1, limits.pointsPerMark],
  /** Its centre. */
  label: [1, 1],
  marker: [1, 1],
} as const;

const MARKER_NUMBER = /^[1-9]\d{0,3}$/;

export const MARK_COLORS = ['red', 'yellow', 'green', 'blue'] as const;

export type MarkKind = keyof typeof POINT_COUNTS;
export type MarkColor = (typeof MARK_COLORS)[number];

export interface Mark {
  kind: MarkKind;
  points: readonly Point[];
  color: MarkColor;
  /** The line's width, or the font size of a label or marker. */
  size: number;
  /** A label's words, or a marker's number. */
  text?: string;
}

/** Crop and marks are in pixels of the base picture after its turns, so no screen size enters into them. */
export interface PhotoEdits {
  /** Clockwise, 0 to 3. */
  quarterTurns: number;
  /** Whole pixels. Null keeps the whole picture. */
  crop: Rect | null;
  /** Bottom first. Stored edits hold no black-out: saving burns it into the base. */
  marks: readonly Mark[];
}

export const NO_EDITS: PhotoEdits = { quarterTurns: 0, crop: null, marks: [] };

export const isUnedited = ({ quarterTurns, crop, marks }: PhotoEdits): boolean =>
  quarterTurns === 0 && !crop && marks.length === 0;

export const isBlackout = ({ kind }: Mark): boolean => kind === 'blackout';

/** Labels and markers: each stands on one spot, and does not turn with the picture. */
export const isUpright = (kind: string): kind is 'label' | 'marker' => kind === 'label' || kind === 'marker';

/** The turned picture. */
export const pictureRect = (edits: PhotoEdits, base: Size): Rect => wholeOf(turnSize(base, edits.quarterTurns));

/** The part of the turned picture that is saved. */
export const keptRect = (edits: PhotoEdits, base: Size): Rect => edits.crop ?? pictureRect(edits, base);

type Unchecked<Shape> = Partial<Record<keyof Shape, unknown>> | null | undefined;

const isBetween = (value: unknown, least: number, most: number): value is number =>
  typeof value === 'number' && value >= least && value <= most;

const isWhole = (value: unknown, least: number, most: number): value is number =>
  Number.isInteger(value) && isBetween(value, least, most);

function isCrop(crop: Unchecked<Rect>, picture: Size): boolean {
  return (
    isWhole(crop?.x, 0, picture.width) &&
    isWhole(crop.y, 0, picture.height) &&
    isWhole(crop.width, 1, picture.width - crop.x) &&
    isWhole(crop.height, 1, picture.height - crop.y)
  );
}

function hasFittingText({ kind, text }: NonNullable<Unchecked<Mark>>): boolean {
  if (kind === 'marker') return typeof text === 'string' && MARKER_NUMBER.test(text);
  if (kind === 'label') return typeof text === 'string' && text.trim() !== '' && text.length <= limits.labelLength;
  return text === undefined;
}

function isMark(mark: Unchecked<Mark>, picture: Size): boolean {
  const counts = Object.entries(POINT_COUNTS).find(([kind]) => kind === mark?.kind)?.[1];
  if (!mark || !counts || !Array.isArray(mark.points)) return false;
  const isInside = (point: Unchecked<Point>): boolean =>
    isBetween(point?.x, 0, picture.width) && isBetween(point.y, 0, picture.height);
  return (
    isBetween(mark.points.length, counts[0], counts[1]) &&
    mark.points.every(isInside) &&
    MARK_COLORS.some((color) => color === mark.color) &&
    isBetween(mark.size, 1, limits.photoLongSide) &&
    hasFittingText(mark)
  );
}

/** Whether a value from outside, such as an archive, is a set of edits that fits a base picture of this size. */
export function areValidEdits(value: unknown, base: Size): value is PhotoEdits {
  const edits = value as Unchecked<PhotoEdits>;
  if (!isWhole(edits?.quarterTurns, 0, 3) || !Array.isArray(edits.marks)) return false;
  const picture = turnSize(base, edits.quarterTurns);
  return (
    (edits.crop === null || isCrop(edits.crop as Unchecked<Rect>, picture)) &&
    edits.marks.length <= limits.marksPerPhoto &&
    edits.marks.every((mark) => isMark(mark, picture))
  );
}
