import type { AuditDocument, DocumentLink } from '@/domain/documents/document';
import type { Place } from '@/domain/documents/listing';
import { nameSchema } from '@/domain/documents/nameSchema';
import { AppError, type ErrorCode } from '@/domain/errors';
import { write } from '@/services/db/database';
import type { Sql } from '@/services/db/sql';
import { audits, documents } from '@/services/db/tables';
import { holdFiles, type Undoable } from '@/services/media/mediaFiles';
import { groupBy } from '@/utils/collections';
import { nameKey, safeFileName, splitEnding, uniqueName } from '@/utils/fileNames';

import { findByName, linksTo, namesIn, touchAuditsOf } from './documentRows';
import { addLink } from './links';

const withEnding = (name: string, ending: string): string =>
  safeFileName(nameKey(name).endsWith(nameKey(ending)) ? name : name + ending, 'file', Infinity);

/** The ending stays, since other apps need it to open the file. */
export async function renameDocument(id: string, typed: string): Promise<void> {
  const valid = await nameSchema.validate({ name: typed }).catch((error: Error) => {
    throw new AppError(error.message as ErrorCode, {}, error);
  });
  await write(async (sql) => {
    const document = await documents.get(sql, id);
    const name = withEnding(valid.name, splitEnding(document.name)[1]);
    if (document.name === name) return;
    const namesake = await findByName(sql, document.auditId, name);
    if (namesake && namesake.id !== id) throw new AppError('documents.errors.nameTaken');
    await documents.update(sql, id, { name });
    await touchAuditsOf(sql, document);
  });
}

/** Whether the document's own audit names it in its report without a citation. */
export function setDocumentInReport(id: string, inReport: boolean): Promise<void> {
  return write(async (sql) => {
    const document = await documents.get(sql, id);
    if (document.auditId === null) throw new AppError('common.errors.gone');
    if (document.inReport === inReport) return;
    await documents.update(sql, id, { inReport });
    await touchAuditsOf(sql, document);
  });
}

/** One audit's report must not depend on a document that is deleted with another. */
async function assertNotCitedElsewhere(sql: Sql, { id, name }: AuditDocument, auditId: string): Promise<void> {
  const foreign = (await linksTo(sql, id)).find((link) => link.auditId !== auditId);
  if (!foreign) return;
  throw new AppError('documents.errors.citedElsewhere', {
    name,
    audit: (await audits.get(sql, foreign.auditId)).title,
  });
}

/**
 * Moves all or none. A mark for one audit's report does not carry over to another. A name that is taken in the new
 * place gets a number; returns the names given so.
 */
export function moveDocuments(ids: string[], place: Place): Promise<string[]> {
  return write(async (sql) => {
    if (place !== null) await audits.get(sql, place);
    const numbered: string[] = [];
    for (const id of ids) {
      const document = await documents.get(sql, id);
      if (document.auditId === place) continue;
      if (place !== null) await assertNotCitedElsewhere(sql, document, place);
      const name = uniqueName(document.name, await namesIn(sql, place));
      if (name !== document.name) numbered.push(name);
      await documents.update(sql, id, { auditId: place, name, inReport: false });
      await touchAuditsOf(sql, document);
      await touchAuditsOf(sql, { id, auditId: place });
    }
    return numbered;
  });
}

interface Deleted {
  document: AuditDocument;
  links: DocumentLink[];
}

/** Since the deletion, the name may have been taken, and an audit that cited the document deleted. */
async function bringBack(sql: Sql, { document, links }: Deleted): Promise<void> {
  await documents.insert(sql, { ...document, name: uniqueName(document.name, await namesIn(sql, document.auditId)) });
  for (const link of links)
    if (await audits.find(sql, link.auditId)) await addLink(sql, link.auditId, link, document.id);
  await touchAuditsOf(sql, document);
}

/** Those whose audit has been deleted since stay deleted, and do not hold back the others. */
async function bringAllBack(sql: Sql, deleted: Deleted[]): Promise<void> {
  let count = 0;
  for (const one of deleted) {
    const { auditId } = one.document;
    if (auditId !== null && !(await audits.find(sql, auditId))) continue;
    await bringBack(sql, one);
    count += 1;
  }
  if (count === 0) throw new AppError('common.errors.gone');
}

/** Deletes documents with their links. The files stay until the chance to undo has passed. */
export async function deleteDocuments(ids: string[]): Promise<Undoable> {
  const deleted = await write(async (sql) => {
    const found: Deleted[] = [];
    for (const id of ids) {
      const document = await documents.get(sql, id);
      found.push({ document, links: await linksTo(sql, id) });
      await touchAuditsOf(sql, document);
      await documents.remove(sql, id);
    }
    return found;
  });
  const holds = [...groupBy(deleted, ({ document }) => document.auditId)].map(([place, group]) =>
    holdFiles(
      group.map(({ document }) => document.file),
      place,
    ),
  );
  const settle = async (): Promise<void> => void (await Promise.all(holds.map((release) => release())));
  return { undo: () => write((sql) => bringAllBack(sql, deleted)).finally(settle), settle };
}
