import { read } from '@/services/db/database';
import { writeToFreeSpace } from '@/services/db/reserve';
import { discardFiles } from '@/services/media/mediaFiles';
import { now } from '@/utils/dates';

import { listAuditUndos, removeAuditUndo } from './auditUndoRows';
import { clearRestoreUndo, keptFiles, readRestoreUndo, undoEnds, weekAfter } from './restoreUndo';

/** Deletes the data from before the last restore. */
export async function forgetRestoreUndo(): Promise<void> {
  const files = await writeToFreeSpace(async (sql) => {
    const kept = await keptFiles(sql);
    await clearRestoreUndo(sql);
    return kept;
  });
  await discardFiles(files);
}

/** Deletes the audit's state from before a file last changed it. */
export async function forgetAuditUndo(auditId: string): Promise<void> {
  await discardFiles(await writeToFreeSpace((sql) => removeAuditUndo(sql, auditId)));
}

export async function expireUndos(): Promise<void> {
  const undo = await read(readRestoreUndo);
  if (undo && undoEnds(undo) <= now()) await forgetRestoreUndo();
  for (const { withinAudit, madeAt } of await read(listAuditUndos)) {
    if (weekAfter(madeAt) <= now()) await forgetAuditUndo(withinAudit);
  }
}
