import { insertCatalogue } from '@/services/db/catalogueRows';
import { read, write } from '@/services/db/database';
import { catalogues } from '@/services/db/tables';

import { bundledCatalogues } from './bundled';

/** New wording gets new ids, so that running audits keep theirs. */
export const BUILT_IN_IDS = { process: 'process-1', potential: 'potential-1' } as const;

export async function seedCatalogues(): Promise<void> {
  if (await read((sql) => catalogues.find(sql, BUILT_IN_IDS.process))) return;
  await write(async (sql) => {
    for (const catalogue of bundledCatalogues(BUILT_IN_IDS)) await insertCatalogue(sql, catalogue);
  });
}
