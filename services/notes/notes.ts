import { limits } from '@/config/limits';
import { WHOLE_AUDIT, type Placement } from '@/domain/audits/slots';
import { AppError } from '@/domain/errors';
import type { Note, NoteRef } from '@/domain/notes/note';
import { autosave, draftValue, flushDrafts } from '@/services/autosave';
import { hasPlace, touchAudit } from '@/services/db/auditRows';
import { read, write } from '@/services/db/database';
import { dropNoteIfEmpty, ensureNote, readNote } from '@/services/db/noteRows';
import { inks, notes } from '@/services/db/tables';
import { newId } from '@/services/device/ids';
import { undoableDeletion, type Undoable } from '@/services/media/mediaFiles';
import { now } from '@/utils/dates';
import { appendLine } from '@/utils/text';

/** Stores nothing yet: a note that is opened and left leaves no trace. */
export function newNote(auditId: string, { questionId, scope }: Placement = WHOLE_AUDIT): NoteRef {
  return { id: newId(), auditId, createdAt: now(), questionId, scope };
}

/** Oldest first. */
export function notesAt(auditId: string, { questionId, scope }: Placement): Promise<Note[]> {
  const atPlace = 'WHERE auditId = ? AND questionId = ? AND scope = ? ORDER BY createdAt, rowid';
  return read((sql) => notes.select(sql, atPlace, auditId, questionId, scope));
}

export const noteDraftKey = ({ id }: NoteRef): string => `note:${id}`;

export function saveNoteText(note: NoteRef, text: string): Promise<void> {
  return write(async (sql) => {
    await ensureNote(sql, note);
    await notes.update(sql, note.id, { text });
    await dropNoteIfEmpty(sql, note);
    await touchAudit(sql, note.auditId);
  });
}

export async function appendToNote(note: NoteRef, addition: string): Promise<void> {
  const key = noteDraftKey(note);
  const stored = await read((sql) => readNote(sql, note));
  const text = appendLine(draftValue<string>(key) ?? stored.text, addition);
  if (text.length > limits.textLength) throw new AppError('common.errors.textTooLong');
  autosave(key, text, (latest) => saveNoteText(note, latest));
}

/** Text that was stored later would bring a deleted note back, or miss its new place. */
async function storeTypedText(note: NoteRef): Promise<void> {
  if (draftValue(noteDraftKey(note)) !== undefined) await flushDrafts();
}

/** Gives a note a question, or takes it away. A note with no content has no row to change. */
export async function placeNote(note: NoteRef, { questionId, scope }: Placement): Promise<void> {
  await storeTypedText(note);
  await write(async (sql) => {
    if (!(await hasPlace(sql, note.auditId, { questionId, scope }))) throw new AppError('common.errors.gone');
    if (!(await notes.find(sql, note.id))) return;
    await notes.update(sql, note.id, { questionId, scope });
    await touchAudit(sql, note.auditId);
  });
}

export async function deleteNote(note: NoteRef): Promise<Undoable> {
  await storeTypedText(note);
  const deleted = await write(async (sql) => {
    const stored = await readNote(sql, note);
    await notes.remove(sql, note.id);
    await touchAudit(sql, note.auditId);
    return stored;
  });
  const files = deleted.inks.map(({ file }) => file);
  return undoableDeletion(note.auditId, files, () =>
    write(async (sql) => {
      await ensureNote(sql, deleted);
      await notes.update(sql, note.id, { text: deleted.text });
      await inks.insert(sql, deleted.inks);
      await touchAudit(sql, note.auditId);
    }),
  );
}
