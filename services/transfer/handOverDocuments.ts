import type { AuditDocument } from '@/domain/documents/document';
import type { Sql } from '@/services/db/sql';
import { documents } from '@/services/db/tables';

/** The documents that a hand-over may hold: the audit's own, and the general ones that it cites. */
export const handOverDocuments = (sql: Sql, auditId: string): Promise<AuditDocument[]> =>
  documents.select(
    sql,
    'WHERE auditId = ? OR id IN (SELECT documentId FROM documentLinks WHERE auditId = ?) ORDER BY addedAt, rowid',
    auditId,
    auditId,
  );
