import { seedCatalogues } from '@/services/catalogues/builtIn';
import { closeDatabase, openDatabase } from '@/services/db/database';
import { fileStore } from '@/services/device/fileStore';
import { spareExistingFiles, sweepMedia } from '@/services/media/sweep';
import { recoverPick } from '@/services/photos/library';
import { resumeShots } from '@/services/photos/resume';
import { reportProblem } from '@/services/problems';
import { expireRestoreUndo } from '@/services/transfer/undoExpiry';

/** All that must happen before the first screen. Returns the housekeeping, which need not. */
export async function openStorage(): Promise<() => Promise<void>> {
  await closeDatabase();
  const { isNew } = await openDatabase();
  if (isNew) await spareExistingFiles();
  await seedCatalogues();
  return async () => {
    if (isNew) return;
    await recoverPick().catch(reportProblem);
    await fileStore.clearScratch();
    await expireRestoreUndo();
    await sweepMedia();
    await resumeShots();
  };
}
