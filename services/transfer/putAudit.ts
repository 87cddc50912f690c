import type { Catalogue } from '@/domain/catalogues/catalogue';
import { refKey, type Change } from '@/domain/changes/change';
import { dropUnusedVersions } from '@/services/catalogues/unusedVersions';
import { readCatalogue } from '@/services/db/catalogueRows';
import { adoptChanges, changesOfAudit, readEntries } from '@/services/db/changes/changeRows';
import { ownerOf } from '@/services/db/changes/tracked';
import { dropUnshownPoints } from '@/services/db/pointRows';
import type { Sql, SqlValue } from '@/services/db/sql';
import { readReferences } from '@/services/db/structure';
import { audits } from '@/services/db/tables';
import { newId } from '@/services/device/ids';

import { insertRecords, readRecords, type AuditRecords, type Row } from './auditRecords';
import { placeCatalogue } from './packageCatalogue';

/** All that it takes to put an audit into a database, apart from its files. */
export interface WholeAudit {
  records: AuditRecords;
  changes: Change[];
  catalogue: Catalogue;
}

export async function readWholeAudit(sql: Sql, auditId: string): Promise<WholeAudit> {
  // A foreign key guarantees it.
  const catalogue = (await readCatalogue(sql, (await audits.get(sql, auditId)).catalogueId)) as Catalogue;
  return { records: await readRecords(sql, auditId), changes: await changesOfAudit(sql, auditId), catalogue };
}

export const auditRowOf = ({ records }: WholeAudit): Row => records.get('audits')?.[0] as Row;

/** Gives new ids to all rows, or only to those whose id is taken, and mends the references to them. */
export async function renewIds(live: Sql, records: AuditRecords, all: boolean): Promise<void> {
  const renewed = new Map<string, Map<SqlValue | undefined, string>>();
  for (const [table, rows] of records) {
    const ids = rows.flatMap((row) => row.id ?? []);
    if (ids.length === 0) continue;
    const taken = `SELECT id FROM ${table} WHERE id IN (SELECT value FROM json_each(?))`;
    const stale = all ? ids : (await live.all<{ id: string }>(taken, JSON.stringify(ids))).map(({ id }) => id);
    renewed.set(table, new Map(stale.map((id) => [id, newId()])));
  }
  for (const [table, rows] of records) {
    // A signed version names its photos without a foreign key, since it outlives them.
    const unlisted = [
      { column: 'id', target: table },
      { column: 'photoId', target: 'photos' },
    ];
    for (const { column, target } of [...unlisted, ...(await readReferences(live, table))]) {
      for (const row of rows) {
        const id = renewed.get(target)?.get(row[column]);
        if (id) row[column] = id;
      }
    }
  }
}

export async function insertWholeAudit(live: Sql, whole: WholeAudit): Promise<void> {
  auditRowOf(whole).catalogueId = await placeCatalogue(live, whole.catalogue);
  await insertRecords(live, whole.records);
}

/** Takes the points that the device has, and their parts, out of the records. Returns their ids. */
async function withholdPoints(live: Sql, records: AuditRecords): Promise<Set<SqlValue | undefined>> {
  const present = await live.all<{ id: string }>(
    'SELECT id FROM openPoints WHERE id IN (SELECT value FROM json_each(?))',
    JSON.stringify(records.get('openPoints')?.map(({ id }) => id) ?? []),
  );
  const ids = new Set<SqlValue | undefined>(present.map(({ id }) => id));
  for (const [table, rows] of records) {
    const owner = ownerOf(table, Object.keys(rows[0] ?? {}));
    if (owner?.kind !== 'point') continue;
    records.set(
      table,
      rows.filter((row) => !ids.has(row[owner.column])),
    );
  }
  return ids;
}

/**
 * Within a transaction: puts the audit in the place of the one with its id, if there is one. Points that other audits
 * show stay as they are, and their ids are returned.
 */
export async function putAudit(live: Sql, whole: WholeAudit): Promise<ReadonlySet<unknown>> {
  const row = auditRowOf(whole);
  const present = await audits.find(live, row.id as string);
  if (present) {
    row.pointCounter = Math.max(Number(row.pointCounter), present.pointCounter);
    await audits.remove(live, present.id);
    await dropUnshownPoints(live);
  }
  const sharedPoints = await withholdPoints(live, whole.records);
  const staying = await readEntries(live, whole.changes);
  await renewIds(live, whole.records, false);
  await insertWholeAudit(live, whole);
  await adoptChanges(
    live,
    whole.changes.filter((change) => !sharedPoints.has(change.ownerId) && !staying.get(refKey(change))?.values),
  );
  if (present) await dropUnusedVersions(live);
  return sharedPoints;
}
