import { centreOf, clamp, nearestIn, plus, type Point, type Rect, type Size } from '@/domain/drawing/geometry';

const LEAST_SIDE = 64;

/** Width to height. */
export const CROP_RATIOS = { '1:1': 1, '4:3': 4 / 3, '3:4': 3 / 4, '16:9': 16 / 9, '9:16': 9 / 16 } as const;

export type CropRatio = keyof typeof CROP_RATIOS | 'free';

export const turnRatio = (ratio: CropRatio): CropRatio => ratio.split(':').reverse().join(':') as CropRatio;

/** For each handle, the sides that it moves: -1 is left or top, 1 is right or bottom. */
const HANDLE_SIDES: Point[] = [-1, 0, 1].flatMap((y) => [-1, 0, 1].map((x) => ({ x, y }))).filter(({ x, y }) => x || y);

export function cropHandles(crop: Rect): Point[] {
  return HANDLE_SIDES.map(({ x, y }) => plus(centreOf(crop), { x: (x * crop.width) / 2, y: (y * crop.height) / 2 }));
}

/** Whole pixels inside the picture, pushed in rather than cut. */
function settle(rect: Rect, picture: Size): Rect {
  const width = clamp(Math.round(rect.width), 1, picture.width);
  const height = clamp(Math.round(rect.height), 1, picture.height);
  const room = { x: 0, y: 0, width: picture.width - width, height: picture.height - height };
  return { ...nearestIn(room, { x: Math.round(rect.x) + 0, y: Math.round(rect.y) + 0 }), width, height };
}

export const moveCrop = (crop: Rect, by: Point, picture: Size): Rect => settle({ ...crop, ...plus(crop, by) }, picture);

/** The largest frame of the ratio that is no longer than the crop, about the same centre. */
export function cropToRatio(crop: Rect, ratio: CropRatio, picture: Size): Rect {
  if (ratio === 'free') return crop;
  const shape = CROP_RATIOS[ratio];
  const longest = Math.max(crop.width, crop.height);
  const width = Math.min(longest, longest * shape, picture.width, picture.height * shape);
  const { x, y } = centreOf(crop);
  return settle({ x: x - width / 2, y: y - width / shape / 2, width, height: width / shape }, picture);
}

/** One direction of a crop whose `side` is dragged. */
function axis(side: number, start: number, length: number, by: number, total: number) {
  const anchor = start + (length * (1 - side)) / 2;
  return {
    wanted: length + side * by,
    least: Math.min(LEAST_SIDE, total),
    most: side === 0 ? total : side > 0 ? total - anchor : anchor,
    startFor: (newLength: number): number => anchor - (Math.round(newLength) * (1 - side)) / 2,
  };
}

function dragSides(crop: Rect, side: Point, by: Point, ratio: CropRatio, picture: Size): Rect {
  const across = axis(side.x, crop.x, crop.width, by.x, picture.width);
  const down = axis(side.y, crop.y, crop.height, by.y, picture.height);
  let width = Math.max(across.least, Math.min(across.wanted, across.most));
  let height = Math.max(down.least, Math.min(down.wanted, down.most));
  if (ratio !== 'free') {
    const shape = CROP_RATIOS[ratio];
    const wishes = [...(side.x ? [across.wanted] : []), ...(side.y ? [down.wanted * shape] : [])];
    const wanted = wishes.reduce((sum, wish) => sum + wish) / wishes.length;
    const least = Math.min(Math.max(across.least, down.least * shape), picture.width, picture.height * shape);
    width = Math.max(least, Math.min(wanted, across.most, down.most * shape));
    height = width / shape;
  }
  return settle({ x: across.startFor(width), y: down.startFor(height), width, height }, picture);
}

/** Drags one of `cropHandles`. The opposite side or corner stays. */
export const resizeCrop = (crop: Rect, handle: number, by: Point, ratio: CropRatio, picture: Size): Rect =>
  dragSides(crop, HANDLE_SIDES[handle]!, by, ratio, picture);

/** A new frame, pulled open from one corner. */
export function drawCrop(from: Point, by: Point, ratio: CropRatio, picture: Size): Rect {
  const side = { x: by.x < 0 ? -1 : 1, y: by.y < 0 ? -1 : 1 };
  return dragSides({ ...from, width: 0, height: 0 }, side, by, ratio, picture);
}
