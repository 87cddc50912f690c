import { groupBy } from '@/utils/collections';

import type { Sql } from './sql';

const OURS = `name NOT LIKE 'sqlite!_%' ESCAPE '!'`;

/** The columns of each table, as the database itself lists them. */
export async function readColumns(sql: Sql): Promise<Map<string, string[]>> {
  const rows = await sql.all<{ owner: string; column: string }>(
    `SELECT tables.name AS owner, columns.name AS "column"
     FROM (SELECT name FROM sqlite_master WHERE type = 'table' AND ${OURS}) tables, pragma_table_info(tables.name) columns`,
  );
  return new Map([...groupBy(rows, ({ owner }) => owner)].map(([table, own]) => [table, own.map((row) => row.column)]));
}

/** The table's columns that refer to a row of another table, and that table. */
export const readReferences = (sql: Sql, table: string): Promise<{ column: string; target: string }[]> =>
  sql.all('SELECT "from" AS "column", "table" AS target FROM pragma_foreign_key_list(?)', table);

/** Each set of columns, other than the primary key, whose values no two rows of the table share. */
export async function readUniqueColumns(sql: Sql, table: string): Promise<string[][]> {
  const indexes = await sql.all<{ columns: string }>(
    `SELECT json_group_array(part.name) AS columns FROM pragma_index_list(?) list, pragma_index_info(list.name) part
     WHERE origin = 'u' GROUP BY list.name`,
    table,
  );
  return indexes.map(({ columns }) => JSON.parse(columns) as string[]);
}

/** The statements that made every table, index, view and trigger. */
export async function readDefinitions(sql: Sql): Promise<string[]> {
  const rows = await sql.all<{ sql: string }>(
    `SELECT sql FROM sqlite_master WHERE type = 'trigger' OR ${OURS} ORDER BY name`,
  );
  return rows.map((row) => row.sql);
}

/** By convention, a column that names a file of the media folder. */
export const isFileColumn = (column: string): boolean => /^file$|File$/.test(column);
