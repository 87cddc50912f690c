import { seedCatalogues } from '@/services/catalogues/builtIn';
import { openDatabase } from '@/services/db/database';
import { keepReserve } from '@/services/db/reserve';
import { fileStore } from '@/services/device/fileStore';
import { spareExistingFiles } from '@/services/media/sweep';

import { keepHouse } from './housekeeping';

/** All that must happen before the first screen. Returns the housekeeping, which need not. */
export async function openStorage(): Promise<() => Promise<void>> {
  const opening = openDatabase();
  // Found now and dropped later, since by then the user may have begun a backup or an import.
  const leftovers = fileStore.findLeftovers();
  await Promise.allSettled([opening, leftovers]);
  const { isNew } = await opening;
  if (isNew) {
    await spareExistingFiles();
    await seedCatalogues();
  }
  return async () => {
    if (!isNew) await keepHouse(async () => (await leftovers)());
    await keepReserve();
  };
}
