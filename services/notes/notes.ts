import { limits } from '@/config/limits';
import { AppError } from '@/domain/errors';
import type { NoteRef } from '@/domain/notes/note';
import { autosave, draftValue, flushDrafts } from '@/services/autosave';
import { touchAudit } from '@/services/db/auditRows';
import { read, write } from '@/services/db/database';
import { dropNoteIfEmpty, ensureNote, readNote } from '@/services/db/noteRows';
import { inks, notes } from '@/services/db/tables';
import { newId } from '@/services/device/ids';
import { undoableDeletion, type Undoable } from '@/services/media/mediaFiles';
import { now } from '@/utils/dates';
import { appendLine } from '@/utils/text';

/** Stores nothing yet: a note that is opened and left leaves no trace. */
export const newNote = (auditId: string): NoteRef => ({ id: newId(), auditId, createdAt: now() });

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

export async function deleteNote(note: NoteRef): Promise<Undoable> {
  // A draft that was stored later would bring the note back.
  if (draftValue(noteDraftKey(note)) !== undefined) await flushDrafts();
  const deleted = await write(async (sql) => {
    const stored = await readNote(sql, note);
    await notes.remove(sql, note.id);
    await touchAudit(sql, note.auditId);
    return stored;
  });
  const files = deleted.inks.map(({ file }) => file);
  return undoableDeletion(note.auditId, files, () =>
    write(async (sql) => {
      await ensureNote(sql, note);
      await notes.update(sql, note.id, { text: deleted.text });
      await inks.insert(sql, deleted.inks);
      await touchAudit(sql, note.auditId);
    }),
  );
}
