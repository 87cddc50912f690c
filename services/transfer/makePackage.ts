import type { Translate } from '@/config/texts';
import { zipNameOf } from '@/domain/transfer/names';
import { catchUp } from '@/services/audits/catchUp';
import { read } from '@/services/db/database';
import type { Sql } from '@/services/db/sql';
import { readColumns } from '@/services/db/structure';
import { audits } from '@/services/db/tables';
import type { Job } from '@/services/device/archive/types';

import { auditTables } from './auditRecords';
import { packArchive, type MadeArchive } from './outgoing';

/** Their rows go with the catalogue that they belong to. */
const CATALOGUE_TABLES = ['catalogues', 'elements', 'questions'];

/** Leaves the audit and its catalogue. A table that belongs to neither is emptied, whatever it is. */
async function keepOnly(copy: Sql, auditId: string): Promise<void> {
  const { catalogueId } = await audits.get(copy, auditId);
  await copy.run(
    'UPDATE documents SET auditId = ? WHERE id IN (SELECT documentId FROM documentLinks WHERE auditId = ?)',
    auditId,
    auditId,
  );
  const owned = await auditTables(copy);
  for (const [table, condition] of owned) await copy.run(`DELETE FROM ${table} WHERE NOT (${condition})`, auditId);
  await copy.run('DELETE FROM catalogues WHERE id <> ?', catalogueId);
  for (const table of (await readColumns(copy)).keys()) {
    if (!owned.has(table) && !CATALOGUE_TABLES.includes(table)) await copy.run(`DELETE FROM ${table}`);
  }
}

/** One audit complete, for the auditor's other device. Global documents that it cites travel as its own. */
export async function makePackage(auditId: string, t: Translate, job?: Job): Promise<MadeArchive> {
  await catchUp(auditId);
  const name = zipNameOf(t('transfer.names.package'), await read((sql) => audits.get(sql, auditId)));
  return packArchive({ kind: 'package', name, narrow: (copy) => keepOnly(copy, auditId) }, job);
}
