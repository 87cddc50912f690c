import { insertCatalogue } from '@/services/db/catalogueRows';
import { read, write } from '@/services/db/database';
import { catalogues } from '@/services/db/tables';

import { bundledCatalogues } from './bundled';
import { dropUnusedVersions } from './unusedVersions';

/** New wording gets new ids, so that running audits keep theirs. */
export const BUILT_IN_IDS = { process: 'process-2', potential: 'potential-2' } as const;

export async function seedCatalogues(): Promise<void> {
  if (await read((sql) => catalogues.find(sql, BUILT_IN_IDS.process))) return;
  await write(async (sql) => {
    await sql.run(`UPDATE catalogues SET status = 'superseded' WHERE builtIn`);
    for (const catalogue of bundledCatalogues(BUILT_IN_IDS)) await insertCatalogue(sql, catalogue);
    await dropUnusedVersions(sql);
  });
}
