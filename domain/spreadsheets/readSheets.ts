import { readXlsx, type CellStyle, type Sheet as ParsedSheet } from 'hucre/xlsx';

import { limits } from '@/config/limits';
import { AppError } from '@/domain/errors';
import { startsAsZip } from '@/domain/transfer/zipEnds';
import type { Language } from '@/types/language';
import { isBlank } from '@/utils/text';

import { cellText } from './cellText';
import { portioned, type PortionedFile } from './portions';
import type { Sheet, SheetName, SheetRow } from './sheet';
import { zipParts } from './zipParts';

const COMPOUND_FILE = [0xd0, 0xcf, 0x11, 0xe0];
const ENCRYPTED_STREAM = [...'EncryptedPackage'].flatMap((letter) => [letter.charCodeAt(0), 0]);

const hasAt = (bytes: Uint8Array, mark: number[], at: number): boolean =>
  mark.every((byte, index) => bytes[at + index] === byte);

function isEncrypted(bytes: Uint8Array): boolean {
  const next = (from: number): number => bytes.indexOf(ENCRYPTED_STREAM[0] as number, from);
  for (let at = next(0); at >= 0; at = next(at + 1)) if (hasAt(bytes, ENCRYPTED_STREAM, at)) return true;
  return false;
}

/** By its first bytes, whatever its name: an XLSX, or an old or protected workbook, which `readSheets` explains. */
export const startsAsSpreadsheet = (bytes: Uint8Array): boolean => startsAsZip(bytes) || hasAt(bytes, COMPOUND_FILE, 0);

async function explained<Result>(read: () => Promise<Result>): Promise<Result> {
  try {
    return await read();
  } catch (cause) {
    throw cause instanceof AppError ? cause : new AppError('spreadsheets.errors.damaged', {}, cause);
  }
}

function rowsOf(parsed: ParsedSheet, lines: number[], language: Language): SheetRow[] {
  return parsed.rows.flatMap((values, index) => {
    const styleAt = (column: number): CellStyle | undefined => parsed.cells?.get(`${index},${column}`)?.style;
    const cells = values.map((value, column) =>
      value === null ? '' : cellText(value, styleAt(column)?.numFmt ?? 'General', language),
    );
    while (cells.length > 0 && isBlank(cells.at(-1) as string)) cells.pop();
    if (cells.length === 0) return [];
    return {
      line: lines[index] as number,
      cells,
      values: values.slice(0, cells.length),
      isHidden: parsed.rowDefs?.get(index)?.hidden === true,
      isBold: styleAt(cells.findIndex((cell) => !isBlank(cell)))?.font?.bold === true,
    };
  });
}

function addLayout(sheet: Sheet, { merges = [], columns = [] }: ParsedSheet): void {
  for (const { startRow, endRow, startCol, endCol } of merges) {
    sheet.merges.push({ firstLine: startRow + 1, lastLine: endRow + 1, firstColumn: startCol, lastColumn: endCol });
  }
  columns.forEach(({ hidden }, column) => hidden && sheet.hiddenColumns.push(column));
}

export interface ReadOptions {
  /** Numbers and dates appear as a spreadsheet program in this language shows them. */
  language: Language;
  /** A sheet with more is cut after the row that reaches this number. */
  mostCells: number;
  /** Reading stops once this is false. */
  isWanted?: () => boolean;
}

async function readSheet(file: PortionedFile, names: SheetName[], index: number, options: ReadOptions): Promise<Sheet> {
  const { language, mostCells, isWanted = () => true } = options;
  const empty = { rows: [], merges: [], hiddenColumns: [], isCut: false };
  const sheet: Sheet = { ...(names[index] as SheetName), ...empty, hasPictures: file.hasPictures(index) };
  let cellCount = 0;
  await file.readPortions(index, async (portion) => {
    const parsed = (await readXlsx(portion.file, { readStyles: true, sheets: [index] })).sheets[0] as ParsedSheet;
    addLayout(sheet, parsed);
    for (const row of rowsOf(parsed, portion.lines, language)) {
      sheet.isCut = cellCount >= mostCells || !isWanted();
      if (sheet.isCut) break;
      sheet.rows.push(row);
      cellCount += row.cells.length;
    }
    return !sheet.isCut;
  });
  return sheet;
}

export interface Spreadsheet {
  sheets: SheetName[];
  read: (index: number, options: ReadOptions) => Promise<Sheet>;
}

/** Checks an XLSX file and lists its sheets, without unpacking them. */
export function openSpreadsheet(bytes: Uint8Array): Promise<Spreadsheet> {
  return explained(async () => {
    if (hasAt(bytes, COMPOUND_FILE, 0)) {
      throw new AppError(isEncrypted(bytes) ? 'spreadsheets.errors.protected' : 'spreadsheets.errors.oldFormat');
    }
    const parts = zipParts(bytes);
    const unpacked = [...parts.values()].reduce((sum, { size }) => sum + size, 0);
    if (unpacked > limits.spreadsheetUnpackedBytes) throw new AppError('spreadsheets.errors.tooLarge');

    const file = portioned(parts);
    const sheets: SheetName[] = [];
    await readXlsx(file.outline, {
      sheets: ({ name, hidden, veryHidden }) => {
        sheets.push({ name, isHidden: Boolean(hidden || veryHidden) });
        return false;
      },
    });
    if (sheets.length === 0) throw new AppError('spreadsheets.errors.damaged');
    return { sheets, read: (index, options) => explained(() => readSheet(file, sheets, index, options)) };
  });
}

/** Every sheet of an XLSX file, as far as an import can use it. */
export async function readSheets(
  bytes: Uint8Array,
  language: Language = 'en',
  mostCells: number = limits.importedSheetCells,
): Promise<Sheet[]> {
  const { sheets, read } = await openSpreadsheet(bytes);
  const all: Sheet[] = [];
  for (const index of sheets.keys()) all.push(await read(index, { language, mostCells }));
  return all;
}
