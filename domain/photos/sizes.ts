import { limits } from '@/config/limits';
import type { Size } from '@/domain/drawing/geometry';

/** Decoded, a picture with more pixels takes over 100 MB, which is also the most that Android will draw. */
const MOST_WHOLE_PIXELS = 25_000_000;

export const isHuge = ({ width, height }: Size): boolean => width * height > MOST_WHOLE_PIXELS;

export const exceedsPixelLimit = ({ width, height }: Size): boolean => width * height > limits.imageMegapixels * 1e6;

/** The size in whole pixels once the long side is at most `longSide`. Nothing is enlarged. */
export function reducedSize({ width, height }: Size, longSide: number): Size {
  const scale = Math.min(1, longSide / Math.max(width, height));
  return { width: Math.max(1, Math.round(width * scale)), height: Math.max(1, Math.round(height * scale)) };
}

/** The largest size of the picture's shape that fits the frame. */
export function containedSize({ width, height }: Size, frame: Size): Size {
  const scale = Math.min(frame.width / width, frame.height / height);
  return { width: width * scale, height: height * scale };
}

/** The sizes on the way to a smaller one. Bilinear scaling skips pixels, and garbles fine print, in steps beyond half. */
export function stepsDown(from: Size, to: Size): Size[] {
  const half = { width: Math.ceil(from.width / 2), height: Math.ceil(from.height / 2) };
  return half.width > to.width || half.height > to.height ? [half, ...stepsDown(half, to)] : [to];
}
