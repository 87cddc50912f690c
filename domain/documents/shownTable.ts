import { readCsv } from '@/domain/csv/readCsv';
import { columnName, type Sheet, type SheetRow } from '@/domain/spreadsheets/sheet';
import { chunk, groupBy } from '@/utils/collections';
import { pacer } from '@/utils/pacer';
import { holdsWords, searchable, searchWords } from '@/utils/search';
import { joinFilled } from '@/utils/text';

export const MOST_COLUMNS = 100;
const MOST_CHARACTERS = 1000;
const MEASURED_ROWS = 200;

export interface TableRow {
  line: number;
  cells: string[];
  /** Over how many columns a cell reaches, where that is not 1. A cell that another covers has 0. */
  spans?: number[];
}

/** A CSV file or a sheet, as the viewer shows it. */
export interface ShownTable {
  /** What stays in view above the rows. */
  head: string[] | null;
  rows: TableRow[];
  /** For each column shown, the length of the longest line among its first cells. */
  lengths: number[];
  columnCount: number;
  /** The file goes on after the last row. */
  isCut: boolean;
  /** The first line whose quotation marks do not pair up. */
  misquotedLine?: number;
  hasPictures?: boolean;
  /** Rows or columns with content are hidden in the spreadsheet, and so here. */
  hasHidden?: boolean;
}

export const shownText = (cell: string): string =>
  cell.length > MOST_CHARACTERS ? `${cell.slice(0, MOST_CHARACTERS)}…` : cell;

const longest = (lengths: number[]): number => lengths.reduce((most, length) => Math.max(most, length), 0);

function measure(rows: TableRow[]): Pick<ShownTable, 'lengths' | 'columnCount'> {
  const columnCount = longest(rows.map(({ cells }) => cells.length));
  const lengths = Array<number>(Math.min(columnCount, MOST_COLUMNS)).fill(0);
  for (const { cells, spans } of rows.slice(0, MEASURED_ROWS)) {
    cells.slice(0, MOST_COLUMNS).forEach((cell, first) => {
      const end = Math.min(first + (spans?.[first] ?? 1), lengths.length);
      const lines = shownText(cell).split('\n');
      // A merged cell may wrap once.
      const room = end - first > 1 ? 2 * (end - first) : 1;
      const share = Math.ceil(longest(lines.map(({ length }) => length)) / room);
      for (let column = first; column < end; column += 1) lengths[column] = Math.max(lengths[column] ?? 0, share);
    });
  }
  return { lengths, columnCount };
}

/** `bytes` are the file, or with `isCut` its start. The head is the first row, unless that is a title. */
export function csvTable(bytes: Uint8Array, isCut: boolean): ShownTable {
  const read = readCsv(bytes, { isCut });
  // The cut may have gone through the last row.
  const all = isCut && read.length > 1 ? read.slice(0, -1) : read;
  const sizes = measure(all);
  const [first, ...rest] = all;
  const hasHead = first && rest.length > 0 && (first.cells.length > 1 || sizes.columnCount === 1);
  return {
    ...sizes,
    head: hasHead ? first.cells : null,
    rows: hasHead ? rest : all,
    isCut,
    misquotedLine: all.find(({ misquoted }) => misquoted)?.line,
  };
}

/** In a sheet that needs scrolling, the first row of nothing but text that is about as full as any. */
function namesIn(rows: SheetRow[]): string[] {
  const top = rows.length > 15 ? rows.slice(0, 30) : [];
  const countFilled = ({ cells }: SheetRow): number => cells.filter(Boolean).length;
  const enough = Math.max(3, 0.8 * longest(top.map(countFilled)));
  const first = top.find((row) => countFilled(row) >= enough);
  return first?.values.every((value) => value === null || typeof value === 'string') ? first.cells : [];
}

/** The head is the columns' letters, with their names where the sheet has a header. */
export function sheetTable({ rows, merges, hiddenColumns, hasPictures, isCut = false }: Sheet): ShownTable {
  const hidden = new Set(hiddenColumns);
  const width = longest(rows.map(({ cells }) => cells.length));
  const shown = [...Array(width).keys()].filter((column) => !hidden.has(column)).slice(0, MOST_COLUMNS);
  const mergesByLine = groupBy(merges, ({ firstLine }) => firstLine);

  function spansIn(line: number): number[] | undefined {
    return mergesByLine.get(line)?.reduce<number[]>((spans, { firstColumn, lastColumn }) => {
      const covered = shown.flatMap((column, at) => (column >= firstColumn && column <= lastColumn ? at : []));
      covered.forEach((at, index) => (spans[at] = index === 0 ? covered.length : 0));
      return spans;
    }, []);
  }

  const hidesColumns = hiddenColumns.some((column) => column < width);
  const visible = rows
    .filter(({ isHidden }) => !isHidden)
    .map(({ line, cells }) => ({
      line,
      cells: hidesColumns ? cells.filter((_, column) => !hidden.has(column)) : cells,
      spans: spansIn(line),
    }));
  const hasHidden =
    visible.length < rows.length ||
    (hidesColumns && rows.some(({ cells }) => cells.some((cell, column) => cell !== '' && hidden.has(column))));
  const names = namesIn(rows);
  const head = shown.map((column) => joinFilled([columnName(column), names[column]], '\n'));
  return { ...measure(visible), head, rows: visible, isCut, hasPictures, hasHidden };
}

const searchForms = new WeakMap<TableRow, string>();

/** The rows that hold every word of the query. */
export async function findRows(rows: TableRow[], query: string, isWanted: () => boolean): Promise<TableRow[]> {
  const [words, pause] = [searchWords(query), pacer()];
  const found: TableRow[] = [];
  for (const run of chunk(rows, 100)) {
    for (const row of run) {
      if (!searchForms.has(row)) searchForms.set(row, searchable(row.cells.join('\n')));
      if (holdsWords(searchForms.get(row) as string, words)) found.push(row);
    }
    await pause();
    if (!isWanted()) break;
  }
  return found;
}
