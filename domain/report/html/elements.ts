import { colors } from '@/config/tokens';
import type { StoredImage } from '@/domain/audits/attachments';
import { joinFilled } from '@/utils/text';

import type { Paint } from '../blocks';
import { el, type Child, type Markup } from './markup';
import { KEEP, TABLE_LOOKS } from './sheet';

/** Lengths are in points. Only what both print engines understand. */
export interface Look {
  size?: number;
  bold?: boolean;
  color?: string;
  align?: 'left' | 'center' | 'right';
  top?: number;
  left?: number;
  right?: number;
  bottom?: number;
  paint?: Paint;
}

export const SMALL: Look = { size: 7.5, color: colors.body };

export function css({ size, bold, color, align, top, left, right, bottom = 0, paint }: Look): string | undefined {
  const ink = paint?.text ?? color;
  const declarations = [
    size !== undefined && `font-size:${size}pt`,
    bold && 'font-weight:bold',
    ink && `color:${ink}`,
    paint && `background-color:${paint.fill}`,
    align && `text-align:${align}`,
    (top ?? left ?? right) !== undefined && `margin:${top ?? 0}pt ${right ?? 0}pt ${bottom}pt ${left ?? 0}pt`,
  ];
  return joinFilled(declarations, ';') || undefined;
}

/** A paragraph; nothing where there is no text. */
export const line = (text: Child, look: Look = {}): Child => text && el('div', { style: css(look) }, text);

export const strong = (text: string): Markup => el('b', {}, text);

export const keep = (...children: Child[]): Markup => el('div', { class: KEEP }, children);

export const td = (look: Look & { span?: number; middle?: boolean }, ...children: Child[]): Markup =>
  el('td', { colspan: look.span, valign: look.middle && 'middle', style: css(look) }, children);

interface Grid {
  look: keyof typeof TABLE_LOOKS;
  /** In percent. */
  widths: number[];
  top?: number;
  right?: number;
  /** A heading. As part of the table's head it never stands alone, and is repeated on every page. */
  title?: Child;
  head?: Markup[];
}

export function grid({ look, widths, top = 0, right, title, head }: Grid, rows: Child[][]): Markup {
  const columns = widths.map((width) => el('col', { style: `width:${Number(width.toFixed(3))}%` }));
  const titleRow = title && el('tr', {}, el('th', { class: 'title', colspan: widths.length }, title));
  return el(
    'table',
    {
      class: look,
      style: joinFilled([css({ top, right }), right !== undefined && `width:calc(100% - ${right}pt)`], ';'),
    },
    el('colgroup', {}, columns),
    (title || head) && el('thead', {}, titleRow, head && el('tr', {}, head)),
    el(
      'tbody',
      {},
      rows.map((cells) => el('tr', {}, cells)),
    ),
  );
}

export const evenly = (count: number): number[] => Array<number>(count).fill(100 / count);

/** The cells, and empty ones up to `count`. */
export const padded = (cells: Markup[], count: number): Markup[] => [
  ...cells,
  ...Array<Markup>(count - cells.length).fill(td({})),
];

export interface Size {
  width: number;
  height: number;
}

export function fitted(image: Size, box: Size): Size {
  const scale = Math.min(box.width / image.width, box.height / image.height);
  return { width: Number((image.width * scale).toFixed(2)), height: Number((image.height * scale).toFixed(2)) };
}

/** As large as fits the box, undistorted. Its source is the name of its file until the page is printed. */
export function picture(image: StoredImage, alt: string, box: Size, top = 0): Markup {
  const { width, height } = fitted(image, box);
  return el('img', { src: image.file, alt, style: `width:${width}pt;height:${height}pt;${css({ top })}` });
}
