import { NOT_EVALUATED, rate } from '@/domain/audits/answer';
import { answerOf } from '@/domain/audits/workbook';
import { flushDrafts, saveState } from '@/services/autosave';
import { read } from '@/services/db/database';
import { disk } from '@/tests/standIns/disk';
import { addAudit, freshDevice, rateAll, restartApp, workbookOf } from '@/tests/support/device';

import { changeAnswer, changeAnswersUndoably, liveWorkbook } from './answers';
import { auditTotals, listAudits, NO_FILTER } from './auditList';
import { completeAudit, deleteAudit, reopenAudit, saveSummary } from './lifecycle';

beforeEach(freshDevice);

const storedAudit = async (id) => (await workbookOf(id)).audit;
const storedAnswer = async (id, key) => answerOf(await workbookOf(id), key);
const idle = () => read(async () => {});

test.each([
  [{ title: '  ' }, 'audits.errors.titleRequired'],
  [{ organisation: '' }, 'audits.errors.organisationRequired'],
  [{ date: '2027-02-30' }, 'common.errors.dateInvalid'],
  [{ kind: 'development', tracks: [] }, 'audits.errors.trackRequired'],
  [{ kind: 'processStep' }, 'audits.errors.stepRequired'],
  [{ site: 'x'.repeat(20_001) }, 'common.errors.textTooLong'],
])('a faulty head is refused: %#', async (head, code) => {
  await expect(addAudit(head)).rejects.toMatchObject({ code });
  expect((await read((sql) => auditTotals(sql, '2027-01-06'))).all).toBe(0);
});

test('the first answer starts the audit, and its result is stored with it', async () => {
  const id = await addAudit();
  expect(await storedAudit(id)).toMatchObject({ state: 'Draft', grade: null, percent: null, total: 60 });
  await rateAll(id, (_, index) => [10, 8, 6][index]);
  await restartApp();
  expect(await storedAudit(id)).toMatchObject({ state: 'InProgress', percent: 80, grade: 'B', evaluated: 3 });
});

test('a bookmark is kept, and leaves a Draft a Draft', async () => {
  const id = await addAudit();
  changeAnswer(id, '2.1@', { flagged: true });
  await flushDrafts();
  const { audit, answers } = await workbookOf(id);
  expect([audit.state, answers.get('2.1@').flagged]).toEqual(['Draft', true]);
  changeAnswer(id, '2.1@', { finding: 'No budget' });
  await flushDrafts();
  expect((await storedAudit(id)).state).toBe('InProgress');
});

test('Complete lists what is missing, then freezes the answers until Reopen', async () => {
  const id = await addAudit();
  await rateAll(id, (_, index) => (index > 1 ? 10 : undefined));
  changeAnswer(id, '2.2@', rate(4));
  expect((await completeAudit(id)).map(({ slot, lacks }) => [slot.key, lacks])).toEqual([
    ['2.1@', 'answer'],
    ['2.2@', 'finding'],
  ]);
  expect((await storedAudit(id)).state).toBe('InProgress');

  changeAnswer(id, '2.1@', NOT_EVALUATED);
  changeAnswer(id, '2.2@', { finding: 'No budget' });
  expect(await completeAudit(id)).toEqual([]);
  changeAnswer(id, '2.2@', rate(10));
  await flushDrafts();
  await saveSummary(id, 'strengths', 'Clean plant');
  expect(await storedAudit(id)).toMatchObject({
    state: 'Completed',
    percent: 99,
    strengths: 'Clean plant',
    completedAt: expect.any(String),
  });

  await reopenAudit(id);
  expect(await storedAudit(id)).toMatchObject({ state: 'InProgress', completedAt: null, percent: 99 });
});

test('on a full disk the answer stays in view, Complete refuses, and a retry stores it', async () => {
  const id = await addAudit();
  const live = liveWorkbook(id);
  const stop = live.subscribe(() => {});
  await idle();
  disk.full = true;
  changeAnswer(id, '2.1@', { ...rate(6), finding: 'Maß zu groß' });
  await expect(completeAudit(id)).rejects.toMatchObject({ code: 'common.errors.storageFull' });
  expect(saveState.get().status).toBe('failed');
  expect(answerOf(live.get().value, '2.1@').finding).toBe('Maß zu groß');
  expect((await storedAnswer(id, '2.1@')).rating).toBeNull();

  disk.full = false;
  await flushDrafts();
  expect(saveState.get().status).toBe('saved');
  expect(await storedAnswer(id, '2.1@')).toMatchObject({ rating: 6, finding: 'Maß zu groß' });
  stop();
});

test('keystrokes that race with other writes all arrive, each at its own slot', async () => {
  const id = await addAudit();
  const live = liveWorkbook(id);
  const stop = live.subscribe(() => {});
  const writes = [];
  for (let length = 1; length <= 30; length++) {
    for (const key of ['2.1@', '2.2@']) changeAnswer(id, key, { finding: key.repeat(length) });
    writes.push(saveSummary(id, 'strengths', String(length)));
    for (let tick = 0; tick < length * 3; tick++) await null;
    if (live.get().value) expect(answerOf(live.get().value, '2.1@').finding).toBe('2.1@'.repeat(length));
  }
  await Promise.all([...writes, flushDrafts()]);
  for (const key of ['2.1@', '2.2@']) expect((await storedAnswer(id, key)).finding).toBe(key.repeat(30));
  stop();
});

test('a finding holds 20,000 characters and no more', async () => {
  const id = await addAudit();
  changeAnswer(id, '2.1@', { finding: 'x'.repeat(20_000) });
  expect(() => changeAnswer(id, '2.1@', { finding: 'x'.repeat(20_001) })).toThrow('common.errors.textTooLong');
  await flushDrafts();
  expect((await storedAnswer(id, '2.1@')).finding).toHaveLength(20_000);
});

test('undo spares what was changed again since', async () => {
  const id = await addAudit();
  const changes = new Map(['2.1@', '2.2@'].map((key) => [key, { ...rate(6), finding: 'Copied' }]));
  const { undo } = changeAnswersUndoably(await workbookOf(id), changes);
  changeAnswer(id, '2.1@', rate(4));
  changeAnswer(id, '2.2@', { finding: 'Copied and extended' });
  await undo();
  await flushDrafts();
  expect(await storedAnswer(id, '2.1@')).toMatchObject({ rating: 4, finding: '' });
  expect(await storedAnswer(id, '2.2@')).toMatchObject({ rating: null, finding: 'Copied and extended' });
});

test('a draft for a deleted audit is dropped', async () => {
  const id = await addAudit();
  await deleteAudit(id);
  changeAnswer(id, '2.1@', rate(10));
  await flushDrafts();
  expect(await read((sql) => sql.all('SELECT * FROM answers'))).toEqual([]);
});

test('the list filters, and its search ignores case and accents and takes wildcards as text', async () => {
  await rateAll(await addAudit({ title: 'Prüfung Gießerei', date: '2026-03-01' }), () => 8);
  await addAudit({ title: '100% check', kind: 'potential', date: '2026-06-01' });
  await addAudit({ title: 'Door', kind: 'development', project: 'Falcon', partNumber: 'DM-4410' });
  const titles = async (filter) =>
    (await read((sql) => listAudits(sql, { ...NO_FILTER, ...filter }, 10))).map(({ title }) => title);
  expect(await titles({})).toEqual(['Door', '100% check', 'Prüfung Gießerei']);
  expect(await titles({ search: 'GIESSEREI prufung' })).toEqual(['Prüfung Gießerei']);
  expect(await titles({ search: '%' })).toEqual(['100% check']);
  expect(await titles({ search: 'falcon 4410' })).toEqual(['Door']);
  expect(await titles({ kind: 'potential' })).toEqual(['100% check']);
  expect(await titles({ state: 'InProgress', result: 'B' })).toEqual(['Prüfung Gießerei']);
  expect(await titles({ result: 'none', from: '2026-06-01', to: '2026-06-01' })).toEqual(['100% check']);
});
