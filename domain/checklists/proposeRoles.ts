import { identity } from '@/domain/catalogues/draft';
import type { SheetRow } from '@/domain/spreadsheets/sheet';
import { best } from '@/utils/collections';

import { countWords, isCode, keyMarkOf, looksLikeDate, typedNumber } from './cells';
import { meaningOf, type Meaning } from './headings';
import { cellAt, shareOf, type Role } from './layout';

const MOST_COLUMNS = 200;
const SAMPLE_ROWS = 200;

interface Column {
  index: number;
  meaning: Meaning | null;
  /** One for each row. */
  cells: string[];
  filled: string[];
}

function columnsOf(header: SheetRow | undefined, rows: SheetRow[], width: number): Column[] {
  return Array.from({ length: width }, (_, index) => {
    const heading = header ? cellAt(header, index) : '';
    const cells = rows.map((row) => typedNumber(cellAt(row, index), row.values[index]));
    const isYesOrNo = header && /^yes no$/i.test(`${cellAt(header, index - 1)} ${heading}`);
    const meaning = isYesOrNo ? 'answer' : meaningOf(heading);
    return { index, meaning, cells, filled: cells.filter((cell) => cell && cell !== heading) };
  });
}

const countDistinct = (texts: string[]): number => new Set(texts).size;
const holdsCodes = ({ filled }: Column): boolean =>
  shareOf(filled, (cell) => isCode(cell) || looksLikeDate(cell)) >= 0.8;

/** The rows in which a column's value changes. An empty cell continues the one above. */
function changesIn({ cells }: Column): number[] {
  let last = '';
  return cells.flatMap((cell, row) => {
    if (cell === '' || identity(cell) === last) return [];
    last = identity(cell);
    return row;
  });
}

const TEXT_WEIGHTS: Partial<Record<Meaning, number>> = { text: 3, description: 1.6, item: 1.6 };

/** Questions are sentences that differ, in nearly every row. */
function fitAsText({ meaning, cells, filled }: Column): number {
  const wordy = 0.05 + shareOf(filled, (cell) => !isCode(cell)) / 4 + shareOf(filled, (cell) => countWords(cell) >= 3);
  const asking = 3 * shareOf(filled, (cell) => cell.includes('?'));
  const weight = meaning ? (TEXT_WEIGHTS[meaning] ?? 0.2) : 1;
  return ((weight * wordy + asking) * countDistinct(filled)) / Math.max(1, cells.length);
}

/** An element's name stays the same over a run of rows. */
function fitAsElement(column: Column, text: Column): number {
  const { index, meaning, cells, filled } = column;
  const runs = changesIn(column).length;
  const distinct = countDistinct(filled.map(identity));
  const isInRuns = cells[0] !== '' && distinct > 1 && runs <= cells.length / 2 && distinct >= runs * 0.8;
  if (meaning !== 'element' && meaning !== 'elementCode') {
    return isInRuns && index < text.index && meaning !== 'answer' && meaning !== 'keyMark' ? 2 : 0;
  }
  const groups = distinct > 0 && (distinct <= cells.length * 0.7 || cells.length <= 10);
  return groups ? 1 + 2 * Number(isInRuns) + Number(distinct > 1) / 2 : 0;
}

/** A few repeats are slips, which the user is shown. Many mean that the column is something else. */
function fitAsNumber(column: Column, text: Column, element: Column | undefined): number {
  const { index, meaning, cells, filled } = column;
  const isNamed = meaning === 'number';
  if (meaning === 'answer' || meaning === 'keyMark' || filled.length === 0) return 0;
  if (isNamed ? shareOf(filled, (cell) => cell.length > 20) > 0.2 : index > text.index || !holdsCodes(column)) return 0;
  let group = '';
  const keys = cells.flatMap((cell, row) => {
    group = element?.cells[row] || group;
    // Numbers that start again do so under a heading.
    if (/^(0*1|a)[.)]?$/i.test(cell)) group += row;
    return cell ? `${group}\n${cell}` : [];
  });
  const repeats = keys.length - countDistinct(keys);
  if (repeats > Math.max(isNamed ? 2 : 0, keys.length / 10)) return 0;
  return Number(isNamed) + filled.length / cells.length;
}

/** What each column is, from its heading and from its content. */
export function proposeRoles(header: SheetRow | undefined, body: SheetRow[]): (Role | null)[] {
  const width = Math.min(MOST_COLUMNS, best(body, ({ cells }) => cells.length)?.cells.length ?? 0);
  const roles = Array<Role | null>(width).fill(null);
  const sample = body.slice(0, SAMPLE_ROWS);
  const text = best(columnsOf(header, sample, width), fitAsText);
  if (!text) return roles;
  roles[text.index] = 'text';

  const asked = sample.filter((row) => cellAt(row, text.index) !== '');
  const columns = columnsOf(header, asked, width);
  const free = (): Column[] => columns.filter(({ index }) => roles[index] === null);

  const element = best(free(), (column) => (column.meaning === 'number' ? 0 : fitAsElement(column, text)));
  if (element) {
    roles[element.index] = element.meaning === 'elementCode' ? 'elementCode' : 'element';
    const runs = changesIn(element).join();
    const twin = free().find((column) => fitAsElement(column, text) > 0 && changesIn(column).join() === runs);
    const pair = twin ? [element, twin] : [];
    const code = best(pair, (column) => 2 * Number(column.meaning === 'elementCode') + Number(holdsCodes(column)));
    if (code) for (const column of pair) roles[column.index] = column === code ? 'elementCode' : 'element';
  }

  const number = best(free(), (column) => fitAsNumber(column, text, element));
  if (number) roles[number.index] = 'number';

  const keyMark = free().find(({ meaning, filled }) =>
    meaning === 'keyMark'
      ? shareOf(filled, (cell) => keyMarkOf(cell) === undefined) <= 0.5
      : shareOf(filled, (cell) => /^[*★]$/.test(cell)) === 1,
  );
  if (keyMark) roles[keyMark.index] = 'keyMark';

  for (const column of free()) {
    const { index, meaning } = column;
    if (meaning === 'keywords') roles[index] = 'keywords';
    else if (meaning === 'number' && !number) roles[index] = 'info';
    else if (meaning === 'info' || (meaning && meaning in TEXT_WEIGHTS && !holdsCodes(column))) roles[index] = 'info';
  }
  return roles;
}
