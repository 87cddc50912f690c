import { seedCatalogues } from '@/services/catalogues/builtIn';
import { closeDatabase, openDatabase } from '@/services/db/database';
import { fileStore } from '@/services/device/fileStore';
import { sweepMedia } from '@/services/media/mediaFiles';
import { recoverPick } from '@/services/photos/library';
import { resumeShots } from '@/services/photos/resume';
import { reportProblem } from '@/services/problems';
import { expireRestoreUndo } from '@/services/transfer/undoExpiry';

/** All that must happen before the first screen. Returns the housekeeping, which need not. */
export async function openStorage(): Promise<() => Promise<void>> {
  await closeDatabase();
  const { isNew } = await openDatabase();
  await seedCatalogues();
  return async () => {
    // Beside a new database, files that no row names may be all that is left of a lost one.
    if (isNew) return;
    await recoverPick().catch(reportProblem);
    await fileStore.clearScratch();
    await expireRestoreUndo();
    await sweepMedia();
    await resumeShots();
  };
}
