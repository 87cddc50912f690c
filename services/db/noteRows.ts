import { slotKey, WHOLE_AUDIT, type Placement } from '@/domain/audits/slots';
import type { Ink } from '@/domain/ink/ink';
import type { InkedNote, Note, NoteRef } from '@/domain/notes/note';
import { groupBy } from '@/utils/collections';
import { isBlank } from '@/utils/text';

import { hasPlace } from './auditRows';
import type { Sql } from './sql';
import { audits, inks, notes } from './tables';

const OLDEST_FIRST = 'ORDER BY createdAt, rowid';

async function withInks(sql: Sql, rows: Note[]): Promise<InkedNote[]> {
  const ids = JSON.stringify(rows.map(({ id }) => id));
  const found = await inks.select(sql, `WHERE noteId IN (SELECT value FROM json_each(?)) ${OLDEST_FIRST}`, ids);
  const byNote = groupBy(found, ({ noteId }) => noteId);
  return rows.map((note) => ({ ...note, inks: byNote.get(note.id) ?? [] }));
}

/** Newest first. */
export const notesOfAudit = async (sql: Sql, auditId: string, limit: number): Promise<InkedNote[]> =>
  withInks(
    sql,
    await notes.select(sql, 'WHERE auditId = ? ORDER BY createdAt DESC, rowid DESC LIMIT ?', auditId, limit),
  );

/** By slot key. */
export async function countNotesBySlot(sql: Sql, auditId: string): Promise<Map<string, number>> {
  const rows = await sql.all<Placement & { count: number }>(
    'SELECT questionId, scope, count(*) AS count FROM notes WHERE auditId = ? GROUP BY questionId, scope',
    auditId,
  );
  return new Map(rows.map((row) => [slotKey(row), row.count]));
}

function emptyNote(note: NoteRef): Note {
  const { id, auditId, createdAt, questionId, scope } = { ...WHOLE_AUDIT, ...note };
  return { id, auditId, createdAt, questionId, scope, text: '' };
}

/** A note that is not stored is an empty one. */
export async function readNote(sql: Sql, note: NoteRef): Promise<InkedNote> {
  const [read] = await withInks(sql, [(await notes.find(sql, note.id)) ?? emptyNote(note)]);
  return read!;
}

/** Makes sure that the note has a row, for its text or ink. If its question is no longer asked, it has none. */
export async function ensureNote(sql: Sql, note: NoteRef): Promise<void> {
  await audits.get(sql, note.auditId);
  if (await notes.find(sql, note.id)) return;
  const empty = emptyNote(note);
  await notes.insert(sql, (await hasPlace(sql, note.auditId, empty)) ? empty : { ...empty, ...WHOLE_AUDIT });
}

export async function dropNoteIfEmpty(sql: Sql, note: NoteRef): Promise<void> {
  const stored = await readNote(sql, note);
  if (isBlank(stored.text) && stored.inks.length === 0) await notes.remove(sql, note.id);
}

/** The handwriting of an audit's findings, by slot key. */
export const inksBySlot = async (sql: Sql, auditId: string): Promise<Map<string, Ink[]>> =>
  groupBy(await inks.select(sql, `WHERE auditId = ? AND noteId IS NULL ${OLDEST_FIRST}`, auditId), slotKey);
