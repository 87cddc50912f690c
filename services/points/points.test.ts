import { WHOLE_AUDIT } from '@/domain/audits/slots';
import { carriedLabel, originLabel, standingLabel } from '@/domain/points/labels';
import { translator } from '@/config/texts';
import { isOverdue } from '@/domain/points/point';
import { completeAudit, deleteAudit } from '@/services/audits/lifecycle';
import { auditTotals } from '@/services/audits/auditList';
import { read, write } from '@/services/db/database';
import { matchingPoints, pointsBySlot, pointsOfAudit } from '@/services/db/pointRows';
import { openPoints } from '@/services/db/tables';
import { disk } from '@/tests/standIns/disk';
import { addAudit, freshDevice, rateAll, restartApp, workbookOf } from '@/tests/support/device';

import { addPoint, changePoint, deletePoint, setPointStatus } from './points';

const TODAY = '2027-01-06';
const ENTRY = { description: 'Repair the gauge', owner: 'Quality manager', dueDate: null, status: 'Open' };

let auditId;
const add = (entry = {}, placement = WHOLE_AUDIT) => addPoint(auditId, placement, { ...ENTRY, ...entry });
const list = (id = auditId) => read((sql) => pointsOfAudit(sql, id));
const numbers = (points) => points.map(({ seq }) => seq);
const matching = (filter, limit = -1) =>
  read((sql) => matchingPoints(sql, auditId, { status: null, overdueOn: null, ...filter }, limit)).then(numbers);

beforeEach(async () => {
  await freshDevice();
  auditId = await addAudit({ kind: 'development', milestone: 'concept' });
});

test('a new point starts its own chain, at the slot that it was raised for', async () => {
  const { slots } = await workbookOf(auditId);
  const slot = slots.find(({ scope }) => scope === 'process');
  await add({ description: '  Repair the gauge\n', dueDate: '2027-02-01' }, slot);
  await add();
  const [point] = await list();
  expect(point).toMatchObject({ ...ENTRY, dueDate: '2027-02-01', questionId: slot.questionId, scope: 'process' });
  expect(point).toMatchObject({ seq: 1, chainId: point.id, generation: 0, origin: null, carriedTo: null });
  expect(await read((sql) => pointsBySlot(sql, auditId))).toEqual(new Map([[slot.key, [point]]]));
});

test('numbers run per audit and are never reused', async () => {
  expect(await Promise.all([add(), add(), add()])).toEqual([1, 2, 3]);
  await deletePoint((await list())[2].id);
  await restartApp();
  expect(await add()).toBe(4);
  expect(await addPoint(await addAudit(), WHOLE_AUDIT, ENTRY)).toBe(1);
});

test.each([
  [{ description: ' \n' }, 'points.errors.descriptionRequired'],
  [{ dueDate: '2027-02-30' }, 'common.errors.dateInvalid'],
  [{ dueDate: '0027-01-06' }, 'common.errors.dateInvalid'],
  [{ owner: 'x'.repeat(20_001) }, 'common.errors.textTooLong'],
])('bad entry %# is refused and uses no number', async (entry, code) => {
  await expect(add(entry)).rejects.toMatchObject({ code });
  expect(await add()).toBe(1);
  const before = await list();
  await expect(changePoint(before[0].id, entry)).rejects.toMatchObject({ code });
  expect(await list()).toEqual(before);
});

test('a full disk is named and uses no number', async () => {
  disk.full = true;
  await expect(add()).rejects.toMatchObject({ code: 'common.errors.storageFull' });
  disk.full = false;
  expect(await add()).toBe(1);
});

test('overdue means due before today and not done, in the list, the count and the badge alike', async () => {
  for (const status of ['Open', 'InProgress', 'Done']) {
    for (const dueDate of ['2027-01-05', TODAY, null]) await add({ status, dueDate });
  }
  expect(await matching({ overdueOn: TODAY })).toEqual([1, 4]);
  expect(numbers((await list()).filter((point) => isOverdue(point, TODAY)))).toEqual([1, 4]);
  expect(await read(async (sql) => (await auditTotals(sql, TODAY)).overduePoints)).toBe(2);
  expect(await matching({ overdueOn: '2027-01-07' })).toEqual([1, 2, 4, 5]);
  expect(await matching({ status: 'Done' })).toEqual([7, 8, 9]);
  expect(await matching({ status: 'InProgress', overdueOn: TODAY })).toEqual([4]);
  expect(await matching({}, 2)).toEqual([1, 2]);
});

test('a change of status and a deletion can be undone, also on a completed audit', async () => {
  await add();
  await rateAll(auditId);
  await completeAudit(auditId);
  const before = await list();
  const change = await setPointStatus(before[0].id, 'Done');
  expect(await matching({ status: 'Done' })).toEqual([1]);
  await change.undo();
  const deletion = await deletePoint(before[0].id);
  expect(await list()).toEqual([]);
  await deletion.undo();
  expect(await list()).toEqual(before);
});

test('a carried point is not counted, overdue or editable until the later audit is deleted', async () => {
  await add({ dueDate: '2027-01-01' });
  const [{ carriedTo: _, ...first }] = await list();
  const laterId = await addAudit({ kind: 'development', milestone: 'prototype', date: '2027-05-04' });
  const origin = { title: 'Door module', milestone: 'concept', date: TODAY, seq: 1 };
  await write((sql) => openPoints.insert(sql, { ...first, id: 'copy', auditId: laterId, generation: 1, origin }));

  const [[carried], [copy]] = [await list(), await list(laterId)];
  expect(standingLabel(carried, translator('en'), 'en')).toBe('Carried to Prototype (4 May 2027)');
  expect(originLabel(copy, translator('de'), 'de')).toBe('Aus Konzept (06.01.2027), Nr. 1');
  expect(carriedLabel(copy, translator('en'), 'en')).toBe('');
  expect(await matching({ overdueOn: TODAY })).toEqual([]);
  expect(await matching({ status: 'Open' })).toEqual([]);
  expect(await read(async (sql) => (await auditTotals(sql, TODAY)).overduePoints)).toBe(1);
  await expect(setPointStatus(first.id, 'Done')).rejects.toMatchObject({ code: 'points.errors.carried' });
  await expect(deletePoint(first.id)).rejects.toMatchObject({ code: 'points.errors.carried' });

  await deleteAudit(laterId);
  expect(await matching({ status: 'Open', overdueOn: TODAY })).toEqual([1]);
});
