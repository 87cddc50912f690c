import { completeAudit, deleteAudit } from '@/services/audits/lifecycle';
import { autosave, flushDrafts } from '@/services/autosave';
import { read } from '@/services/db/database';
import { notesOfAudit } from '@/services/db/noteRows';
import { fileStore } from '@/services/device/fileStore';
import { deleteInk, saveInk, transcribeInk } from '@/services/ink/inks';
import { disk } from '@/tests/standIns/disk';
import { addAudit, freshDevice, rateAll, restartApp, workbookOf } from '@/tests/support/device';
import { handwritten } from '@/tests/support/handwriting';

import { appendToNote, deleteNote, newNote, noteDraftKey, saveNoteText } from './notes';

const GAP = handwritten('Gap');

let auditId, note;
const list = (limit = -1) => read((sql) => notesOfAudit(sql, auditId, limit));
const texts = async (limit) => (await list(limit)).map(({ text }) => text);
const type = (text) => autosave(noteDraftKey(note), text, (typed) => saveNoteText(note, typed));

beforeEach(async () => {
  await freshDevice();
  auditId = await addAudit();
  note = newNote(auditId);
});

test('notes are listed newest first, and keep their time and place when edited', async () => {
  await saveNoteText(note, 'First');
  await saveNoteText(newNote(auditId), 'Second');
  await saveNoteText(newNote(await addAudit()), 'Elsewhere');
  await saveNoteText(note, 'First, edited');
  await restartApp();
  expect(await texts()).toEqual(['Second', 'First, edited']);
  expect(await texts(1)).toEqual(['Second']);
  expect((await list())[1].createdAt).toBe(note.createdAt);
});

test('a note with neither text nor ink is not kept', async () => {
  await saveNoteText(note, 'Typed');
  await saveNoteText(note, ' ');
  expect(await list()).toEqual([]);

  const ink = await saveInk({ note }, GAP);
  await saveNoteText(note, '');
  expect(await list()).toEqual([{ ...note, text: '', inks: [ink] }]);
  const deletion = await deleteInk({ note }, ink);
  expect(await list()).toEqual([]);
  await deletion.undo();
  expect(await list()).toEqual([{ ...note, text: '', inks: [ink] }]);
});

test('handwriting is appended to a note, also on a completed audit, and is no finding', async () => {
  await rateAll(auditId);
  await completeAudit(auditId);
  type('Press 4');
  await transcribeInk({ note }, await saveInk({ note }, GAP), 'en');
  await flushDrafts();
  expect(await texts()).toEqual(['Press 4\nGap']);
  expect((await workbookOf(auditId)).inked.size).toBe(0);
});

test('a full note refuses more, and a full disk loses nothing', async () => {
  disk.full = true;
  type('x'.repeat(19_998));
  await expect(appendToNote(note, 'Gap')).rejects.toMatchObject({ code: 'common.errors.textTooLong' });
  await expect(flushDrafts()).rejects.toMatchObject({ code: 'common.errors.storageFull' });
  disk.full = false;
  await flushDrafts();
  expect(await texts()).toEqual(['x'.repeat(19_998)]);
});

test('a deleted note comes back whole, or goes with its files', async () => {
  const ink = await saveInk({ note }, GAP);
  type('Typed last');
  await (await deleteNote(note)).undo();
  expect(await list()).toEqual([{ ...note, text: 'Typed last', inks: [ink] }]);
  await (await deleteNote(note)).settle();
  await flushDrafts();
  expect([await list(), await fileStore.list()]).toEqual([[], []]);
});

test('a draft for a deleted audit is dropped', async () => {
  await saveInk({ note }, GAP);
  await deleteAudit(auditId);
  type('Too late');
  await flushDrafts();
  expect([await list(), await fileStore.list()]).toEqual([[], []]);
});
