import { translator } from '@/config/texts';
import { WHOLE_AUDIT } from '@/domain/audits/slots';
import { draftOf } from '@/domain/catalogues/draft';
import { workOf } from '@/domain/changes/differences';
import { authorsOf, countsLabel, verdictOf } from '@/domain/changes/summary';
import { NO_EDITS } from '@/domain/photos/edits';
import { updateHead } from '@/services/audits/editHead';
import { completeAudit } from '@/services/audits/lifecycle';
import { startNextMilestone } from '@/services/audits/milestones';
import { BUILT_IN_IDS } from '@/services/catalogues/builtIn';
import { saveCatalogue } from '@/services/catalogues/customCatalogues';
import { read, write } from '@/services/db/database';
import { pointsOfAudit } from '@/services/db/pointRows';
import { saveEdits } from '@/services/editor/saveEdits';
import { addPoint, changePoint } from '@/services/points/points';
import { backupBytes, importFrom, packageBytes, storedState, withArchive } from '@/tests/support/archives';
import { addAudit, rateAll, restartApp, workbookOf } from '@/tests/support/device';
import { devices, roundTrip } from '@/tests/support/devices';
import { addTestPhoto, photosOf } from '@/tests/support/photos';
import { addCustomAudit, documentAt, sign, slotAt } from '@/tests/support/reports';

import { countSignaturesToLose, hasLaterWork, undoInAudit } from './auditUndo';
import { previewArchive } from './preview';

const t = translator('en');
const ENTRY = { description: 'Gauge', owner: '', dueDate: null, status: 'Open' };
const pointsOf = (id) => read((sql) => pointsOfAudit(sql, id));
const differencesTo = async (bytes) => (await withArchive(bytes, previewArchive)).differences;
const rateOne = (id, at, rating) => rateAll(id, (_slot, index) => (index === at ? rating : undefined));

let on, auditId;
beforeEach(async () => {
  on = await devices('Lead');
  auditId = await addAudit({ kind: 'development', milestone: 'concept' });
});
afterEach(() => jest.useRealTimers());

const fromSecond = (work) => roundTrip(on, auditId, work);

test('the preview names each side’s work; Replace can be undone after a restart, and both sides still have theirs', async () => {
  await rateOne(auditId, 0, 10);
  const bytes = await fromSecond(async () => {
    await rateOne(auditId, 1, 8);
    await addPoint(auditId, WHOLE_AUDIT, ENTRY);
  });
  await rateOne(auditId, 2, 4);
  await addTestPhoto(auditId);
  const before = storedState();
  const differences = await differencesTo(bytes);
  const sides = ['ours', 'theirs'].map((side) => {
    const own = workOf(side, differences);
    return `${countsLabel(own, t)}: ${authorsOf(side, own)}`;
  });
  expect(sides).toEqual(['1 answer, 1 photo: Lead', '1 answer, 1 open point: Second']);

  await importFrom(bytes, 'replace');
  expect([await photosOf(auditId), await differencesTo(bytes), await hasLaterWork(auditId)]).toEqual([[], [], false]);
  await restartApp();
  await undoInAudit(auditId);
  before.rows.audits[0].pointCounter = 1;
  expect(storedState()).toEqual(before);
  expect(workOf('theirs', await differencesTo(bytes))).toHaveLength(3);
  await expect(undoInAudit(auditId)).rejects.toMatchObject({ code: 'auditUndo.errors.gone' });
});

test('an undo is a new change, and leaves other audits alone', async () => {
  await rateOne(auditId, 0, 10);
  const bytes = await fromSecond(() => rateOne(auditId, 0, 8));
  expect(verdictOf(await differencesTo(bytes))).toBe('packageNewer');
  await importFrom(bytes, 'replace');
  const otherId = await addAudit();
  expect(await hasLaterWork(auditId)).toBe(false);
  await rateOne(auditId, 1, 8);
  expect(await hasLaterWork(auditId)).toBe(true);
  await undoInAudit(auditId);
  expect((await workbookOf(auditId)).audit).toMatchObject({ answered: 1, percent: 100 });
  expect([verdictOf(await differencesTo(bytes)), (await workbookOf(otherId)).audit.id]).toEqual(['both', otherId]);
});

test('the earlier state is in no archive, and goes with its files after a week', async () => {
  const bytes = await packageBytes(auditId);
  await addPoint(auditId, WHOLE_AUDIT, { ...ENTRY, description: 'REPLACED' });
  const { file } = await addTestPhoto(auditId);
  await importFrom(bytes, 'replace');
  for (const archive of [await backupBytes(), await packageBytes(auditId)]) {
    expect([archive.includes('REPLACED'), archive.includes(file)]).toEqual([false, false]);
  }
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate', 'setTimeout'] });
  jest.setSystemTime(Date.now() + 8 * 24 * 3_600_000);
  await expect(undoInAudit(auditId)).rejects.toMatchObject({ code: 'auditUndo.errors.gone' });
  await restartApp();
  expect([storedState().files, storedState().rows.auditUndos]).toEqual([{}, []]);
});

test('a black-out reaches the earlier state', async () => {
  const photo = await addTestPhoto(auditId);
  await importFrom(await packageBytes(auditId), 'replace');
  const points = [0, 200].map((at) => ({ x: at, y: at }));
  await saveEdits(photo.id, { ...NO_EDITS, marks: [{ kind: 'blackout', color: 'red', size: 1, points }] });
  const [blackedOut] = await photosOf(auditId);
  expect(storedState().files).not.toHaveProperty([photo.baseFile]);
  await undoInAudit(auditId);
  expect(await photosOf(auditId)).toEqual([blackedOut]);
});

test('the earlier state comes back with a catalogue version that has gone since, and without a lost citation', async () => {
  auditId = await addCustomAudit(3);
  const { catalogue } = await workbookOf(auditId);
  const bytes = await fromSecond(async () =>
    updateHead(auditId, { ...(await workbookOf(auditId)).audit, kind: 'process', catalogueId: BUILT_IN_IDS.process }),
  );
  await documentAt(auditId, 'Terms.txt', [await slotAt(auditId, '1.1')], null);
  const draft = draftOf(catalogue, 'en', t);
  draft.elements[0].questions.pop();
  await saveCatalogue(draft, catalogue.familyId);
  await importFrom(bytes, 'replace');
  await write((sql) => sql.run('DELETE FROM documents'));
  await undoInAudit(auditId);
  expect([(await workbookOf(auditId)).slots.length, storedState().rows.documentLinks]).toEqual([3, []]);
});

describe('a point that the next milestone shows too', () => {
  let pointId, nextId;
  beforeEach(async () => {
    await addPoint(auditId, WHOLE_AUDIT, ENTRY);
    [{ id: pointId }] = await pointsOf(auditId);
    await rateAll(auditId);
    await completeAudit(auditId);
    nextId = await startNextMilestone(auditId, t);
  });

  test('is not revived by an older package of either audit', async () => {
    const packages = [await packageBytes(auditId), await packageBytes(nextId)];
    await changePoint(pointId, { status: 'Done' });
    for (const bytes of packages) await importFrom(bytes, 'replace');
    expect(storedState().rows.openPoints).toMatchObject([{ status: 'Done' }]);
  });

  test('takes the package’s newer work and loses no text, and an undo spares what was done to it since', async () => {
    const bytes = await fromSecond(() =>
      changePoint(pointId, { description: 'Their gauge', owner: 'Quality', dueDate: '2027-03-01' }),
    );
    await changePoint(pointId, { description: 'Our gauge' });
    await importFrom(bytes, 'replace');
    expect(await pointsOf(auditId)).toMatchObject([
      { description: 'Our gauge', owner: 'Quality', dueDate: '2027-03-01', former: [{ description: 'Their gauge' }] },
    ]);
    await changePoint(pointId, { owner: 'Plant manager' });
    await undoInAudit(auditId);
    expect(await pointsOf(nextId)).toMatchObject([{ description: 'Our gauge', owner: 'Plant manager', dueDate: null }]);
  });
});

test('an undo after signing counts the signatures that go, and the signed numbers stay taken', async () => {
  await addPoint(auditId, WHOLE_AUDIT, ENTRY);
  await importFrom(await fromSecond(() => rateAll(auditId)), 'replace');
  await completeAudit(auditId);
  expect(await countSignaturesToLose(auditId)).toBe(0);
  await sign(auditId, 'leadAuditor', 'Lead');
  expect([await hasLaterWork(auditId), await countSignaturesToLose(auditId)]).toEqual([true, 1]);
  await undoInAudit(auditId);
  expect(await pointsOf(auditId)).toMatchObject([{ seq: 1, sent: 1 }]);
});
