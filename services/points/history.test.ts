import fc from 'fast-check';

import { translator } from '@/config/texts';
import { WHOLE_AUDIT } from '@/domain/audits/slots';
import { changeLabel } from '@/domain/points/historyText';
import { claimsDone, isOverdue, POINT_STATUSES } from '@/domain/points/point';
import { read, write } from '@/services/db/database';
import { historyOf } from '@/services/db/pointPartRows';
import { pointsOfAudit } from '@/services/db/pointRows';
import { setPreference } from '@/services/settings';
import { storedState } from '@/tests/support/archives';
import { addAudit, freshDevice } from '@/tests/support/device';
import { pointAt } from '@/tests/support/reports';

import { deletePoint } from './deletePoint';
import { changePoint, judgeClaim, revisePoint, setPointStatus } from './points';

let auditId, id;
const point = async () => (await read((sql) => pointsOfAudit(sql, auditId)))[0];
const history = () => read((sql) => historyOf(sql, id));
const told = async (language = 'en') =>
  (await history()).map(({ party, changes }) => [
    party,
    ...changes.map((change) => changeLabel(change, translator(language), language)),
  ]);
const supplierSays = (change) =>
  write((sql) => revisePoint(sql, id, change, { party: 'supplier', source: 'Plan.xlsx' }));

async function start() {
  await freshDevice();
  auditId = await addAudit();
  await pointAt(auditId, WHOLE_AUDIT, 'Repair the gauge', { owner: 'Quality', dueDate: '2027-02-01' });
  ({ id } = await point());
}
beforeEach(start);

test('the history says what changed and who said it, and nothing for a change that is none', async () => {
  await setPreference('auditorName', 'Lead auditor');
  await supplierSays({ rootCause: ' Worn anvil ', dueDate: '2027-03-15', owner: undefined });
  await changePoint(id, { owner: '', description: 'Repair the gauge' });
  expect((await supplierSays({ rootCause: 'Worn anvil' })).changes).toEqual([]);
  expect(await told()).toEqual(
    [
      ['supplier', 'Due date: 1 Feb 2027 → 15 Mar 2027', 'Root cause: Worn anvil'].sort(),
      ['auditor', 'Owner removed: Quality'],
    ].map(expect.arrayContaining),
  );
  expect((await history()).map(({ source }) => source)).toEqual(['Plan.xlsx', 'Lead auditor']);
  expect((await told('de'))[1]).toEqual(['auditor', 'Verantwortlich entfernt: Quality']);
});

test.each([{ description: 'All fine' }, { effect: 'effective' }, { verifiedBy: 'Us' }, { claim: 'accepted' }])(
  'the supplier cannot say %j',
  async (change) => {
    await expect(supplierSays(change)).rejects.toMatchObject({ code: 'points.errors.auditorOnly' });
    expect(await history()).toEqual([]);
  },
);

test('the supplier’s "done" is a claim: the point stays overdue until the auditor accepts it', async () => {
  await supplierSays({ status: 'Done' });
  await supplierSays({ status: 'Done' });
  expect(await point()).toMatchObject({ status: 'Open', claim: 'pending' });
  expect(isOverdue(await point(), '2027-06-01')).toBe(true);

  const accepted = await judgeClaim(id, 'accepted');
  expect(await point()).toMatchObject({ status: 'Done', claim: 'accepted' });
  await expect(judgeClaim(id, 'rejected')).rejects.toMatchObject({ code: 'points.errors.noClaim' });
  await accepted.undo();
  await judgeClaim(id, 'rejected', 'No record of the calibration');
  expect(await point()).toMatchObject({ status: 'Open', claim: 'rejected' });
  expect(await history()).toHaveLength(4);
  expect((await told()).at(-1)).toEqual([
    'auditor',
    'The supplier’s “done” rejected',
    'Reason: No record of the calibration',
  ]);
});

test.each([
  ['ending the point', () => setPointStatus(id, 'Done'), 'Done', 'accepted'],
  ['an effective action', () => changePoint(id, { effect: 'effective' }), 'Done', 'accepted'],
  ['an ineffective action', () => changePoint(id, { effect: 'ineffective' }), 'Open', 'rejected'],
  ['another owner', () => changePoint(id, { owner: 'Tool shop' }), 'Open', 'pending'],
  ['the supplier taking it back', () => supplierSays({ status: 'InProgress' }), 'InProgress', null],
])('a claim after %s', async (_, act, status, claim) => {
  await supplierSays({ status: 'Done' });
  await act();
  expect(await point()).toMatchObject({ status, claim });
});

test('an action that did not work reopens its point', async () => {
  await setPointStatus(id, 'Done');
  await changePoint(id, { effect: 'ineffective', verifiedOn: '2027-05-04' });
  expect(await point()).toMatchObject({ status: 'Open', effect: 'ineffective', verifiedOn: '2027-05-04' });
  await expect(changePoint(id, { verifiedOn: '0027-05-04' })).rejects.toMatchObject({
    code: 'common.errors.dateInvalid',
  });
});

test('a transaction that fails leaves neither change nor history, and a deleted point comes back with its own', async () => {
  await supplierSays({ rootCause: 'Worn anvil' });
  const { openPoints, pointEvents } = storedState().rows;
  const failing = write(async (sql) => {
    await revisePoint(sql, id, { owner: 'Tool shop' }, { party: 'supplier' });
    await revisePoint(sql, id, { rootCause: 'x'.repeat(20_001) }, { party: 'supplier' });
  });
  await expect(failing).rejects.toMatchObject({ code: 'common.errors.textTooLong' });
  await (await deletePoint(id)).undo();
  expect(storedState().rows).toMatchObject({ openPoints, pointEvents });
});

test('the history replays to the point as it is, and only the auditor ever ends one', async () => {
  const status = fc.constantFrom(...POINT_STATUSES);
  const shared = { status, rootCause: fc.constantFrom('', 'Wear', 'Dirt') };
  const effect = fc.constantFrom(null, 'effective', 'ineffective');
  const step = fc.oneof(
    fc.tuple(fc.constant('supplier'), fc.record(shared, { requiredKeys: [] })),
    fc.tuple(fc.constant('auditor'), fc.record({ ...shared, effect }, { requiredKeys: [] })),
  );
  const property = fc.asyncProperty(fc.array(step, { minLength: 4, maxLength: 12 }), async (steps) => {
    await start();
    const replayed = await point();
    for (const [party, change] of steps) await write((sql) => revisePoint(sql, id, change, { party }));
    for (const { party, changes } of await history()) {
      for (const { field, from, to } of changes) {
        expect(from).toBe(replayed[field] || null);
        expect([party, field, to]).not.toEqual(['supplier', 'status', 'Done']);
        replayed[field] = to ?? (field === 'rootCause' ? '' : null);
      }
    }
    expect(await point()).toEqual(replayed);
    expect(claimsDone(replayed)).toBe(replayed.claim === 'pending');
  });
  await fc.assert(property, { seed: 7, numRuns: 15 });
});
