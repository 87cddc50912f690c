import { unzipSync } from 'fflate';
import { readXlsx, type Sheet as ParsedSheet } from 'hucre/xlsx';

import { limits } from '@/config/limits';
import { AppError } from '@/domain/errors';
import { startsAsZip } from '@/domain/transfer/zipEnds';
import type { Language } from '@/types/language';
import { isBlank } from '@/utils/text';

import { cellText } from './cellText';
import type { Sheet, SheetRow } from './sheet';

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

function refuseOversized(bytes: Uint8Array): void {
  let unpacked = 0;
  unzipSync(bytes, {
    filter: ({ originalSize }) => {
      unpacked += originalSize;
      return false;
    },
  });
  if (unpacked > limits.spreadsheetUnpackedBytes) throw new AppError('spreadsheets.errors.tooLarge');
}

function toSheet(parsed: ParsedSheet, language: Language): Sheet {
  const rows = parsed.rows.flatMap((values, index): SheetRow[] => {
    const cells = values.map((value, column) =>
      cellText(value, parsed.cells?.get(`${index},${column}`)?.style?.numFmt ?? 'General', language),
    );
    while (cells.length > 0 && isBlank(cells.at(-1) as string)) cells.pop();
    const isHidden = parsed.rowDefs?.get(index)?.hidden === true;
    return cells.length > 0 ? [{ line: index + 1, cells, values: values.slice(0, cells.length), isHidden }] : [];
  });
  return {
    name: parsed.name,
    isHidden: Boolean(parsed.hidden ?? parsed.veryHidden),
    rows,
    merges: (parsed.merges ?? []).map(({ startRow, endRow, startCol, endCol }) => ({
      firstLine: startRow + 1,
      lastLine: endRow + 1,
      firstColumn: startCol,
      lastColumn: endCol,
    })),
    hiddenColumns: (parsed.columns ?? []).flatMap((column, index) => (column.hidden ? [index] : [])),
    hasPictures: Boolean(parsed.images ?? parsed.charts),
  };
}

/** Every sheet of an XLSX file, with numbers and dates as a spreadsheet program in that language shows them. */
export async function readSheets(bytes: Uint8Array, language: Language = 'en'): Promise<Sheet[]> {
  if (hasAt(bytes, COMPOUND_FILE, 0)) {
    throw new AppError(isEncrypted(bytes) ? 'spreadsheets.errors.protected' : 'spreadsheets.errors.oldFormat');
  }
  try {
    refuseOversized(bytes);
    const { sheets } = await readXlsx(bytes, { readStyles: true });
    return sheets.map((sheet) => toSheet(sheet, language));
  } catch (cause) {
    throw cause instanceof AppError ? cause : new AppError('spreadsheets.errors.damaged', {}, cause);
  }
}
