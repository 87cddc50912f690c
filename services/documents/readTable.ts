import { csvTable, type CsvTable } from '@/domain/documents/csvTable';
import { fileStore } from '@/services/device/fileStore';

/** A CSV document as a table, reading no more than `mostBytes` of it. */
export async function readTable(file: string, mostBytes: number): Promise<CsvTable> {
  const uri = await fileStore.uri(file);
  return csvTable(await fileStore.readBytes(uri, mostBytes), (await fileStore.sizeOf(uri)) > mostBytes);
}
