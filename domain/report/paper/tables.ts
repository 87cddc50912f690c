import { colors } from '@/config/tokens';

import type { BlockOf, Cell, Fact, MatrixBlock, TableBlock } from '../blocks';
import { PLAIN } from '../marks';
import { grid, keep, line, padded, SMALL, td, type CellLook, type Child, type GridCell } from './boxes';

const SCORE_WIDTH = 6.2;
const FIGURE_WIDTH = 14;
/** A table within these bounds is not split over two pages. */
const SMALL_TABLE = { rows: 5, characters: 1200 };
const SMALL_MATRIX_ROWS = 12;
const SMALL_INDEX_CHARACTERS = 3000;
const HEAD = { size: 7.5, bold: true, paint: { fill: colors.page, text: colors.label } };

const lengthOf = (texts: string[]): number => texts.reduce((sum, text) => sum + text.length, 0);

function gridCell({ text, note, strong, paint }: Cell, look: CellLook): GridCell {
  const frame = { ...look, paint: paint ?? look.paint, middle: look.middle || Boolean(paint) };
  return td(frame, line(text, { bold: strong }), line(note, { ...SMALL, size: 7 }));
}

export function tableBoxes({ columns, rows }: TableBlock, title: Child): Child {
  const looks = columns.map(({ centred }): CellLook => ({ align: centred ? 'center' : undefined }));
  const head = columns.map(({ label }, index) => td({ ...HEAD, ...looks[index] }, line(label)));
  const characters = lengthOf(rows.flat().map(({ text }) => text));
  const table = grid(
    { look: 'ruled', widths: columns.map(({ width }) => width), title, head },
    rows.map((cells) => cells.map((cell, index) => gridCell(cell, { size: 8.5, ...looks[index] }))),
  );
  return rows.length <= SMALL_TABLE.rows && characters <= SMALL_TABLE.characters ? keep(table) : table;
}

export function matrixBoxes({ caption, width, rows }: MatrixBlock, title: Child): Child {
  const side = { size: 8, paint: { ...PLAIN, text: colors.title }, middle: true };
  const widths = [100 - FIGURE_WIDTH - width * SCORE_WIDTH, ...Array<number>(width).fill(SCORE_WIDTH), FIGURE_WIDTH];
  const body = rows.map(({ label, scores, figure }) => {
    const tiles = scores.map(({ number, label: score, paint }) =>
      td(
        { paint, align: 'center', middle: true },
        line(number, { size: 6.5 }),
        line(score, { size: score.length > 2 ? 7.5 : 9.5, bold: true }),
      ),
    );
    return [gridCell(label, side), ...padded(tiles, width), gridCell(figure, { ...side, size: 9, align: 'center' })];
  });
  const head = caption ? [title, line(caption, { bold: true, top: 8 })] : title;
  const matrix = grid({ look: 'tiles', widths, title: head }, body);
  return rows.length <= SMALL_MATRIX_ROWS ? keep(matrix) : matrix;
}

/** Two columns, read downwards. */
export function indexBoxes({ entries }: BlockOf<'index'>, title: Child): Child {
  const half = Math.ceil(entries.length / 2);
  const pair = (entry?: Fact): GridCell[] => [
    td({ size: 7.5, bold: true }, line(entry?.label)),
    td({ size: 7.5, color: colors.label }, line(entry?.value, { right: 10 })),
  ];
  const rows = entries.slice(0, half).map((entry, index) => [...pair(entry), ...pair(entries[half + index])]);
  const index = grid({ look: 'bare', widths: [6.5, 43.5, 6.5, 43.5], title, top: title ? 0 : 8 }, rows);
  return lengthOf(entries.map(({ value }) => value)) <= SMALL_INDEX_CHARACTERS ? keep(index) : index;
}
