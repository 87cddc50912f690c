import { hasCode } from '@/domain/errors';

import { openEmpty } from './copies';
import { unlessDamaged } from './damage';
import { SCHEMA_VERSION } from './migrations';
import type { Connection, Sql, SqlValue } from './sql';
import { readColumns } from './structure';

type Row = Record<string, SqlValue>;

export const isSound = async (sql: Sql): Promise<boolean> =>
  (await unlessDamaged(sql.first<{ integrity_check: string }>('PRAGMA integrity_check(1)')))?.integrity_check === 'ok';

/** The rows up to the first that lies in a damaged page. A query that meets one gives nothing, so its limit is searched. */
async function rowsBeforeDamage(sql: Sql, query: string, values: SqlValue[]): Promise<Row[]> {
  let rows: Row[] = [];
  for (let step = 2 ** 22; step >= 1; step /= 2) {
    const limit = rows.length + step;
    const more = await unlessDamaged(sql.all<Row>(`${query} LIMIT ?`, ...values, limit));
    rows = more ?? rows;
    if (more && more.length < limit) break;
  }
  return rows;
}

/** The columns by which the table's rows are stored. */
async function storageOrder(sql: Sql, table: string): Promise<string[]> {
  const key = await sql.all<{ name: string }>(
    `SELECT columns.name FROM pragma_table_list(?) tables, pragma_table_info(tables.name) columns
     WHERE tables.wr AND columns.pk ORDER BY columns.pk`,
    table,
  );
  return key.length > 0 ? key.map(({ name }) => name) : ['rowid'];
}

/** Reads from both ends of the table, and then from both ends of each audit's rows. A row may come more than once. */
async function readableRows(damaged: Sql, table: string, order: string[], auditIds: SqlValue[]): Promise<Row[]> {
  const whole = await unlessDamaged(damaged.all<Row>(`SELECT * FROM ${table}`));
  if (whole) return whole;
  const found: Row[][] = [];
  for (const values of [[], ...auditIds.map((id) => [id])]) {
    for (const direction of ['ASC', 'DESC']) {
      const where = values.length > 0 ? 'WHERE auditId = ?' : '';
      const query = `SELECT * FROM ${table} ${where} ORDER BY ${order.map((column) => `"${column}" ${direction}`).join()}`;
      found.push(await rowsBeforeDamage(damaged, query, values));
    }
  }
  return found.flat();
}

/** False if the row refers to one that is not there, or not yet. */
function insertRow(target: Sql, table: string, row: Row): Promise<boolean> {
  const columns = Object.keys(row).map((column) => `"${column}"`);
  return target
    .run(
      `INSERT OR IGNORE INTO ${table} (${columns.join()}) VALUES (${columns.map(() => '?').join()})`,
      ...Object.values(row),
    )
    .then(
      () => true,
      (error: unknown) => (hasCode(error, 'common.errors.gone') ? false : Promise.reject(error)),
    );
}

/** A row whose parent is lost stays behind. */
async function copyReadableRows(damaged: Sql, target: Sql): Promise<void> {
  const auditIds = (await readableRows(damaged, 'audits', ['rowid'], [])).map(({ id }) => id ?? null);
  let waiting: [table: string, row: Row][] = [];
  for (const [table, columns] of await readColumns(target)) {
    const owners = columns.includes('auditId') ? [...new Set(auditIds)] : [];
    const rows = await readableRows(damaged, table, await storageOrder(target, table), owners);
    for (const row of rows) waiting.push([table, row]);
  }
  for (let before = Infinity; waiting.length < before;) {
    const trying = waiting;
    [before, waiting] = [trying.length, []];
    for (const [table, row] of trying) if (!(await insertRow(target, table, row))) waiting.push([table, row]);
  }
}

/**
 * Gives `work` a sound database in memory, with the schema of the damaged one, the rows of `prefill`, and every other
 * row that can still be read.
 */
export async function withSalvaged<Result>(
  damaged: Sql,
  prefill: (sql: Sql) => Promise<void>,
  work: (sound: Connection) => Promise<Result>,
): Promise<Result> {
  const definitions = await damaged.all<{ type: string; sql: string }>(
    `SELECT type, sql FROM sqlite_master WHERE name NOT LIKE 'sqlite!_%' ESCAPE '!' ORDER BY type <> 'table'`,
  );
  const sound = await openEmpty();
  try {
    await sound.script(`PRAGMA user_version = ${SCHEMA_VERSION}; PRAGMA foreign_keys = ON`);
    for (const { type, sql } of definitions) if (type !== 'trigger') await sound.script(sql);
    await prefill(sound);
    await copyReadableRows(damaged, sound);
    // Last, since they would take the copying for changes.
    for (const { type, sql } of definitions) if (type === 'trigger') await sound.script(sql);
    return await work(sound);
  } finally {
    await sound.close();
  }
}
