import type { Sql, SqlValue } from '@/services/db/sql';
import { readColumns } from '@/services/db/structure';

export type Row = Record<string, SqlValue>;

/** An audit's rows as they are stored, by table. Nothing here knows a column, so new ones travel by themselves. */
export type AuditRecords = Map<string, Row[]>;

/** The tables that hold parts of an audit, each with the column that names the audit. */
export async function auditTables(sql: Sql): Promise<Map<string, string>> {
  const parts = [...(await readColumns(sql))].filter(([, columns]) => columns.includes('auditId'));
  return new Map([['audits', 'id'], ...parts.map(([table]): [string, string] => [table, 'auditId'])]);
}

export async function readRecords(sql: Sql, auditId: string): Promise<AuditRecords> {
  const records: AuditRecords = new Map();
  for (const [table, column] of await auditTables(sql)) {
    // Without an index, rows come in the order in which they were added, which some lists show.
    records.set(table, await sql.all<Row>(`SELECT * FROM ${table} NOT INDEXED WHERE ${column} = ?`, auditId));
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
