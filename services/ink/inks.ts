import { assertEditable } from '@/domain/audits/audit';
import { slotKey, slotRef, WHOLE_AUDIT, type SlotRef } from '@/domain/audits/slots';
import { answerOf } from '@/domain/audits/workbook';
import type { Stroke } from '@/domain/drawing/stroke';
import { AppError } from '@/domain/errors';
import type { Ink } from '@/domain/ink/ink';
import type { NoteRef } from '@/domain/notes/note';
import { changeAnswer, liveWorkbook } from '@/services/audits/answers';
import { flushDrafts } from '@/services/autosave';
import { requireWorkbook, touchAudit } from '@/services/db/auditRows';
import { read, write } from '@/services/db/database';
import { dropNoteIfEmpty, ensureNote } from '@/services/db/noteRows';
import type { Sql } from '@/services/db/sql';
import { audits, inks } from '@/services/db/tables';
import { fileStore } from '@/services/device/fileStore';
import { newId } from '@/services/device/ids';
import { recognise } from '@/services/device/recogniser';
import { undoableDeletion, type Undoable } from '@/services/media/mediaFiles';
import { appendToNote } from '@/services/notes/notes';
import type { Language } from '@/types/language';
import { now } from '@/utils/dates';
import { appendLine, joinFilled } from '@/utils/text';

import { withInkImage } from './inkImage';
import { mayRecognise } from './recognitionConsent';

/** What handwriting is for: a slot's finding, or a note. */
export type InkTarget = { auditId: string; slot: SlotRef } | { note: NoteRef };

/** A finding's ink is part of the answer, and so is read-only on a completed audit. A note's is not. */
async function prepare(sql: Sql, target: InkTarget): Promise<void> {
  if ('note' in target) return ensureNote(sql, target.note);
  const { audit, slotByKey } = await requireWorkbook(sql, target.auditId);
  assertEditable(audit);
  if (!slotByKey.has(slotKey(target.slot))) throw new AppError('common.errors.gone');
  if (audit.state === 'Draft') await audits.update(sql, audit.id, { state: 'InProgress' });
}

function insertInk(target: InkTarget, ink: Ink): Promise<Ink> {
  return write(async (sql) => {
    await prepare(sql, target);
    await inks.insert(sql, ink);
    await touchAudit(sql, ink.auditId);
    return ink;
  });
}

export function saveInk(target: InkTarget, strokes: readonly Stroke[]): Promise<Ink> {
  const place =
    'note' in target
      ? { auditId: target.note.auditId, ...WHOLE_AUDIT, noteId: target.note.id }
      : { auditId: target.auditId, ...slotRef(target.slot), noteId: null };
  return withInkImage(strokes, (image) => insertInk(target, { id: newId(), ...place, ...image, createdAt: now() }));
}

export async function deleteInk(target: InkTarget, ink: Ink): Promise<Undoable> {
  await write(async (sql) => {
    await inks.get(sql, ink.id);
    await prepare(sql, target);
    await inks.remove(sql, ink.id);
    if ('note' in target) await dropNoteIfEmpty(sql, target.note);
    await touchAudit(sql, ink.auditId);
  });
  return undoableDeletion(ink.auditId, [ink.file], () => insertInk(target, ink));
}

async function appendToFinding(auditId: string, key: string, addition: string): Promise<void> {
  // An open audit knows what was typed up to this instant; the database only what has been stored.
  const shown = liveWorkbook(auditId).get().value;
  if (!shown) await flushDrafts();
  const workbook = shown ?? (await read((sql) => requireWorkbook(sql, auditId)));
  changeAnswer(auditId, key, { finding: appendLine(answerOf(workbook, key).finding, addition) });
}

/** Reads a saved ink and appends its text to the target's. Tells whether there was any. */
export async function transcribeInk(target: InkTarget, ink: Ink, language: Language): Promise<boolean> {
  if (!(await mayRecognise())) throw new AppError('ink.errors.notAgreed');
  const lines = (await recognise(await fileStore.uri(ink.file), language)).split('\n');
  const text = joinFilled(lines, '\n').trim();
  // The engines read a sketch as signs such as "©".
  if (!/[\p{L}\d]/u.test(text)) return false;
  await ('note' in target ? appendToNote(target.note, text) : appendToFinding(ink.auditId, slotKey(ink), text));
  return true;
}
