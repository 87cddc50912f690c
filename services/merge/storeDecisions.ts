import { refKey, WHOLE_ROW } from '@/domain/changes/change';
import { rowOf, type Decision, type Pair } from '@/domain/merge/merge';
import { mergedRecord } from '@/domain/merge/mergedRecord';
import { takenIn, type MergeOutcome } from '@/domain/merge/outcome';
import { isOfRow } from '@/domain/merge/rowRules';
import { adoptChanges, putValues, recordAnew } from '@/services/db/changes/changeRows';
import { readTracked, type TrackedTable } from '@/services/db/changes/tracked';
import type { Sql } from '@/services/db/sql';
import { documents } from '@/services/db/tables';
import { keepCitedRevision } from '@/services/documents/revisions';

/** A changed row may have left a parent that is deleted, and an added one may take the place of a deleted one. */
const turnOf = ({ difference, values }: Decision): number => (!isOfRow(difference) ? 0 : values ? 2 : 1);

async function storeRecord(sql: Sql, pair: Pair, outcome: MergeOutcome): Promise<void> {
  const { adopted, anew } = mergedRecord(pair, outcome);
  const things = anew.map(({ difference }) => difference);
  await adoptChanges(sql, adopted);
  await recordAnew(sql, things);
  // Recording a whole row has dropped the changes to its fields.
  const rows = new Set(things.filter(isOfRow).map(refKey));
  await adoptChanges(
    sql,
    adopted.filter((change) => change.field !== WHOLE_ROW && rows.has(refKey(change))),
  );
}

/** Within a transaction: writes the rows that change, and their record. */
export async function storeDecisions(sql: Sql, pair: Pair, outcome: MergeOutcome): Promise<void> {
  const tables = await readTracked(sql);
  await sql.script('PRAGMA defer_foreign_keys = ON');
  for (const { difference, values } of takenIn(outcome).sort((a, b) => turnOf(a) - turnOf(b))) {
    const { tableName, field } = difference;
    if (tableName === 'documents' && field === 'content') {
      const document = await documents.get(sql, String(rowOf(pair, 'ours', difference)?.id));
      await keepCitedRevision(sql, document, pair.auditId);
    }
    await putValues(sql, tables.get(tableName) as TrackedTable, difference, values);
  }
  await storeRecord(sql, pair, outcome);
}
