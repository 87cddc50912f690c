import { limits } from '@/config/limits';
import { csvTable, type ShownTable } from '@/domain/documents/shownTable';
import { AppError } from '@/domain/errors';
import { openSpreadsheet, type Spreadsheet } from '@/domain/spreadsheets/readSheets';
import { fileStore } from '@/services/device/fileStore';

/** A CSV document as a table, reading no more than `mostBytes` of it. */
export async function readTable(file: string, mostBytes: number): Promise<ShownTable> {
  const uri = await fileStore.uri(file);
  return csvTable(await fileStore.readBytes(uri, mostBytes), (await fileStore.sizeOf(uri)) > mostBytes);
}

export async function readSpreadsheet(file: string): Promise<Spreadsheet> {
  const uri = await fileStore.uri(file);
  const size = await fileStore.sizeOf(uri);
  if (size > limits.spreadsheetUnpackedBytes) throw new AppError('spreadsheets.errors.tooLarge');
  return openSpreadsheet(await fileStore.readBytes(uri));
}
