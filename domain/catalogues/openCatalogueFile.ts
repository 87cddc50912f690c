import { limits } from '@/config/limits';
import { meaningOf } from '@/domain/checklists/headings';
import { HEAD_ROWS } from '@/domain/checklists/layout';
import { lineBreaksIn, readCsv, regularity, type CsvRow } from '@/domain/csv/readCsv';
import { AppError, hasCode } from '@/domain/errors';
import { readSheets, startsAsSpreadsheet } from '@/domain/spreadsheets/readSheets';
import type { Sheet } from '@/domain/spreadsheets/sheet';

import { COLUMNS, columnsOf, countColumns, findHeader } from './csvColumns';
import { readTemplateRows, type TemplateReading } from './parseCatalogue';
import { refusal, refuseIfTooLarge } from './problems';

/** A catalogue, what is wrong with the file, or the sheets of a checklist whose columns the user has to confirm. */
export type CatalogueFile = TemplateReading | { sheets: Sheet[] };

/** The delimiter under which a row names the most columns, and otherwise that which gives the most even rows. */
function fit(sample: CsvRow[]): number {
  const named = sample.slice(0, HEAD_ROWS).map(({ cells }) => {
    const meanings = new Set(cells.slice(0, 50).flatMap((cell) => (cell.length <= 30 && meaningOf(cell)) || []));
    return meanings.size > 1 ? meanings.size : 0;
  });
  const ours = Math.max(0, ...sample.map(countColumns));
  return (ours > 1 ? ours * 1e6 : 0) + regularity(sample) * (1 + Math.max(0, ...named));
}

/** Also a template that has lost its questions' column, since no other column could stand in for it. */
function isTemplate(header: CsvRow): boolean {
  const named = columnsOf(header);
  return countColumns(header) === COLUMNS.length || (named.every(Boolean) && !named.includes('question_text'));
}

function openCsv(bytes: Uint8Array): CatalogueFile {
  const table = readCsv(bytes, { fit, mayBeOneColumn: true });
  const header = findHeader(table);
  if (!header || isTemplate(header)) return readTemplateRows(table);
  const misquoted = table.find((row) => row.misquoted);
  if (misquoted) return refusal(misquoted.line, 'catalogues.errors.misquoted');
  let breaks = 0;
  const rows = table.map(({ line, cells }) => {
    const row = { line: line - breaks, cells, values: cells, isHidden: false };
    breaks += lineBreaksIn(cells);
    return row;
  });
  return { sheets: [{ name: '', isHidden: false, rows, merges: [], hiddenColumns: [], hasPictures: false }] };
}

/** Null if the sheet is not in the template's form, or needs what only the preview understands. */
function asTemplate({ rows, isCut }: Sheet): TemplateReading | null {
  const header = findHeader(rows.map((row) => ({ ...row, misquoted: false })));
  const hasDates = rows.some(({ values }) => values.some((value) => value instanceof Date));
  if (!header || !isTemplate(header) || isCut || hasDates) return null;
  const reading = readTemplateRows(
    rows.map(({ line, cells }) => ({ line, cells: header.cells.map((_, at) => cells[at] ?? ''), misquoted: false })),
  );
  if ('elements' in reading) return reading;
  if (reading.problems.every(({ error }) => hasCode(error, 'catalogues.errors.keyMarkInvalid'))) return null;
  return { problems: reading.problems.map((problem) => ({ ...problem, isRow: true })) };
}

async function openSheets(bytes: Uint8Array): Promise<CatalogueFile> {
  // In English, so that the number 1.1 does not become 1,1.
  const sheets = (await readSheets(bytes, 'en', limits.checklistCells)).filter(({ rows }) => rows.length > 0);
  if (sheets.length === 0) return refusal(null, 'catalogues.errors.fileEmpty');
  const [first, second] = sheets.filter(({ isHidden }) => !isHidden);
  return (first && !second && asTemplate(first)) || { sheets };
}

/** Tells a workbook from a CSV file by its content. */
export async function openCatalogueFile(bytes: Uint8Array): Promise<CatalogueFile> {
  try {
    return refuseIfTooLarge(bytes.length) ?? (startsAsSpreadsheet(bytes) ? await openSheets(bytes) : openCsv(bytes));
  } catch (error) {
    if (error instanceof AppError) return { problems: [{ line: null, error }] };
    throw error;
  }
}
