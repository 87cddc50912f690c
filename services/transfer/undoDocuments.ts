import type { Sql } from '@/services/db/sql';
import { documents } from '@/services/db/tables';
import { namesIn } from '@/services/documents/documentRows';
import { uniqueName } from '@/utils/fileNames';

import type { AuditRecords } from './auditRecords';

const MOVED_IN = `WHERE auditId = ? AND id NOT IN (SELECT value FROM json_each(?)) AND (
  id IN (SELECT value FROM json_each(?)) OR json_array(id) IN (
    SELECT rowKey FROM changes WHERE tableName = 'documents' AND field = 'auditId' AND device IN (SELECT id FROM device)))`;

/** Documents that were moved into the audit after its earlier state become general ones, and are not lost with an undo. */
export async function giveBackDocuments(sql: Sql, auditId: string, earlier: AuditRecords): Promise<void> {
  const own = JSON.stringify(earlier.get('documents')?.map(({ id }) => id));
  const cited = JSON.stringify(earlier.get('documentLinks')?.map(({ documentId }) => documentId));
  for (const { id, name } of await documents.select(sql, MOVED_IN, auditId, own, cited)) {
    await documents.update(sql, id, {
      auditId: null,
      name: uniqueName(name, await namesIn(sql, null)),
      inReport: false,
    });
  }
}

/** A general document can be deleted while the earlier state, which cites it, is being kept. */
export async function dropLostCitations(sql: Sql, records: AuditRecords): Promise<void> {
  const general = await sql.all<{ id: string }>('SELECT id FROM documents WHERE auditId IS NULL');
  const present = new Set<unknown>([...general, ...(records.get('documents') ?? [])].map(({ id }) => id));
  records.set('documentLinks', records.get('documentLinks')?.filter(({ documentId }) => present.has(documentId)) ?? []);
}
