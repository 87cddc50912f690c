import { slotKey } from '@/domain/audits/slots';
import type { Ink } from '@/domain/ink/ink';
import type { Signature } from '@/domain/ink/signature';
import type { InkedNote, Note, NoteRef } from '@/domain/notes/note';
import { groupBy } from '@/utils/collections';
import { isBlank } from '@/utils/text';

import type { Sql } from './sql';
import { audits, inks, notes, signatures } from './tables';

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

/** A note that is not stored is an empty one. */
export async function readNote(sql: Sql, { id, auditId, createdAt }: NoteRef): Promise<InkedNote> {
  const [note] = await withInks(sql, [(await notes.find(sql, id)) ?? { id, auditId, createdAt, text: '' }]);
  return note!;
}

/** Makes sure that the note has a row, for its ink to belong to. */
export async function ensureNote(sql: Sql, { id, auditId, createdAt }: NoteRef): Promise<void> {
  await audits.get(sql, auditId);
  if (!(await notes.find(sql, id))) await notes.insert(sql, { id, auditId, createdAt, text: '' });
}

export async function dropNoteIfEmpty(sql: Sql, note: NoteRef): Promise<void> {
  const stored = await readNote(sql, note);
  if (isBlank(stored.text) && stored.inks.length === 0) await notes.remove(sql, note.id);
}

/** The handwriting of an audit's findings, by slot key. */
export const inksBySlot = async (sql: Sql, auditId: string): Promise<Map<string, Ink[]>> =>
  groupBy(await inks.select(sql, `WHERE auditId = ? AND noteId IS NULL ${OLDEST_FIRST}`, auditId), slotKey);

export const signaturesOfAudit = (sql: Sql, auditId: string): Promise<Signature[]> =>
  signatures.select(sql, 'WHERE auditId = ?', auditId);
