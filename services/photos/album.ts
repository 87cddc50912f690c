import { slotKey } from '@/domain/audits/slots';
import type { Album, ListedPhoto } from '@/domain/photos/album';
import type { Photo } from '@/domain/photos/photo';
import type { Sql } from '@/services/db/sql';
import { photos, shots } from '@/services/db/tables';

type PackedPhoto = [id: string, thumbFile: string, caption: string, inReport: number];

/** One row per slot, with its photos as JSON: a thousand rows would each have to cross to JavaScript. */
export async function readAlbum(sql: Sql, auditId: string): Promise<Album> {
  const groups = await sql.all<Pick<Photo, 'questionId' | 'scope'> & { members: string }>(
    `SELECT questionId, scope,
       json_group_array(json_array(id, thumbFile, caption, inReport) ORDER BY position) AS members
     FROM photos WHERE auditId = ? GROUP BY questionId, scope`,
    auditId,
  );
  const bySlot = new Map<string, ListedPhoto[]>();
  for (const { questionId, scope, members } of groups) {
    const listed = (JSON.parse(members) as PackedPhoto[]).map(([id, thumbFile, caption, inReport]) => ({
      id,
      questionId,
      scope,
      thumbFile,
      caption,
      inReport: inReport === 1,
    }));
    bySlot.set(slotKey({ questionId, scope }), listed);
  }
  return { photos: bySlot, shots: await shots.select(sql, 'WHERE auditId = ? ORDER BY rowid', auditId) };
}

export const readPhoto = (sql: Sql, id: string): Promise<Photo | null> => photos.find(sql, id);

/** In the order of `ids`, leaving out those that are gone or belong to another audit. */
export async function readPhotos(sql: Sql, auditId: string, ids: string[]): Promise<Photo[]> {
  const rows = await sql.all<object>(
    `SELECT photos.* FROM json_each(?) AS wanted JOIN photos ON photos.id = wanted.value
     WHERE auditId = ? ORDER BY wanted.key`,
    JSON.stringify(ids),
    auditId,
  );
  return rows.map((row) => photos.decode(row));
}
