import type { Audit } from '@/domain/audits/audit';
import type { AuditDocument } from '@/domain/documents/document';
import type { Sql } from '@/services/db/sql';
import { documents } from '@/services/db/tables';
import { newId } from '@/services/device/ids';

/** The completed audits that cite a general document. */
export const auditsKeeping = (sql: Sql, documentId: string): Promise<Pick<Audit, 'id' | 'title'>[]> =>
  sql.all(
    `SELECT id, title FROM audits WHERE state = 'Completed' AND id IN (
       SELECT documentLinks.auditId FROM documentLinks JOIN documents ON documents.id = documentId
       WHERE documentId = ? AND documents.auditId IS NULL)
     ORDER BY title`,
    documentId,
  );

/**
 * Before a general document gets new content, each completed audit that cites it gets this revision as a document of
 * its own. The name stays even beside a namesake, since the audit's report prints it.
 */
export async function keepCitedRevision(sql: Sql, document: AuditDocument, exceptIn?: string): Promise<void> {
  for (const { id: auditId } of await auditsKeeping(sql, document.id)) {
    if (auditId === exceptIn) continue;
    const id = newId();
    await documents.insert(sql, { ...document, id, auditId });
    await sql.run(
      'UPDATE documentLinks SET documentId = ? WHERE auditId = ? AND documentId = ?',
      id,
      auditId,
      document.id,
    );
  }
}
