import { ownerOf } from '@/services/db/changes/tracked';
import type { Sql, SqlValue } from '@/services/db/sql';
import { readColumns } from '@/services/db/structure';

export type Row = Record<string, SqlValue>;

/** An audit's rows as they are stored, by table. Nothing here knows a column, so new ones travel by themselves. */
export type AuditRecords = Map<string, Row[]>;

const SHOWN_POINTS = '(SELECT pointId FROM shownPoints WHERE auditId = ?)';

/** The tables that hold parts of an audit or of the points that it shows, each with its condition on the audit's id. */
export async function auditTables(sql: Sql): Promise<Map<string, string>> {
  const tables = new Map<string, string>();
  for (const [table, columns] of await readColumns(sql)) {
    const owner = ownerOf(table, columns);
    if (owner) tables.set(table, `${owner.column} ${owner.kind === 'audit' ? 'IS ?' : `IN ${SHOWN_POINTS}`}`);
  }
  return tables;
}

export async function readRecords(sql: Sql, auditId: string): Promise<AuditRecords> {
  const records: AuditRecords = new Map();
  for (const [table, condition] of await auditTables(sql)) {
    // Without an index, rows come in the order in which they were added, which some lists show.
    records.set(table, await sql.all<Row>(`SELECT * FROM ${table} NOT INDEXED WHERE ${condition}`, auditId));
  }
  return records;
}

/** Within a transaction. */
export async function insertRecords(sql: Sql, records: AuditRecords): Promise<void> {
  await sql.script('PRAGMA defer_foreign_keys = ON');
  for (const [table, rows] of records) {
    if (!rows[0]) continue;
    const columns = Object.keys(rows[0]);
    await sql.run(
      `INSERT INTO ${table} ("${columns.join('", "')}")
       SELECT ${columns.map((_, index) => `value ->> ${index}`).join()} FROM json_each(?)`,
      JSON.stringify(rows.map((row) => columns.map((column) => row[column]))),
    );
  }
}
