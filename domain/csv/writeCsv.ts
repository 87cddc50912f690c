import { unparse } from 'papaparse';

import type { Language } from '@/types/language';

export type CsvCell = string | number;

const BYTE_ORDER_MARK = '\ufeff';
const LINE_END = '\r\n';
export const DELIMITERS: Record<Language, string> = { de: ';', en: ',' };

/** Papa Parse's own pattern misses a formula with several lines, or one that follows blank space. */
const FORMULA = /^(\s*[=+\-@＝＋－＠]|[\t\r])/;

/**
 * CSV as a spreadsheet of that language opens it by double click. Text that it would run as a formula gets an
 * apostrophe in front, unless `guardFormulas` is off because the file must read back exactly.
 */
export function writeCsv(rows: CsvCell[][], language: Language, { guardFormulas = true } = {}): string {
  const text = unparse(rows, {
    delimiter: DELIMITERS[language],
    newline: LINE_END,
    escapeFormulae: guardFormulas && FORMULA,
    // A spreadsheet may split at the other language's delimiter.
    quotes: (cell: CsvCell) => /[;,\t]/.test(String(cell)),
  });
  return BYTE_ORDER_MARK + text + LINE_END;
}
