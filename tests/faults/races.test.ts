import { existsSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

import { translator } from '@/config/texts';
import { rate } from '@/domain/audits/answer';
import { WHOLE_AUDIT } from '@/domain/audits/slots';
import { changeAnswer } from '@/services/audits/answers';
import { updateHead } from '@/services/audits/editHead';
import { completeAudit, deleteAudit, reopenAudit } from '@/services/audits/lifecycle';
import { startNextMilestone } from '@/services/audits/milestones';
import { autosave } from '@/services/autosave';
import { closeDatabase, DATABASE_NAME } from '@/services/db/database';
import { unlinkDocument } from '@/services/documents/links';
import { deleteDocuments } from '@/services/documents/manageDocuments';
import { isKeptForUndo, saveEdits } from '@/services/editor/saveEdits';
import { dropOldExportCopies, noteExportCopy } from '@/services/media/exportCopies';
import { captionDraftKey, deletePhotos, movePhotos, setCaption } from '@/services/photos/arrange';
import { takeIn } from '@/services/photos/shots';
import { deletePoint } from '@/services/points/deletePoint';
import { addPoint } from '@/services/points/points';
import { csvFile, loadReport } from '@/services/report/exportReport';

import { disk } from '../standIns/disk';
import { fileStore } from '../standIns/fileStore';
import { incomingFile } from '../standIns/picker';
import { backupBytes, importFrom, packageBytes, restoreFrom, storedState } from '../support/archives';
import { AWKWARD_TEXTS } from '../support/awkward';
import { addAudit, freshDevice, rateAll, restartApp, workbookOf } from '../support/device';
import { addDocuments, documentNamed, textsIn } from '../support/documents';
import { editsWith, mark } from '../support/marks';
import { addTestPhoto, photosOf, plainPicture } from '../support/photos';
import { workIn } from '../support/zips';

const SLOT = { questionId: '3.1', scope: 'process' };

let auditId;

beforeEach(async () => {
  await freshDevice();
  auditId = await addAudit({ kind: 'development' });
});

afterEach(() => jest.restoreAllMocks());

/** Does each piece of work at the next step that matches its pattern, one after the other. */
function interject(...plan) {
  disk.beforeStep = (step) => plan[0]?.[0].test(step) && plan.shift()[1]();
}

describe('after a track has been dropped', () => {
  const dropTrack = async () => updateHead(auditId, { ...(await workbookOf(auditId)).audit, tracks: ['product'] });

  test('photos that come back or arrive late belong to the audit, unticked', async () => {
    const [deleted, moved] = [await addTestPhoto(auditId, SLOT), await addTestPhoto(auditId, SLOT)];
    const toasts = [
      await deletePhotos(auditId, [deleted.id]),
      await movePhotos(auditId, [moved.id], { ...SLOT, scope: 'product' }),
    ];
    await dropTrack();
    await addTestPhoto(auditId, SLOT);
    for (const { undo } of toasts) await undo();
    expect(await photosOf(auditId)).toMatchObject(
      [0, 1, 2].map((position) => ({ ...WHOLE_AUDIT, position, inReport: false })),
    );
  });

  test('a point comes back to the audit, and a document without its citation', async () => {
    await addPoint(auditId, SLOT, { description: 'Repair the gauge', owner: '', dueDate: null, status: 'Open' });
    await addDocuments(auditId, { 'a.txt': 'A', 'b.txt': 'B' }, { slot: SLOT });
    const toasts = [
      await deletePoint(storedState().rows.openPoints[0].id),
      await deleteDocuments([(await documentNamed(auditId, 'a.txt')).id]),
      await unlinkDocument(auditId, SLOT, (await documentNamed(auditId, 'b.txt')).id),
    ];
    await dropTrack();
    for (const { undo } of toasts) await undo();
    expect(storedState().rows).toMatchObject({ shownPoints: [WHOLE_AUDIT], documentLinks: [] });
    expect(await textsIn(auditId)).toEqual({ 'a.txt': 'A', 'b.txt': 'B' });
  });
});

test('Undo brings back the general documents, although an audit with others has been deleted', async () => {
  await addDocuments(auditId, { 'own.txt': 'Own' });
  await addDocuments(null, { 'general.txt': 'General' });
  const { undo } = await deleteDocuments(storedState().rows.documents.map(({ id }) => id));
  await deleteAudit(auditId);
  await undo();
  expect(await textsIn(null)).toEqual({ 'general.txt': 'General' });
  expect(await fileStore.list()).toHaveLength(1);
});

test('a photo comes back with the caption that was typed just before it was deleted', async () => {
  const { id } = await addTestPhoto(auditId);
  autosave(captionDraftKey(id), 'Burr', (text) => setCaption(auditId, id, text));
  await (await deletePhotos(auditId, [id])).undo();
  expect(await photosOf(auditId)).toMatchObject([{ caption: 'Burr' }]);
});

describe('scores that are tapped while the last shots are awaited', () => {
  beforeEach(async () => {
    await rateAll(auditId);
    interject(
      [/FROM shots/, () => changeAnswer(auditId, '2.1@', rate(8))],
      [/INTO answers/, () => changeAnswer(auditId, '2.2@', rate(8))],
    );
  });

  // 326 of 330 points.
  test('count in Complete', async () => {
    expect(await completeAudit(auditId)).toEqual([]);
    expect(storedState().rows.audits).toMatchObject([{ state: 'Completed', percent: 98.8 }]);
  });

  test('count in the report', async () => {
    expect((await loadReport(auditId, 'en')).mail.body).toContain('98.8');
  });
});

test('an audit that is imported while its files are still being removed keeps them', async () => {
  await addTestPhoto(auditId);
  const [bytes, { files }] = [await packageBytes(auditId), storedState()];
  const { remove } = fileStore;
  jest.spyOn(fileStore, 'remove').mockImplementation(async (name) => {
    await new Promise((resolve) => setTimeout(resolve, 500));
    await remove(name);
  });
  await Promise.all([deleteAudit(auditId), importFrom(bytes)]);
  expect(storedState().files).toEqual(files);
});

test('a milestone that was corrected on another device is what the next one compares with', async () => {
  await rateAll(auditId, () => 8);
  await completeAudit(auditId);
  const corrected = await packageBytes(auditId);
  await reopenAudit(auditId);
  await rateAll(auditId);
  await completeAudit(auditId);
  const next = await startNextMilestone(auditId, translator('en'));
  await importFrom(corrected, 'replace');
  const { audit, earlier } = await workbookOf(next);
  expect([audit.history, earlier.get('2.1@')]).toMatchObject([[{ percent: 80, grade: 'B' }], { rating: 8 }]);
});

test('a stuck shot neither blocks a backup nor keeps a newer one out of it', async () => {
  const destination = { auditId, ...SLOT };
  await takeIn(destination, [await incomingFile('', 'not a picture')]);
  const arriving = takeIn(destination, [await incomingFile('', await plainPicture())]);
  const { rows } = await workIn(await backupBytes());
  await arriving;
  expect([rows.shots.length, rows.photos.length]).toEqual([1, 1]);
});

test('every black-out after a restore warns that its Undo would bring the picture back', async () => {
  await addTestPhoto(auditId);
  await restoreFrom(await backupBytes());
  const later = await addTestPhoto(auditId);
  await saveEdits((await photosOf(auditId))[0].id, editsWith(mark('blackout', [5, 5, 50, 50])));
  expect(await isKeptForUndo((await photosOf(auditId))[0])).toBe(true);
  expect(await isKeptForUndo(later)).toBe(false);
});

test('files beside a new database are spared, even if the first start fails half-way', async () => {
  await addTestPhoto(auditId);
  const orphans = await fileStore.list();
  await closeDatabase();
  writeFileSync(path.join(disk.folder('data'), DATABASE_NAME), '');
  interject([/INTO settings/, () => (disk.full = true)]);
  await expect(restartApp()).rejects.toMatchObject({ code: 'common.errors.storageFull' });
  disk.full = false;
  await restartApp();
  expect(await fileStore.list()).toEqual(orphans);
});

test('an export’s copy goes half an hour after it was sent, and a shared photo stays', async () => {
  const uris = [
    (await csvFile(await loadReport(auditId, 'en'))).uri,
    await fileStore.uri((await addTestPhoto(auditId)).file),
  ];
  uris.forEach(noteExportCopy);
  const sent = Date.now();
  async function presentAfter(minutes) {
    jest.spyOn(Date, 'now').mockReturnValue(sent + minutes * 60_000);
    await dropOldExportCopies();
    return uris.map((uri) => existsSync(fileURLToPath(uri)));
  }
  expect(await presentAfter(29)).toEqual([true, true]);
  expect(await presentAfter(30)).toEqual([false, true]);
});

test.each([...AWKWARD_TEXTS, '{{organisation}} {{day}}'])('%s stays text in a mail, on one line', async (text) => {
  const id = await addAudit({ title: `${text}\r\nBcc: x`, organisation: text });
  const { subject, body } = (await loadReport(id, 'en')).mail;
  expect(subject).toBe(`Audit report - ${text} - ${text} Bcc: x - 2027-01-06 (provisional)`);
  expect(body).toContain(`${text}\r\nBcc: x`);
});
