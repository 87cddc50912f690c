import { MEGABYTE } from '@/config/limits';
import type { SlotRef } from '@/domain/audits/slots';
import type { AuditDocument } from '@/domain/documents/document';
import { identify, SIGNATURE_BYTES, sizeLimitOf, storedEnding } from '@/domain/documents/fileTypes';
import type { Place } from '@/domain/documents/listing';
import { AppError, toAppError } from '@/domain/errors';
import { read, write } from '@/services/db/database';
import type { Sql } from '@/services/db/sql';
import { audits, documents } from '@/services/db/tables';
import type { IncomingFile } from '@/services/device/files/types';
import { fileStore } from '@/services/device/fileStore';
import { newId } from '@/services/device/ids';
import { measurePicture } from '@/services/device/imaging/measure';
import { discardFiles, withNewFiles } from '@/services/media/mediaFiles';
import { now } from '@/utils/dates';
import { safeFileName, uniqueName } from '@/utils/fileNames';
import { ignoreFailure } from '@/utils/promises';

import { findByName, namesIn, touchAuditsOf } from './documentRows';
import { addLink } from './links';
import { keepCitedRevision } from './revisions';

export interface Destination {
  place: Place;
  /** The files also become evidence at this slot of the audit; for one that is skipped, its stored namesake does. */
  slot?: SlotRef;
}

export type ClashChoice = 'keepBoth' | 'replace' | 'skip';

export type ImportResult =
  | { status: 'imported' | 'numbered' | 'replaced'; name: string }
  | { status: 'skipped' | 'cancelled' }
  | { status: 'failed'; error: AppError };

export interface ImportJob {
  /** Asked when a name is taken. */
  onClash: (existing: AuditDocument, file: IncomingFile) => Promise<ClashChoice>;
  onResult?: (result: ImportResult) => void;
  /** Files that are in by then stay. */
  signal?: AbortSignal;
}

type Content = Omit<AuditDocument, 'id' | 'auditId' | 'inReport'>;

/** The file's MIME type, unless it is empty or past a limit. */
export async function acceptedType(file: IncomingFile): Promise<string> {
  if (file.size === 0) throw new AppError('documents.errors.empty');
  const mime = identify(file, await fileStore.readBytes(file.uri, SIGNATURE_BYTES));
  const limit = sizeLimitOf(mime);
  const isImage = mime.startsWith('image/');
  if (file.size > limit) {
    const code = isImage ? 'documents.errors.imageTooLarge' : 'documents.errors.tooLarge';
    throw new AppError(code, { limit: limit / MEGABYTE });
  }
  if (isImage) await measurePicture(file.uri);
  return mime;
}

async function linkIfAsked(sql: Sql, { place, slot }: Destination, documentId: string): Promise<void> {
  if (slot && place !== null) await addLink(sql, place, slot, documentId);
}

/** A replaced document keeps its id, and so its links, except those of other, completed audits. Returns the file that it had. */
export async function storeDocument(
  sql: Sql,
  content: Content,
  destination: Destination,
  replace: boolean,
): Promise<{ name: string; earlierFile?: string }> {
  const { place } = destination;
  if (place !== null) await audits.get(sql, place);
  const earlier = replace ? await findByName(sql, place, content.name) : undefined;
  const name = earlier ? content.name : uniqueName(content.name, await namesIn(sql, place));
  const document = {
    ...content,
    name,
    id: earlier?.id ?? newId(),
    auditId: place,
    inReport: earlier?.inReport ?? false,
  };
  if (earlier) await keepCitedRevision(sql, earlier);
  await documents.upsert(sql, document);
  await linkIfAsked(sql, destination, document.id);
  await touchAuditsOf(sql, document);
  return { name, earlierFile: earlier?.file };
}

async function importFile(incoming: IncomingFile, destination: Destination, job: ImportJob): Promise<ImportResult> {
  const mime = await acceptedType(incoming);
  const name = safeFileName(incoming.name);
  const existing = await read((sql) => findByName(sql, destination.place, name));
  const choice = existing ? await job.onClash(existing, incoming) : 'keepBoth';
  if (job.signal?.aborted) return { status: 'cancelled' };
  if (existing && choice === 'skip') {
    await write((sql) => linkIfAsked(sql, destination, existing.id));
    return { status: 'skipped' };
  }

  const stored = await withNewFiles(async (add) => {
    const { file, size } = await add(incoming.uri, storedEnding(mime));
    if (job.signal?.aborted) throw new AppError('documents.errors.cancelled');
    const content = { name, mime, file, sizeBytes: size, addedAt: now() };
    return write((sql) => storeDocument(sql, content, destination, choice === 'replace'));
  });
  if (!stored.earlierFile) return { status: stored.name === name ? 'imported' : 'numbered', name: stored.name };
  // The new file is in either way; what cannot be removed now goes with the next sweep.
  await ignoreFailure(discardFiles([stored.earlierFile]));
  return { status: 'replaced', name };
}

function failure(cause: unknown): ImportResult {
  const error = toAppError(cause);
  return error.code === 'documents.errors.cancelled' ? { status: 'cancelled' } : { status: 'failed', error };
}

/** Imports one file after the other, each whole or not at all. One that fails does not stop the rest. */
export async function importFiles(
  files: IncomingFile[],
  destination: Destination,
  job: ImportJob,
): Promise<ImportResult[]> {
  const results: ImportResult[] = [];
  for (const file of files) {
    const result: ImportResult = job.signal?.aborted
      ? { status: 'cancelled' }
      : await importFile(file, destination, job).catch(failure);
    results.push(result);
    job.onResult?.(result);
  }
  return results;
}
