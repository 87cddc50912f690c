import type { Translate } from '@/config/texts';
import type { CsvRow } from '@/domain/csv/readCsv';
import type { OutSheet } from '@/domain/spreadsheets/writeSheets';

import { KEYWORD_SEPARATOR, type ElementContent } from './draft';

export const COLUMNS = [
  'element_code',
  'element_title',
  'question_no',
  'question_text',
  'info',
  'keywords',
  'key_question',
] as const;

export type Column = (typeof COLUMNS)[number];

const letters = (name: string): string => name.toLowerCase().replace(/[^\p{L}\d]/gu, '');
const BY_LETTERS = new Map(COLUMNS.map((column) => [letters(column), column]));

/** Our columns among a row's cells, whatever their case, padding or word separator. */
export const columnsOf = ({ cells }: CsvRow): (Column | undefined)[] =>
  cells.map((cell) => BY_LETTERS.get(letters(cell)));

export const countColumns = (row: CsvRow): number => new Set(columnsOf(row).filter(Boolean)).size;

/** The first row that names the most columns. Rows above it are titles. */
export function findHeader(rows: CsvRow[]): CsvRow | undefined {
  let header = rows[0];
  let most = 0;
  for (const row of rows) {
    const count = countColumns(row);
    if (count > most) [header, most] = [row, count];
    if (most === COLUMNS.length) break;
  }
  return header;
}

/** The header and one row for each question. */
export function catalogueTable(elements: ElementContent[]): string[][] {
  const rows = elements.flatMap(({ code, title, questions }) =>
    questions.map(({ number, text, info, keywords, isStar }) => [
      ...[code, title, number, text, info],
      keywords.join(KEYWORD_SEPARATOR),
      isStar ? '1' : '0',
    ]),
  );
  return [[...COLUMNS], ...rows];
}

const WIDTHS: Partial<Record<Column, number>> = { element_title: 26, question_text: 60, info: 60, keywords: 28 };

export const catalogueSheet = (elements: ElementContent[], t: Translate): OutSheet => ({
  name: t('catalogues.catalogue'),
  columns: COLUMNS.map((header) => ({ header, width: WIDTHS[header] ?? 17 })),
  rows: catalogueTable(elements).slice(1),
});
