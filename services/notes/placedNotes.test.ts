import { WHOLE_AUDIT } from '@/domain/audits/slots';
import { answerOf } from '@/domain/audits/workbook';
import { changeAnswer } from '@/services/audits/answers';
import { completeAudit } from '@/services/audits/lifecycle';
import { autosave } from '@/services/autosave';
import { read } from '@/services/db/database';
import { countNotesBySlot, notesOfAudit } from '@/services/db/noteRows';
import { saveInk } from '@/services/ink/inks';
import { readOwnWords } from '@/services/keywords/ownWords';
import { addAudit, freshDevice, rateAll, workbookOf } from '@/tests/support/device';

import { deleteNote, newNote, noteDraftKey, notesAt, placeNote, saveNoteText } from './notes';
import { noteToFinding } from './noteToFinding';

const SLOT = { questionId: '2.2', scope: '' };
const STROKE = [
  { x: 0, y: 0 },
  { x: 40, y: 30 },
];

let auditId;
beforeEach(async () => {
  await freshDevice();
  auditId = await addAudit();
});

const stored = () => read((sql) => notesOfAudit(sql, auditId, 10));
const finding = async () => answerOf(await workbookOf(auditId), '2.2@').finding;

test('a note at a question is a note of the notepad, and neither an answer nor a finding', async () => {
  const note = newNote(auditId, SLOT);
  await saveNoteText(note, 'Ask for the real budget');
  await saveInk({ note }, [STROKE]);
  expect(await stored()).toMatchObject([{ ...SLOT, text: 'Ask for the real budget' }]);
  expect((await read((sql) => countNotesBySlot(sql, auditId))).get('2.2@')).toBe(1);
  expect((await read((sql) => readOwnWords(sql, auditId, 'process'))).notes).toHaveLength(1);
  const { audit, answers, inked } = await workbookOf(auditId);
  expect([audit.state, answers.size, inked.size]).toEqual(['Draft', 0, 0]);
});

test('a note gets a question with the text that is still being stored, and keeps it through an undone deletion', async () => {
  const note = newNote(auditId);
  autosave(noteDraftKey(note), 'Just typed', (text) => saveNoteText(note, text));
  await placeNote(note, SLOT);
  await (await deleteNote(note)).undo();
  expect(await notesAt(auditId, SLOT)).toMatchObject([{ id: note.id, text: 'Just typed' }]);
  await placeNote(note, WHOLE_AUDIT);
  expect(await notesAt(auditId, SLOT)).toEqual([]);
  await expect(placeNote(note, { questionId: '2.2', scope: 'gone' })).rejects.toMatchObject({
    code: 'common.errors.gone',
  });
});

test('a note joins the finding with its ink, and Undo takes out only what it brought', async () => {
  const note = newNote(auditId, SLOT);
  await saveNoteText(note, 'Two engineers short');
  await saveInk({ note }, [STROKE]);
  changeAnswer(auditId, '2.2@', { finding: 'Plan seen' });
  const { undo } = await noteToFinding(note, SLOT);
  expect([await finding(), await stored()]).toEqual(['Plan seen\nTwo engineers short', []]);
  expect([...(await workbookOf(auditId)).inked]).toEqual(['2.2@']);

  changeAnswer(auditId, '2.2@', { finding: 'Plan seen\nTwo engineers short\nTyped later' });
  await undo();
  expect(await finding()).toBe('Plan seen\nTyped later');
  expect(await stored()).toMatchObject([{ ...SLOT, text: 'Two engineers short', inks: [{ questionId: null }] }]);
  expect((await workbookOf(auditId)).inked.size).toBe(0);
});

test('a note stays as it is where the finding cannot take it', async () => {
  const note = newNote(auditId, SLOT);
  await saveNoteText(note, 'x'.repeat(15_000));
  changeAnswer(auditId, '2.2@', { finding: 'y'.repeat(15_000) });
  await expect(noteToFinding(note, SLOT)).rejects.toMatchObject({ code: 'common.errors.textTooLong' });
  await rateAll(auditId);
  await completeAudit(auditId);
  await expect(noteToFinding(note, SLOT)).rejects.toMatchObject({ code: 'audits.errors.completed' });
  expect(await stored()).toHaveLength(1);
});
