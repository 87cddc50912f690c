import { seedCatalogues } from '@/services/catalogues/builtIn';
import { fileStore } from '@/services/device/fileStore';
import { spareExistingFiles, sweepMedia } from '@/services/media/sweep';
import { recoverPick } from '@/services/photos/library';
import { resumeShots } from '@/services/photos/resume';
import { reportProblem } from '@/services/problems';
import { expireRestoreUndo } from '@/services/transfer/undoExpiry';

/** Finishes or clears what the last run left behind. */
export async function keepHouse(): Promise<void> {
  await spareExistingFiles();
  await seedCatalogues();
  await recoverPick().catch(reportProblem);
  await fileStore.clearScratch();
  await expireRestoreUndo();
  await sweepMedia();
  await resumeShots();
}
