import type { Sql } from './sql';

export type Tables = ReadonlySet<string>;

export const ALL_TABLES = '*';

const named = (statement: string, pattern: RegExp): string[] =>
  [...statement.matchAll(pattern)].map((match) => match[1] as string);

/** A view stands for tables that its name does not tell. */
export const tablesRead = (statement: string): string[] =>
  named(statement, /\b(?:FROM|JOIN)\s+(\w+)/g).map((name) => (name === 'mediaFiles' ? ALL_TABLES : name));

/** A delete can cascade to tables that it does not name. */
export const tablesWritten = (statement: string): string[] =>
  /^\s*DELETE\b/.test(statement) ? [ALL_TABLES] : named(statement, /\b(?:INTO|UPDATE)\s+(\w+)/g);

export function overlap(a: Tables, b: Tables): boolean {
  if (a.size === 0 || b.size === 0) return false;
  return a.has(ALL_TABLES) || b.has(ALL_TABLES) || [...a].some((table) => b.has(table));
}

/** The same `sql`, noting in `into` the tables that its statements name. Keywords must be in capitals. */
export function watching(sql: Sql, tablesOf: (statement: string) => string[], into: Set<string>): Sql {
  const noted = (statement: string): string => {
    for (const table of tablesOf(statement)) into.add(table);
    return statement;
  };
  return {
    all: (statement, ...values) => sql.all(noted(statement), ...values),
    first: (statement, ...values) => sql.first(noted(statement), ...values),
    run: (statement, ...values) => sql.run(noted(statement), ...values),
    script: (statements) => sql.script(noted(statements)),
  };
}
