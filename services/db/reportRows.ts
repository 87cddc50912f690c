import type { Signature } from '@/domain/ink/signature';
import { editionOf, mapPictures, picturesIn, type Edition } from '@/domain/report/edition';
import { buildReport } from '@/domain/report/report';
import { signedEdition } from '@/domain/report/signed/signedEdition';
import { packEditions, type ReportPicture, type VersionHead } from '@/domain/report/signed/version';
import type { Circumstances, Exhibits } from '@/domain/report/source';
import type { Language } from '@/types/language';
import { today } from '@/utils/dates';

import { requireWorkbook } from './auditRows';
import { photosByPoint } from './pointPartRows';
import { pointsOfAudit } from './pointRows';
import type { Sql } from './sql';
import { documentLinks, documents, inks, photos, reportPictures, reportVersions, signatures } from './tables';

const OF_AUDIT = 'WHERE auditId = ?';
const OF_VERSION = 'WHERE versionId = ?';
const CITED = `id IN (SELECT documentId FROM documentLinks ${OF_AUDIT})`;

/** Never notes, nor their handwriting, nor a document that is neither cited nor marked for the report. */
export async function readExhibits(sql: Sql, auditId: string): Promise<Exhibits> {
  const ofPoints = [...(await photosByPoint(sql, auditId)).values()].flat();
  return {
    points: await pointsOfAudit(sql, auditId),
    photos: await photos.select(sql, `${OF_AUDIT} ORDER BY position, takenAt`, auditId),
    pointOfPhoto: new Map(ofPoints.map(({ id, pointId }) => [id, pointId])),
    inks: await inks.select(sql, `${OF_AUDIT} AND noteId IS NULL ORDER BY createdAt, rowid`, auditId),
    documents: await documents.select(sql, `${OF_AUDIT} AND inReport OR ${CITED}`, auditId, auditId),
    links: await documentLinks.select(sql, `${OF_AUDIT} ORDER BY rowid`, auditId),
  };
}

/** The latest first, and the device's own before one of the same number that a merge has brought. */
export const versionsOfAudit = (sql: Sql, auditId: string): Promise<VersionHead[]> =>
  sql.all(
    `SELECT id, auditId, number, fixedAt, supersededOn FROM reportVersions ${OF_AUDIT} ORDER BY number DESC, rowid`,
    auditId,
  );

export const validVersion = async (sql: Sql, auditId: string): Promise<VersionHead | undefined> =>
  (await versionsOfAudit(sql, auditId)).find(({ supersededOn }) => supersededOn === null);

/** Those under the valid version. */
export const signaturesOfAudit = async (sql: Sql, auditId: string): Promise<Signature[]> =>
  signatures.select(sql, OF_VERSION, (await validVersion(sql, auditId))?.id ?? null);

/** How the audit's versions show these photos. */
export const signedPicturesOf = (sql: Sql, auditId: string, photoIds: string[]): Promise<ReportPicture[]> =>
  reportPictures.select(
    sql,
    `${OF_AUDIT} AND photoId IN (SELECT value FROM json_each(?))`,
    auditId,
    JSON.stringify(photoIds),
  );

export async function supersedeReport(sql: Sql, auditId: string): Promise<void> {
  await sql.run(`UPDATE reportVersions SET supersededOn = ? ${OF_AUDIT} AND supersededOn IS NULL`, today(), auditId);
}

/** That version, or without an id the valid one. Null if there is none. */
export async function readSignedEdition(
  sql: Sql,
  auditId: string,
  language: Language,
  versionId?: string,
): Promise<Edition | null> {
  const id = versionId ?? (await validVersion(sql, auditId))?.id;
  const version = id && (await reportVersions.find(sql, id));
  if (!version) return null;
  const pictures = await reportPictures.select(sql, OF_VERSION, id);
  return signedEdition(version, pictures, await signatures.select(sql, OF_VERSION, id), language);
}

/** Stores the audit's report as it reads today, in both languages. */
export async function fixReport(sql: Sql, head: VersionHead, circumstances: Circumstances): Promise<void> {
  const { id: versionId, auditId } = head;
  const [workbook, exhibits] = [await requireWorkbook(sql, auditId), await readExhibits(sql, auditId)];
  const edition = (language: Language): Edition =>
    editionOf(buildReport(workbook, { ...exhibits, ...circumstances }, language, today()));
  const editions = { de: edition('de'), en: edition('en') };
  const pictures = picturesIn(editions.en);
  const positions = new Map(pictures.map(({ file }, position) => [file, String(position)]));
  const content = packEditions(
    mapPictures(editions, ({ file }) => ({ file: positions.get(file), largeFile: undefined })),
  );
  const photoOf = new Map(exhibits.photos.map((photo) => [photo.reportFile, photo]));
  // Not through the typed table, which holds every text to the limit of a field.
  await sql.run(
    'INSERT INTO reportVersions VALUES (?, ?, ?, ?, NULL, ?)',
    ...[versionId, auditId, head.number, head.fixedAt, content],
  );
  await sql.run(`UPDATE openPoints SET sent = 1 WHERE id IN (SELECT pointId FROM shownPoints ${OF_AUDIT})`, auditId);
  await reportPictures.insert(
    sql,
    pictures.map(({ file, largeFile = null }, position) => {
      const { id: photoId = null, edits = null } = photoOf.get(file) ?? {};
      const id = `${versionId}-${position}`;
      return { id, auditId, versionId, position, file, photoId, largeFile, edits, blackedOutOn: null };
    }),
  );
}

/** For reports that were signed in database 1. They gain no letterhead, closing text or last result. */
export async function fixMigratedReports(sql: Sql): Promise<void> {
  const letterhead = { companyName: '', companyAddress: '', logo: null, closingText: '' };
  for (const { content, ...head } of await reportVersions.select(sql)) {
    await reportVersions.remove(sql, head.id);
    await fixReport(sql, head, { letterhead, lastAudit: null, version: 1, changedAfterSigning: content !== '' });
  }
}
