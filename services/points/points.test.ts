import { WHOLE_AUDIT } from '@/domain/audits/slots';
import { isOverdue } from '@/domain/points/point';
import { completeAudit } from '@/services/audits/lifecycle';
import { auditTotals } from '@/services/audits/auditList';
import { read } from '@/services/db/database';
import { matchingPoints, pointsBySlot, pointsOfAudit } from '@/services/db/pointRows';
import { disk } from '@/tests/standIns/disk';
import { addAudit, freshDevice, rateAll, restartApp, workbookOf } from '@/tests/support/device';

import { deletePoint } from './deletePoint';
import { addPoint, changePoint, setPointStatus } from './points';

const TODAY = '2027-01-06';
const ENTRY = { description: 'Repair the gauge', owner: 'Quality manager', dueDate: null, status: 'Open' };

let auditId;
const add = (entry = {}, placement = WHOLE_AUDIT) => addPoint(auditId, placement, { ...ENTRY, ...entry });
const list = () => read((sql) => pointsOfAudit(sql, auditId));
const numbers = (points) => points.map(({ seq }) => seq);
const matching = (filter, limit = -1) =>
  read((sql) => matchingPoints(sql, auditId, { status: null, overdueOn: null, ...filter }, limit)).then(numbers);

beforeEach(async () => {
  await freshDevice();
  auditId = await addAudit({ kind: 'development', milestone: 'concept' });
});

test('a new point stands at the slot that it was raised for', async () => {
  const { slots } = await workbookOf(auditId);
  const slot = slots.find(({ scope }) => scope === 'process');
  await add({ description: '  Repair the gauge\n', dueDate: '2027-02-01' }, slot);
  await add();
  const [point] = await list();
  expect(point).toMatchObject({ ...ENTRY, dueDate: '2027-02-01', questionId: slot.questionId, scope: 'process' });
  expect(point).toMatchObject({ seq: 1, originId: auditId, carriedTo: null });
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
