import { seedCatalogues } from '@/services/catalogues/builtIn';
import { spareExistingFiles, sweepMedia } from '@/services/media/sweep';
import { recoverPick } from '@/services/photos/library';
import { resumeShots } from '@/services/photos/resume';
import { reportProblem } from '@/services/problems';
import { expireUndos } from '@/services/transfer/undoExpiry';
import { dropOrphanedWork } from '@/services/unsaved/unsavedWork';

/** Finishes or clears what the last run left behind. */
export async function keepHouse(dropLeftovers: () => Promise<void>): Promise<void> {
  await spareExistingFiles();
  await seedCatalogues();
  await recoverPick().catch(reportProblem);
  await dropLeftovers();
  await expireUndos();
  await dropOrphanedWork();
  await sweepMedia();
  await resumeShots();
}
