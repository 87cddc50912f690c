import { writeSheets } from '@/domain/spreadsheets/writeSheets';
import { supplierSheet } from '@/domain/suppliers/describe';
import { read } from '@/services/db/database';
import type { LabelledFile } from '@/services/device/files/types';
import { spreadsheetFile } from '@/services/documents/spreadsheetFile';

import { listSuppliers, type SupplierView } from './suppliers';

/** All rows of the list, as it is searched and sorted. */
export async function exportSuppliers(view: SupplierView): Promise<LabelledFile> {
  const { today, language } = view;
  const sheet = supplierSheet(await read((sql) => listSuppliers(sql, view)), today, language);
  return spreadsheetFile(`${sheet.name} ${today}`, await writeSheets([sheet], language));
}
