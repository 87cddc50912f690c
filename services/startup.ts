import { seedCatalogues } from '@/services/catalogues/builtIn';
import { openDatabase } from '@/services/db/database';
import { spareExistingFiles } from '@/services/media/sweep';

/** All that must happen before the first screen. Returns the housekeeping, which need not. */
export async function openStorage(): Promise<() => Promise<void>> {
  const { isNew } = await openDatabase();
  if (isNew) {
    await spareExistingFiles();
    await seedCatalogues();
  }
  return async () => {
    if (!isNew) await (await import('./housekeeping')).keepHouse();
  };
}
