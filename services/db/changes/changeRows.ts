import { refKey, WHOLE_ROW, type Change, type RowRef } from '@/domain/changes/change';
import { listDifferences, type Difference, type Entry, type Values } from '@/domain/changes/differences';
import { groupBy } from '@/utils/collections';

import type { Sql } from '../sql';
import { table } from '../table';
import { changes } from '../tables';
import { readTracked, type TrackedTable } from './tracked';

/** Over `changes`, given an audit's id: its own, and those of the points that it shows or once showed. */
export const OF_AUDIT = `ownerId IN (
  WITH asked (id) AS (SELECT ?) SELECT id FROM asked
  UNION ALL SELECT rowKey ->> 1 FROM asked JOIN changes ON ownerId = id WHERE tableName = 'shownPoints')`;

const AT_REFS = '(tableName, rowKey) IN (SELECT value ->> 0, value ->> 1 FROM json_each(?))';
const refList = (refs: RowRef[]): string => JSON.stringify(refs.map(({ tableName, rowKey }) => [tableName, rowKey]));

/** Given a JSON array of row keys. */
const atKeys = ({ key }: TrackedTable): string =>
  `(${key.join()}) IN (SELECT ${key.map((_, at) => `value ->> ${at}`).join()} FROM json_each(?))`;

export const changesOfAudit = (sql: Sql, auditId: string): Promise<Change[]> =>
  changes.select(sql, `WHERE ${OF_AUDIT}`, auditId);

/** Over `changes`: the same for two sets of rows only if their last changes are. */
export const FINGERPRINT = `group_concat(device || counter ORDER BY tableName, rowKey, field)`;

export const fingerprint = async (sql: Sql, auditId: string): Promise<string> =>
  (await sql.first<{ print: string }>(`SELECT ${FINGERPRINT} AS print FROM changes WHERE ${OF_AUDIT}`, auditId))
    ?.print ?? '';

/** These rows with their changes, by `refKey`, whether they are there or not. */
export async function readEntries(sql: Sql, refs: RowRef[]): Promise<Map<string, Entry>> {
  const recorded = groupBy(await changes.select(sql, `WHERE ${AT_REFS}`, refList(refs)), refKey);
  const asked = groupBy(refs, ({ tableName }) => tableName);
  const entries = new Map<string, Entry>();
  for (const [tableName, tracked] of await readTracked(sql)) {
    const keys = asked.get(tableName)?.map(({ rowKey }) => rowKey);
    if (!keys) continue;
    const rows = await sql.all<Values>(
      `SELECT json_array(${tracked.key.join()}) AS rowKey, * FROM ${tableName} WHERE ${atKeys(tracked)}`,
      `[${keys.join()}]`,
    );
    const found = new Map(rows.map(({ rowKey, ...values }) => [rowKey, values]));
    for (const rowKey of keys) {
      const key = refKey({ tableName, rowKey });
      const side = { values: found.get(rowKey) ?? null, changes: recorded.get(key) ?? [] };
      entries.set(key, { tableName, rowKey, fields: tracked.fields, ...side });
    }
  }
  return entries;
}

export const compareRows = async (ours: Sql, theirs: Sql, refs: RowRef[]): Promise<Difference[]> =>
  listDifferences(await readEntries(ours, refs), await readEntries(theirs, refs));

/** All that two databases have differently of an audit and its points. */
export const compareAudit = async (ours: Sql, theirs: Sql, auditId: string): Promise<Difference[]> =>
  compareRows(ours, theirs, [...(await changesOfAudit(ours, auditId)), ...(await changesOfAudit(theirs, auditId))]);

/** What `work` changes in an audit and its points. `ours` is the state afterwards, and `theirs` the one before. */
export async function changesMadeBy(sql: Sql, auditId: string, work: () => Promise<void>): Promise<Difference[]> {
  const known = await changesOfAudit(sql, auditId);
  const before = await readEntries(sql, known);
  await work();
  return listDifferences(await readEntries(sql, [...known, ...(await changesOfAudit(sql, auditId))]), before);
}

/** Follows the writing of values that came from elsewhere, which would otherwise count as this device's work. */
export async function adoptChanges(sql: Sql, adopted: Change[]): Promise<void> {
  await sql.run(`DELETE FROM changes WHERE ${AT_REFS}`, refList(adopted.filter(({ field }) => field === WHOLE_ROW)));
  await changes.upsert(sql, adopted);
}

/** Records a change to each of these things as they are now. */
export async function recordAnew(sql: Sql, things: Pick<Change, keyof RowRef | 'ownerId' | 'field'>[]): Promise<void> {
  const rows = things.map(({ tableName, rowKey, ownerId, field }) => ({ tableName, rowKey, ownerId, field }));
  await table('newChanges').insert(sql, rows);
}

/** Within a transaction: gives the thing these values, in place of those that `ours` has. Null deletes its row. */
export async function putValues(sql: Sql, tracked: TrackedTable, at: Difference, given: Values | null): Promise<void> {
  const [{ name }, where, key] = [tracked, `WHERE ${atKeys(tracked)}`, `[${at.rowKey}]`];
  const columns = Object.keys(given ?? {}).map((column) => `"${column}"`);
  const [values, marks] = [Object.values(given ?? {}), columns.map(() => '?').join()];
  if (!given) await sql.run(`DELETE FROM ${name} ${where}`, key);
  else if (!at.ours.values) await sql.run(`INSERT INTO ${name} (${columns.join()}) VALUES (${marks})`, ...values);
  else await sql.run(`UPDATE ${name} SET (${columns.join()}) = (${marks}) ${where}`, ...values, key);
}

/** Within a transaction: makes these things as the other side has them, with their changes. */
export async function takeTheirs(sql: Sql, differences: Difference[]): Promise<void> {
  const tables = await readTracked(sql);
  await sql.script('PRAGMA defer_foreign_keys = ON');
  for (const difference of differences) {
    await putValues(sql, tables.get(difference.tableName) as TrackedTable, difference, difference.theirs.values);
  }
  await adoptChanges(
    sql,
    differences.flatMap(({ theirs }) => theirs.changes),
  );
}
