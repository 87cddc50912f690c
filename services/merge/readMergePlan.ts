import { refKey } from '@/domain/changes/change';
import { refTo, type TableShape } from '@/domain/merge/merge';
import { planMerge, type MergePlan } from '@/domain/merge/planMerge';
import { placedTables } from '@/services/audits/vacate';
import { readCatalogue } from '@/services/db/catalogueRows';
import { changesOfAudit, readEntries } from '@/services/db/changes/changeRows';
import type { Sql } from '@/services/db/sql';
import { readReferences, readUniqueColumns } from '@/services/db/structure';
import { audits } from '@/services/db/tables';
import type { IncomingArchive } from '@/services/transfer/incoming';
import { contentOf } from '@/services/transfer/packageCatalogue';
import { matchDocuments } from '@/services/transfer/packageDocuments';

async function readShapes(sql: Sql, tables: Set<string>): Promise<Map<string, TableShape>> {
  const placed = await placedTables(sql);
  const shapes = new Map<string, TableShape>();
  for (const name of tables) {
    shapes.set(name, {
      references: await readReferences(sql, name),
      unique: await readUniqueColumns(sql, name),
      needsSlot: placed.some(({ table, stays }) => table === name && !stays),
    });
  }
  return shapes;
}

/** The ids of the open points that the other audits of its series show. */
export async function pointsOfOthers(sql: Sql, auditId: string): Promise<string[]> {
  const rows = await sql.all<{ pointId: string }>(
    `SELECT DISTINCT pointId FROM audits own JOIN audits other USING (seriesId) JOIN shownPoints ON auditId = other.id
     WHERE own.id = ? AND other.id <> own.id`,
    auditId,
  );
  return rows.map(({ pointId }) => pointId);
}

/** For an audit that both have. Null if they ask the questions of different catalogues, which cannot be merged. */
export async function readMergePlan(live: Sql, incoming: IncomingArchive, auditId: string): Promise<MergePlan | null> {
  const { copy, manifest } = incoming;
  const catalogueIn = async (sql: Sql) => readCatalogue(sql, (await audits.get(sql, auditId)).catalogueId);
  const [catalogue, packaged] = [await catalogueIn(live), await catalogueIn(copy)];
  if (!catalogue || !packaged || contentOf(catalogue) !== contentOf(packaged)) return null;

  await matchDocuments(live, copy, auditId);
  const recorded = [...(await changesOfAudit(live, auditId)), ...(await changesOfAudit(copy, auditId))];
  const refs = [...new Map(recorded.map((change) => [refKey(change), change])).values()];
  const ofSeries = (await pointsOfOthers(live, auditId)).map((id) => refTo('openPoints', id));
  const theirs = await readEntries(copy, refs);
  for (const entry of theirs.values()) {
    // Deleting a row leaves one change. A row that was lost to damage or stayed behind must not pass for deleted.
    if (!entry.values && (manifest.salvaged || entry.changes.length > 1)) entry.changes = [];
  }
  return planMerge({
    auditId,
    catalogue,
    ours: await readEntries(live, refs),
    theirs,
    shapes: await readShapes(live, new Set(refs.map(({ tableName }) => tableName))),
    seriesPoints: await readEntries(live, ofSeries),
    withoutNotes: manifest.withoutNotes === true,
  });
}
