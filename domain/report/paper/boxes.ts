import { colors } from '@/config/tokens';
import type { Size } from '@/domain/drawing/geometry';
import { containedSize } from '@/domain/photos/sizes';
import type { StoredImage } from '@/types/storedImage';

import type { Paint } from '../blocks';
import type { Shape } from '../pages/shapes';
import { printable } from './printable';
import type { TABLE_LOOKS } from './sheet';

/** The few things that a printed document is built from, as plain data. Lengths are in points. */

/** A cell hands these on to its paragraphs. */
export interface TextLook {
  size?: number;
  bold?: boolean;
  color?: string;
  align?: 'left' | 'center' | 'right';
}

export interface Look extends TextLook {
  top?: number;
  left?: number;
  right?: number;
  bottom?: number;
}

export interface Span {
  text: string;
  bold?: boolean;
}

export interface Paragraph {
  kind: 'paragraph';
  spans: Span[];
  look: Look;
}

export interface CellLook extends TextLook {
  paint?: Paint;
  span?: number;
  middle?: boolean;
}

export interface GridCell {
  look: CellLook;
  content: Box[];
}

export interface Grid {
  kind: 'grid';
  look: keyof typeof TABLE_LOOKS;
  /** In percent. */
  widths: number[];
  top: number;
  right: number;
  /** A heading. Like `head`, it never stands alone and is repeated on every page. */
  title: Box[];
  head: GridCell[];
  rows: GridCell[][];
}

/** `alt` names it in the placeholder, should its file be lost. */
export type PictureBox = { kind: 'picture'; file: string; alt: string; top: number } & Size;

export type Box =
  | Paragraph
  | Grid
  | PictureBox
  | { kind: 'drawing'; height: number; shapes: Shape[] }
  | { kind: 'keep'; content: Box[]; withNext: boolean };

type Some<Item> = Item | '' | false | null | undefined | Some<Item>[];
export type Child = Some<Box>;

function listed<Item>(some: Some<Item>, list: Item[] = []): Item[] {
  if (Array.isArray(some)) some.forEach((part) => listed(part, list));
  else if (some) list.push(some);
  return list;
}

export const boxes = (...children: Child[]): Box[] => listed<Box>(children);

export const SMALL: Look = { size: 7.5, color: colors.body };

export const strong = (text: string): Span => ({ text: printable(text), bold: true });

/** A paragraph; nothing where there is no text. */
export function line(text: Some<string | Span>, look: Look = {}): Child {
  const spans = listed<string | Span>(text).map((part) =>
    typeof part === 'string' ? { text: printable(part) } : part,
  );
  return spans.length > 0 && { kind: 'paragraph', spans, look };
}

/** Stays on one page, if it fits on one. */
export const keep = (...children: Child[]): Box => ({ kind: 'keep', content: boxes(children), withNext: false });

/** Stays on one page with the start of what follows. */
export const lead = (...children: Child[]): Box => ({ kind: 'keep', content: boxes(children), withNext: true });

export const td = (look: CellLook, ...children: Child[]): GridCell => ({ look, content: boxes(children) });

type GridFrame = Pick<Grid, 'look' | 'widths'> & Partial<Pick<Grid, 'top' | 'right' | 'head'>> & { title?: Child };

export function grid({ look, widths, top = 0, right = 0, title, head = [] }: GridFrame, rows: GridCell[][]): Grid {
  return { kind: 'grid', look, widths, top, right, title: boxes(title), head, rows };
}

export const evenly = (count: number): number[] => Array<number>(count).fill(100 / count);

/** The cells, and empty ones up to `count`. */
export const padded = (cells: GridCell[], count: number): GridCell[] => [
  ...cells,
  ...Array<GridCell>(count - cells.length).fill(td({})),
];

export function fitted(image: Size, room: Size): Size {
  const { width, height } = containedSize(image, room);
  return { width: Number(width.toFixed(2)), height: Number(height.toFixed(2)) };
}

/** As large as fits the room, undistorted. */
export function picture(image: StoredImage, alt: string, room: Size, top = 0): Box {
  return { kind: 'picture', file: image.file, alt, top, ...fitted(image, room) };
}

/** Paragraphs, pictures and drawings, in reading order. */
export function leavesOf(content: Box[], leaves: Box[] = []): Box[] {
  for (const box of content) {
    if (box.kind === 'keep') leavesOf(box.content, leaves);
    else if (box.kind !== 'grid') leaves.push(box);
    else {
      leavesOf(box.title, leaves);
      for (const cell of [box.head, ...box.rows].flat()) leavesOf(cell.content, leaves);
    }
  }
  return leaves;
}
