import type { AuditDocument } from '@/domain/documents/document';
import { stopRecording } from '@/services/db/changes/device';
import { inTransaction, type Sql } from '@/services/db/sql';
import { documents } from '@/services/db/tables';

const isKnownTo = async (sql: Sql, { id }: AuditDocument): Promise<boolean> =>
  (await sql.first(`SELECT 1 FROM changes WHERE tableName = 'documents' AND rowKey = json_array(?)`, id)) !== null;

function giveId(copy: Sql, formerId: string, id: string): Promise<void> {
  return inTransaction(copy, async () => {
    await copy.script('PRAGMA defer_foreign_keys = ON');
    await stopRecording(copy);
    await copy.run('UPDATE documents SET id = ? WHERE id = ?', id, formerId);
    await copy.run('UPDATE documentLinks SET documentId = ? WHERE documentId = ?', id, formerId);
    await copy.run(
      `UPDATE changes SET rowKey = json_array(?) WHERE tableName = 'documents' AND rowKey = json_array(?)`,
      ...[id, formerId],
    );
  });
}

/**
 * A general document that two audits cite becomes two documents on another device, one of them with a new id. Its file
 * still tells which it is, and the package gets the id that this device knows it by, among the general documents or
 * those of `auditId`.
 */
export async function matchDocuments(live: Sql, copy: Sql, auditId: string | null): Promise<void> {
  const citable = await documents.select(live, 'WHERE auditId IS NULL OR auditId = ?', auditId);
  const [ids, byFile] = [new Set(citable.map(({ id }) => id)), new Map(citable.map((one) => [one.file, one]))];
  for (const packaged of await documents.select(copy)) {
    const same = !ids.has(packaged.id) && byFile.get(packaged.file);
    if (same && !(await isKnownTo(copy, same))) await giveId(copy, packaged.id, same.id);
  }
}

/** The cited documents that this device has among its general ones. They are cited there again, and not doubled. */
export async function knownDocuments(live: Sql, copy: Sql): Promise<Set<unknown>> {
  const general = new Map((await documents.select(live, 'WHERE auditId IS NULL')).map(({ id, file }) => [id, file]));
  const cited = await documents.select(copy, 'WHERE id IN (SELECT documentId FROM documentLinks)');
  return new Set(cited.filter(({ id, file }) => general.get(id) === file).map(({ id }) => id));
}
