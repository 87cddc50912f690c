import { holdsEntries } from '@/domain/audits/answer';
import type { LostItems } from '@/domain/audits/loss';
import { WHOLE_AUDIT, type Slot } from '@/domain/audits/slots';
import { answerOf, type Workbook } from '@/domain/audits/workbook';
import type { Sql } from '@/services/db/sql';
import { isFileColumn, readColumns } from '@/services/db/structure';
import { nextPosition } from '@/services/photos/arrange';

const PLACE = ['auditId', 'questionId', 'scope'];
const AT_SLOTS = `WHERE auditId = ? AND questionId || '@' || scope IN (SELECT value FROM json_each(?))`;

/** These have a place, but hold none of the auditor's work there. */
const UNTOUCHED = ['earlierAnswers'];
/** An ink does without a question only where it belongs to a note. */
const NEEDS_ITS_QUESTION = ['inks'];

interface PlacedTable {
  table: string;
  /** Whether its rows can stay with the audit as a whole. */
  stays: boolean;
  fileColumns: string[];
}

/** Every table whose rows can belong to a slot, as the database itself lists them. */
export async function placedTables(sql: Sql): Promise<PlacedTable[]> {
  const found: PlacedTable[] = [];
  for (const [table, columns] of await readColumns(sql)) {
    if (UNTOUCHED.includes(table) || !PLACE.every((column) => columns.includes(column))) continue;
    const optional = await sql.first(
      `SELECT 1 FROM pragma_table_info(?) WHERE name = 'questionId' AND NOT "notnull"`,
      table,
    );
    const stays = optional !== null && !NEEDS_ITS_QUESTION.includes(table);
    found.push({ table, stays, fileColumns: columns.filter(isFileColumn) });
  }
  return found;
}

const keysOf = (slots: Slot[]): string => JSON.stringify(slots.map(({ key }) => key));

/** What `vacate` would delete and move, by table. */
export async function countAt(sql: Sql, workbook: Workbook, slots: Slot[]): Promise<LostItems> {
  const given = slots.map(({ key }) => answerOf(workbook, key));
  // A row of answers can be blank again, or hold only a bookmark.
  const deleted = {
    answers: given.filter(holdsEntries).length,
    bookmarks: given.filter(({ flagged }) => flagged).length,
  };
  const counts: LostItems = { deleted, kept: {} };
  for (const { table, stays } of await placedTables(sql)) {
    const rows = await sql.all(`SELECT 1 FROM ${table} ${AT_SLOTS}`, workbook.audit.id, keysOf(slots));
    counts[stays ? 'kept' : 'deleted'][table] ??= rows.length;
  }
  const some = (all: Record<string, number>) =>
    Object.fromEntries(Object.entries(all).filter(([, count]) => count > 0));
  return { deleted: some(counts.deleted), kept: some(counts.kept) };
}

/** Takes everything off these slots. Returns the files to discard. */
export async function vacate(sql: Sql, auditId: string, slots: Slot[]): Promise<string[]> {
  if (slots.length === 0) return [];
  const values = [auditId, keysOf(slots)];
  // A photo without a question is printed only once the user has ticked it.
  const end = await nextPosition(sql, { auditId, ...WHOLE_AUDIT });
  await sql.run(`UPDATE photos SET inReport = 0, position = ? + rowid ${AT_SLOTS}`, end, ...values);
  const files: string[] = [];
  for (const { table, stays, fileColumns } of await placedTables(sql)) {
    if (stays) {
      await sql.run(`UPDATE ${table} SET questionId = NULL, scope = '' ${AT_SLOTS}`, ...values);
      continue;
    }
    for (const column of fileColumns) {
      const rows = await sql.all<{ file: string }>(`SELECT ${column} AS file FROM ${table} ${AT_SLOTS}`, ...values);
      files.push(...rows.map(({ file }) => file).filter(Boolean));
    }
    await sql.run(`DELETE FROM ${table} ${AT_SLOTS}`, ...values);
  }
  return files;
}
