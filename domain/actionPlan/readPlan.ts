import { limits, MEGABYTE } from '@/config/limits';
import { readCsv } from '@/domain/csv/readCsv';
import { AppError } from '@/domain/errors';
import { SUPPLIER_FIELDS } from '@/domain/points/revise';
import { openSpreadsheet, startsAsSpreadsheet } from '@/domain/spreadsheets/readSheets';
import { columnName, type Sheet, type SheetRow } from '@/domain/spreadsheets/sheet';
import type { Day } from '@/types/time';
import { isPlausibleDay } from '@/utils/dates';

import { columnHeaded, type GuardedColumn, type PlanColumn, type SupplierField } from './columns';
import { readMark, type RowMark } from './rowMark';
import { daysMeant } from './typedDay';
import { statusMeant } from './typedStatus';

/** A sheet whose header is not among its first cells is not read any further. */
const CELLS_ABOVE_HEADER = 500;
const MOST_CELLS = 100 * limits.actionPlanRows;

/** One of the supplier's cells that is filled. */
export interface Said {
  text: string;
  /** What it can mean, in the form that a point stores. It is clear if there is exactly one. */
  readings: string[];
}

export interface ReturnedRow extends Record<GuardedColumn | 'origin', string> {
  /** Empty unless the plan is spread over several. */
  sheet: string;
  line: number;
  number: number | null;
  mark: RowMark | null;
  said: Partial<Record<SupplierField, Said>>;
}

export interface ReturnedPlan {
  /** The text above the table. */
  head: string;
  /** The headings of filled columns that are not the plan's. */
  otherColumns: string[];
  rows: ReturnedRow[];
}

type Row = Pick<SheetRow, 'line' | 'cells'> & Partial<Pick<SheetRow, 'values'>>;
type Table = { name: string; rows: Row[] };

function isHeader({ cells }: Row): boolean {
  const columns = cells.map((cell) => (cell.length < 50 ? columnHeaded(cell) : undefined));
  const namesRows = columns.includes('number') || columns.includes('mark');
  return namesRows && SUPPLIER_FIELDS.some((field) => columns.includes(field));
}

/** A cell that is merged down over several rows speaks for each of them. */
function fillMerged({ rows, merges }: Sheet): void {
  const header = rows.find(isHeader)?.line ?? 0;
  for (const { firstLine, lastLine, firstColumn } of merges) {
    if (firstLine <= header || firstLine === lastLine) continue;
    const [first, ...others] = rows.filter(({ line }) => line >= firstLine && line <= lastLine);
    if (first?.line !== firstLine) continue;
    for (const { cells, values } of others) {
      cells[firstColumn] = first.cells[firstColumn] ?? '';
      values[firstColumn] = first.values[firstColumn] ?? null;
    }
  }
}

async function workbookTables(bytes: Uint8Array): Promise<Table[]> {
  const { sheets, read } = await openSpreadsheet(bytes);
  const tables: Table[] = [];
  for (const [index, { isHidden }] of sheets.entries()) {
    if (isHidden || !(await read(index, { language: 'en', mostCells: CELLS_ABOVE_HEADER })).rows.some(isHeader))
      continue;
    const sheet = await read(index, { language: 'en', mostCells: MOST_CELLS });
    if (sheet.isCut) throw new AppError('actionPlan.errors.tooManyRows');
    fillMerged(sheet);
    tables.push(sheet);
  }
  return tables;
}

function csvTables(bytes: Uint8Array): Table[] {
  if (String.fromCharCode(...bytes.subarray(0, 5)) === '%PDF-') throw new AppError('actionPlan.errors.isPdf');
  const rows = readCsv(bytes, { fit: (sample) => Number(sample.some(isHeader)) });
  const header = rows.findIndex(isHeader);
  if (header < 0) return [];
  const broken = rows.slice(header).find(({ misquoted }) => misquoted);
  if (broken) throw new AppError('actionPlan.errors.misquoted', { line: broken.line });
  return [{ name: '', rows }];
}

function readingsOf(field: SupplierField, text: string, value: unknown, today: Day): string[] {
  if (field === 'status') return [statusMeant(text) ?? []].flat();
  if (field !== 'dueDate') return [text];
  return value instanceof Date ? [value.toJSON()?.slice(0, 10)].filter(isPlausibleDay) : daysMeant(text, today);
}

function readTable({ rows }: Table, sheet: string, today: Day): ReturnedPlan {
  const top = rows.findIndex(isHeader);
  const headings = (rows[top] as Row).cells;
  const places = new Map<PlanColumn, number>();
  headings.forEach((heading, at) => {
    const column = columnHeaded(heading);
    if (column && places.has(column)) throw new AppError('actionPlan.errors.columnTwice', { heading });
    if (column) places.set(column, at);
  });

  const known = new Set(places.values());
  const others = new Set<number>();
  const returned = rows.slice(top + 1).flatMap((row): ReturnedRow | [] => {
    const { line, cells, values } = row;
    const textOf = (column: PlanColumn): string => cells[places.get(column) ?? -1]?.trim() ?? '';
    const mark = readMark(textOf('mark'));
    if (!mark && isHeader(row)) return [];
    // Its cells have slipped sideways, so that they stand under the wrong headings.
    if (!mark && cells.some(readMark) && places.has('mark')) throw new AppError('actionPlan.errors.shifted', { line });
    cells.forEach((cell, at) => !known.has(at) && cell.trim() && others.add(at));

    const said: ReturnedRow['said'] = {};
    for (const field of SUPPLIER_FIELDS) {
      const text = textOf(field);
      if (text.length > limits.textLength) throw new AppError('actionPlan.errors.textTooLong', { line });
      if (text) said[field] = { text, readings: readingsOf(field, text, values?.[places.get(field) ?? -1], today) };
    }
    const number = Number(/^(?:#|'|n[or]\.?)?\s*(\d+)(?:[.,]0*)?$/i.exec(textOf('number'))?.[1]) || null;
    const deviation = textOf('deviation');
    if (!mark && !number && !deviation && Object.keys(said).length === 0) return [];
    const [origin, score, verification] = [textOf('origin'), textOf('score'), textOf('verification')];
    return { sheet, line, number, mark, origin, score, deviation, verification, said };
  });

  return {
    head: rows
      .slice(0, top)
      .flatMap(({ cells }) => cells)
      .join('\n'),
    otherColumns: [...others].map((at) => headings[at]?.trim() || columnName(at)),
    rows: returned,
  };
}

export function refuseLargePlan(size: number): void {
  if (size <= limits.actionPlanBytes) return;
  throw new AppError('actionPlan.errors.tooLarge', { limit: limits.actionPlanBytes / MEGABYTE });
}

/** Reads a workbook or a CSV that came back from the supplier. Columns are known by their headings. */
export async function readPlan(bytes: Uint8Array, today: Day): Promise<ReturnedPlan> {
  refuseLargePlan(bytes.length);
  const tables = startsAsSpreadsheet(bytes) ? await workbookTables(bytes) : csvTables(bytes);
  if (tables.length === 0) throw new AppError('actionPlan.errors.noHeader');
  const parts = tables.map((table) => readTable(table, tables.length > 1 ? table.name : '', today));
  const rows = parts.flatMap((part) => part.rows);
  if (rows.length === 0) throw new AppError('actionPlan.errors.noRows');
  if (rows.length > limits.actionPlanRows) throw new AppError('actionPlan.errors.tooManyRows');
  return {
    head: parts.map(({ head }) => head).join('\n'),
    otherColumns: [...new Set(parts.flatMap(({ otherColumns }) => otherColumns))],
    rows,
  };
}
