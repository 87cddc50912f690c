import { refKey, whoIsAhead, WHOLE_ROW, type RowRef } from '@/domain/changes/change';
import { listDifferences, sideOf, type Difference, type Entry } from '@/domain/changes/differences';
import { AppError } from '@/domain/errors';
import { alignSeries } from '@/services/audits/series';
import { flushDrafts } from '@/services/autosave';
import { changesMadeBy, fingerprint, readEntries, recordAnew, takeTheirs } from '@/services/db/changes/changeRows';
import { renewIdentity } from '@/services/db/changes/device';
import { read, write } from '@/services/db/database';
import { touchPoint } from '@/services/db/pointRows';
import type { Sql } from '@/services/db/sql';
import { photos } from '@/services/db/tables';
import { discardFiles, surrenderFilesOf } from '@/services/media/mediaFiles';
import { resumeShots } from '@/services/photos/resume';
import { reportProblem } from '@/services/problems';
import { now, today } from '@/utils/dates';

import type { Row } from './auditRecords';
import { readAuditUndo, readUndoContent, writeAuditUndo, type UndoKind } from './auditUndoRows';
import { putAudit, readWholeAudit } from './putAudit';
import { weekAfter } from './restoreUndo';
import { dropLostCitations, giveBackDocuments } from './undoDocuments';

/**
 * Within a transaction: lets `work` change an audit, and keeps its earlier state for `undoInAudit`. Returns the files to
 * discard after the commit. `general` names the general documents that `work` may change too.
 */
export async function undoably(
  sql: Sql,
  auditId: string,
  kind: UndoKind,
  work: () => Promise<void>,
  general: RowRef[] = [],
): Promise<string[]> {
  const files = await surrenderFilesOf(sql, auditId);
  const earlier = await readWholeAudit(sql, auditId);
  const generalBefore = await readEntries(sql, general);
  const pointChanges = (await changesMadeBy(sql, auditId, work)).filter(({ ownerId }) => ownerId !== auditId);
  const generalChanges = listDifferences(await readEntries(sql, general), generalBefore);
  const content = { earlier, pointChanges, generalChanges, fingerprint: await fingerprint(sql, auditId) };
  await writeAuditUndo(sql, { withinAudit: auditId, kind, madeAt: now() }, content);
  return files;
}

/** Whether undoing would also take back work that was done afterwards. */
export async function hasLaterWork(auditId: string): Promise<boolean> {
  await flushDrafts();
  return read(async (sql) => (await readUndoContent(sql, auditId))?.fingerprint !== (await fingerprint(sql, auditId)));
}

/** How many signatures the earlier state does not have. */
export const countSignaturesToLose = (auditId: string): Promise<number> =>
  read(async (sql) => {
    const earlier = (await readUndoContent(sql, auditId))?.earlier.records.get('signatures') ?? [];
    const present = await sql.all<Row>('SELECT id FROM signatures WHERE auditId = ?', auditId);
    return present.filter(({ id }) => !earlier.some((kept) => kept.id === id)).length;
  });

/** No undo takes a number back out of the supplier's hands. */
async function keepSentMarks(sql: Sql, earlierPoints: Row[] = []): Promise<void> {
  const sent = await sql.all<Row>(
    'SELECT id, seq FROM openPoints WHERE sent AND id IN (SELECT value FROM json_each(?))',
    JSON.stringify(earlierPoints.map(({ id }) => id)),
  );
  const numbers = new Map(sent.map(({ id, seq }) => [id, seq]));
  for (const point of earlierPoints) if (numbers.get(point.id) === point.seq) point.sent = 1;
}

/** For what other audits use too. A point stays, with its number, and so does whatever has been changed since. */
async function takeBackInShared(sql: Sql, made: Difference[]): Promise<Difference[]> {
  const entries = await readEntries(sql, made);
  const unchanged = made.filter((difference) => {
    const { tableName, field, ours } = difference;
    const present = sideOf(entries.get(refKey(difference)) as Entry, field);
    const stays = tableName === 'openPoints' && [WHOLE_ROW, 'seq', 'sent'].includes(field);
    return !stays && whoIsAhead(present.changes, ours.changes) === null;
  });
  await takeTheirs(sql, unchanged);
  for (const pointId of new Set(unchanged.map(({ ownerId }) => ownerId))) await touchPoint(sql, pointId);
  return unchanged;
}

/**
 * Brings the audit's earlier state back. That is a new change, made without knowledge of the work that it takes back:
 * should that work arrive again, it is not mistaken for something that was dealt with.
 */
export async function undoInAudit(auditId: string): Promise<void> {
  await flushDrafts();
  const files = await write(async (sql) => {
    const [undo, content] = [await readAuditUndo(sql, auditId), await readUndoContent(sql, auditId)];
    if (!undo || !content || weekAfter(undo.madeAt) <= now()) throw new AppError('auditUndo.errors.gone');
    const released = await surrenderFilesOf(sql, auditId);
    await giveBackDocuments(sql, auditId, content.earlier.records);
    await renewIdentity(sql);
    const undone = await changesMadeBy(sql, auditId, async () => {
      await dropLostCitations(sql, content.earlier.records);
      await keepSentMarks(sql, content.earlier.records.get('openPoints'));
      const shared = await putAudit(sql, content.earlier);
      await takeBackInShared(
        sql,
        content.pointChanges.filter(({ ownerId }) => shared.has(ownerId)),
      );
    });
    await recordAnew(sql, [...undone, ...(await takeBackInShared(sql, content.generalChanges))]);
    await alignSeries(sql, auditId);
    return released;
  });
  await discardFiles(files).catch(reportProblem);
  resumeShots().catch(reportProblem);
}

/** Within the transaction that stores a black-out, which no undo may take back. Returns the files to discard. */
export async function keepPictureInUndo(sql: Sql, auditId: string, photoId: string): Promise<string[]> {
  const [undo, content] = [await readAuditUndo(sql, auditId), await readUndoContent(sql, auditId)];
  if (!undo || !content) return [];
  const { records, changes } = content.earlier;

  async function takePresent(tableName: string, kept: Row): Promise<boolean> {
    const [entry] = (await readEntries(sql, [{ tableName, rowKey: JSON.stringify([kept.id]) }])).values();
    if (!entry?.values) return false;
    const present = sideOf(entry, 'picture');
    Object.assign(kept, present.values);
    changes.push(...present.changes);
    return true;
  }

  for (const kept of records.get('photos') ?? []) if (kept.id === photoId) await takePresent('photos', kept);
  const { file, reportFile } = await photos.get(sql, photoId);
  for (const kept of records.get('reportPictures') ?? []) {
    if (kept.photoId !== photoId || (await takePresent('reportPictures', kept))) continue;
    // A signed version that only the undo still has shows the photo as it is now.
    Object.assign(kept, { file: reportFile, largeFile: file, blackedOutOn: today() });
  }
  const latest = await sql.all<Row>('SELECT * FROM blackouts WHERE auditId = ? ORDER BY rowid DESC LIMIT 1', auditId);
  records.get('blackouts')?.push(...latest);
  return writeAuditUndo(sql, undo, content);
}
