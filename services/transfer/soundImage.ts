import { listGaps, storedResult } from '@/domain/audits/workbook';
import { BUILT_IN_IDS } from '@/services/catalogues/builtIn';
import { bundledCatalogues } from '@/services/catalogues/bundled';
import { requireWorkbook } from '@/services/db/auditRows';
import { insertCatalogue } from '@/services/db/catalogueRows';
import { imageOf, withImage } from '@/services/db/copies';
import { supersedeReport } from '@/services/db/reportRows';
import { isSound, withSalvaged } from '@/services/db/salvage';
import type { Sql } from '@/services/db/sql';
import { audits } from '@/services/db/tables';

/** Without its catalogue an audit is lost, and the built-in ones need not be read. */
async function addBuiltInCatalogues(sql: Sql): Promise<void> {
  for (const catalogue of bundledCatalogues(BUILT_IN_IDS)) await insertCatalogue(sql, catalogue);
}

/** An audit that has lost answers must neither keep the grade that they gave, nor pass for completed and signed. */
async function scoreAgain(sql: Sql): Promise<void> {
  for (const { id } of await audits.select(sql)) {
    const workbook = await requireWorkbook(sql, id);
    await audits.update(sql, id, storedResult(workbook.result));
    if (workbook.audit.state !== 'Completed' || listGaps(workbook).length === 0) continue;
    await supersedeReport(sql, id);
    await audits.update(sql, id, { state: 'InProgress', completedAt: null });
  }
}

/** The image as it is or, if part of it is damaged, one of all that can still be read. */
export const soundImage = (image: Uint8Array): Promise<{ image: Uint8Array; salvaged: boolean }> =>
  withImage(image, async (copy) => {
    if (await isSound(copy)) return { image, salvaged: false };
    return withSalvaged(copy, addBuiltInCatalogues, async (sound) => {
      await scoreAgain(sound);
      return { image: await imageOf(sound), salvaged: true };
    });
  });
