import { colors } from '@/config/tokens';

import { boxes, line, td, type Box, type Grid, type GridCell, type PictureBox } from '../paper/boxes';
import { TABLE_LOOKS, type TableLook } from '../paper/sheet';
import { paragraphStrips } from './paragraph';
import { area } from './shapes';
import { gap, heightOf, held, PAGE_ROOM, restyled, stacked, totalWidth, type Column, type Strip } from './strips';

/** A taller head is not repeated, and a taller row may run over the end of a page. */
const TALLEST_HEAD = PAGE_ROOM / 4;
const TALLEST_ROW = PAGE_ROOM - TALLEST_HEAD;
/** Viewers show a hairline between fills that only touch. */
const OVERLAP = 0.5;
const PLACEHOLDER = { leastWidth: 120, padding: 6 };

interface PlacedCell extends GridCell {
  x: number;
  width: number;
  strips: Strip[];
}

/** The cells side by side, with the padding and the line that this part of their row has. */
function band(cells: PlacedCell[], look: TableLook, opens: boolean, closes: boolean): Strip {
  const { padY, rowLine, columnLine, lineColor } = look;
  const [top, bottom, rule] = [opens ? padY : 0, closes ? padY : 0, closes ? rowLine : 0];
  const inner = Math.max(...cells.map(({ strips }) => heightOf(strips)));
  const height = top + inner + bottom;
  const shapes = cells.flatMap(({ x, width, strips, look: { paint, middle } }, index) => [
    ...area('fill', x, 0, width + (cells[index + 1]?.look.paint ? OVERLAP : 0), height, paint?.fill),
    ...area('rule', x - columnLine / 2, 0, index > 0 ? columnLine : 0, height, lineColor),
    ...stacked(strips, top + (middle ? (inner - heightOf(strips)) / 2 : 0)),
  ]);
  const below = area('rule', cells[0]?.x ?? 0, height, totalWidth(cells), rule, lineColor);
  return { height: height + rule, shapes: [...shapes, ...below] };
}

function rowStrips(row: GridCell[], widths: number[], look: TableLook, column: Column): Strip[] {
  const free = [...widths];
  let next = column.left;
  const cells = row.map((cell): PlacedCell => {
    const { span = 1, paint, color } = cell.look;
    const x = next;
    const width = (free.splice(0, span).reduce((sum, share) => sum + share) * column.width) / 100;
    next += width;
    const inside = {
      placeholderFor: column.placeholderFor,
      left: x + look.padX,
      width: width - 2 * look.padX,
      look: restyled(column.look, { ...cell.look, color: paint?.text ?? color }),
    };
    return { ...cell, x, width, strips: flow(cell.content, inside) };
  });
  const whole = band(cells, look, true, true);
  if (whole.height <= TALLEST_ROW) return [whole];
  const count = Math.max(...cells.map(({ strips }) => strips.length));
  return Array.from({ length: count }, (_, index) => {
    const slice = cells.map((cell) => ({ ...cell, strips: cell.strips.slice(index, index + 1) }));
    const holdsNext = slice.some(({ strips }) => strips[0]?.holdsNext);
    return { ...band(slice, look, index === 0, index === count - 1), holdsNext };
  });
}

function gridStrips({ look: name, widths, top, right, title, head, rows }: Grid, outer: Column): Strip[] {
  const look = TABLE_LOOKS[name];
  const column = { ...outer, width: outer.width - right };
  const opening = [
    ...(title.length > 0 ? rowStrips([td({}, title)], [100], { ...look, rowLine: 0 }, column) : []),
    ...(head.length > 0 ? rowStrips(head, widths, look, column) : []),
  ];
  const repeated = heightOf(opening) <= TALLEST_HEAD ? opening : [];
  const body = rows.flatMap((row) => rowStrips(row, widths, look, column));
  return [...gap(top), ...opening.map(held), ...body.map((strip) => ({ ...strip, head: repeated }))];
}

function pictureStrip(picture: PictureBox, column: Column): Strip {
  const { file, top, width, height } = picture;
  const placeholder = column.placeholderFor(picture);
  if (placeholder === null) {
    return { height: top + height, shapes: [{ kind: 'picture', file, x: column.left, y: top, width, height }] };
  }
  const { leastWidth, padding } = PLACEHOLDER;
  const frame = { ...column, width: Math.min(column.width, Math.max(width, leastWidth)) };
  const look = { size: 8, color: colors.body, align: 'center', left: padding, right: padding } as const;
  const words = flow(boxes(line(placeholder, look)), frame);
  const tall = Math.max(height, heightOf(words) + 2 * padding);
  const fill = area('fill', column.left, top, frame.width, tall, colors.page);
  return { height: top + tall, shapes: [...fill, ...stacked(words, top + (tall - heightOf(words)) / 2)] };
}

function boxStrips(box: Box, column: Column): Strip[] {
  switch (box.kind) {
    case 'paragraph':
      return paragraphStrips(box, column);
    case 'grid':
      return gridStrips(box, column);
    case 'picture':
      return [pictureStrip(box, column)];
    case 'drawing':
      return [{ height: box.height, shapes: box.shapes.map((shape) => ({ ...shape, x: column.left + shape.x })) }];
    case 'keep': {
      const strips = flow(box.content, column);
      const fits = heightOf(strips) <= PAGE_ROOM;
      return strips.map((strip, index) => ((index < strips.length - 1 ? fits : box.withNext) ? held(strip) : strip));
    }
  }
}

/** The boxes one below the other, on paper that has no end. */
export const flow = (content: Box[], column: Column): Strip[] => content.flatMap((box) => boxStrips(box, column));
