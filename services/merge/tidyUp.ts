import { searchTextOf } from '@/domain/audits/head';
import { listSlots, slotsWithout, type Slot } from '@/domain/audits/slots';
import { PARTIES, type Pair, type Party } from '@/domain/merge/merge';
import { takenIn, type MergeOutcome } from '@/domain/merge/outcome';
import type { MovedPoint } from '@/domain/merge/pointNumbers';
import { auditRowOf, scopeIn } from '@/domain/merge/scopeRules';
import { refreshResult } from '@/services/audits/createAudit';
import { alignSeries, returnPoints } from '@/services/audits/series';
import { vacate } from '@/services/audits/vacate';
import { touchAudit } from '@/services/db/auditRows';
import type { Sql } from '@/services/db/sql';
import { audits, documents, openPoints } from '@/services/db/tables';
import { documentsIn } from '@/services/documents/documentRows';
import { today } from '@/utils/dates';
import { nameKey, uniqueName } from '@/utils/fileNames';

/** One side can have pointed a row at something that the other deleted. */
async function dropOrphans(sql: Sql, { shapes }: Pair, { decisions }: MergeOutcome): Promise<void> {
  for (const [table, { references }] of shapes) {
    for (const { column, target } of references) {
      if (!decisions.some(({ difference }) => difference.tableName === table && difference.field === column)) continue;
      await sql.run(`DELETE FROM ${table} WHERE ${column} NOT IN (SELECT id FROM ${target})`);
    }
  }
}

async function followScope(sql: Sql, pair: Pair): Promise<void> {
  const { auditId, catalogue } = pair;
  const asked = listSlots(await audits.get(sql, auditId), catalogue);
  const askedBy = (party: Party): Slot[] => listSlots(scopeIn(auditRowOf(pair, party)), catalogue);
  await vacate(sql, auditId, slotsWithout(PARTIES.flatMap(askedBy), asked));
  await returnPoints(sql, auditId, slotsWithout(asked, askedBy('ours')));
}

/** Numbers the photos of each slot anew in which two share a place. */
const SPREAD_PHOTOS = `
  UPDATE photos SET position = ordered.place FROM (
    SELECT id, row_number() OVER (slot ORDER BY position, takenAt, id) - 1 AS place, max(sharing) OVER slot AS most
    FROM (SELECT *, count(*) OVER (PARTITION BY questionId, scope, position) AS sharing FROM photos WHERE auditId = ?)
    WINDOW slot AS (PARTITION BY questionId, scope)
  ) ordered WHERE ordered.id = photos.id AND most > 1`;

/** One audit's report must not depend on a document that is deleted with another. */
const SHARE_CITED = `
  UPDATE documents SET auditId = NULL, inReport = 0
  WHERE auditId <> ? AND id IN (SELECT documentId FROM documentLinks WHERE auditId = ?) RETURNING id`;

async function numberNamesake(sql: Sql, id: string): Promise<void> {
  const document = await documents.find(sql, id);
  if (!document) return;
  const neighbours = await documentsIn(sql, document.auditId);
  const namesake = neighbours.find((other) => other.id !== id && nameKey(other.name) === nameKey(document.name));
  if (!namesake) return;
  // The same one on each device. A general document that the merge has not touched keeps its name.
  const renamed = document.auditId !== null && namesake.id > id ? namesake : document;
  const names = neighbours.map(({ name }) => name);
  await documents.update(sql, renamed.id, { name: uniqueName(renamed.name, names) });
}

async function fileDocuments(sql: Sql, auditId: string, outcome: MergeOutcome): Promise<void> {
  const shared = (await sql.all<{ id: string }>(SHARE_CITED, auditId, auditId)).map(({ id }) => id);
  const taken = takenIn(outcome).flatMap(({ difference: { tableName, rowKey }, values }) =>
    tableName === 'documents' && values?.name ? (JSON.parse(rowKey) as string[]) : [],
  );
  for (const id of [...shared, ...taken]) await numberNamesake(sql, id);
}

async function movePoint(sql: Sql, { id, from, to }: MovedPoint): Promise<void> {
  await openPoints.update(sql, id, { seq: to });
  await sql.run(
    `UPDATE shownPoints SET former = json_insert(former, '$[#]', json(?)) WHERE pointId = ?`,
    ...[JSON.stringify({ seq: from }), id],
  );
}

/** Mends what is right on each side and wrong in the two together. All of it is recorded as this device's work. */
export async function tidyUp(sql: Sql, pair: Pair, outcome: MergeOutcome): Promise<void> {
  const { auditId } = pair;
  await dropOrphans(sql, pair, outcome);
  await followScope(sql, pair);
  await sql.run(SPREAD_PHOTOS, auditId);
  await fileDocuments(sql, auditId, outcome);
  for (const point of outcome.moved) await movePoint(sql, point);
  for (const id of outcome.superseded) {
    await sql.run('UPDATE reportVersions SET supersededOn = ? WHERE id = ? AND supersededOn IS NULL', today(), id);
  }
  const searchText = searchTextOf(await audits.get(sql, auditId));
  await audits.update(sql, auditId, { searchText, pointCounter: outcome.pointCounter });
  await refreshResult(sql, auditId);
  await alignSeries(sql, auditId);
  await touchAudit(sql, auditId);
}
