import { XLSX_MIME } from '@/domain/spreadsheets/sheet';
import type { LabelledFile } from '@/services/device/files/types';
import { fileStore } from '@/services/device/fileStore';
import { safeFileName } from '@/utils/fileNames';

/** A workbook's bytes as a temporary file to send. */
export async function spreadsheetFile(title: string, bytes: Uint8Array): Promise<LabelledFile> {
  const name = safeFileName(`${title}.xlsx`);
  return { name, mime: XLSX_MIME, uri: await fileStore.scratch(name, bytes, XLSX_MIME) };
}
