import type { Difference, Side } from '@/domain/changes/differences';
import { readCatalogue } from '@/services/db/catalogueRows';
import { compareAudit } from '@/services/db/changes/changeRows';
import type { Sql } from '@/services/db/sql';

import { contentOf } from './packageCatalogue';

async function catalogueOf(sql: Sql, { values }: Side): Promise<string | null> {
  const catalogue = await readCatalogue(sql, String(values?.catalogueId));
  return catalogue && contentOf(catalogue);
}

/** `ours` is the device. One catalogue version can have another id on each side, which is no difference. */
export async function comparePackage(live: Sql, copy: Sql, auditId: string): Promise<Difference[]> {
  const differences = await compareAudit(live, copy, auditId);
  const ofId = differences.find(({ tableName, field }) => tableName === 'audits' && field === 'catalogueId');
  const isSame = ofId && (await catalogueOf(live, ofId.ours)) === (await catalogueOf(copy, ofId.theirs));
  return isSame ? differences.filter((difference) => difference !== ofId) : differences;
}
