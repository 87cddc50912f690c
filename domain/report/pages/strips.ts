import type { PictureBox, TextLook } from '../paper/boxes';
import { PAGE } from '../paper/sheet';
import type { Shape } from './shapes';

export const PAGE_ROOM = PAGE.height - PAGE.margins.top - PAGE.margins.bottom;

/** A slice across the page that is never split: a line of text, a picture, a table's row. */
export interface Strip {
  height: number;
  /** Measured from the strip's top and the page's left edge. */
  shapes: Shape[];
  /** Whether it stays on a page with the next one. */
  holdsNext?: boolean;
  /** Repeated above it when it opens a page. */
  head?: Strip[];
}

/** The page's body, or the inside of a cell. */
export interface Column {
  left: number;
  width: number;
  look: Required<TextLook>;
  /** What to write in place of a picture whose file is lost. */
  placeholderFor: (picture: PictureBox) => string | null;
}

export const heightOf = (strips: Strip[]): number => strips.reduce((sum, { height }) => sum + height, 0);

export const totalWidth = (parts: { width: number }[]): number => parts.reduce((sum, { width }) => sum + width, 0);

/** The strips' shapes, one strip below the other from `top` down. */
export function stacked(strips: Strip[], top: number): Shape[] {
  const moved: Shape[] = [];
  let start = top;
  for (const { height, shapes } of strips) {
    for (const shape of shapes) moved.push({ ...shape, y: start + shape.y });
    start += height;
  }
  return moved;
}

export const gap = (height = 0): Strip[] => (height > 0 ? [{ height, shapes: [], holdsNext: true }] : []);

export const held = (strip: Strip): Strip => ({ ...strip, holdsNext: true });

export const restyled = (base: Column['look'], look: TextLook): Column['look'] => ({
  size: look.size ?? base.size,
  bold: look.bold ?? base.bold,
  color: look.color ?? base.color,
  align: look.align ?? base.align,
});
