import type { Attachments } from '@/domain/report/source';
import { pointsOfAudit } from '@/services/db/pointRows';
import type { Sql } from '@/services/db/sql';
import { documentLinks, documents, inks, photos, signatures } from '@/services/db/tables';

const OF_AUDIT = 'WHERE auditId = ?';
const CITED = `id IN (SELECT documentId FROM documentLinks ${OF_AUDIT})`;

/** Never notes, nor their handwriting, nor a document that is neither cited nor marked for the report. */
export async function readAttachments(sql: Sql, auditId: string): Promise<Attachments> {
  return {
    points: await pointsOfAudit(sql, auditId),
    photos: await photos.select(sql, `${OF_AUDIT} ORDER BY position, takenAt`, auditId),
    inks: await inks.select(sql, `${OF_AUDIT} AND noteId IS NULL ORDER BY createdAt, rowid`, auditId),
    documents: await documents.select(sql, `${OF_AUDIT} AND inReport OR ${CITED}`, auditId, auditId),
    links: await documentLinks.select(sql, `${OF_AUDIT} ORDER BY rowid`, auditId),
    signatures: await signatures.select(sql, OF_AUDIT, auditId),
  };
}
