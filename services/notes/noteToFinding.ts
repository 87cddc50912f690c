import { slotKey, slotRef, WHOLE_AUDIT, type Placement, type SlotRef } from '@/domain/audits/slots';
import { answerOf } from '@/domain/audits/workbook';
import { AppError } from '@/domain/errors';
import type { InkedNote, NoteRef } from '@/domain/notes/note';
import { storeAnswers } from '@/services/audits/answers';
import { flushDrafts } from '@/services/autosave';
import { requireWorkbook } from '@/services/db/auditRows';
import { write } from '@/services/db/database';
import { dropNoteIfEmpty, ensureNote, readNote } from '@/services/db/noteRows';
import type { Sql } from '@/services/db/sql';
import { inks, notes } from '@/services/db/tables';
import type { Undoable } from '@/services/media/mediaFiles';
import { appendLine } from '@/utils/text';

async function editFinding(sql: Sql, auditId: string, slot: SlotRef, edit: (text: string) => string): Promise<void> {
  const workbook = await requireWorkbook(sql, auditId);
  const key = slotKey(slot);
  if (!workbook.slotByKey.has(key)) throw new AppError('common.errors.gone');
  await storeAnswers(sql, workbook, new Map([[key, { finding: edit(answerOf(workbook, key).finding) }]]));
}

async function moveInks(sql: Sql, note: InkedNote, to: Placement & { noteId: string | null }): Promise<void> {
  for (const { id } of note.inks) if (await inks.find(sql, id)) await inks.update(sql, id, to);
}

function withoutLast(text: string, part: string): string {
  const at = part ? text.lastIndexOf(part) : -1;
  return at < 0 ? text : appendLine(text.slice(0, at), text.slice(at + part.length).trimStart());
}

/** Moves a note's text and handwriting into a finding, and so into the report. Undo makes them private again. */
export async function noteToFinding(ref: NoteRef, slot: SlotRef): Promise<Undoable> {
  await flushDrafts();
  const note = await write(async (sql) => {
    const stored = await readNote(sql, ref);
    await editFinding(sql, ref.auditId, slot, (finding) => appendLine(finding, stored.text.trim()));
    await moveInks(sql, stored, { ...slotRef(slot), noteId: null });
    await notes.remove(sql, ref.id);
    return stored;
  });
  return {
    async undo() {
      await flushDrafts();
      await write(async (sql) => {
        await editFinding(sql, ref.auditId, slot, (finding) => withoutLast(finding, note.text.trim()));
        await ensureNote(sql, note);
        await notes.update(sql, note.id, { text: note.text });
        await moveInks(sql, note, { ...WHOLE_AUDIT, noteId: note.id });
        await dropNoteIfEmpty(sql, note);
      });
    },
  };
}
