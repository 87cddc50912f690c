import { refTo } from '@/domain/merge/merge';
import { coveredScene, withBlackouts, type Blackout } from '@/domain/photos/blackout';
import { filesOf } from '@/domain/photos/photo';
import { adoptChanges, readEntries } from '@/services/db/changes/changeRows';
import { signedPicturesOf } from '@/services/db/reportRows';
import type { Sql } from '@/services/db/sql';
import type { Table } from '@/services/db/table';
import { blackouts, photos, reportPictures } from '@/services/db/tables';
import { fileStore } from '@/services/device/fileStore';
import type { AddFile } from '@/services/photos/reducedCopies';
import { groupBy } from '@/utils/collections';
import { lastingEdits } from '@/domain/editor/flatten';

import { addSignedFiles, develop } from './saveEdits';

/** The audit's black-outs that the first database has and the second lacks. */
export async function blackoutsOnlyIn(sql: Sql, other: Sql, auditId: string): Promise<Blackout[]> {
  const known = new Set((await blackouts.select(other, 'WHERE auditId = ?', auditId)).map(({ id }) => id));
  return (await blackouts.select(sql, 'WHERE auditId = ? ORDER BY madeOn', auditId)).filter(({ id }) => !known.has(id));
}

/** The black-out is the change, and has its own record. */
async function updateUnrecorded<Row>(sql: Sql, table: Table<Row>, id: string, change: Partial<Row>): Promise<void> {
  const [entry] = (await readEntries(sql, [refTo(table.name, id)])).values();
  await table.update(sql, id, change);
  await adoptChanges(sql, entry?.changes ?? []);
}

/**
 * Within a transaction: burns black-outs into their photos and the signed versions' pictures of them, or only into
 * those whose id is listed. Returns the files to discard.
 */
export async function coverPictures(
  sql: Sql,
  missing: Blackout[],
  add: AddFile,
  only?: Set<unknown>,
): Promise<string[]> {
  const isWanted = ({ id }: { id: string }): boolean => only?.has(id) ?? true;
  const released: string[] = [];
  for (const [photoId, own] of groupBy(missing, ({ photoId }) => photoId)) {
    const latest = own.at(-1) as Blackout;
    const photo = await photos.find(sql, photoId);
    if (photo && isWanted(photo)) {
      await updateUnrecorded(sql, photos, photoId, await develop(photo, withBlackouts(photo.edits, own, latest), add));
      released.push(...filesOf(photo));
    }
    for (const picture of (await signedPicturesOf(sql, latest.auditId, [photoId])).filter(isWanted)) {
      const [largest, edits] = [picture.largeFile ?? picture.file, withBlackouts(picture.edits, own, latest)];
      const files = await addSignedFiles(coveredScene(await fileStore.uri(largest), edits, latest), add);
      const change = { ...files, edits: lastingEdits(edits, latest), blackedOutOn: latest.madeOn };
      await updateUnrecorded(sql, reportPictures, picture.id, change);
      released.push(picture.file, largest);
    }
  }
  return released;
}
