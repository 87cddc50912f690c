import { limits } from '@/config/limits';
import { looksLikeDate } from '@/domain/checklists/cells';
import type { CsvRow } from '@/domain/csv/readCsv';
import { AppError, type ErrorCode } from '@/domain/errors';
import { isBlank } from '@/utils/text';

import { COLUMNS, columnsOf, findHeader, type Column } from './csvColumns';
import { identity, splitKeywords, type ElementContent } from './draft';
import { excerpt, refusal, type FileProblem, type Refusal } from './problems';

export type TemplateReading = { elements: ElementContent[] } | Refusal;

type Cells = Record<Column, string>;
type Complain = (code: ErrorCode, values?: AppError['values']) => void;

interface ElementSoFar extends ElementContent {
  titleLine: number;
  lineByNumber: Map<string, number>;
}

/** 0 or 1, also from a column that is formatted with decimals. */
const KEY_MARK = /^[01]([.,]0+)?$/;

function refuseHeader(header: CsvRow): Refusal | null {
  const named = columnsOf(header);
  const missing = COLUMNS.filter((column) => !named.includes(column));
  const repeated = COLUMNS.filter((column) => named.indexOf(column) !== named.lastIndexOf(column));
  if (header.misquoted) return refusal(header.line, 'catalogues.errors.misquoted');
  if (missing.length > 0)
    return refusal(header.line, 'catalogues.errors.columnsMissing', { names: missing.join(', ') });
  if (repeated.length === 0) return null;
  return refusal(header.line, 'catalogues.errors.columnsRepeated', { names: repeated.join(', ') });
}

/** Reads a row's cells by column, unless they may have slipped out of their columns. */
function cellReader(header: CsvRow, rows: CsvRow[]): (row: CsvRow, complain: Complain) => Cells | null {
  const named = columnsOf(header);
  const expected = named.length;
  // A delimiter at the end of every row is a habit; at the end of one row it is a cell too many.
  const widest = Math.max(expected, Math.min(...rows.map(({ cells }) => cells.length)));

  function faultOf({ cells, misquoted }: CsvRow): ErrorCode | null {
    if (misquoted) return 'catalogues.errors.misquoted';
    if (cells.length > widest || !cells.slice(expected).every(isBlank)) return 'catalogues.errors.tooManyCells';
    const keyMarkSlipped = cells.length <= named.indexOf('key_question') && KEY_MARK.test(cells.at(-1)?.trim() ?? '');
    return keyMarkSlipped ? 'catalogues.errors.tooFewCells' : null;
  }

  return (row, complain) => {
    const fault = faultOf(row);
    if (fault) complain(fault, { found: row.cells.length, expected });
    const entries = COLUMNS.map((column) => [column, row.cells[named.indexOf(column)]?.trim().normalize() ?? '']);
    return fault ? null : (Object.fromEntries(entries) as Cells);
  };
}

function checkCells(cells: Cells, complain: Complain): void {
  for (const column of COLUMNS) {
    if (cells[column].length > limits.textLength) complain('catalogues.errors.cellTooLong', { column });
  }
  for (const column of ['question_no', 'question_text'] as const) {
    if (cells[column] === '') complain('catalogues.errors.cellEmpty', { column });
  }
  for (const column of ['element_code', 'question_no'] as const) {
    if (looksLikeDate(cells[column])) complain('catalogues.errors.cellIsDate', { column, value: cells[column] });
  }
  if (cells.key_question && !KEY_MARK.test(cells.key_question)) {
    complain('catalogues.errors.keyMarkInvalid', { value: excerpt(cells.key_question) });
  }
}

function addQuestion(element: ElementSoFar, cells: Cells, line: number, complain: Complain): void {
  const { element_title: title, question_no: number } = cells;
  const code = excerpt(element.code);
  if (title && !element.title && cells.element_code) Object.assign(element, { title, titleLine: line });
  if (title && identity(title) !== identity(element.title)) {
    if (cells.element_code) complain('catalogues.errors.titleDiffers', { code, first: element.titleLine });
    else complain('catalogues.errors.cellEmpty', { column: 'element_code' });
  }
  const first = element.lineByNumber.get(identity(number));
  if (first && number) complain('catalogues.errors.numberRepeated', { number: excerpt(number), code, first });
  else element.lineByNumber.set(identity(number), line);
  element.questions.push({
    number,
    text: cells.question_text,
    info: cells.info,
    keywords: splitKeywords(cells.keywords),
    isStar: cells.key_question.startsWith('1'),
  });
}

function readQuestions(header: CsvRow, rows: CsvRow[]): TemplateReading {
  const cellsOf = cellReader(header, rows);
  const problems: FileProblem[] = [];
  const elements = new Map<string, ElementSoFar>();
  let current: ElementSoFar | undefined;
  for (const row of rows) {
    const { line } = row;
    const complain: Complain = (code, values) => problems.push({ line, error: new AppError(code, values) });
    const cells = cellsOf(row, complain);
    if (!cells) continue;
    checkCells(cells, complain);
    const code = cells.element_code;
    if (code) {
      current = elements.get(identity(code)) ?? {
        code,
        title: '',
        questions: [],
        titleLine: line,
        lineByNumber: new Map(),
      };
      elements.set(identity(code), current);
    }
    if (current) addQuestion(current, cells, line, complain);
    else complain('catalogues.errors.cellEmpty', { column: 'element_code' });
  }
  if (problems.length > 0) return { problems };
  return { elements: [...elements.values()].map(({ code, title, questions }) => ({ code, title, questions })) };
}

/** All of a table in the template's form, or everything that is wrong with it. */
export function readTemplateRows(table: CsvRow[]): TemplateReading {
  const header = findHeader(table);
  if (!header) return refusal(null, 'catalogues.errors.fileEmpty');
  const unusable = refuseHeader(header);
  if (unusable) return unusable;

  const rows = table.slice(table.indexOf(header) + 1);
  if (rows.length === 0) return refusal(header.line, 'catalogues.errors.noRows');
  const firstTooMany = rows[limits.catalogueQuestions];
  if (firstTooMany) return refusal(firstTooMany.line, 'catalogues.errors.tooManyQuestions');
  return readQuestions(header, rows);
}
