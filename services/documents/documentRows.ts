import type { Audit } from '@/domain/audits/audit';
import type { AuditDocument, DocumentLink } from '@/domain/documents/document';
import type { ListedDocument, Place } from '@/domain/documents/listing';
import { touchAudit } from '@/services/db/auditRows';
import type { Sql } from '@/services/db/sql';
import { documentLinks, documents } from '@/services/db/tables';
import { nameKey } from '@/utils/fileNames';

const LISTED = `
  SELECT documents.*, audits.title AS auditTitle,
    (SELECT count(*) FROM documentLinks WHERE documentId = documents.id) AS linkCount
  FROM documents LEFT JOIN audits ON audits.id = documents.auditId`;

const selectListed = async (sql: Sql, clause: string, ...values: string[]): Promise<ListedDocument[]> =>
  (await sql.all<object>(`${LISTED} ${clause}`, ...values)).map(documents.decode<ListedDocument>);

/** For an audit, its documents and the general ones; otherwise all. */
export const listDocuments = (sql: Sql, place: Place): Promise<ListedDocument[]> =>
  place === null ? selectListed(sql, '') : selectListed(sql, 'WHERE auditId = ? OR auditId IS NULL', place);

export const findDocument = async (sql: Sql, id: string): Promise<ListedDocument | null> =>
  (await selectListed(sql, 'WHERE documents.id = ?', id))[0] ?? null;

/** The audits that keep the same revision of a document share its file. */
const BYTES = 'SELECT total(sizeBytes) AS bytes FROM (SELECT DISTINCT file, sizeBytes FROM documents)';

export const sumDocumentBytes = async (sql: Sql): Promise<number> =>
  (await sql.first<{ bytes: number }>(BYTES))?.bytes ?? 0;

export type NamedLink = DocumentLink & Pick<AuditDocument, 'name' | 'mime'>;

export const listLinks = (sql: Sql, auditId: string): Promise<NamedLink[]> =>
  sql.all(
    `SELECT documentLinks.*, name, mime FROM documentLinks JOIN documents ON documents.id = documentId
     WHERE documentLinks.auditId = ? ORDER BY documentLinks.rowid`,
    auditId,
  );

export type AuditChoice = Pick<Audit, 'id' | 'title' | 'organisation' | 'date'>;

export const listAuditChoices = (sql: Sql): Promise<AuditChoice[]> =>
  sql.all('SELECT id, title, organisation, date FROM audits ORDER BY updatedAt DESC');

export const documentsIn = (sql: Sql, place: Place): Promise<AuditDocument[]> =>
  documents.select(sql, 'WHERE auditId IS ?', place);

export const namesIn = async (sql: Sql, place: Place): Promise<string[]> =>
  (await documentsIn(sql, place)).map(({ name }) => name);

export const findByName = async (sql: Sql, place: Place, name: string): Promise<AuditDocument | undefined> =>
  (await documentsIn(sql, place)).find((other) => nameKey(other.name) === nameKey(name));

export const linksTo = (sql: Sql, documentId: string): Promise<DocumentLink[]> =>
  documentLinks.select(sql, 'WHERE documentId = ?', documentId);

/** A document is part of its own audit, and of every audit that cites it. */
export async function touchAuditsOf(sql: Sql, { id, auditId }: Pick<AuditDocument, 'id' | 'auditId'>): Promise<void> {
  const citing = (await linksTo(sql, id)).map((link) => link.auditId);
  for (const touched of new Set([auditId, ...citing])) if (touched !== null) await touchAudit(sql, touched);
}
