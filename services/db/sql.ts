import type { SQLiteDatabase, SQLiteExecuteAsyncResult, SQLiteStatement } from 'expo-sqlite';

import { toAppError } from '@/domain/errors';
import { ignoreFailure } from '@/utils/promises';

export type SqlValue = string | number | null;

export interface Sql {
  all<Row>(statement: string, ...values: SqlValue[]): Promise<Row[]>;
  first<Row>(statement: string, ...values: SqlValue[]): Promise<Row | null>;
  /** Returns the number of rows changed. */
  run(statement: string, ...values: SqlValue[]): Promise<number>;
  /** Several statements without parameters. */
  script(statements: string): Promise<void>;
}

/** A step of the program that SQLite compiles for a statement. See https://sqlite.org/opcode.html. */
export interface Instruction {
  opcode: string;
  p1: number;
  p2: number;
}

export interface Connection extends Sql {
  readonly database: SQLiteDatabase;
  explain(statement: string, parameters: number): Promise<Instruction[]>;
  close(): Promise<void>;
}

/** Statements stay prepared, so their text must never contain data. */
export function connect(database: SQLiteDatabase): Connection {
  const prepared = new Map<string, SQLiteStatement>();

  // Finalising repeats the statement's last error, and in the browser hides its cause.
  const discard = (statement: SQLiteStatement): Promise<void> => ignoreFailure(statement.finalizeAsync());

  async function execute<Row, Result>(
    text: string,
    values: SqlValue[],
    take: (result: SQLiteExecuteAsyncResult<Row>) => Result | Promise<Result>,
  ): Promise<Result> {
    const statement = prepared.get(text) ?? (await database.prepareAsync(text));
    prepared.set(text, statement);
    try {
      return await take(await statement.executeAsync<Row>(values));
    } catch (error) {
      prepared.delete(text);
      await discard(statement);
      throw toAppError(error);
    }
  }

  const all = <Row>(text: string, ...values: SqlValue[]): Promise<Row[]> =>
    execute<Row, Row[]>(text, values, (result) => result.getAllAsync());

  return {
    database,
    all,
    first: async <Row>(text: string, ...values: SqlValue[]) => (await all<Row>(text, ...values))[0] ?? null,
    run: (text, ...values) => execute(text, values, (result) => result.changes),
    script: (statements) => database.execAsync(statements).catch((error) => Promise.reject(toAppError(error))),
    async explain(text, parameters) {
      const statement = await database.prepareAsync(`EXPLAIN ${text}`);
      try {
        return await (await statement.executeAsync<Instruction>(Array<null>(parameters).fill(null))).getAllAsync();
      } finally {
        // An explained write counts as running until it is finalised, and would block every commit.
        await discard(statement);
      }
    },
    async close() {
      for (const statement of prepared.values()) await discard(statement);
      prepared.clear();
      await database.closeAsync();
    },
  };
}

export async function inTransaction<Result>(sql: Sql, work: () => Promise<Result>): Promise<Result> {
  await sql.script('BEGIN IMMEDIATE');
  try {
    const result = await work();
    await sql.script('COMMIT');
    return result;
  } catch (error) {
    // On a full disk SQLite has rolled back by itself, and this error would hide the cause.
    await ignoreFailure(sql.script('ROLLBACK'));
    throw error;
  }
}
