import type { ListedPhoto } from '@/domain/photos/album';
import type { Evidence, PointPhoto } from '@/domain/points/attachments';
import type { PointEvent } from '@/domain/points/history';
import { groupBy } from '@/utils/collections';

import type { Sql } from './sql';
import { pointEvents, pointEvidence } from './tables';

/** Oldest first. */
export const historyOf = (sql: Sql, pointId: string): Promise<PointEvent[]> =>
  pointEvents.select(sql, 'WHERE pointId = ? ORDER BY at, rowid', pointId);

export const evidenceOf = (sql: Sql, pointId: string): Promise<Evidence[]> =>
  pointEvidence.select(sql, 'WHERE pointId = ? ORDER BY addedAt, rowid', pointId);

export type OwnPhoto = Pick<ListedPhoto, 'id' | 'thumbFile' | 'caption'> & Omit<PointPhoto, 'photoId'>;

/** A photo that was moved to another question is not the point's, until that is undone. */
const OWN_PHOTOS = `SELECT photos.id, thumbFile, caption, auditId, pointId
  FROM pointPhotos link JOIN shownPoints shown USING (auditId, pointId) JOIN photos USING (auditId, scope)
  WHERE photos.id = link.photoId AND photos.questionId IS shown.questionId`;

async function selectPhotos(sql: Sql, where: string, auditId: string): Promise<Map<string, OwnPhoto[]>> {
  const rows = await sql.all<OwnPhoto>(`${OWN_PHOTOS} AND ${where} ORDER BY position, takenAt`, auditId);
  return groupBy(rows, ({ pointId }) => pointId);
}

/** By point: the photos that this audit took of it. Only these may enter its exports. */
export const photosByPoint = (sql: Sql, auditId: string): Promise<Map<string, OwnPhoto[]>> =>
  selectPhotos(sql, 'auditId = ?', auditId);

/** By point: the photos that any audit took of this audit's points. For the screen only. */
export const seriesPhotosByPoint = (sql: Sql, auditId: string): Promise<Map<string, OwnPhoto[]>> =>
  selectPhotos(sql, 'pointId IN (SELECT pointId FROM shownPoints WHERE auditId = ?)', auditId);
