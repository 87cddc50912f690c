import { readCsv, type CsvRow } from '@/domain/csv/readCsv';

export const MOST_COLUMNS = 100;
const MOST_CHARACTERS = 1000;
const MEASURED_ROWS = 200;

export interface CsvTable {
  /** The first row, unless it is a title that is narrower than the table. */
  head: CsvRow | null;
  rows: CsvRow[];
  /** For each column shown, the length of the longest line among its first cells. */
  lengths: number[];
  columnCount: number;
  /** The file goes on after the last row. */
  isCut: boolean;
  /** The first line whose quotation marks do not pair up. */
  misquotedLine: number | null;
}

export const shownText = (cell: string): string =>
  cell.length > MOST_CHARACTERS ? `${cell.slice(0, MOST_CHARACTERS)}…` : cell;

const longest = (lengths: number[]): number => lengths.reduce((most, length) => Math.max(most, length), 0);

/** `bytes` are the file, or with `isCut` its start. */
export function csvTable(bytes: Uint8Array, isCut: boolean): CsvTable {
  const read = readCsv(bytes, { isCut });
  // The cut may have gone through the last row.
  const all = isCut && read.length > 1 ? read.slice(0, -1) : read;
  const columnCount = longest(all.map(({ cells }) => cells.length));
  const measured = all.slice(0, MEASURED_ROWS);
  const lengths = Array.from({ length: Math.min(columnCount, MOST_COLUMNS) }, (_, column) =>
    longest(measured.flatMap(({ cells }) => shownText(cells[column] ?? '').split('\n')).map((line) => line.length)),
  );
  const [first, ...rest] = all;
  const hasHead = first && rest.length > 0 && (first.cells.length > 1 || columnCount === 1);
  return {
    head: hasHead ? first : null,
    rows: hasHead ? rest : all,
    lengths,
    columnCount,
    isCut,
    misquotedLine: all.find(({ misquoted }) => misquoted)?.line ?? null,
  };
}
