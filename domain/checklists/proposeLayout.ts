import type { Sheet, SheetRow } from '@/domain/spreadsheets/sheet';
import { best } from '@/utils/collections';

import { countWords, isCode } from './cells';
import { meaningOf } from './headings';
import { cellAt, filledCells, HEAD_ROWS, rowAt, rowsBelow, sameHeaderIn, shareOf, type Layout } from './layout';
import { proposeRoles } from './proposeRoles';

const isSentence = (cell: string): boolean => countWords(cell) > (/[?.]$/.test(cell) ? 3 : 8);
/** As in "Supplier:", on the form above the questions. */
const isLabel = (cell: string): boolean => cell.includes(':');

/** A header names several kinds of column. One in another language is a row of short words, as wide as the table. */
function fitAsHeader(row: SheetRow, position: number, usualWidth: number): number {
  const cells = filledCells(row);
  // A row that starts with a number is a question, but "5S" names a column.
  if (/^\d(?!S)/.test(cells[0] ?? '') && isCode(cells[0] ?? '')) return 0;
  const names = cells.filter((cell) => !isSentence(cell));
  const meanings = new Set(names.map(meaningOf).filter(Boolean));
  const isBrief = cells.every((cell) => countWords(cell) <= 3 && !/\d|\?$/.test(cell));
  const namesText = meanings.has('text');
  if (names.filter(meaningOf).length >= 2 && names.length > cells.length * 0.7 && (namesText || !cells.some(isLabel))) {
    return meanings.size + Number(namesText) + shareOf(cells, meaningOf);
  }
  if (!isBrief || cells.length < usualWidth || cells.some(isLabel)) return 0;
  return Number(namesText) + Number(cells.length > 1 && position < 10) * (1 - 1 / cells.length);
}

function proposeHeader({ rows }: Sheet): number {
  const top = rows.slice(0, HEAD_ROWS);
  const widths = top.map((row) => filledCells(row).length).sort((a, b) => a - b);
  const usualWidth = widths[Math.floor(widths.length / 2)] ?? 0;
  // A row below the first questions is no header, unless it plainly names columns.
  const firstAsked = top.find((row) => row.cells.some((cell) => cell.endsWith('?') && isSentence(cell)));
  const header = best(top, (row) => {
    const fit = fitAsHeader(row, top.indexOf(row), usualWidth);
    return firstAsked && row.line > firstAsked.line && fit < 3.6 ? 0 : fit;
  });
  return header?.line ?? 0;
}

function textsOf(sheet: Sheet, headerLine: number, { roles }: Layout): string[] {
  const column = roles.indexOf('text');
  return rowsBelow(sheet, headerLine).flatMap((row) => cellAt(row, column) || []);
}

/** The other visible sheets that have the same header. */
export function sheetsAlike(sheets: Sheet[], layout: Layout): number[] {
  const header = rowAt(sheets[layout.sheet] as Sheet, layout.headerLine);
  return sheets.flatMap((other, index) =>
    header && index !== layout.sheet && !other.isHidden && sameHeaderIn(other, header) ? index : [],
  );
}

function layoutAlone(sheets: Sheet[], index: number, headerLine?: number): Layout {
  const sheet = sheets[index] as Sheet;
  const line = headerLine ?? proposeHeader(sheet);
  const roles = proposeRoles(rowAt(sheet, line), rowsBelow(sheet, line));
  return { sheet: index, moreSheets: [], headerLine: line, roles, kinds: {} };
}

/** A checklist may have a sheet for each element. Sheets that repeat their questions are copies instead. */
function withMoreSheets(sheets: Sheet[], layout: Layout): Layout {
  const own = new Set(textsOf(sheets[layout.sheet] as Sheet, layout.headerLine, layout));
  const isCopy = (index: number): boolean =>
    shareOf(textsOf(sheets[index] as Sheet, layout.headerLine, layout), (text) => own.has(text)) >= 0.5;
  const alike = sheetsAlike(sheets, layout);
  return { ...layout, moreSheets: alike.some(isCopy) ? [] : alike };
}

/** For a sheet, and perhaps a header, that the user has chosen. */
export const layoutOf = (sheets: Sheet[], index: number, headerLine?: number): Layout =>
  withMoreSheets(sheets, layoutAlone(sheets, index, headerLine));

/** Starts from the sheet that is most like a checklist. */
export function proposeLayout(sheets: Sheet[]): Layout {
  const layouts = sheets.map((_, index) => layoutAlone(sheets, index));
  const likeliest = best(layouts, (layout) => {
    const sheet = sheets[layout.sheet] as Sheet;
    const header = rowAt(sheet, layout.headerLine);
    const texts = textsOf(sheet, layout.headerLine, layout);
    const isNamed = header && meaningOf(cellAt(header, layout.roles.indexOf('text'))) === 'text';
    const asking = shareOf(texts, (text) => text.includes('?'));
    const wordy = shareOf(texts, (text) => countWords(text) >= 4);
    return Math.log(1 + texts.length) * (0.1 + wordy + 3 * asking + (isNamed ? 3 : 0)) * (sheet.isHidden ? 0.01 : 1);
  });
  return withMoreSheets(sheets, likeliest ?? (layouts[0] as Layout));
}
