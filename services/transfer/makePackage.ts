import type { Translate } from '@/config/texts';
import { zipNameOf } from '@/domain/transfer/names';
import { catchUp } from '@/services/audits/catchUp';
import { OF_AUDIT } from '@/services/db/changes/changeRows';
import { stopRecording } from '@/services/db/changes/device';
import { read } from '@/services/db/database';
import type { Sql } from '@/services/db/sql';
import { readColumns } from '@/services/db/structure';
import { audits } from '@/services/db/tables';
import type { Job } from '@/services/device/archive/types';

import { auditTables } from './auditRecords';
import { packArchive, type MadeArchive } from './outgoing';

/** Not parts of an audit, but some of their rows go with it. */
const NARROWED_TABLES = ['catalogues', 'elements', 'questions', 'changes'];

/** Leaves the audit, its catalogue and its changes. Any other table is emptied, whatever it is. */
async function keepOnly(copy: Sql, auditId: string): Promise<void> {
  const { catalogueId } = await audits.get(copy, auditId);
  await stopRecording(copy);
  await copy.run(
    'UPDATE documents SET auditId = ? WHERE id IN (SELECT documentId FROM documentLinks WHERE auditId = ?)',
    auditId,
    auditId,
  );
  await copy.run(
    `UPDATE changes SET ownerId = ?
     WHERE tableName = 'documents' AND rowKey IN (SELECT json_array(id) FROM documents WHERE auditId = ?)`,
    auditId,
    auditId,
  );
  await copy.run(`DELETE FROM changes WHERE NOT ${OF_AUDIT}`, auditId);
  const owned = await auditTables(copy);
  for (const [table, condition] of owned) await copy.run(`DELETE FROM ${table} WHERE NOT (${condition})`, auditId);
  await copy.run('DELETE FROM catalogues WHERE id <> ?', catalogueId);
  for (const table of (await readColumns(copy)).keys()) {
    if (!owned.has(table) && !NARROWED_TABLES.includes(table)) await copy.run(`DELETE FROM ${table}`);
  }
}

/** Their changes go too, so that to a merge they are notes that the package never had. */
async function leaveOutNotes(copy: Sql): Promise<void> {
  await copy.script(`
    DELETE FROM changes WHERE (tableName, rowKey) IN (
      SELECT 'notes', json_array(id) FROM notes
      UNION ALL SELECT 'inks', json_array(id) FROM inks WHERE noteId IS NOT NULL);
    DELETE FROM notes`);
}

/** One audit, for another auditor or device. Global documents that it cites travel as its own. */
export async function makePackage(auditId: string, t: Translate, job?: Job, withNotes = true): Promise<MadeArchive> {
  await catchUp(auditId);
  const name = zipNameOf(t('transfer.names.package'), await read((sql) => audits.get(sql, auditId)));
  async function narrow(copy: Sql): Promise<void> {
    await keepOnly(copy, auditId);
    if (!withNotes) await leaveOutNotes(copy);
  }
  return packArchive({ kind: 'package', name, narrow, ...(!withNotes && { withoutNotes: true }) }, job);
}
