import { slotKey, WHOLE_AUDIT, type Placement } from '@/domain/audits/slots';
import { AppError } from '@/domain/errors';
import { placementOf } from '@/domain/photos/album';
import { filesOf, type Destination, type Photo } from '@/domain/photos/photo';
import { draftValue, flushDrafts } from '@/services/autosave';
import { hasPlace, requireEditable, touchAudit } from '@/services/db/auditRows';
import { read, write } from '@/services/db/database';
import { signedPicturesOf } from '@/services/db/reportRows';
import type { Sql } from '@/services/db/sql';
import { photos, pointPhotos } from '@/services/db/tables';
import { undoableDeletion, type Undoable } from '@/services/media/mediaFiles';
import { linkPhotos } from '@/services/points/pointPhotos';
import { groupBy } from '@/utils/collections';

import { readPhotos } from './album';

const AT_DESTINATION = 'auditId = ? AND questionId IS ? AND scope = ?';

function change<Result>(auditId: string, work: (sql: Sql) => Promise<Result>): Promise<Result> {
  return write(async (sql) => {
    await requireEditable(sql, auditId);
    const result = await work(sql);
    await touchAudit(sql, auditId);
    return result;
  });
}

export async function nextPosition(sql: Sql, { auditId, questionId, scope }: Destination): Promise<number> {
  const row = await sql.first<{ last: number | null }>(
    `SELECT max(position) AS last FROM photos WHERE ${AT_DESTINATION}`,
    auditId,
    questionId,
    scope,
  );
  return (row?.last ?? -1) + 1;
}

/**
 * Puts photos back where they were, or with the audit's own if that slot has been dropped. One that has taken such a
 * place since moves on, so that no two share one.
 */
async function putBack(sql: Sql, earlier: Photo[], put: (photo: Photo) => Promise<unknown>): Promise<void> {
  const placed: Photo[] = [];
  for (const group of groupBy(earlier, slotKey).values()) {
    const stays = await hasPlace(sql, group[0]!.auditId, group[0]!);
    placed.push(...(stays ? group : group.map((photo) => ({ ...photo, ...WHOLE_AUDIT, inReport: false }))));
  }
  for (const photo of placed.sort((a, b) => a.position - b.position)) {
    const place = [photo.auditId, photo.questionId, photo.scope, photo.position];
    if (await sql.first(`SELECT 1 FROM photos WHERE ${AT_DESTINATION} AND position = ?`, ...place)) {
      await sql.run(`UPDATE photos SET position = position + 1 WHERE ${AT_DESTINATION} AND position >= ?`, ...place);
    }
    await put(photo);
  }
}

/**
 * Moves photos to the end of a slot's, or of the audit's own, where they start without the tick for the report. Those
 * that are there already stay as they are, and are not counted.
 */
export async function movePhotos(
  auditId: string,
  ids: string[],
  target: Placement,
): Promise<Undoable & { count: number }> {
  const moved = await change(auditId, async (sql) => {
    if (!(await hasPlace(sql, auditId, target))) throw new AppError('common.errors.gone');
    const leaving = (await readPhotos(sql, auditId, ids)).filter((photo) => slotKey(photo) !== slotKey(target));
    const first = await nextPosition(sql, { auditId, ...target });
    const arrived = leaving.map((photo, index) => ({
      ...photo,
      ...placementOf(target),
      position: first + index,
      inReport: false,
    }));
    await photos.upsert(sql, arrived);
    return leaving;
  });
  const moveBack = (sql: Sql, { id, questionId, scope, position, inReport }: Photo): Promise<number> =>
    sql.run(
      'UPDATE photos SET questionId = ?, scope = ?, position = ?, inReport = ? WHERE id = ?',
      ...[questionId, scope, position, Number(inReport), id],
    );
  return {
    count: moved.length,
    undo: () => change(auditId, (sql) => putBack(sql, moved, (photo) => moveBack(sql, photo))),
  };
}

/** Puts a photo at `index` among those of its slot. */
export function placePhoto(auditId: string, id: string, index: number): Promise<void> {
  return change(auditId, async (sql) => {
    const { questionId, scope } = await photos.get(sql, id);
    const others = await sql.all<{ id: string }>(
      `SELECT id FROM photos WHERE ${AT_DESTINATION} AND id <> ? ORDER BY position`,
      ...[auditId, questionId, scope, id],
    );
    const order = others.map((other) => other.id);
    order.splice(Math.max(0, index), 0, id);
    await sql.run(
      'UPDATE photos SET position = listed.key FROM json_each(?) AS listed WHERE photos.id = listed.value',
      JSON.stringify(order),
    );
  });
}

export const captionDraftKey = (id: string): string => `caption:${id}`;

/** Those that are gone already are not counted. */
export async function deletePhotos(auditId: string, ids: string[]): Promise<Undoable & { count: number }> {
  // Undo brings back only what was stored.
  if (ids.some((id) => draftValue(captionDraftKey(id)) !== undefined)) await flushDrafts();
  const { removed, links } = await change(auditId, async (sql) => {
    const rows = await readPhotos(sql, auditId, ids);
    const found = JSON.stringify(rows.map(({ id }) => id));
    const linked = await pointPhotos.select(sql, 'WHERE photoId IN (SELECT value FROM json_each(?))', found);
    await sql.run('DELETE FROM photos WHERE id IN (SELECT value FROM json_each(?))', found);
    return { removed: rows, links: linked };
  });
  const undoable = undoableDeletion(auditId, removed.flatMap(filesOf), () =>
    change(auditId, async (sql) => {
      await putBack(sql, removed, (photo) => photos.insert(sql, photo));
      await linkPhotos(sql, links);
    }),
  );
  return { ...undoable, count: removed.length };
}

export const setCaption = (auditId: string, id: string, caption: string): Promise<void> =>
  change(auditId, (sql) => photos.update(sql, id, { caption }));

export const setInReport = (auditId: string, id: string, inReport: boolean): Promise<void> =>
  change(auditId, (sql) => photos.update(sql, id, { inReport }));

/** Whether a signed version of the report shows one of these photos. */
export const isAnySigned = async (auditId: string, ids: string[]): Promise<boolean> =>
  (await read((sql) => signedPicturesOf(sql, auditId, ids))).length > 0;
