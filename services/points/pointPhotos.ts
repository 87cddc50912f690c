import type { PointPhoto } from '@/domain/points/attachments';
import { requireEditable, touchAudit } from '@/services/db/auditRows';
import { photosByPoint } from '@/services/db/pointPartRows';
import type { Sql } from '@/services/db/sql';
import { pointPhotos } from '@/services/db/tables';

/** Leaves out those whose photo or point has gone, and takes the others from any point that had them. */
export async function linkPhotos(sql: Sql, links: PointPhoto[]): Promise<void> {
  for (const link of links) {
    const bothThere = await sql.first(
      'SELECT 1 FROM photos JOIN shownPoints USING (auditId) WHERE id = ? AND auditId = ? AND pointId = ?',
      ...[link.photoId, link.auditId, link.pointId],
    );
    if (bothThere) await pointPhotos.upsert(sql, link);
  }
}

/** Makes these the point's photos in this audit. Like every change to photos, a completed audit refuses it. */
export async function setPointPhotos(sql: Sql, auditId: string, pointId: string, photoIds: string[]): Promise<void> {
  const present = (await photosByPoint(sql, auditId)).get(pointId)?.map(({ id }) => id) ?? [];
  const added = photoIds.filter((id) => !present.includes(id));
  const removed = present.filter((id) => !photoIds.includes(id));
  if (added.length + removed.length === 0) return;
  await requireEditable(sql, auditId);
  await sql.run('DELETE FROM pointPhotos WHERE photoId IN (SELECT value FROM json_each(?))', JSON.stringify(removed));
  await linkPhotos(
    sql,
    added.map((photoId) => ({ photoId, auditId, pointId })),
  );
  await touchAudit(sql, auditId);
}
