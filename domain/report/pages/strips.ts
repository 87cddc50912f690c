import type { Size } from '@/domain/drawing/geometry';

import type { TextLook } from '../paper/boxes';
import { PAGE } from '../paper/sheet';

export const PAGE_ROOM = PAGE.height - PAGE.margins.top - PAGE.margins.bottom;

export interface Font {
  size: number;
  bold: boolean;
}

/** What the layout needs to know of the PDF's font. */
export interface Typeface {
  /** The text in characters that the font has. */
  drawable(text: string): string;
  widthOf(text: string, font: Font): number;
}

/** A text's `y` is its baseline. */
export type Shape = { x: number; y: number } & (
  | ({ kind: 'text'; text: string; color: string } & Font)
  | ({ kind: 'fill' | 'rule'; color: string } & Size)
  | ({ kind: 'picture'; file: string } & Size)
  | ({ kind: 'drawing'; svg: string } & Size)
);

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
  typeface: Typeface;
}

export const heightOf = (strips: Strip[]): number => strips.reduce((sum, { height }) => sum + height, 0);

export const totalWidth = (parts: { width: number }[]): number => parts.reduce((sum, { width }) => sum + width, 0);

/** The strips' shapes, one strip below the other from `top` down. */
export function stacked(strips: Strip[], top: number): Shape[] {
  let bottom = top;
  return strips.flatMap(({ height, shapes }) => {
    const start = bottom;
    bottom += height;
    return shapes.map((shape) => ({ ...shape, y: start + shape.y }));
  });
}

export const gap = (height = 0): Strip[] => (height > 0 ? [{ height, shapes: [], holdsNext: true }] : []);

export const held = (strip: Strip): Strip => ({ ...strip, holdsNext: true });

export const restyled = (base: Column['look'], look: TextLook): Column['look'] => ({
  size: look.size ?? base.size,
  bold: look.bold ?? base.bold,
  color: look.color ?? base.color,
  align: look.align ?? base.align,
});
