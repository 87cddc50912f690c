import { read } from '@/services/db/database';
import { writeToFreeSpace } from '@/services/db/reserve';
import { discardFiles } from '@/services/media/mediaFiles';
import { now } from '@/utils/dates';

import { clearRestoreUndo, keptFiles, readRestoreUndo, undoEnds } from './restoreUndo';

/** Deletes the data from before the last restore. */
export async function forgetRestoreUndo(): Promise<void> {
  const files = await writeToFreeSpace(async (sql) => {
    const kept = await keptFiles(sql);
    await clearRestoreUndo(sql);
    return kept;
  });
  await discardFiles(files);
}

export async function expireRestoreUndo(): Promise<void> {
  const undo = await read(readRestoreUndo);
  if (undo && undoEnds(undo) <= now()) await forgetRestoreUndo();
}
