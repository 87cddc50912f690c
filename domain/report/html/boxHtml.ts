import { joinFilled } from '@/utils/text';

import type { Box, CellLook, Grid, GridCell, Look } from '../paper/boxes';
import { el, type Child, type Markup } from './markup';

function css({ size, bold, color, align, top, left, right, bottom, paint }: Look & CellLook): string | undefined {
  const ink = paint?.text ?? color;
  const margins = [top, right, bottom, left];
  const declarations = [
    size !== undefined && `font-size:${size}pt`,
    bold && 'font-weight:bold',
    ink && `color:${ink}`,
    paint && `background-color:${paint.fill}`,
    align && `text-align:${align}`,
    margins.some(Boolean) && `margin:${margins.map((margin = 0) => `${margin}pt`).join(' ')}`,
  ];
  return joinFilled(declarations, ';') || undefined;
}

function rowHtml(tag: 'th' | 'td', cells: GridCell[]): Markup {
  const cellHtml = ({ look, content }: GridCell): Markup =>
    el(tag, { colspan: look.span, valign: look.middle && 'middle', style: css(look) }, content.map(boxHtml));
  return el('tr', {}, cells.map(cellHtml));
}

function gridHtml({ look, widths, top, right, title, head, rows }: Grid): Markup {
  const columns = widths.map((width) => el('col', { style: `width:${Number(width.toFixed(3))}%` }));
  const headRows = [
    title.length > 0 && el('tr', {}, el('th', { class: 'title', colspan: widths.length }, title.map(boxHtml))),
    head.length > 0 && rowHtml('th', head),
  ];
  return el(
    'table',
    { class: look, style: joinFilled([css({ top, right }), right > 0 && `width:calc(100% - ${right}pt)`], ';') },
    el('colgroup', {}, columns),
    headRows.some(Boolean) && el('thead', {}, headRows),
    el(
      'tbody',
      {},
      rows.map((cells) => rowHtml('td', cells)),
    ),
  );
}

/** A picture's source is the name of its file. */
export function boxHtml(box: Box): Child {
  switch (box.kind) {
    case 'paragraph':
      return el(
        box.tag,
        { style: css(box.look) },
        box.spans.map(({ text, bold }) => (bold ? el('b', {}, text) : text)),
      );
    case 'picture': {
      const { file, alt, width, height, top } = box;
      return el('img', { src: file, alt, style: `width:${width}pt;height:${height}pt;margin-top:${top}pt` });
    }
    case 'drawing':
      return { html: box.svg };
    case 'keep':
      return el('div', { class: box.withNext ? 'lead' : 'keep' }, box.content.map(boxHtml));
    case 'grid':
      return gridHtml(box);
  }
}
