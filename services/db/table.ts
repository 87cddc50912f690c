import { limits } from '@/config/limits';
import { AppError } from '@/domain/errors';

import type { Sql, SqlValue } from './sql';

export function assertFits(text: string): void {
  if (text.length > limits.textLength) throw new AppError('common.errors.textTooLong', { limit: limits.textLength });
}

interface Shape<Row> {
  /** Columns stored as JSON text. */
  json?: (keyof Row & string)[];
  /** Columns stored as 0 or 1. */
  flags?: (keyof Row & string)[];
  /** The primary key, where it is not `id`. */
  key?: (keyof Row & string)[];
}

/** Typed rows over plain SQL. Column names are the row's property names. */
export interface Table<Row> {
  name: string;
  /** Turns a row of a hand-written SELECT into its typed form. */
  decode<Wider extends Partial<Row> = Row>(stored: object): Wider;
  /** `clause` is what follows the table's name: WHERE, ORDER BY, LIMIT. */
  select(sql: Sql, clause?: string, ...values: SqlValue[]): Promise<Row[]>;
  find(sql: Sql, id: string): Promise<Row | null>;
  /** Like `find`, but a missing row is an error. */
  get(sql: Sql, id: string): Promise<Row>;
  /** Any number of rows with the same properties, in one statement. */
  insert(sql: Sql, rows: Row | Row[]): Promise<void>;
  upsert(sql: Sql, rows: Row | Row[]): Promise<void>;
  update(sql: Sql, id: string, change: Partial<Row>): Promise<void>;
  remove(sql: Sql, id: string): Promise<void>;
}

const quote = (column: string): string => `"${column.replaceAll('"', '""')}"`;

export function table<Row extends object>(name: string, shape: Shape<Row> = {}): Table<Row> {
  const { json = [], flags = [], key = ['id'] }: { [Part in keyof Shape<Row>]: string[] } = shape;

  function encode([column, value]: [string, unknown]): SqlValue {
    if (value === null || value === undefined) return null;
    if (json.includes(column)) return JSON.stringify(value);
    if (typeof value !== 'string') return Number(value);
    if (column !== 'searchText') assertFits(value);
    // SQLite's drivers end a text at its first NUL.
    return value.replaceAll('\0', '');
  }

  function decode<Wider>(stored: object): Wider {
    const row = stored as Record<string, unknown>;
    for (const column of json) if (typeof row[column] === 'string') row[column] = JSON.parse(row[column]);
    for (const column of flags) if (column in row) row[column] = Boolean(row[column]);
    return row as Wider;
  }

  async function insert(sql: Sql, given: Row | Row[], onConflict: (columns: string[]) => string): Promise<void> {
    const rows = ([] as Row[]).concat(given) as Record<string, unknown>[];
    if (!rows[0]) return;
    const columns = Object.keys(rows[0]);
    const values = rows.map((row) => columns.map((column) => encode([column, row[column]])));
    await sql.run(
      `INSERT INTO ${name} (${columns.map(quote).join()})
       SELECT ${columns.map((_, index) => `value ->> ${index}`).join()} FROM json_each(?) WHERE true ${onConflict(columns)}`,
      JSON.stringify(values),
    );
  }

  const overwrite = (columns: string[]): string =>
    `ON CONFLICT (${key.join()}) DO UPDATE SET ${columns.map((column) => `${quote(column)} = excluded.${quote(column)}`).join()}`;

  const select: Table<Row>['select'] = async (sql, clause = '', ...values) =>
    (await sql.all<object>(`SELECT * FROM ${name} ${clause}`, ...values)).map(decode<Row>);

  const find: Table<Row>['find'] = async (sql, id) => (await select(sql, 'WHERE id = ?', id))[0] ?? null;

  return {
    name,
    decode,
    select,
    find,
    async get(sql, id) {
      const row = await find(sql, id);
      if (!row) throw new AppError('common.errors.gone');
      return row;
    },
    insert: (sql, rows) => insert(sql, rows, () => ''),
    upsert: (sql, rows) => insert(sql, rows, overwrite),
    async update(sql, id, change) {
      const entries = Object.entries(change).filter(([, value]) => value !== undefined);
      const assignments = entries.map(([column]) => `${quote(column)} = ?`).join();
      const changed = await sql.run(`UPDATE ${name} SET ${assignments} WHERE id = ?`, ...entries.map(encode), id);
      if (changed === 0) throw new AppError('common.errors.gone');
    },
    remove: async (sql, id) => void (await sql.run(`DELETE FROM ${name} WHERE id = ?`, id)),
  };
}
