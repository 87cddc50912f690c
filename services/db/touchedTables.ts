import type { Connection, Sql } from './sql';

/** The text of each statement, with its number of parameters. */
export type Statements = Map<string, number>;

/** Stands for what SQLite cannot explain, such as a script or a restore. It may have touched any table. */
export const ANY_STATEMENT = '';

/** The same `sql`, noting its statements in `into`. */
export function recording(sql: Sql, into: Statements): Sql {
  function noted(text: string, values: unknown[] = []): string {
    into.set(text, values.length);
    return text;
  }
  return {
    all: (text, ...values) => sql.all(noted(text, values), ...values),
    first: (text, ...values) => sql.first(noted(text, values), ...values),
    run: (text, ...values) => sql.run(noted(text, values), ...values),
    script(statements) {
      noted(ANY_STATEMENT);
      return sql.script(statements);
    },
  };
}

type Access = Record<'read' | 'written', string[]>;

/** The schema does not change while the app runs, so each statement is explained once. */
const explained = new Map<string, Access>();

/** A statement's program includes its views, triggers and cascades, and names a table or index by its first page. */
async function explain(sql: Connection, text: string, parameters: number): Promise<Access> {
  const trees = await sql.all<{ page: number; owner: string }>(
    'SELECT rootpage AS page, tbl_name AS owner FROM sqlite_master WHERE rootpage > 0',
  );
  const program = await sql.explain(text, parameters);
  function tablesOf(...opcodes: string[]): string[] {
    const steps = program.filter(({ opcode }) => opcodes.includes(opcode));
    const pages = new Set(steps.map(({ opcode, p1, p2 }) => (opcode === 'Clear' ? p1 : p2)));
    return trees.filter(({ page }) => pages.has(page)).map(({ owner }) => owner);
  }
  return { read: tablesOf('OpenRead', 'ReopenIdx'), written: tablesOf('OpenWrite', 'Clear') };
}

async function tables(sql: Connection, statements: Statements, access: keyof Access): Promise<string[]> {
  const found: string[] = [];
  for (const [text, parameters] of statements) {
    if (!explained.has(text)) explained.set(text, await explain(sql, text, parameters));
    found.push(...explained.get(text)![access]);
  }
  return found;
}

/** Whether `writes` can change a table that `reads` look at. */
export async function affects(sql: Connection, writes: Statements, reads: Statements): Promise<boolean> {
  if (writes.has(ANY_STATEMENT) || reads.has(ANY_STATEMENT)) return true;
  const wanted = new Set(await tables(sql, reads, 'read'));
  // One by one, since the first that matches spares explaining the rest.
  for (const statement of writes) {
    if ((await tables(sql, new Map([statement]), 'written')).some((table) => wanted.has(table))) return true;
  }
  return false;
}
